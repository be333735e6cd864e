from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, true, tuple_

from tended.database import read_rows
from tended.entries import schemas, store
from tended.entries.cursors import PageToken
from tended.entries.models import Entry
from tended.entries.search import build_search_conditions
from tended.nests.authentication import NestState
from tended.trackers.models import Tracker

SELECT_HISTORY = store.SELECT_ENTRIES.where(Entry.deleted_at.is_(None)).order_by(
    Entry.occurred_at.desc(), Entry.id.desc()
)
SELECT_PAGE = SELECT_HISTORY.where(Entry.nest_id == bindparam("nest_id")).limit(
    bindparam("row_count")
)
SELECT_LATER_PAGE = SELECT_PAGE.where(
    tuple_(Entry.occurred_at, Entry.id) < tuple_(bindparam("occurred_at"), bindparam("entry_id"))
)


def get_history_page(nest: NestState, query: schemas.HistoryQuery) -> schemas.HistoryPage:
    statement = SELECT_PAGE
    parameters: dict[str, object] = {"nest_id": nest.id, "row_count": query.page_size + 1}
    if query.page_token is not None:
        statement = SELECT_LATER_PAGE
        parameters |= PageToken.decode(query.page_token)._asdict()
    if conditions := list(build_conditions(nest.id, query)):
        # Not `read_rows`, which reuses one plan: the best one depends on the filter's values.
        entries = store.fetch_entries(statement.where(*conditions), parameters)
    else:
        entries = store.convert_rows(read_rows(statement, parameters))
    page = entries[: query.page_size]
    has_more = len(entries) > query.page_size
    return schemas.HistoryPage(
        entries=page,
        next_page_token=PageToken(page[-1].occurred_at, page[-1].id).encode() if has_more else None,
    )


def build_conditions(nest_id: UUID, query: schemas.HistoryQuery) -> Iterator[ColumnElement[bool]]:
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
        yield from build_search_conditions(nest_id, query.search)


def list_latest_entries(nest_id: UUID) -> list[schemas.Entry]:
    """Return each tracker's latest entry, however old, with one index probe a tracker."""
    latest = SELECT_HISTORY.where(Entry.tracker_id == Tracker.id).limit(1).lateral()
    statement = select(latest).join_from(Tracker, latest, true()).where(Tracker.nest_id == nest_id)
    return store.fetch_entries(statement)
