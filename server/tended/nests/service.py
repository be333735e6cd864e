from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tended import limits
from tended.database import count_rows, db
from tended.errors import ErrorCode, RequestError, require_below_limit
from tended.nests import access, schemas
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.subscriptions.plans import is_pro
from tended.users.models import User
from tended.users.service import ensure_display_name, lock_user


def list_nests(user_id: UUID) -> Sequence[Nest]:
    return db.session.scalars(
        select(Nest)
        .join(Membership)
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.joined_at, Nest.id)
    ).all()


def create_nest(user_id: UUID, new_nest: schemas.NewNest) -> Nest:
    user = lock_user(user_id)
    if stored_nest := db.session.get(Nest, new_nest.id):
        if stored_nest.owner_id != user_id:
            raise RequestError(ErrorCode.ID_CONFLICT, f"id={new_nest.id} is taken")
        return stored_nest

    require_nest_capacity(user)
    ensure_display_name(user)
    nest = Nest(**new_nest.model_dump(), owner_id=user_id)
    db.session.add(nest)
    db.session.flush()
    db.session.add(Membership(nest_id=nest.id, user_id=user_id))
    db.session.commit()
    return nest


def require_nest_capacity(user: User) -> None:
    owned_count = count_rows(Nest, Nest.owner_id == user.id)
    if owned_count >= limits.NESTS_PER_FREE_USER and not is_pro(user.pro_expires_at):
        raise RequestError(
            ErrorCode.PRO_REQUIRED,
            f"Limit nestsPerFreeUser={limits.NESTS_PER_FREE_USER} is reached",
        )
    require_below_limit(owned_count, limits.NESTS_PER_PRO_USER, "nestsPerProUser")


def update_nest(user_id: UUID, nest_id: UUID, edit: schemas.NestEdit) -> Nest:
    nest = access.begin_metadata_change(user_id, nest_id)
    access.require_owner(nest, user_id)
    nest.apply_changes(edit.model_dump(exclude_unset=True))
    db.session.commit()
    return nest
