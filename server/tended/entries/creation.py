"""Batch creation for members and guests, in a fixed number of statements."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from tended.clock import get_current_time
from tended.database import build_not_found_error, db
from tended.entries import rules, schemas, store
from tended.entries.models import Entry
from tended.errors import ErrorCode, RequestError
from tended.nests import access
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.trackers.models import Tracker, TrackerKind


@dataclass(frozen=True)
class Author:
    """A member (`user_id`), or a guest (`guest_link_id` with the link's `guest_tracker_ids`)."""

    name: str
    user_id: UUID | None = None
    guest_link_id: UUID | None = None
    guest_tracker_ids: Collection[UUID] = ()


class Target(NamedTuple):
    """A tracker with the state of its nest and the author's membership of it."""

    tracker_id: UUID
    kind: TrackerKind
    nest_id: UUID
    nest_revision: int
    pro_expires_at: datetime | None
    is_primary: bool
    membership_status: MembershipStatus | None


IS_REQUESTED_TRACKER = Tracker.id == any_(bindparam("tracker_ids", type_=ARRAY(Uuid)))
LOCK_NESTS = (
    select(Nest.id)
    .where(Nest.id.in_(select(Tracker.nest_id).where(IS_REQUESTED_TRACKER)))
    .order_by(Nest.id)
    .with_for_update(key_share=True)
)
SELECT_TARGETS = (
    select(
        Tracker.id,
        Tracker.kind,
        Tracker.nest_id,
        Nest.revision,
        Nest.pro_expires_at,
        Nest.is_primary,
        Membership.status,
    )
    .join_from(Tracker, Nest)
    .outerjoin(
        Membership, and_(Membership.nest_id == Nest.id, Membership.user_id == bindparam("user_id"))
    )
    .where(IS_REQUESTED_TRACKER)
)
SELECT_STORED_ENTRIES = store.SELECT_ENTRIES.where(
    Entry.id == any_(bindparam("entry_ids", type_=ARRAY(Uuid)))
)


def create_entries(
    author: Author, new_entries: Sequence[schemas.NewEntry]
) -> schemas.EntryBatchResults:
    """Store the valid entries. A bad one rejects only itself, or its whole routine run."""
    now = get_current_time()
    targets = lock_targets(author, {new_entry.tracker_id for new_entry in new_entries})
    # The first occurrence of an id wins, and later ones count as repeats of it.
    unique_entries: dict[UUID, schemas.NewEntry] = {}
    for new_entry in new_entries:
        unique_entries.setdefault(new_entry.id, new_entry)
    stored_entries = store.fetch_entries(SELECT_STORED_ENTRIES, {"entry_ids": list(unique_entries)})
    entries = {entry.id: entry for entry in stored_entries}

    errors: dict[UUID, RequestError] = {}
    for entry_id, new_entry in unique_entries.items():
        try:
            target = require_access(author, new_entry.tracker_id, targets)
            if entry_id in entries:
                require_repeat(author, target, entries[entry_id])
            else:
                validate_new_entry(new_entry, target, now)
        except RequestError as error:
            errors[entry_id] = error

    unstored_entries = [entry for entry in unique_entries.values() if entry.id not in entries]
    errors = reject_incomplete_runs(unstored_entries, errors) | errors
    valid_entries = [entry for entry in unstored_entries if entry.id not in errors]
    if created_entries := build_entries(author, valid_entries, targets, now):
        store.insert_entries(created_entries)
        entries.update((entry.id, entry) for entry in created_entries)
    db.session.commit()

    return schemas.EntryBatchResults(
        results=[
            schemas.RejectedEntry(id=item.id, status="rejected", error=errors[item.id].build_body())
            if item.id in errors
            else schemas.AcceptedEntry(id=item.id, status="accepted", entry=entries[item.id])
            for item in new_entries
        ]
    )


def lock_targets(author: Author, tracker_ids: set[UUID]) -> dict[UUID, Target]:
    parameters = {"tracker_ids": list(tracker_ids), "user_id": author.user_id}
    connection = db.session.connection()
    connection.execute(LOCK_NESTS, parameters)
    return {row.id: Target(*row) for row in connection.execute(SELECT_TARGETS, parameters)}


def require_access(author: Author, tracker_id: UUID, targets: dict[UUID, Target]) -> Target:
    target = targets.get(tracker_id)
    if target and target.membership_status:
        access.require_active_membership(target.membership_status)
        return target
    if target and tracker_id in author.guest_tracker_ids:
        return target
    raise build_not_found_error(Tracker, tracker_id)


def require_repeat(author: Author, target: Target, stored_entry: schemas.Entry) -> None:
    if (
        stored_entry.nest_id != target.nest_id
        or stored_entry.author_user_id != author.user_id
        or stored_entry.guest_link_id != author.guest_link_id
    ):
        raise RequestError(ErrorCode.ID_CONFLICT, f"id={stored_entry.id} is taken")


def validate_new_entry(new_entry: schemas.NewEntry, target: Target, now: datetime) -> None:
    access.require_writable(target)
    if new_entry.routine_run_id:
        access.require_pro(target)
    rules.validate_values(new_entry, target.kind)
    rules.validate_occurred_at(new_entry.occurred_at, now)


def reject_incomplete_runs(
    new_entries: list[schemas.NewEntry], errors: dict[UUID, RequestError]
) -> dict[UUID, RequestError]:
    rejected_run_ids = {entry.routine_run_id for entry in new_entries if entry.id in errors}
    return {
        entry.id: RequestError(
            ErrorCode.ROUTINE_RUN_REJECTED,
            f"Another entry of routineRunId={entry.routine_run_id} was rejected",
        )
        for entry in new_entries
        if entry.routine_run_id and entry.routine_run_id in rejected_run_ids
    }


def build_entries(
    author: Author, new_entries: list[schemas.NewEntry], targets: dict[UUID, Target], now: datetime
) -> list[schemas.Entry]:
    revisions = {target.nest_id: target.nest_revision for target in targets.values()}
    entries = []
    for new_entry in new_entries:
        nest_id = targets[new_entry.tracker_id].nest_id
        revisions[nest_id] += 1
        logged_at = min(new_entry.logged_at, now)
        entries.append(
            schemas.Entry(
                **(vars(new_entry) | {"logged_at": logged_at}),
                nest_id=nest_id,
                updated_at=logged_at,
                author_user_id=author.user_id,
                guest_link_id=author.guest_link_id,
                author_name=author.name,
                deleted_at=None,
                revision=revisions[nest_id],
                photos=[],
            )
        )
    return entries
