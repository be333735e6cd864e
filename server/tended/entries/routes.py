from tended.api import create_api_blueprint, create_public_api_blueprint
from tended.auth.sessions import get_user_id
from tended.entries import changes, creation, editing, history, schemas
from tended.nests.authentication import authenticate_member
from tended.nests.schemas import NestPath

api = create_api_blueprint("entries")
# Each handler here must call `authenticate_member`, which replaces the blueprint's check.
feed_api = create_public_api_blueprint("feed")
feed_api.abp_security = api.abp_security


@api.post("/entries", responses={200: schemas.EntryBatchResults})
def create_entries(body: schemas.EntryBatch) -> schemas.EntryBatchResults:
    """Create a batch of entries. A repeated id returns the stored entry."""
    return creation.create_entries(creation.Author(user_id=get_user_id()), body.entries)


@api.patch("/entries/<entryId>", responses={200: schemas.Entry, 409: schemas.EditConflict})
def edit_entry(path: schemas.EntryPath, body: schemas.EntryEdit) -> schemas.Entry:
    """Change the given fields, unless the entry is deleted or has a later `updatedAt`."""
    return editing.edit_entry(get_user_id(), path.entry_id, body)


@api.delete("/entries/<entryId>", responses={200: schemas.Entry})
def delete_entry(path: schemas.EntryPath) -> schemas.Entry:
    """Replace the entry with its tombstone. Repeatable."""
    return editing.delete_entry(get_user_id(), path.entry_id)


@feed_api.get("/nests/<nestId>/entries", responses={200: schemas.EntryChanges})
def list_entry_changes(path: NestPath, query: schemas.ChangesQuery) -> schemas.EntryChanges:
    """List the entries that changed after a cursor, tombstones included."""
    return changes.list_changes(authenticate_member(path.nest_id), query.since)


@feed_api.get("/nests/<nestId>/history", responses={200: schemas.HistoryPage})
def get_history_page(path: NestPath, query: schemas.HistoryQuery) -> schemas.HistoryPage:
    """List entries by `occurredAt`, newest first."""
    return history.get_history_page(authenticate_member(path.nest_id), query)
