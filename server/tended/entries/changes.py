from sqlalchemy import bindparam

from tended.database import read_rows
from tended.entries import schemas, store
from tended.entries.cursors import Cursor
from tended.entries.models import Entry
from tended.errors import ErrorCode, RequestError
from tended.nests.authentication import NestState

CHANGES_PAGE_SIZE = 500

SELECT_CHANGES = (
    store.SELECT_ENTRIES.where(
        Entry.nest_id == bindparam("nest_id"),
        Entry.revision > bindparam("after_revision"),
        Entry.revision <= bindparam("nest_revision"),
    )
    .order_by(Entry.revision)
    .limit(CHANGES_PAGE_SIZE + 1)
)


def list_changes(nest: NestState, since: str | None) -> schemas.EntryChanges:
    """List the entries that changed after the cursor `since`, in commit order."""
    cursor = Cursor(nest.epoch, 0) if since is None else Cursor.decode(since)
    if cursor.epoch != nest.epoch or cursor.revision > nest.revision:
        raise RequestError(ErrorCode.CURSOR_EXPIRED, f"since is not a position in nestId={nest.id}")

    entries = []
    if cursor.revision < nest.revision:
        bounds = {"after_revision": cursor.revision, "nest_revision": nest.revision}
        entries = store.convert_rows(read_rows(SELECT_CHANGES, {"nest_id": nest.id, **bounds}))
    has_more = len(entries) > CHANGES_PAGE_SIZE
    entries = entries[:CHANGES_PAGE_SIZE]
    return schemas.EntryChanges(
        entries=entries,
        cursor=Cursor(nest.epoch, entries[-1].revision if has_more else nest.revision).encode(),
        has_more=has_more,
        metadata_revision=nest.metadata_revision,
    )
