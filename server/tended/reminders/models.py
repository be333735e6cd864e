from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model

TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


class ReminderMode(StrEnum):
    TIME = "time"
    WEEKDAYS = "weekdays"
    OVERDUE = "overdue"


class Reminder(Model):
    __tablename__ = "reminders"
    __table_args__ = (
        ForeignKeyConstraint(
            ["nest_id", "user_id"],
            ["memberships.nest_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "nest_id"),
        CheckConstraint(
            "(time IS NULL) = (mode = 'overdue')"
            " AND (weekdays IS NOT NULL) = (mode = 'weekdays')"
            " AND (overdue_hours IS NOT NULL) = (mode = 'overdue')",
            name="fields_match_mode",
        ),
        CheckConstraint(f"time ~ '{TIME_PATTERN}'", name="time_format"),
        CheckConstraint(
            "cardinality(weekdays) >= 1 AND weekdays <@ '{0,1,2,3,4,5,6}'", name="weekdays_range"
        ),
        CheckConstraint(
            f"overdue_hours BETWEEN 1 AND {limits.OVERDUE_MAX_HOURS}", name="overdue_hours_range"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID]
    user_id: Mapped[UUID]
    tracker_id: Mapped[UUID] = mapped_column(
        ForeignKey("trackers.id", ondelete="CASCADE"), index=True
    )
    mode: Mapped[ReminderMode]
    time: Mapped[str | None]
    weekdays: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    overdue_hours: Mapped[int | None]
    enabled: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
