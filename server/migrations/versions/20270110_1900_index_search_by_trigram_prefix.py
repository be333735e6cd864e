"""Index search by trigram prefix, and authors apart from the text"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

SEARCH_TEXT = "fold_text(coalesce(value_text || ' ' || note, value_text, note))"


def upgrade() -> None:
    # The last two substrings of a word are shorter than 3, so each of its characters starts one.
    op.execute(
        "CREATE FUNCTION list_trigrams(text) RETURNS tsvector"
        " LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE"
        " RETURN array_to_tsvector(ARRAY("
        "SELECT substr(word, start, 3)"
        " FROM string_to_table($1, ' ') AS word, generate_series(1, length(word)) AS start"
        "))"
    )
    # One statement rewrites the table once.
    op.execute(
        "ALTER TABLE entries DROP COLUMN search_text,"
        f" ADD COLUMN search_text text GENERATED ALWAYS AS ({SEARCH_TEXT}) STORED,"
        " ADD COLUMN search_trigrams tsvector"
        f" GENERATED ALWAYS AS (list_trigrams({SEARCH_TEXT})) STORED"
    )
    op.create_index(
        op.f("ix_entries_search_trigrams"),
        "entries",
        ["search_trigrams"],
        postgresql_using="gin",
        postgresql_where=sa.text("search_trigrams IS NOT NULL"),
    )
    op.create_index(op.f("ix_entries_nest_id_author_name"), "entries", ["nest_id", "author_name"])
    op.execute("ANALYZE entries")


def downgrade() -> None:
    op.drop_index(op.f("ix_entries_nest_id_author_name"), "entries")
    op.execute(
        "ALTER TABLE entries DROP COLUMN search_trigrams, DROP COLUMN search_text,"
        " ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (fold_text("
        "author_name || ' ' || coalesce(value_text, '') || ' ' || coalesce(note, '')"
        ")) STORED"
    )
    op.execute("DROP FUNCTION list_trigrams")
    op.create_index(
        op.f("ix_entries_search_text"),
        "entries",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
