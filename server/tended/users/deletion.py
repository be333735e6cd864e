from uuid import UUID

from sqlalchemy import delete, select

from tended.apple.tasks import retire_apple_grant, revoke_apple_grants
from tended.auth.models import SignInRequest
from tended.database import count_rows, db
from tended.entries.models import Entry
from tended.entries.store import update_entries
from tended.errors import ErrorCode, RequestError
from tended.nests.models import Membership, Nest
from tended.nests.revisions import increment_metadata_revisions
from tended.users.names import FORMER_MEMBER_NAME
from tended.users.service import lock_user


def delete_user(user_id: UUID) -> None:
    """Erase the user's identity. Their entries stay, without their name."""
    user = lock_user(user_id)
    if owned_count := count_rows(Nest, Nest.owner_id == user_id):
        raise RequestError(
            ErrorCode.OWNER_MUST_TRANSFER,
            f"Caller must first transfer or delete {owned_count} owned nests",
        )
    nest_ids = increment_metadata_revisions(
        Nest.id.in_(select(Membership.nest_id).where(Membership.user_id == user_id))
    )
    update_entries(
        nest_ids,
        Entry.author_user_id == user_id,
        author_user_id=None,
        author_name=FORMER_MEMBER_NAME,
    )
    db.session.execute(delete(SignInRequest).where(SignInRequest.email == user.email))
    retire_apple_grant(user)
    # Sessions, memberships and reminders cascade. The avatar loses its owner and is pruned.
    db.session.delete(user)
    db.session.commit()
    if user.apple_refresh_token:
        revoke_apple_grants.delay()
