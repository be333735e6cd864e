import os
from pathlib import Path
from uuid import UUID

from flask import current_app
from werkzeug.utils import secure_filename

from tended.errors import ErrorCode, RequestError
from tended.photos.images import EncodedImage
from tended.photos.schemas import PhotoSize


def get_photo_path(photo_id: UUID, size: PhotoSize) -> Path:
    """The name comes from the id alone, so no part of a client's file name reaches the disk."""
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / photo_id.hex[:2] / secure_filename(f"{photo_id.hex}.{size}.jpg")


def write_photo_files(photo_id: UUID, image: EncodedImage) -> None:
    """Write every size durably, or none."""
    try:
        for size, jpeg in image.jpegs.items():
            path = get_photo_path(photo_id, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as file:
                file.write(jpeg)
                file.flush()
                os.fsync(file.fileno())
    except OSError as error:
        delete_photo_files(photo_id)
        raise RequestError(
            ErrorCode.SERVICE_UNAVAILABLE, f"MEDIA_DIRECTORY is not writable: {error.strerror}"
        ) from error


def delete_photo_files(photo_id: UUID) -> None:
    for size in PhotoSize:
        get_photo_path(photo_id, size).unlink(missing_ok=True)
