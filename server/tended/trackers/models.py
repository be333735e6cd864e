from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tended import limits
from tended.database import Model, build_length_constraint


class TrackerKind(StrEnum):
    COMPLETION = "completion"
    NUMBER = "number"
    TEXT = "text"
    YESNO = "yesno"


class TrackerColor(StrEnum):
    """The light-theme value of each colour preset."""

    RED = "#C0362C"
    ORANGE = "#B24A0B"
    AMBER = "#8F6200"
    LIME = "#587310"
    GREEN = "#1E7A43"
    TEAL = "#0B766E"
    CYAN = "#0E7194"
    BLUE = "#2563C9"
    INDIGO = "#5850CF"
    PURPLE = "#8B3FC0"
    PINK = "#BD2F76"
    BROWN = "#825B42"


class Tracker(Model):
    __tablename__ = "trackers"
    __table_args__ = (
        UniqueConstraint("nest_id", "id", "kind"),
        ForeignKeyConstraint(["nest_id", "subject_id"], ["subjects.nest_id", "subjects.id"]),
        build_length_constraint("name", limits.TRACKER_NAME_MAX_LENGTH),
        build_length_constraint("unit", limits.UNIT_MAX_LENGTH),
        build_length_constraint("icon", limits.ICON_MAX_LENGTH),
        CheckConstraint("unit IS NULL OR kind = 'number'", name="unit_only_for_number"),
        CheckConstraint(
            f"min_interval_minutes BETWEEN 1 AND {limits.MIN_INTERVAL_MAX_MINUTES}",
            name="min_interval_range",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID] = mapped_column(ForeignKey("nests.id", ondelete="CASCADE"))
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    name: Mapped[str]
    kind: Mapped[TrackerKind]
    unit: Mapped[str | None]
    color: Mapped[TrackerColor]
    icon: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    pinned: Mapped[bool] = mapped_column(default=False)
    sort_order: Mapped[int]
    min_interval_minutes: Mapped[int | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
