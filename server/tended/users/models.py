from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model, build_length_constraint
from tended.photos.models import Photo


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        build_length_constraint("display_name", limits.DISPLAY_NAME_MAX_LENGTH),
        CheckConstraint("num_nonnulls(email, apple_subject) >= 1", name="has_identity"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_refresh_token: Mapped[str | None]
    display_name: Mapped[str | None]
    pro_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    avatar_photo_id: Mapped[UUID | None] = column_property(
        select(Photo.id).where(Photo.user_id == id).correlate_except(Photo).scalar_subquery()
    )
