"""Reads what a batch of new entries is validated against."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, and_, bindparam, exists, select

from tended.entries import schemas, store
from tended.entries.models import Entry
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.trackers.models import Tracker, TrackerKind
from tended.users.models import User


class Target(NamedTuple):
    """A tracker with its nest and the author's membership, all as of `metadata_revision`."""

    kind: TrackerKind
    nest_id: UUID
    metadata_revision: int
    pro_expires_at: datetime | None
    is_primary: bool
    membership_status: MembershipStatus | None
    member_name: str | None


class BatchState(NamedTuple):
    targets_by_tracker_id: dict[UUID, Target]
    stored_entries_by_id: dict[UUID, schemas.Entry]


# IN lets PostgreSQL reuse one plan for each batch size. With `= ANY` it plans every request.
IS_IN_BATCH = Entry.id.in_(bindparam("entry_ids", expanding=True))
SELECT_STORED_ENTRIES = store.SELECT_ENTRIES.where(IS_IN_BATCH)
SELECT_TARGETS = (
    select(
        Tracker.id,
        exists().where(IS_IN_BATCH).label("has_stored_entries"),
        Tracker.kind,
        Tracker.nest_id,
        Nest.metadata_revision,
        Nest.pro_expires_at,
        Nest.is_primary,
        Membership.status,
        select(User.display_name).where(User.id == bindparam("user_id")).scalar_subquery(),
    )
    .join_from(Tracker, Nest)
    .outerjoin(
        Membership, and_(Membership.nest_id == Nest.id, Membership.user_id == bindparam("user_id"))
    )
    .where(Tracker.id.in_(bindparam("tracker_ids", expanding=True)))
)


def fetch_batch_state(
    connection: Connection, user_id: UUID | None, new_entries: Sequence[schemas.NewEntry]
) -> BatchState:
    """Take one statement, and a second only for a batch that repeats a stored id."""
    parameters = {
        "user_id": user_id,
        "tracker_ids": list({entry.tracker_id for entry in new_entries}),
        "entry_ids": [entry.id for entry in new_entries],
    }
    rows = connection.execute(SELECT_TARGETS, parameters).all()
    stored_entries = []
    if any(row.has_stored_entries for row in rows):
        stored_entries = store.convert_rows(
            connection.execute(SELECT_STORED_ENTRIES, parameters).all()
        )
    return BatchState(
        {tracker_id: Target(*fields) for tracker_id, _, *fields in rows},
        {entry.id: entry for entry in stored_entries},
    )
