import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tended import limits
from tended.clock import get_current_time
from tended.codes import encode_code
from tended.database import count_rows, db, get_row
from tended.errors import ErrorCode, RequestError, require_below_limit
from tended.invites.models import Invite, InviteState
from tended.nests import access
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.nests.revisions import increment_metadata_revisions
from tended.users.service import ensure_display_name, lock_user

ERROR_CODES_BY_STATE = {
    InviteState.USED: ErrorCode.INVITE_USED,
    InviteState.EXPIRED: ErrorCode.INVITE_EXPIRED,
    InviteState.REVOKED: ErrorCode.INVITE_REVOKED,
}


def create_invite(user_id: UUID, nest_id: UUID) -> Invite:
    nest = access.lock_nest(user_id, nest_id)
    access.require_owner(nest, user_id)
    access.require_writable(nest)
    require_member_capacity(nest_id)
    invite = Invite(
        code=encode_code(secrets.token_bytes(limits.INVITE_CODE_LENGTH)),
        nest_id=nest_id,
        created_by=user_id,
        expires_at=get_current_time() + timedelta(days=limits.INVITE_LIFETIME_DAYS),
    )
    db.session.add(invite)
    db.session.commit()
    return invite


def list_open_invites(user_id: UUID, nest_id: UUID) -> list[Invite]:
    access.require_owner(access.get_nest(user_id, nest_id), user_id)
    statement = select(Invite).where(Invite.nest_id == nest_id).order_by(Invite.created_at.desc())
    return [invite for invite in db.session.scalars(statement) if invite.state == InviteState.OPEN]


def revoke_invite(user_id: UUID, code: str) -> None:
    access.require_owner(access.lock_nest(user_id, get_row(Invite, code).nest_id), user_id)
    invite = get_row(Invite, code)
    if invite.state == InviteState.USED:
        raise RequestError(ErrorCode.INVITE_USED, "Invite has state=used")
    invite.revoked_at = invite.revoked_at or get_current_time()
    db.session.commit()


def accept_invite(user_id: UUID, code: str) -> Nest:
    """Join the invite's nest. For an active member this changes nothing, so it is repeatable."""
    user = lock_user(user_id)
    increment_metadata_revisions(Nest.id == get_row(Invite, code).nest_id)
    invite = get_row(Invite, code)
    membership = db.session.get(Membership, (invite.nest_id, user_id))
    if membership and membership.status == MembershipStatus.ACTIVE:
        return get_row(Nest, invite.nest_id)

    if invite.state != InviteState.OPEN:
        raise RequestError(ERROR_CODES_BY_STATE[invite.state], f"Invite has state={invite.state}")
    require_member_capacity(invite.nest_id)
    ensure_display_name(user)
    now = get_current_time()
    invite.used_by, invite.used_at = user_id, now
    db.session.merge(
        Membership(
            nest_id=invite.nest_id, user_id=user_id, status=MembershipStatus.ACTIVE, joined_at=now
        )
    )
    db.session.commit()
    return get_row(Nest, invite.nest_id)


def require_member_capacity(nest_id: UUID) -> None:
    member_count = count_rows(
        Membership, Membership.nest_id == nest_id, Membership.status == MembershipStatus.ACTIVE
    )
    require_below_limit(member_count, limits.MEMBERS_PER_NEST, "membersPerNest")
