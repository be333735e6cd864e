from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model


class Photo(Model):
    """An image of one entry, subject or user. One that has lost its owner awaits pruning."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint("num_nonnulls(entry_id, subject_id, user_id) <= 1", name="single_owner"),
        CheckConstraint(
            "least(width, height) >= 1"
            f" AND greatest(width, height) <= {limits.PHOTO_MAX_EDGE_PIXELS}",
            name="dimensions",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("entries.id", ondelete="SET NULL"), index=True
    )
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("subjects.id", ondelete="SET NULL"), unique=True
    )
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
