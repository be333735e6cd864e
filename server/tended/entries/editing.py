from uuid import UUID

from sqlalchemy import update

from tended.clock import get_current_time
from tended.database import db, get_row
from tended.entries import rules, schemas, store
from tended.entries.models import Entry
from tended.errors import ErrorCode, RequestError
from tended.nests import access
from tended.photos.models import Photo


class EditConflictError(RequestError):
    """Carries the stored entry, which the client adopts."""

    def __init__(self, entry: schemas.Entry, message: str) -> None:
        super().__init__(ErrorCode.EDIT_CONFLICT, message)
        self.entry = entry

    def build_body(self) -> schemas.EditConflict:
        return schemas.EditConflict(code=self.code, message=self.message, entry=self.entry)


def lock_entry(user_id: UUID, entry_id: UUID) -> Entry:
    """Lock the entry's nest and return the entry, if the user may change it."""
    nest = access.lock_nest(user_id, get_row(Entry, entry_id).nest_id)
    entry = get_row(Entry, entry_id)
    access.require_owner_or_creator(nest, user_id, entry.author_user_id)
    access.require_writable(nest)
    return entry


def edit_entry(user_id: UUID, entry_id: UUID, edit: schemas.EntryEdit) -> schemas.Entry:
    """Apply the edit unless the entry is deleted or has a later one: the last write wins."""
    entry = lock_entry(user_id, entry_id)
    now = get_current_time()
    updated_at = min(edit.updated_at, now)
    if entry.deleted_at:
        raise EditConflictError(store.get_entry(entry_id), f"entryId={entry_id} is deleted")
    if updated_at < entry.updated_at:
        raise EditConflictError(store.get_entry(entry_id), "updatedAt precedes the stored value")

    changes = edit.model_dump(exclude_unset=True) | {"updated_at": updated_at}
    values = schemas.EntryValues.model_validate(entry).model_copy(update=changes)
    rules.validate_values(values, entry.kind)
    if edit.occurred_at and edit.occurred_at != entry.occurred_at:
        rules.validate_occurred_at(edit.occurred_at, now)
    return commit_entry_change(entry, **changes)


def delete_entry(user_id: UUID, entry_id: UUID) -> schemas.Entry:
    entry = lock_entry(user_id, entry_id)
    if entry.deleted_at:
        return store.get_entry(entry_id)
    db.session.execute(update(Photo).where(Photo.entry_id == entry_id).values(entry_id=None))
    empty_values = schemas.EntryValues().model_dump()
    return commit_entry_change(entry, deleted_at=get_current_time(), **empty_values)


def commit_entry_change(entry: Entry, **values: object) -> schemas.Entry:
    """Set `values` on an entry from `lock_entry`, give it a new revision, and commit."""
    db.session.flush()
    store.update_entries([entry.nest_id], Entry.id == entry.id, **values)
    changed_entry = store.get_entry(entry.id)
    db.session.commit()
    return changed_entry
