from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from tended.database import db
from tended.nests.models import Membership, MembershipStatus, Nest


def lock_nests(condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Lock the matching nests in id order, which prevents deadlocks, and return their ids."""
    statement = select(Nest.id).where(condition).order_by(Nest.id)
    return db.session.scalars(statement.with_for_update(key_share=True)).all()


def increment_metadata_revisions(condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Lock the matching nests, make phones reload their snapshots, and return their ids."""
    nest_ids = lock_nests(condition)
    increment = update(Nest).values(metadata_revision=Nest.metadata_revision + 1)
    db.session.execute(increment.where(Nest.id.in_(nest_ids)))
    return nest_ids


def increment_metadata_of_joined_nests(user_id: UUID) -> Sequence[UUID]:
    joined_nest_ids = select(Membership.nest_id).where(
        Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE
    )
    return increment_metadata_revisions(Nest.id.in_(joined_nest_ids))
