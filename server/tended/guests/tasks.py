from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists

from tended.clock import get_current_time
from tended.database import db
from tended.entries.models import Entry
from tended.guests.models import GuestLink

EXPIRED_LINK_RETENTION = timedelta(days=30)


@shared_task
def prune_unused_guest_links() -> None:
    is_old = GuestLink.expires_at < get_current_time() - EXPIRED_LINK_RETENTION
    is_used = exists().where(Entry.guest_link_id == GuestLink.id)
    db.session.execute(delete(GuestLink).where(is_old, ~is_used))
    db.session.commit()
