from uuid import UUID

from tended import limits
from tended.database import count_rows, db
from tended.errors import require_below_limit
from tended.nests import access
from tended.nests.contents import begin_row_change, find_repeated_create
from tended.routines import schemas
from tended.routines.models import Routine
from tended.trackers.service import require_trackers_in_nest


def create_routine(user_id: UUID, new_routine: schemas.NewRoutine) -> Routine:
    nest = access.begin_metadata_change(user_id, new_routine.nest_id)
    if stored_routine := find_repeated_create(Routine, new_routine.id, nest.id):
        return stored_routine
    access.require_pro(nest)
    routine_count = count_rows(Routine, Routine.nest_id == nest.id)
    require_below_limit(routine_count, limits.ROUTINES_PER_NEST, "routinesPerNest")
    require_trackers_in_nest(new_routine.tracker_ids, nest.id)
    routine = Routine(**new_routine.model_dump(), created_by=user_id)
    db.session.add(routine)
    db.session.commit()
    return routine


def update_routine(user_id: UUID, routine_id: UUID, edit: schemas.RoutineEdit) -> Routine:
    nest, routine = begin_row_change(user_id, Routine, routine_id)
    access.require_pro(nest)
    require_trackers_in_nest(edit.tracker_ids or [], nest.id)
    routine.apply_changes(edit.model_dump(exclude_unset=True))
    db.session.commit()
    return routine


def delete_routine(user_id: UUID, routine_id: UUID) -> None:
    nest, routine = begin_row_change(user_id, Routine, routine_id)
    access.require_owner_or_creator(nest, user_id, routine.created_by)
    db.session.delete(routine)
    db.session.commit()
