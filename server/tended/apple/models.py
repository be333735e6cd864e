from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tended.database import Model


class RetiredAppleGrant(Model):
    """A refresh token whose account is gone. It stays here until Apple has revoked it."""

    __tablename__ = "retired_apple_grants"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    refresh_token: Mapped[str]
