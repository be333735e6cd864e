"""A signed URL names its viewer, whose access is checked again on every use."""

from pathlib import Path
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import select

from tended.database import build_not_found_error, count_rows, get_row
from tended.entries.models import Entry
from tended.errors import ErrorCode, RequestError
from tended.nests.access import get_nest
from tended.nests.models import Membership, MembershipStatus
from tended.photos.files import get_photo_path
from tended.photos.models import Photo
from tended.photos.schemas import PhotoSize
from tended.subjects.models import Subject

SIGNED_URL_LIFETIME_SECONDS = 600


def build_signed_path(viewer_id: UUID, photo_id: UUID, size: PhotoSize) -> str:
    return f"/media/{create_serializer().dumps([viewer_id.hex, photo_id.hex, size])}"


def resolve_signed_token(token: str) -> Path:
    try:
        viewer_id, photo_id, size = create_serializer().loads(token, SIGNED_URL_LIFETIME_SECONDS)
    except BadData as error:
        raise RequestError(ErrorCode.NOT_FOUND, "token is expired or badly signed") from error
    require_photo_access(UUID(viewer_id), UUID(photo_id))
    return get_photo_path(UUID(photo_id), PhotoSize(size))


def require_photo_access(viewer_id: UUID, photo_id: UUID) -> None:
    photo = get_row(Photo, photo_id)
    if photo.entry_id:
        get_nest(viewer_id, get_row(Entry, photo.entry_id).nest_id)
    elif photo.subject_id:
        get_nest(viewer_id, get_row(Subject, photo.subject_id).nest_id)
    elif not (photo.user_id and can_view_avatar(viewer_id, photo.user_id)):
        raise build_not_found_error(Photo, photo_id)


def can_view_avatar(viewer_id: UUID, user_id: UUID) -> bool:
    """Whether the user is the viewer, or is listed in the snapshot of one of the viewer's nests."""
    nest_ids = select(Membership.nest_id).filter_by(
        user_id=viewer_id, status=MembershipStatus.ACTIVE
    )
    is_listed = Membership.user_id == user_id, Membership.nest_id.in_(nest_ids)
    return viewer_id == user_id or count_rows(Membership, *is_listed) > 0


def create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="photo-url")
