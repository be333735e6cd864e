"""Text search over entries. The SQL function `fold_text` removes case and accents."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, bindparam, case, cast, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY

from tended.database import read_rows
from tended.entries.models import Entry
from tended.subjects.models import Subject
from tended.trackers.models import Tracker
from tended.users.names import FORMER_MEMBER_NAME, translate_author_name

TRIGRAM_LENGTH = 3

SELECT_FOLDED_TEXT = select(func.fold_text(bindparam("text")))
SELECT_TRACKER_TEXTS = (
    select(Tracker.id, func.fold_text(func.concat_ws(" ", Tracker.name, Subject.name)))
    .outerjoin_from(Tracker, Subject)
    .where(Tracker.nest_id == bindparam("nest_id"))
)
# A recursive query steps from one name to the next in the index. DISTINCT would read every entry.
SELECT_FIRST_AUTHOR = select(func.min(Entry.author_name).label("name")).where(
    Entry.nest_id == bindparam("nest_id")
)
FIRST_AUTHOR = SELECT_FIRST_AUTHOR.cte("authors", recursive=True)
AUTHORS = FIRST_AUTHOR.union_all(
    select(
        SELECT_FIRST_AUTHOR.where(Entry.author_name > FIRST_AUTHOR.c.name).scalar_subquery()
    ).where(FIRST_AUTHOR.c.name.is_not(None))
)
SHOWN_AUTHOR_NAME = case(
    (AUTHORS.c.name == FORMER_MEMBER_NAME, bindparam("former_member_text")), else_=AUTHORS.c.name
)
SELECT_AUTHOR_TEXTS = select(AUTHORS.c.name, func.fold_text(SHOWN_AUTHOR_NAME)).where(
    AUTHORS.c.name.is_not(None)
)


def build_search_conditions(nest_id: UUID, search: str) -> Iterator[ColumnElement[bool]]:
    """Require each word in the entry's own text, or in its tracker's, subject's or author's name.

    The names are matched first, so that each alternative is a condition that an index answers.
    """
    [(folded_search,)] = read_rows(SELECT_FOLDED_TEXT, {"text": search})
    trackers = read_rows(SELECT_TRACKER_TEXTS, {"nest_id": nest_id})
    former_member = {"former_member_text": translate_author_name(FORMER_MEMBER_NAME)}
    authors = read_rows(SELECT_AUTHOR_TEXTS, {"nest_id": nest_id, **former_member})
    for word in set(folded_search.split()):
        alternatives = [build_text_condition(word)]
        if tracker_ids := list_matching_keys(word, trackers):
            alternatives.append(Entry.tracker_id.in_(tracker_ids))
        if author_names := list_matching_keys(word, authors):
            alternatives.append(Entry.author_name.in_(author_names))
        yield or_(*alternatives)


def list_matching_keys(word: str, keys_and_texts: Sequence[Row[Any]]) -> list[Any]:
    return [key for key, folded_text in keys_and_texts if word in folded_text]


def build_text_condition(word: str) -> ColumnElement[bool]:
    """The index finds the word's trigrams in any order, and `strpos` then finds the word."""
    return and_(
        Entry.search_trigrams.bool_op("@@")(cast(build_trigram_query(word), TSQUERY)),
        func.strpos(Entry.search_text, word) > 0,
    )


def build_trigram_query(word: str) -> str:
    """Return a `tsquery`. A word shorter than a trigram is the prefix of one."""
    if len(word) < TRIGRAM_LENGTH:
        return f"{quote_lexeme(word)}:*"
    start_indexes = range(len(word) - TRIGRAM_LENGTH + 1)
    return " & ".join(quote_lexeme(word[start : start + TRIGRAM_LENGTH]) for start in start_indexes)


def quote_lexeme(lexeme: str) -> str:
    escaped_lexeme = lexeme.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped_lexeme}'"
