"""Who may do what in a nest.

Every write locks the nest's row first and reads what it checks afterwards, so that a removal or
a transfer that commits while the write waits is seen. The creation of entries instead compares
the nest's `metadata_revision`, so every change to what it checks must increment that.
"""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from tended.database import build_not_found_error, db
from tended.errors import ErrorCode, RequestError
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.subscriptions.plans import is_pro

LOCK_NEST = select(Nest.id).where(Nest.id == bindparam("nest_id")).with_for_update(key_share=True)
SELECT_NEST_WITH_STATUS = (
    select(Nest, Membership.status)
    .join(
        Membership, and_(Membership.nest_id == Nest.id, Membership.user_id == bindparam("user_id"))
    )
    .where(Nest.id == bindparam("nest_id"))
    .execution_options(populate_existing=True)
)


class NestPlan(Protocol):
    @property
    def pro_expires_at(self) -> datetime | None: ...

    @property
    def is_primary(self) -> bool: ...


def get_nest(user_id: UUID, nest_id: UUID) -> Nest:
    """Return the nest if the user is an active member of it."""
    parameters = {"user_id": user_id, "nest_id": nest_id}
    row = db.session.execute(SELECT_NEST_WITH_STATUS, parameters).tuples().first()
    if row is None:
        raise build_not_found_error(Nest, nest_id)
    nest, status = row
    require_active_membership(status)
    return nest


def lock_nest(user_id: UUID, nest_id: UUID) -> Nest:
    db.session.execute(LOCK_NEST, {"nest_id": nest_id})
    return get_nest(user_id, nest_id)


def begin_metadata_change(user_id: UUID, nest_id: UUID) -> Nest:
    """Lock a writable nest and increment the revision that makes phones reload its snapshot."""
    nest = lock_nest(user_id, nest_id)
    require_writable(nest)
    nest.metadata_revision += 1
    return nest


def require_active_membership(status: MembershipStatus) -> None:
    if status != MembershipStatus.ACTIVE:
        raise RequestError(ErrorCode.MEMBERSHIP_REMOVED, "Caller is no longer a member of the nest")


def require_owner(nest: Nest, user_id: UUID) -> None:
    if nest.owner_id != user_id:
        raise RequestError(ErrorCode.FORBIDDEN, f"Caller is not the owner of nestId={nest.id}")


def require_owner_or_creator(nest: Nest, user_id: UUID, creator_id: UUID | None) -> None:
    if user_id not in (nest.owner_id, creator_id):
        raise RequestError(
            ErrorCode.FORBIDDEN, f"Caller is neither the creator nor the owner of nestId={nest.id}"
        )


def require_writable(nest: NestPlan) -> None:
    if not (nest.is_primary or is_pro(nest.pro_expires_at)):
        raise RequestError(ErrorCode.NEST_READ_ONLY, "An additional nest is read-only without Pro")


def require_pro(nest: NestPlan) -> None:
    if not is_pro(nest.pro_expires_at):
        raise RequestError(ErrorCode.PRO_REQUIRED, "The owner of the nest has no Pro subscription")
