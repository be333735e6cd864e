"""Attaches and detaches photos. Each function locks the owner before it reads or counts."""

from uuid import UUID

from sqlalchemy import ColumnElement, update

from tended import limits
from tended.database import count_rows, db, get_row
from tended.entries import store
from tended.entries.editing import commit_entry_change, lock_entry
from tended.entries.schemas import Entry
from tended.errors import ErrorCode, RequestError, require_below_limit
from tended.nests.contents import begin_row_change
from tended.nests.revisions import increment_metadata_of_joined_nests
from tended.photos.files import write_photo_files
from tended.photos.images import EncodedImage
from tended.photos.models import Photo
from tended.subjects.models import Subject
from tended.users.models import User
from tended.users.service import lock_user


def add_entry_photo(user_id: UUID, entry_id: UUID, photo_id: UUID, image: EncodedImage) -> Entry:
    entry = lock_entry(user_id, entry_id)
    if entry.deleted_at:
        raise RequestError(ErrorCode.ENTRY_DELETED, f"entryId={entry_id} is deleted")
    if count_rows(Photo, Photo.id == photo_id, Photo.entry_id == entry_id):
        return store.get_entry(entry_id)
    photo_count = count_rows(Photo, Photo.entry_id == entry_id)
    require_below_limit(photo_count, limits.PHOTOS_PER_ENTRY, "photosPerEntry")
    store_photo(photo_id, image, entry_id=entry_id)
    return commit_entry_change(entry)


def remove_entry_photo(user_id: UUID, entry_id: UUID, photo_id: UUID) -> Entry:
    entry = lock_entry(user_id, entry_id)
    if not count_rows(Photo, Photo.id == photo_id, Photo.entry_id == entry_id):
        return store.get_entry(entry_id)
    detach_photos(Photo.id == photo_id)
    return commit_entry_change(entry)


def set_subject_photo(
    user_id: UUID, subject_id: UUID, photo_id: UUID, image: EncodedImage
) -> Subject:
    _, subject = begin_row_change(user_id, Subject, subject_id)
    if subject.photo_id != photo_id:
        detach_photos(Photo.subject_id == subject_id)
        store_photo(photo_id, image, subject_id=subject_id)
    db.session.commit()
    return get_row(Subject, subject_id)


def remove_subject_photo(user_id: UUID, subject_id: UUID) -> Subject:
    begin_row_change(user_id, Subject, subject_id)
    detach_photos(Photo.subject_id == subject_id)
    db.session.commit()
    return get_row(Subject, subject_id)


def set_avatar(user_id: UUID, photo_id: UUID, image: EncodedImage) -> User:
    if lock_user(user_id).avatar_photo_id != photo_id:
        increment_metadata_of_joined_nests(user_id)
        detach_photos(Photo.user_id == user_id)
        store_photo(photo_id, image, user_id=user_id)
    db.session.commit()
    return get_row(User, user_id)


def remove_avatar(user_id: UUID) -> User:
    lock_user(user_id)
    increment_metadata_of_joined_nests(user_id)
    detach_photos(Photo.user_id == user_id)
    db.session.commit()
    return get_row(User, user_id)


def store_photo(photo_id: UUID, image: EncodedImage, **owner: UUID) -> None:
    db.session.add(Photo(id=photo_id, width=image.width, height=image.height, **owner))
    # The insert fails on a taken id, so the files of another photo are never overwritten.
    db.session.flush()
    write_photo_files(photo_id, image)


def detach_photos(condition: ColumnElement[bool]) -> None:
    """End all access to the matching photos. `prune_detached_photos` deletes their files."""
    no_owner = {"entry_id": None, "subject_id": None, "user_id": None}
    db.session.execute(update(Photo).where(condition).values(no_owner))
