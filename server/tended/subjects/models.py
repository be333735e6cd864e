from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model, build_length_constraint
from tended.photos.models import Photo


class SubjectType(StrEnum):
    PERSON = "person"
    PET = "pet"
    PLANT = "plant"
    THING = "thing"


class Subject(Model):
    __tablename__ = "subjects"
    __table_args__ = (
        UniqueConstraint("nest_id", "id"),
        build_length_constraint("name", limits.SUBJECT_NAME_MAX_LENGTH),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID] = mapped_column(ForeignKey("nests.id", ondelete="CASCADE"))
    type: Mapped[SubjectType]
    name: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    photo_id: Mapped[UUID | None] = column_property(
        select(Photo.id).where(Photo.subject_id == id).correlate_except(Photo).scalar_subquery()
    )
