from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictFloat

from tended import limits
from tended.errors import ApiError
from tended.schemas import (
    ApiModel,
    InputTimestamp,
    Omittable,
    QueryModel,
    StorableText,
    Timestamp,
)


class EntryPath(ApiModel):
    entry_id: UUID


class EntryValues(ApiModel):
    # Ranges and lengths are checked in `rules`, so that a bad value rejects only its own entry.
    value_number: StrictFloat | None = None
    value_text: str | None = None
    value_bool: StrictBool | None = None
    note: Annotated[str | None, AfterValidator(lambda note: note or None)] = None


class NewEntry(EntryValues):
    id: UUID
    tracker_id: UUID
    occurred_at: InputTimestamp
    logged_at: InputTimestamp
    routine_run_id: UUID | None = None


class EntryBatch(ApiModel):
    entries: list[NewEntry] = Field(max_length=limits.ENTRY_BATCH_MAX_SIZE)


class EntryEdit(EntryValues):
    updated_at: InputTimestamp
    occurred_at: Omittable[InputTimestamp] = None


class EntryPhoto(ApiModel):
    id: UUID
    width: int
    height: int


class Entry(ApiModel):
    id: UUID
    nest_id: UUID
    tracker_id: UUID
    occurred_at: Timestamp
    logged_at: Timestamp
    updated_at: Timestamp
    author_user_id: UUID | None
    guest_link_id: UUID | None
    author_name: str
    value_number: float | None
    value_text: str | None
    value_bool: bool | None
    note: str | None
    routine_run_id: UUID | None
    deleted_at: Timestamp | None
    revision: int
    photos: list[EntryPhoto]


class AcceptedEntry(ApiModel):
    id: UUID
    status: Literal["accepted"]
    entry: Entry


class RejectedEntry(ApiModel):
    id: UUID
    status: Literal["rejected"]
    error: ApiError


class EntryBatchResults(ApiModel):
    results: list[AcceptedEntry | RejectedEntry]


class EditConflict(ApiError):
    entry: Entry


class ChangesQuery(QueryModel):
    since: Omittable[str] = Field(None, description="A cursor. Omit it to read from the start.")


class EntryChanges(ApiModel):
    entries: list[Entry]
    cursor: str
    has_more: bool
    metadata_revision: int


class HistoryQuery(QueryModel):
    page_token: Omittable[str] = None
    page_size: int = Field(50, ge=1, le=limits.HISTORY_MAX_PAGE_SIZE)
    start: Omittable[InputTimestamp] = Field(None, alias="from", description="Inclusive.")
    before: Omittable[InputTimestamp] = Field(None, description="Exclusive.")
    tracker_ids: list[UUID] = Field([], alias="trackerId")
    subject_ids: list[UUID] = Field([], alias="subjectId")
    author_user_ids: list[UUID] = Field([], alias="authorUserId")
    search: Omittable[Annotated[StorableText, Field(max_length=limits.SEARCH_MAX_LENGTH)]] = None


class HistoryPage(ApiModel):
    entries: list[Entry]
    next_page_token: str | None
