"""The two opaque positions that clients hold: one in revision order, one in history order."""

from datetime import datetime
from typing import NamedTuple, Self
from uuid import UUID

from tended.errors import ErrorCode, RequestError
from tended.schemas import format_timestamp, normalize_timestamp


class Cursor(NamedTuple):
    epoch: UUID
    revision: int

    def encode(self) -> str:
        return f"{self.epoch.hex}.{self.revision}"

    @classmethod
    def decode(cls, text: str) -> Self:
        epoch, _, revision = text.partition(".")
        try:
            return cls(UUID(epoch), max(int(revision), 0))
        except ValueError as error:
            raise RequestError(ErrorCode.INVALID_REQUEST, "since is not a cursor") from error


class PageToken(NamedTuple):
    occurred_at: datetime
    entry_id: UUID

    def encode(self) -> str:
        return f"{format_timestamp(self.occurred_at)}_{self.entry_id.hex}"

    @classmethod
    def decode(cls, text: str) -> Self:
        occurred_at, _, entry_id = text.partition("_")
        try:
            return cls(normalize_timestamp(datetime.fromisoformat(occurred_at)), UUID(entry_id))
        except ValueError as error:
            raise RequestError(ErrorCode.INVALID_REQUEST, "pageToken is malformed") from error
