"""Batch creation for members and guests, in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, select
from sqlalchemy.exc import IntegrityError

from tended.clock import get_current_time
from tended.database import build_not_found_error, connect_autocommit, db
from tended.entries import rules, schemas
from tended.entries.batch_state import Target, fetch_batch_state
from tended.entries.insertion import MetadataChangedError, insert_entries
from tended.errors import ErrorCode, RequestError
from tended.nests import access
from tended.nests.models import Nest
from tended.nests.revisions import lock_nests
from tended.trackers.models import Tracker
from tended.users.names import DEFAULT_DISPLAY_NAME


@dataclass(frozen=True)
class Author:
    """A member (`user_id`), or a guest (the other fields, from their link)."""

    user_id: UUID | None = None
    guest_link_id: UUID | None = None
    guest_name: str | None = None
    guest_tracker_ids: Sequence[UUID] = ()


def create_entries(
    author: Author, new_entries: Sequence[schemas.NewEntry]
) -> schemas.EntryBatchResults:
    """Validate without the nest's lock, so that it is held only while the insert runs.

    If the metadata changes meanwhile, or a concurrent repeat stores an id first, the batch is
    validated again under the lock.
    """
    try:
        with connect_autocommit() as connection:
            return store_batch(connection, author, new_entries)
    except (MetadataChangedError, IntegrityError):
        return create_entries_under_lock(author, new_entries)


def create_entries_under_lock(
    author: Author, new_entries: Sequence[schemas.NewEntry]
) -> schemas.EntryBatchResults:
    tracker_ids = {new_entry.tracker_id for new_entry in new_entries}
    lock_nests(Nest.id.in_(select(Tracker.nest_id).where(Tracker.id.in_(tracker_ids))))
    results = store_batch(db.session.connection(), author, new_entries)
    db.session.commit()
    return results


def store_batch(
    connection: Connection, author: Author, new_entries: Sequence[schemas.NewEntry]
) -> schemas.EntryBatchResults:
    """Store the valid entries. A bad one rejects only itself, or its whole routine run."""
    now = get_current_time()
    # The first occurrence of an id wins, and later ones count as repeats of it.
    unique_entries: dict[UUID, schemas.NewEntry] = {}
    for new_entry in new_entries:
        unique_entries.setdefault(new_entry.id, new_entry)
    targets, entries = fetch_batch_state(connection, author.user_id, new_entries)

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
    valid_entries_by_nest = defaultdict(list)
    for new_entry in unstored_entries:
        if new_entry.id not in errors:
            valid_entries_by_nest[targets[new_entry.tracker_id].nest_id].append(new_entry)
    for valid_entries in valid_entries_by_nest.values():
        target = targets[valid_entries[0].tracker_id]
        entries |= insert_into_nest(connection, author, target, valid_entries, now)

    return schemas.EntryBatchResults(
        results=[
            schemas.RejectedEntry(id=item.id, status="rejected", error=errors[item.id].build_body())
            if item.id in errors
            else schemas.AcceptedEntry(id=item.id, status="accepted", entry=entries[item.id])
            for item in new_entries
        ]
    )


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


def insert_into_nest(
    connection: Connection,
    author: Author,
    target: Target,
    new_entries: list[schemas.NewEntry],
    now: datetime,
) -> dict[UUID, schemas.Entry]:
    """Insert entries of `target`'s nest, and return them by id."""
    rows = [
        {
            **vars(new_entry),
            "logged_at": min(new_entry.logged_at, now),
            "updated_at": min(new_entry.logged_at, now),
            "author_user_id": author.user_id,
            "guest_link_id": author.guest_link_id,
            "author_name": author.guest_name or target.member_name or DEFAULT_DISPLAY_NAME,
        }
        for new_entry in new_entries
    ]
    revisions = insert_entries(connection, target.nest_id, target.metadata_revision, rows)
    return {
        row["id"]: schemas.Entry(
            **row, nest_id=target.nest_id, revision=revisions[row["id"]], deleted_at=None, photos=[]
        )
        for row in rows
    }
