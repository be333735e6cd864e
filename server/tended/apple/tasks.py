from celery import shared_task
from sqlalchemy import select

from tended.apple.client import revoke_refresh_token
from tended.apple.models import RetiredAppleGrant
from tended.database import db
from tended.users.models import User


def retire_apple_grant(user: User) -> None:
    """Record the user's grant for revocation, in the caller's transaction."""
    if user.apple_refresh_token:
        db.session.add(RetiredAppleGrant(refresh_token=user.apple_refresh_token))


@shared_task
def revoke_apple_grants() -> None:
    """Revoke every retired grant. What an outage at Apple leaves, the next scheduled run takes."""
    statement = select(RetiredAppleGrant).limit(1).with_for_update(skip_locked=True)
    while grant := db.session.scalar(statement):
        revoke_refresh_token(grant.refresh_token)
        db.session.delete(grant)
        db.session.commit()
