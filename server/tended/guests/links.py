"""The owner's side of guest links. Only creation needs Pro."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tended import limits
from tended.clock import get_current_time
from tended.database import count_rows, db, get_row
from tended.errors import require_below_limit
from tended.guests import schemas
from tended.guests.models import GuestLink
from tended.nests import access
from tended.nests.contents import find_repeated_create
from tended.trackers.service import require_trackers_in_nest


def create_guest_link(user_id: UUID, new_link: schemas.NewGuestLink) -> GuestLink:
    nest = access.lock_nest(user_id, new_link.nest_id)
    access.require_owner(nest, user_id)
    if stored_link := find_repeated_create(GuestLink, new_link.id, nest.id):
        return stored_link
    access.require_pro(nest)
    require_trackers_in_nest(new_link.tracker_ids, nest.id)
    now = get_current_time()
    is_active = GuestLink.revoked_at.is_(None), GuestLink.expires_at > now
    active_count = count_rows(GuestLink, GuestLink.nest_id == nest.id, *is_active)
    require_below_limit(active_count, limits.GUEST_LINKS_PER_NEST, "guestLinksPerNest")
    link = GuestLink(
        **new_link.model_dump(exclude={"expires_in_days"}),
        created_at=now,
        expires_at=now + timedelta(days=new_link.expires_in_days),
    )
    db.session.add(link)
    db.session.commit()
    return link


def list_guest_links(user_id: UUID, nest_id: UUID) -> Sequence[GuestLink]:
    access.require_owner(access.get_nest(user_id, nest_id), user_id)
    statement = select(GuestLink).filter_by(nest_id=nest_id)
    return db.session.scalars(statement.order_by(GuestLink.created_at.desc(), GuestLink.id)).all()


def revoke_guest_link(user_id: UUID, guest_link_id: UUID) -> None:
    nest = access.lock_nest(user_id, get_row(GuestLink, guest_link_id).nest_id)
    access.require_owner(nest, user_id)
    link = get_row(GuestLink, guest_link_id)
    link.revoked_at = link.revoked_at or get_current_time()
    db.session.commit()
