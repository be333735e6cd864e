from typing import Annotated
from uuid import UUID

from pydantic import Field

from tended import limits
from tended.schemas import ApiModel, Name, Omittable
from tended.subjects.models import SubjectType

SubjectName = Annotated[Name, Field(max_length=limits.SUBJECT_NAME_MAX_LENGTH)]


class SubjectPath(ApiModel):
    subject_id: UUID


class NewSubject(ApiModel):
    id: UUID
    nest_id: UUID
    type: SubjectType
    name: SubjectName


class SubjectEdit(ApiModel):
    type: Omittable[SubjectType] = None
    name: Omittable[SubjectName] = None


class Subject(ApiModel):
    id: UUID
    nest_id: UUID
    type: SubjectType
    name: str
    photo_id: UUID | None
    archived: bool
    created_by: UUID | None
