"""Set-based reads and updates of entries. An update needs the lock on the entry's nest."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, Row, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tended.database import build_not_found_error, db
from tended.entries import schemas
from tended.entries.models import Entry
from tended.nests.models import Nest
from tended.photos.models import Photo

ENTRY_LIST = TypeAdapter(list[schemas.Entry])
COLUMN_NAMES = [name for name in schemas.Entry.model_fields if name != "photos"]
FIELD_NAMES = [*COLUMN_NAMES, "photos"]

PHOTO_JSON = func.json_build_object("id", Photo.id, "width", Photo.width, "height", Photo.height)
PHOTO_LIST_JSON = func.json_agg(aggregate_order_by(PHOTO_JSON, Photo.created_at, Photo.id))
SELECT_ENTRIES = select(
    *(Entry.__table__.c[name] for name in COLUMN_NAMES),
    select(func.coalesce(PHOTO_LIST_JSON, func.json_build_array()))
    .where(Photo.entry_id == Entry.id)
    .correlate_except(Photo)
    .label("photos"),
)
"""The columns of `schemas.Entry`. Its rows are the input of `convert_rows`."""


def convert_rows(rows: Sequence[Row[Any]]) -> list[schemas.Entry]:
    return ENTRY_LIST.validate_python([dict(zip(FIELD_NAMES, row, strict=True)) for row in rows])


def fetch_entries(
    statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[schemas.Entry]:
    """Run a statement built on `SELECT_ENTRIES` in the request's transaction."""
    return convert_rows(db.session.connection().execute(statement, parameters).all())


def get_entry(entry_id: UUID) -> schemas.Entry:
    entries = fetch_entries(SELECT_ENTRIES.where(Entry.id == entry_id))
    if not entries:
        raise build_not_found_error(Entry, entry_id)
    return entries[0]


def update_entries(nest_ids: Sequence[UUID], condition: ColumnElement[bool], **values: Any) -> None:
    """Set `values` on the nests' matching entries and give each a new revision of its own.

    Without `values` it only publishes the entries again, as a change to their photos requires.
    """
    position = func.row_number().over(partition_by=Entry.nest_id, order_by=Entry.revision)
    targets = (
        select(Entry.id, (Nest.revision + position).label("revision"))
        .join(Nest, Nest.id == Entry.nest_id)
        .where(Entry.nest_id.in_(nest_ids), condition)
        .subquery()
    )
    updated_rows = (
        update(Entry)
        .where(Entry.id == targets.c.id)
        .values(revision=targets.c.revision, **values)
        .returning(Entry.nest_id, Entry.revision)
        .cte("updated_rows")
    )
    newest = (
        select(updated_rows.c.nest_id, func.max(updated_rows.c.revision).label("revision"))
        .group_by(updated_rows.c.nest_id)
        .subquery()
    )
    advance_nests = update(Nest).where(Nest.id == newest.c.nest_id)
    db.session.connection().execute(advance_nests.values(revision=newest.c.revision))
