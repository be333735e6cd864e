from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, case, select

from tended.database import db
from tended.entries.cursors import Cursor
from tended.entries.history import find_oldest_occurred_at, list_latest_entries
from tended.nests import access, schemas
from tended.nests.models import Membership, Nest
from tended.routines.models import Routine
from tended.subjects.models import Subject
from tended.trackers.models import Tracker
from tended.users.models import User


def get_snapshot(user_id: UUID, nest_id: UUID) -> schemas.NestSnapshot:
    """Read the revisions before the contents, so a concurrent change is polled again, not lost."""
    nest = access.get_nest(user_id, nest_id)
    subjects = select(Subject).filter_by(nest_id=nest_id).order_by(Subject.created_at, Subject.id)
    trackers = select(Tracker).filter_by(nest_id=nest_id).order_by(Tracker.sort_order, Tracker.id)
    routines = select(Routine).filter_by(nest_id=nest_id).order_by(Routine.created_at, Routine.id)
    return schemas.NestSnapshot.model_validate(
        {
            "nest": nest,
            "members": list_members(nest),
            "subjects": db.session.scalars(subjects).all(),
            "trackers": db.session.scalars(trackers).all(),
            "routines": db.session.scalars(routines).all(),
            "latest_entries": list_latest_entries(nest_id),
            "oldest_occurred_at": find_oldest_occurred_at(nest_id),
            "cursor": Cursor(nest.epoch, nest.revision).encode(),
            "revision": nest.revision,
            "metadata_revision": nest.metadata_revision,
        }
    )


def list_members(nest: Nest) -> Sequence[Row[Any]]:
    role = case(
        (User.id == nest.owner_id, schemas.MemberRole.OWNER.value),
        else_=schemas.MemberRole.MEMBER.value,
    )
    return db.session.execute(
        select(
            Membership.user_id,
            Membership.status,
            Membership.joined_at,
            User.display_name,
            User.avatar_photo_id,
            role.label("role"),
        )
        .join_from(Membership, User)
        .where(Membership.nest_id == nest.id)
        .order_by(Membership.joined_at, Membership.user_id)
    ).all()
