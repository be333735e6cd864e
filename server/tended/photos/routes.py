from flask import current_app, redirect, send_from_directory
from werkzeug import Response

from tended import limits
from tended.api import (
    add_private_headers,
    allow_uploads,
    create_api_blueprint,
    create_public_api_blueprint,
)
from tended.auth.sessions import get_user_id
from tended.entries.schemas import Entry, EntryPath
from tended.photos import access, schemas, service
from tended.photos.images import encode_upload
from tended.rate_limits import get_user_key, limiter
from tended.subjects.schemas import Subject, SubjectPath
from tended.users.schemas import User

JPEG_RESPONSE = {
    "description": "The photo",
    "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}},
}

api = create_api_blueprint("photos")
allow_uploads(api, limits.PHOTO_MAX_BYTES)
public_api = create_public_api_blueprint("media")
public_api.after_request(add_private_headers)

limit_uploads = limiter.shared_limit("300 per hour", scope="photo_uploads", key_func=get_user_key)


@api.post("/entries/<entryId>/photos", responses={201: schemas.UploadedPhoto})
@limit_uploads
def add_entry_photo(
    path: EntryPath, form: schemas.PhotoUpload
) -> tuple[schemas.UploadedPhoto, int]:
    """Attach a photo to the entry. A repeated id returns the stored photo."""
    image = encode_upload(form.file.stream)
    entry = service.add_entry_photo(get_user_id(), path.entry_id, form.id, image)
    [photo] = (photo for photo in entry.photos if photo.id == form.id)
    signed_path = access.build_signed_path(get_user_id(), photo.id, schemas.PhotoSize.FULL)
    url = current_app.config["PUBLIC_URL"] + signed_path
    return schemas.UploadedPhoto(**photo.model_dump(), url=url, entry=entry), 201


@api.delete("/entries/<entryId>/photos/<photoId>", responses={200: Entry})
def remove_entry_photo(path: schemas.EntryPhotoPath) -> Entry:
    """Remove the photo from the entry. Repeatable."""
    return service.remove_entry_photo(get_user_id(), path.entry_id, path.photo_id)


@api.put("/subjects/<subjectId>/photo", responses={200: Subject})
@limit_uploads
def set_subject_photo(path: SubjectPath, form: schemas.PhotoUpload) -> Subject:
    image = encode_upload(form.file.stream)
    subject = service.set_subject_photo(get_user_id(), path.subject_id, form.id, image)
    return Subject.model_validate(subject)


@api.delete("/subjects/<subjectId>/photo", responses={200: Subject})
def remove_subject_photo(path: SubjectPath) -> Subject:
    return Subject.model_validate(service.remove_subject_photo(get_user_id(), path.subject_id))


@api.put("/me/avatar", responses={200: User})
@limit_uploads
def set_avatar(form: schemas.PhotoUpload) -> User:
    image = encode_upload(form.file.stream)
    return User.model_validate(service.set_avatar(get_user_id(), form.id, image))


@api.delete("/me/avatar", responses={200: User})
def remove_avatar() -> User:
    return User.model_validate(service.remove_avatar(get_user_id()))


@api.get("/photos/<photoId>", responses={302: None})
def redirect_to_photo(path: schemas.PhotoPath, query: schemas.PhotoQuery) -> Response:
    """Redirect to a short-lived signed URL, so that a client needs to keep only the photo's id."""
    access.require_photo_access(get_user_id(), path.photo_id)
    return redirect(access.build_signed_path(get_user_id(), path.photo_id, query.size))


@public_api.get("/media/<token>", responses={200: JPEG_RESPONSE})
def get_signed_photo(path: schemas.SignedPhotoPath) -> Response:
    photo_path = access.resolve_signed_token(path.token)
    return send_from_directory(photo_path.parent, photo_path.name)
