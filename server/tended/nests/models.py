from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    column,
    exists,
    select,
    table,
    tuple_,
)
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model, build_length_constraint
from tended.users.models import User


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Nest(Model):
    """A deleted nest stays as an empty row without an owner, so its members can be told."""

    __tablename__ = "nests"
    __table_args__ = (
        build_length_constraint("name", limits.NEST_NAME_MAX_LENGTH),
        CheckConstraint("(owner_id IS NULL) = (deleted_at IS NOT NULL)", name="has_owner"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    timezone: Mapped[str]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    owned_since: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    metadata_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    pro_expires_at: Mapped[datetime | None] = column_property(
        select(User.pro_expires_at)
        .where(User.id == owner_id)
        .correlate_except(User)
        .scalar_subquery()
    )

    @declared_attr
    @classmethod
    def is_primary(cls) -> Mapped[bool]:
        """Whether this is the nest that its owner has owned for longest."""
        other = table("nests", column("id"), column("owner_id"), column("owned_since")).alias()
        earlier_nest = exists().where(
            other.c.owner_id == cls.owner_id,
            tuple_(other.c.owned_since, other.c.id) < tuple_(cls.owned_since, cls.id),
        )
        return column_property(~earlier_nest.correlate_except(other))


class Membership(Model):
    """The owner is whoever `Nest.owner_id` names, so no role is stored."""

    __tablename__ = "memberships"

    nest_id: Mapped[UUID] = mapped_column(
        ForeignKey("nests.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
