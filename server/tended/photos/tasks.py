from celery import shared_task
from sqlalchemy import delete

from tended.database import db
from tended.photos.files import delete_photo_files
from tended.photos.models import Photo


@shared_task
def prune_detached_photos() -> None:
    """Commit after the files are gone, so that an interrupted run is repeated in full."""
    statement = delete(Photo).filter_by(entry_id=None, subject_id=None, user_id=None)
    for photo_id in db.session.scalars(statement.returning(Photo.id)):
        delete_photo_files(photo_id)
    db.session.commit()
