from uuid import UUID

from sqlalchemy import delete, or_, update

from tended.clock import get_current_time
from tended.database import db
from tended.guests.models import GuestLink
from tended.imports.models import Import
from tended.invites.models import Invite
from tended.nests import access
from tended.nests.models import Membership, MembershipStatus, Nest
from tended.nests.revisions import increment_metadata_revisions
from tended.routines.models import Routine
from tended.subjects.models import Subject
from tended.trackers.models import Tracker

DELETED_NEST_NAME = "Deleted nest"


def delete_nest(user_id: UUID, nest_id: UUID) -> None:
    """Erase the nest's contents. Its emptied row tells former members `membership_removed`."""
    # The caller's next nest may become primary, so all of their nests change.
    increment_metadata_revisions(or_(Nest.id == nest_id, Nest.owner_id == user_id))
    nest = access.get_nest(user_id, nest_id)
    access.require_owner(nest, user_id)
    # Entries and reminders cascade from their trackers.
    for model in (Tracker, Subject, Routine, GuestLink, Import, Invite):
        db.session.execute(delete(model).filter_by(nest_id=nest_id))
    db.session.execute(
        update(Membership).filter_by(nest_id=nest_id).values(status=MembershipStatus.REMOVED)
    )
    nest.name, nest.owner_id, nest.deleted_at = DELETED_NEST_NAME, None, get_current_time()
    db.session.commit()
