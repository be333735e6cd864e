from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator
from pydantic.alias_generators import to_camel

from tended import limits
from tended.reminders.models import TIME_PATTERN, ReminderMode
from tended.schemas import ApiModel, Timestamp, UniqueList

Weekday = Annotated[int, Field(strict=True, ge=0, le=6, description="0 is Sunday.")]

SCHEDULE_FIELDS_BY_MODE = {
    ReminderMode.TIME: {"time"},
    ReminderMode.WEEKDAYS: {"time", "weekdays"},
    ReminderMode.OVERDUE: {"overdue_hours"},
}


class ReminderPath(ApiModel):
    reminder_id: UUID


class ReminderInput(ApiModel):
    tracker_id: UUID
    mode: ReminderMode
    time: Annotated[str, Field(pattern=TIME_PATTERN)] | None = None
    weekdays: Annotated[UniqueList[Weekday], Field(min_length=1)] | None = None
    overdue_hours: Annotated[int, Field(strict=True, ge=1, le=limits.OVERDUE_MAX_HOURS)] | None = (
        None
    )
    enabled: StrictBool = True

    @model_validator(mode="after")
    def require_fields_of_mode(self) -> Self:
        for field_name in ("time", "weekdays", "overdue_hours"):
            is_required = field_name in SCHEDULE_FIELDS_BY_MODE[self.mode]
            if is_required != (getattr(self, field_name) is not None):
                rule = "is required" if is_required else "must be null"
                raise ValueError(f"{to_camel(field_name)} {rule} for mode={self.mode}")
        return self


class Reminder(ApiModel):
    id: UUID
    nest_id: UUID
    tracker_id: UUID
    user_id: UUID
    mode: ReminderMode
    time: str | None
    weekdays: list[int] | None
    overdue_hours: int | None
    enabled: bool
    created_at: Timestamp


class ReminderList(ApiModel):
    reminders: list[Reminder]
