from typing import Annotated
from uuid import UUID

from pydantic import Field

from tended import limits
from tended.routines.schemas import TrackerIds
from tended.schemas import ApiModel, Name, Timestamp
from tended.trackers.models import TrackerColor, TrackerKind


class GuestLinkPath(ApiModel):
    guest_link_id: UUID


class GuestPath(ApiModel):
    token: str


class NewGuestLink(ApiModel):
    id: UUID
    nest_id: UUID
    guest_name: Annotated[Name, Field(max_length=limits.GUEST_NAME_MAX_LENGTH)]
    tracker_ids: TrackerIds
    expires_in_days: int = Field(strict=True, ge=1, le=limits.GUEST_LINK_MAX_DAYS)


class GuestLink(ApiModel):
    id: UUID
    nest_id: UUID
    token: str
    url: str
    guest_name: str
    tracker_ids: list[UUID]
    expires_at: Timestamp
    revoked_at: Timestamp | None
    created_at: Timestamp


class GuestLinkList(ApiModel):
    guest_links: list[GuestLink]


class GuestTracker(ApiModel):
    id: UUID
    name: str
    subject_name: str | None
    kind: TrackerKind
    unit: str | None
    color: TrackerColor
    icon: str
    min_interval_minutes: int | None


class GuestEntry(ApiModel):
    id: UUID
    tracker_id: UUID
    occurred_at: Timestamp
    author_name: str
    value_number: float | None
    value_text: str | None
    value_bool: bool | None
    note: str | None = Field(description="Null unless this guest wrote it.")


class GuestView(ApiModel):
    nest_name: str
    timezone: str
    guest_name: str
    expires_at: Timestamp
    trackers: list[GuestTracker]
    entries: list[GuestEntry] = Field(description="The last 24 hours, newest first.")
