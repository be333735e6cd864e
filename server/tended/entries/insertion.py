"""Inserts a nest's new entries in one statement, which also locks the nest and numbers them."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Connection,
    Text,
    bindparam,
    cast,
    func,
    insert,
    literal_column,
    select,
    true,
    update,
)

from tended.entries.models import Entry
from tended.nests.models import Nest
from tended.trackers.models import Tracker

INPUT_COLUMN_NAMES = [
    "id",
    "tracker_id",
    "occurred_at",
    "logged_at",
    "updated_at",
    "author_user_id",
    "guest_link_id",
    "import_id",
    "author_name",
    "value_number",
    "value_text",
    "value_bool",
    "note",
    "routine_run_id",
]

LOCKED_NEST = (
    update(Nest)
    .where(
        Nest.id == bindparam("target_nest_id"),
        Nest.metadata_revision == bindparam("expected_metadata_revision"),
    )
    .values(revision=Nest.revision + bindparam("row_count"))
    .returning(Nest.id, (Nest.revision - bindparam("row_count")).label("previous_revision"))
    .cte("locked_nest")
)
# One JSON parameter instead of 14 a row keeps the statement's text, and so its plan, constant.
INPUT_ROWS = func.json_populate_recordset(
    literal_column("NULL::entries"), cast(bindparam("rows_json", type_=Text), JSON)
).table_valued(*INPUT_COLUMN_NAMES, with_ordinality="ordinality")
INSERT_ENTRIES = (
    insert(Entry)
    .from_select(
        [*INPUT_COLUMN_NAMES, "nest_id", "kind", "revision"],
        select(
            *(INPUT_ROWS.c[name] for name in INPUT_COLUMN_NAMES),
            LOCKED_NEST.c.id,
            select(Tracker.kind).where(Tracker.id == INPUT_ROWS.c.tracker_id).scalar_subquery(),
            LOCKED_NEST.c.previous_revision + INPUT_ROWS.c.ordinality,
        ).join_from(LOCKED_NEST, INPUT_ROWS, true()),
    )
    .returning(Entry.id, Entry.revision)
)


class MetadataChangedError(Exception):
    """The nest's members, trackers or plan changed after the rows were validated."""


def insert_entries(
    connection: Connection, nest_id: UUID, metadata_revision: int, rows: Sequence[Mapping[str, Any]]
) -> dict[UUID, int]:
    """Insert `rows`, whose keys are of `INPUT_COLUMN_NAMES`, and return their revisions by id.

    `metadata_revision` is the one that the rows were validated against. If the nest has another
    by the time it is locked, nothing is inserted.
    """
    parameters = {
        "target_nest_id": nest_id,
        "expected_metadata_revision": metadata_revision,
        "row_count": len(rows),
        "rows_json": to_json(rows).decode(),
    }
    revisions = dict(connection.execute(INSERT_ENTRIES, parameters).tuples().all())
    if len(revisions) != len(rows):
        raise MetadataChangedError(f"nestId={nest_id} is past metadataRevision={metadata_revision}")
    return revisions
