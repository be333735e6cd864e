from enum import StrEnum
from uuid import UUID

from flask_openapi3 import FileStorage

from tended.entries.schemas import Entry, EntryPath, EntryPhoto
from tended.schemas import ApiModel, QueryModel


class PhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class PhotoPath(ApiModel):
    photo_id: UUID


class EntryPhotoPath(EntryPath):
    photo_id: UUID


class SignedPhotoPath(ApiModel):
    token: str


class PhotoQuery(QueryModel):
    size: PhotoSize = PhotoSize.FULL


class PhotoUpload(QueryModel):
    id: UUID
    file: FileStorage


class UploadedPhoto(EntryPhoto):
    url: str
    entry: Entry
