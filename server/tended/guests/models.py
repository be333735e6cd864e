from datetime import datetime
from uuid import UUID

from flask import current_app
from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tended import limits
from tended.clock import get_current_time
from tended.database import Model, build_length_constraint
from tended.guests.tokens import build_guest_token


class GuestLink(Model):
    __tablename__ = "guest_links"
    __table_args__ = (
        build_length_constraint("guest_name", limits.GUEST_NAME_MAX_LENGTH),
        CheckConstraint("cardinality(tracker_ids) >= 1", name="has_trackers"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID] = mapped_column(ForeignKey("nests.id", ondelete="CASCADE"), index=True)
    guest_name: Mapped[str]
    tracker_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    @property
    def token(self) -> str:
        return build_guest_token(self.id)

    @property
    def url(self) -> str:
        return f"{current_app.config['PUBLIC_URL']}/visit/{self.token}"
