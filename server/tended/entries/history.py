from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, true, tuple_

from tended.entries import schemas, store
from tended.entries.cursors import PageToken
from tended.entries.models import Entry
from tended.nests import access
from tended.trackers.models import Tracker

SELECT_HISTORY = store.SELECT_ENTRIES.where(Entry.deleted_at.is_(None)).order_by(
    Entry.occurred_at.desc(), Entry.id.desc()
)


def get_history_page(
    user_id: UUID, nest_id: UUID, query: schemas.HistoryQuery
) -> schemas.HistoryPage:
    access.get_nest(user_id, nest_id)
    statement = SELECT_HISTORY.where(Entry.nest_id == nest_id, *build_conditions(query))
    entries = store.fetch_entries(statement.limit(query.page_size + 1))
    page = entries[: query.page_size]
    has_more = len(entries) > query.page_size
    return schemas.HistoryPage(
        entries=page,
        next_page_token=PageToken(page[-1].occurred_at, page[-1].id).encode() if has_more else None,
    )


def build_conditions(query: schemas.HistoryQuery) -> Iterator[ColumnElement[bool]]:
    if query.page_token is not None:
        yield tuple_(Entry.occurred_at, Entry.id) < tuple(PageToken.decode(query.page_token))
    if query.start:
        yield Entry.occurred_at >= query.start
    if query.before:
        yield Entry.occurred_at < query.before
    if query.tracker_ids:
        yield Entry.tracker_id.in_(query.tracker_ids)
    if query.subject_ids:
        yield Entry.tracker_id.in_(
            select(Tracker.id).where(Tracker.subject_id.in_(query.subject_ids))
        )
    if query.author_user_ids:
        yield Entry.author_user_id.in_(query.author_user_ids)
    if query.search:
        yield or_(
            Entry.note.icontains(query.search, autoescape=True),
            Entry.value_text.icontains(query.search, autoescape=True),
        )


def list_latest_entries(nest_id: UUID) -> list[schemas.Entry]:
    """Return each tracker's latest entry, however old, with one index probe a tracker."""
    latest = SELECT_HISTORY.where(Entry.tracker_id == Tracker.id).limit(1).lateral()
    statement = select(latest).join_from(Tracker, latest, true()).where(Tracker.nest_id == nest_id)
    return store.fetch_entries(statement)
