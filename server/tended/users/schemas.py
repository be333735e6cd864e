from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tended import limits
from tended.schemas import ApiModel, Name, Timestamp

DisplayName = Annotated[Name, Field(max_length=limits.DISPLAY_NAME_MAX_LENGTH)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]


class User(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    avatar_photo_id: UUID | None
    created_at: Timestamp


class UserEdit(ApiModel):
    display_name: DisplayName
