from datetime import datetime
from uuid import UUID

from tended.database import db, get_row
from tended.nests.models import Nest
from tended.nests.revisions import increment_metadata_revisions
from tended.subscriptions import schemas
from tended.subscriptions.plans import is_pro
from tended.users.models import User
from tended.users.service import lock_user


def get_subscription(user_id: UUID) -> schemas.Subscription:
    expires_at = get_row(User, user_id).pro_expires_at
    return schemas.Subscription(is_pro=is_pro(expires_at), expires_at=expires_at)


def set_pro_expiry(user_id: UUID, expires_at: datetime | None) -> None:
    """The only writer of Pro status. No production route may pass it a client's value."""
    lock_user(user_id).pro_expires_at = expires_at
    increment_metadata_revisions(Nest.owner_id == user_id)
    db.session.commit()
