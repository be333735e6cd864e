from typing import Annotated
from uuid import UUID

from pydantic import Field

from tended import limits
from tended.schemas import ApiModel, Name, Omittable, UniqueList

RoutineName = Annotated[Name, Field(max_length=limits.ROUTINE_NAME_MAX_LENGTH)]
TrackerIds = Annotated[UniqueList[UUID], Field(min_length=1, max_length=limits.TRACKERS_PER_NEST)]


class RoutinePath(ApiModel):
    routine_id: UUID


class NewRoutine(ApiModel):
    id: UUID
    nest_id: UUID
    name: RoutineName
    tracker_ids: TrackerIds


class RoutineEdit(ApiModel):
    name: Omittable[RoutineName] = None
    tracker_ids: Omittable[TrackerIds] = None


class Routine(ApiModel):
    id: UUID
    nest_id: UUID
    name: str
    tracker_ids: list[UUID]
    created_by: UUID | None
