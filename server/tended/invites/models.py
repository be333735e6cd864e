from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model


class InviteState(StrEnum):
    OPEN = "open"
    USED = "used"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Invite(Model):
    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint(f"char_length(code) = {limits.INVITE_CODE_LENGTH}", name="code_length"),
        CheckConstraint("used_at IS NULL OR revoked_at IS NULL", name="single_outcome"),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID] = mapped_column(ForeignKey("nests.id", ondelete="CASCADE"), index=True)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    @property
    def state(self) -> InviteState:
        if self.used_at:
            return InviteState.USED
        if self.revoked_at:
            return InviteState.REVOKED
        return InviteState.OPEN if self.expires_at > get_current_time() else InviteState.EXPIRED
