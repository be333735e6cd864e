from collections.abc import Iterator
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    and_,
    bindparam,
    func,
    select,
    true,
    tuple_,
)

from tended.database import db, read_rows
from tended.entries import schemas, store
from tended.entries.cursors import PageToken
from tended.entries.models import Entry
from tended.entries.search import build_search_conditions
from tended.nests.authentication import NestState
from tended.trackers.models import Tracker

RECENT_SEARCH_ENTRY_COUNT = 2000

NEWEST_FIRST = Entry.occurred_at.desc(), Entry.id.desc()
IS_IN_HISTORY = and_(Entry.nest_id == bindparam("nest_id"), Entry.deleted_at.is_(None))
IS_AFTER_PAGE_TOKEN = tuple_(Entry.occurred_at, Entry.id) < tuple_(
    bindparam("occurred_at"), bindparam("entry_id")
)
SELECT_NEWEST = store.SELECT_ENTRIES.order_by(*NEWEST_FIRST)
SELECT_PAGE = SELECT_NEWEST.where(IS_IN_HISTORY).limit(bindparam("row_count"))
SELECT_LATER_PAGE = SELECT_PAGE.where(IS_AFTER_PAGE_TOKEN)


def get_history_page(nest: NestState, query: schemas.HistoryQuery) -> schemas.HistoryPage:
    statement = SELECT_PAGE
    parameters: dict[str, object] = {"nest_id": nest.id, "row_count": query.page_size + 1}
    if query.page_token is not None:
        statement = SELECT_LATER_PAGE
        parameters |= PageToken.decode(query.page_token)._asdict()
    conditions = list(build_conditions(query))
    if query.search:
        search_conditions = list(build_search_conditions(nest.id, query.search))
        entries = search_entries(statement.where(*conditions), search_conditions, parameters)
    elif conditions:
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


def search_entries(
    select_page: Select[Any], conditions: list[ColumnElement[bool]], parameters: dict[str, object]
) -> list[schemas.Entry]:
    """Fill the page from the newest entries if the words are common, and else from the indexes.

    The planner cannot make this choice: it does not know how often two words occur together.
    """
    select_keys = select_page.with_only_columns(Entry.id, Entry.occurred_at)
    recent = select_keys.add_columns(and_(true(), *conditions).label("is_match"))
    recent_keys = recent.limit(RECENT_SEARCH_ENTRY_COUNT).subquery()
    entries = fetch_page(recent_keys, recent_keys.c.is_match, parameters)
    if len(entries) == parameters["row_count"]:
        return entries
    all_matches = select_keys.where(*conditions).order_by(None).limit(None)
    return fetch_page(all_matches.cte().prefix_with("MATERIALIZED"), true(), parameters)


def fetch_page(
    keys: FromClause, condition: ColumnElement[bool], parameters: dict[str, object]
) -> list[schemas.Entry]:
    page_ids = (
        select(keys.c.id)
        .where(condition)
        .order_by(keys.c.occurred_at.desc(), keys.c.id.desc())
        .limit(bindparam("row_count"))
    )
    return store.fetch_entries(SELECT_NEWEST.where(Entry.id.in_(page_ids)), parameters)


def build_conditions(query: schemas.HistoryQuery) -> Iterator[ColumnElement[bool]]:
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


def list_latest_entries(nest_id: UUID) -> list[schemas.Entry]:
    """Return each tracker's latest entry, however old, with one index probe a tracker."""
    is_of_tracker = Entry.tracker_id == Tracker.id
    latest = SELECT_NEWEST.where(is_of_tracker, Entry.deleted_at.is_(None)).limit(1).lateral()
    statement = select(latest).join_from(Tracker, latest, true()).where(Tracker.nest_id == nest_id)
    return store.fetch_entries(statement)


def find_oldest_occurred_at(nest_id: UUID) -> datetime | None:
    return db.session.scalar(
        select(func.min(Entry.occurred_at)).filter_by(nest_id=nest_id, deleted_at=None)
    )
