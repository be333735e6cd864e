from enum import StrEnum
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from tended import limits
from tended.entries.schemas import Entry
from tended.nests.models import MembershipStatus
from tended.routines.schemas import Routine
from tended.schemas import ApiModel, Name, Omittable, Timestamp
from tended.subjects.schemas import Subject
from tended.trackers.schemas import Tracker


@cache
def get_timezone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def require_known_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError(f"timezone={name!r} is not an IANA time zone")
    return name


NestName = Annotated[Name, Field(max_length=limits.NEST_NAME_MAX_LENGTH)]
Timezone = Annotated[
    str, Field(max_length=64, examples=["Europe/Berlin"]), AfterValidator(require_known_timezone)
]


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class NestPath(ApiModel):
    nest_id: UUID


class MemberPath(NestPath):
    user_id: UUID


class NewNest(ApiModel):
    id: UUID
    name: NestName
    timezone: Timezone


class NestEdit(ApiModel):
    name: Omittable[NestName] = None
    timezone: Omittable[Timezone] = None


class NestTransfer(ApiModel):
    user_id: UUID


class Nest(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    timezone: str
    created_at: Timestamp
    pro_expires_at: Timestamp | None = Field(description="The owner's Pro expiry.")
    is_primary: bool = Field(description="The owner's first nest, which is writable without Pro.")


class NestList(ApiModel):
    nests: list[Nest]


class TimezoneOption(ApiModel):
    name: str = Field(description="The IANA name.")
    aliases: list[str] = Field(description="Former IANA names, which a device may still report.")
    city: str
    country: str
    keywords: str = Field(description="Further text that a search matches.")


class TimezoneList(ApiModel):
    timezones: list[TimezoneOption]


class Member(ApiModel):
    user_id: UUID
    display_name: str
    avatar_photo_id: UUID | None
    role: MemberRole
    status: MembershipStatus
    joined_at: Timestamp


class NestSnapshot(ApiModel):
    nest: Nest
    members: list[Member]
    subjects: list[Subject]
    trackers: list[Tracker]
    routines: list[Routine]
    latest_entries: list[Entry]
    oldest_occurred_at: Timestamp | None = Field(description="Null if the nest has no entries.")
    cursor: str
    revision: int = Field(description="The nest's revision at `cursor`.")
    metadata_revision: int
