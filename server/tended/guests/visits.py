"""The guest's side of a link, shared by the API and the web page."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import Row, select

from tended.clock import get_current_time
from tended.database import db, get_row
from tended.entries import creation
from tended.entries import schemas as entry_schemas
from tended.entries.models import Entry
from tended.errors import ErrorCode, RequestError
from tended.guests import schemas
from tended.guests.models import GuestLink
from tended.guests.tokens import read_guest_token
from tended.nests.models import Nest
from tended.nests.revisions import lock_nests
from tended.subjects.models import Subject
from tended.subscriptions.plans import is_pro
from tended.trackers.models import Tracker

VISIBLE_HISTORY = timedelta(hours=24)


def get_guest_view(token: str) -> schemas.GuestView:
    link, nest = get_active_link(token)
    trackers = list_allowed_trackers(link)
    entries = db.session.scalars(
        select(Entry)
        .where(
            Entry.tracker_id.in_([tracker.id for tracker in trackers]),
            Entry.occurred_at >= get_current_time() - VISIBLE_HISTORY,
            Entry.deleted_at.is_(None),
        )
        .order_by(Entry.occurred_at.desc(), Entry.id.desc())
    )
    return schemas.GuestView(
        nest_name=nest.name,
        timezone=nest.timezone,
        guest_name=link.guest_name,
        expires_at=link.expires_at,
        trackers=[schemas.GuestTracker.model_validate(tracker) for tracker in trackers],
        entries=[
            schemas.GuestEntry.model_validate(entry).model_copy(
                update={"note": get_own_note(entry, link)}
            )
            for entry in entries
        ],
    )


def create_guest_entries(
    token: str, new_entries: Sequence[entry_schemas.NewEntry]
) -> entry_schemas.EntryBatchResults:
    # The lock comes before the check, so that no entry commits after a revocation has.
    lock_nests(Nest.id.in_(select(GuestLink.nest_id).filter_by(id=read_guest_token(token))))
    link, _ = get_active_link(token)
    author = creation.Author(
        guest_link_id=link.id, guest_name=link.guest_name, guest_tracker_ids=link.tracker_ids
    )
    batch = creation.create_entries_under_lock(author, new_entries)
    for result in batch.results:
        # A repeat returns the stored entry, to which the owner may have added since.
        if isinstance(result, entry_schemas.AcceptedEntry):
            result.entry.note, result.entry.photos = get_own_note(result.entry, link), []
    return batch


def get_active_link(token: str) -> tuple[GuestLink, Nest]:
    link = db.session.get(GuestLink, read_guest_token(token), populate_existing=True)
    if link and link.revoked_at is None and link.expires_at > get_current_time():
        nest = get_row(Nest, link.nest_id)
        if is_pro(nest.pro_expires_at):
            return link, nest
    raise RequestError(
        ErrorCode.GUEST_LINK_INACTIVE, "Guest link is expired or revoked, or its plan has lapsed"
    )


def list_allowed_trackers(link: GuestLink) -> Sequence[Row[Any]]:
    return db.session.execute(
        select(Tracker.__table__, Subject.name.label("subject_name"))
        .outerjoin_from(Tracker, Subject)
        .where(Tracker.id.in_(link.tracker_ids), ~Tracker.archived)
        .order_by(Tracker.sort_order, Tracker.id)
    ).all()


def get_own_note(entry: Entry | entry_schemas.Entry, link: GuestLink) -> str | None:
    """Return the note if this guest wrote it. A guest cannot edit, so an edit is the owner's."""
    is_own = entry.guest_link_id == link.id and entry.updated_at == entry.logged_at
    return entry.note if is_own else None
