from datetime import timedelta

from celery import shared_task
from sqlalchemy import Boolean, column, delete, inspect, table

from tended.auth.models import Session, SignInRequest
from tended.clock import get_current_time
from tended.database import db
from tended.invites.models import Invite

# Until then an expired invite is reported as expired, not as unknown.
EXPIRED_INVITE_RETENTION = timedelta(days=30)

BROKER_MESSAGES = table("kombu_message", column("visible", Boolean))


@shared_task
def prune_expired_rows() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInRequest).where(SignInRequest.expires_at < now))
    db.session.execute(delete(Session).where(Session.expires_at < now))
    db.session.execute(delete(Invite).where(Invite.expires_at < now - EXPIRED_INVITE_RETENTION))
    db.session.commit()


@shared_task
def prune_broker_messages() -> None:
    """Delete consumed messages, which the database broker keeps. Redis has no such table."""
    if inspect(db.session.connection()).has_table(BROKER_MESSAGES.name):
        db.session.execute(delete(BROKER_MESSAGES).where(~BROKER_MESSAGES.c.visible))
        db.session.commit()
