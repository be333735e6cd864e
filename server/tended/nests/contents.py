"""Look-ups shared by the rows that belong to a nest and have a client-made id."""

from typing import TypeVar
from uuid import UUID

from tended.database import db, get_row
from tended.errors import ErrorCode, RequestError
from tended.guests.models import GuestLink
from tended.imports.models import Import
from tended.nests import access
from tended.nests.models import Nest
from tended.routines.models import Routine
from tended.subjects.models import Subject
from tended.trackers.models import Tracker

ContentT = TypeVar("ContentT", Subject, Tracker, Routine, GuestLink, Import)


def find_repeated_create(model: type[ContentT], row_id: UUID, nest_id: UUID) -> ContentT | None:
    """Return the row that an earlier request with the same client-made id stored."""
    row = db.session.get(model, row_id)
    if row is not None and row.nest_id != nest_id:
        raise RequestError(ErrorCode.ID_CONFLICT, f"id={row_id} is taken")
    return row


def begin_row_change(user_id: UUID, model: type[ContentT], row_id: UUID) -> tuple[Nest, ContentT]:
    """Begin a metadata change of the row's nest, and read the row again under its lock."""
    nest = access.begin_metadata_change(user_id, get_row(model, row_id).nest_id)
    return nest, get_row(model, row_id)
