from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from tended import limits
from tended.database import build_not_found_error, count_rows, db, get_row
from tended.entries.models import Entry
from tended.errors import ErrorCode, RequestError, require_below_limit
from tended.nests import access
from tended.nests.contents import begin_row_change, find_repeated_create
from tended.subjects.models import Subject
from tended.trackers import schemas
from tended.trackers.models import Tracker, TrackerKind


def create_tracker(user_id: UUID, new_tracker: schemas.NewTracker) -> Tracker:
    nest = access.begin_metadata_change(user_id, new_tracker.nest_id)
    if stored_tracker := find_repeated_create(Tracker, new_tracker.id, nest.id):
        return stored_tracker
    require_tracker_capacity(nest.id)
    require_unit_matches_kind(new_tracker.unit, new_tracker.kind)
    require_subject_in_nest(new_tracker.subject_id, nest.id)
    sort_order = count_rows(Tracker, Tracker.nest_id == nest.id)
    tracker = Tracker(**new_tracker.model_dump(), sort_order=sort_order, created_by=user_id)
    db.session.add(tracker)
    restore_subject(tracker)
    db.session.commit()
    return tracker


def update_tracker(user_id: UUID, tracker_id: UUID, edit: schemas.TrackerEdit) -> Tracker:
    nest, tracker = begin_row_change(user_id, Tracker, tracker_id)
    changes = edit.model_dump(exclude_unset=True)
    kind = edit.kind or tracker.kind
    if edit.archived not in (None, tracker.archived):
        access.require_owner_or_creator(nest, user_id, tracker.created_by)
        if tracker.archived:
            require_tracker_capacity(nest.id)
    if kind != tracker.kind:
        require_no_entries(tracker_id)
        changes.setdefault("unit", None)
    require_unit_matches_kind(edit.unit, kind)
    require_subject_in_nest(edit.subject_id, nest.id)
    tracker.apply_changes(changes)
    restore_subject(tracker)
    db.session.commit()
    return tracker


def reorder_trackers(user_id: UUID, nest_id: UUID, tracker_ids: list[UUID]) -> None:
    """Put `tracker_ids` first. Trackers that the client does not know yet keep their order."""
    access.begin_metadata_change(user_id, nest_id)
    require_trackers_in_nest(tracker_ids, nest_id)
    all_ids = db.session.scalars(
        select(Tracker.id).where(Tracker.nest_id == nest_id).order_by(Tracker.sort_order)
    )
    ordered_ids = list(dict.fromkeys([*tracker_ids, *all_ids]))
    new_order = func.array_position(bindparam("ids", ordered_ids, ARRAY(Uuid)), Tracker.id) - 1
    db.session.execute(update(Tracker).filter_by(nest_id=nest_id).values(sort_order=new_order))
    db.session.commit()


def restore_subject(tracker: Tracker) -> None:
    """Keep the invariant that an archived subject has only archived trackers."""
    if tracker.subject_id and not tracker.archived:
        get_row(Subject, tracker.subject_id).archived = False


def require_trackers_in_nest(tracker_ids: Sequence[UUID], nest_id: UUID) -> None:
    known_ids = set(db.session.scalars(select(Tracker.id).where(Tracker.nest_id == nest_id)))
    for tracker_id in tracker_ids:
        if tracker_id not in known_ids:
            raise build_not_found_error(Tracker, tracker_id)


def require_subject_in_nest(subject_id: UUID | None, nest_id: UUID) -> None:
    if subject_id and get_row(Subject, subject_id).nest_id != nest_id:
        raise build_not_found_error(Subject, subject_id)


def require_tracker_capacity(nest_id: UUID) -> None:
    tracker_count = count_rows(Tracker, Tracker.nest_id == nest_id, ~Tracker.archived)
    require_below_limit(tracker_count, limits.TRACKERS_PER_NEST, "trackersPerNest")


def require_unit_matches_kind(unit: str | None, kind: TrackerKind) -> None:
    if unit is not None and kind != TrackerKind.NUMBER:
        raise RequestError(ErrorCode.INVALID_REQUEST, f"unit must be null for kind={kind}")


def require_no_entries(tracker_id: UUID) -> None:
    has_entries = exists().where(Entry.tracker_id == tracker_id, Entry.deleted_at.is_(None))
    if db.session.scalar(select(has_entries)):
        raise RequestError(
            ErrorCode.TRACKER_KIND_LOCKED, f"kind cannot change: trackerId={tracker_id} has entries"
        )
