from uuid import UUID

from sqlalchemy import delete, or_, update

from tended.clock import get_current_time
from tended.database import build_not_found_error, db
from tended.errors import ErrorCode, RequestError
from tended.guests.models import GuestLink
from tended.invites.models import Invite
from tended.nests import access
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.nests.revisions import increment_metadata_revisions
from tended.nests.service import require_nest_capacity
from tended.reminders.models import Reminder
from tended.users.service import lock_user


def remove_member(user_id: UUID, nest_id: UUID, member_id: UUID) -> None:
    """Remove a member, or leave if `member_id` is the caller. A read-only nest allows both."""
    nest = access.lock_nest(user_id, nest_id)
    if member_id != user_id:
        access.require_owner(nest, user_id)
    if member_id == nest.owner_id:
        raise RequestError(
            ErrorCode.OWNER_MUST_TRANSFER, f"The owner must transfer or delete nestId={nest_id}"
        )
    get_membership(nest_id, member_id).status = MembershipStatus.REMOVED
    db.session.execute(delete(Reminder).filter_by(nest_id=nest_id, user_id=member_id))
    # A former owner could otherwise rejoin with an invite of their own.
    unused_invites = update(Invite).filter_by(
        nest_id=nest_id, created_by=member_id, used_at=None, revoked_at=None
    )
    db.session.execute(unused_invites.values(revoked_at=get_current_time()))
    nest.metadata_revision += 1
    db.session.commit()


def transfer_nest(user_id: UUID, nest_id: UUID, new_owner_id: UUID) -> Nest:
    access.require_owner(access.get_nest(user_id, nest_id), user_id)
    get_membership(nest_id, new_owner_id)
    new_owner = lock_user(new_owner_id)
    # The caller's next nest may become primary, so all of their nests change.
    increment_metadata_revisions(or_(Nest.id == nest_id, Nest.owner_id == user_id))
    nest = access.get_nest(user_id, nest_id)
    access.require_owner(nest, user_id)
    if new_owner_id == user_id:
        return nest
    if get_membership(nest_id, new_owner_id).status != MembershipStatus.ACTIVE:
        raise build_not_found_error(Membership, new_owner_id)
    try:
        require_nest_capacity(new_owner)
    except RequestError as error:
        raise RequestError(ErrorCode.NEW_OWNER_AT_NEST_LIMIT, error.message) from error

    now = get_current_time()
    nest.owner_id, nest.owned_since = new_owner_id, now
    db.session.execute(
        update(GuestLink).filter_by(nest_id=nest_id, revoked_at=None).values(revoked_at=now)
    )
    db.session.commit()
    return nest


def get_membership(nest_id: UUID, user_id: UUID) -> Membership:
    membership = db.session.get(Membership, (nest_id, user_id), populate_existing=True)
    if membership is None:
        raise build_not_found_error(Membership, user_id)
    return membership
