from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from tended import limits
from tended.schemas import ApiModel, Name, Omittable, UniqueList
from tended.trackers.models import TrackerColor, TrackerKind

TrackerName = Annotated[Name, Field(max_length=limits.TRACKER_NAME_MAX_LENGTH)]
Unit = Annotated[Name, Field(max_length=limits.UNIT_MAX_LENGTH)]
Icon = Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=limits.ICON_MAX_LENGTH)]
MinIntervalMinutes = Annotated[int, Field(strict=True, ge=1, le=limits.MIN_INTERVAL_MAX_MINUTES)]


class TrackerPath(ApiModel):
    tracker_id: UUID


class NewTracker(ApiModel):
    id: UUID
    nest_id: UUID
    name: TrackerName
    kind: TrackerKind
    color: TrackerColor
    icon: Icon
    subject_id: UUID | None = None
    unit: Unit | None = None
    pinned: StrictBool = False
    min_interval_minutes: MinIntervalMinutes | None = None


class TrackerEdit(ApiModel):
    name: Omittable[TrackerName] = None
    kind: Omittable[TrackerKind] = None
    color: Omittable[TrackerColor] = None
    icon: Omittable[Icon] = None
    subject_id: UUID | None = None
    unit: Unit | None = None
    pinned: Omittable[StrictBool] = None
    archived: Omittable[StrictBool] = None
    min_interval_minutes: MinIntervalMinutes | None = None


class TrackerOrder(ApiModel):
    tracker_ids: UniqueList[UUID]


class Tracker(ApiModel):
    id: UUID
    nest_id: UUID
    subject_id: UUID | None
    name: str
    kind: TrackerKind
    unit: str | None
    color: TrackerColor
    icon: str
    archived: bool
    sort_order: int
    pinned: bool
    min_interval_minutes: int | None
    created_by: UUID | None
