from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tended import limits
from tended.database import db, get_row
from tended.entries.models import Entry
from tended.entries.store import update_entries
from tended.nests.revisions import increment_metadata_of_joined_nests
from tended.users.models import User
from tended.users.names import DEFAULT_DISPLAY_NAME


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def lock_user(user_id: UUID) -> User:
    """Serialize changes to what the user owns. Take this lock before any nest's."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    return get_row(User, user_id)


def ensure_display_name(user: User) -> None:
    """Give a user who enters a nest without a name one, since every entry shows its author."""
    if user.display_name is None:
        name = user.email.partition("@")[0] if user.email else DEFAULT_DISPLAY_NAME
        user.display_name = name[: limits.DISPLAY_NAME_MAX_LENGTH]


def rename_user(user_id: UUID, display_name: str) -> User:
    """Rename the user and their entries. Nests that they have left keep the former name."""
    user = lock_user(user_id)
    if user.display_name != display_name:
        user.display_name = display_name
        nest_ids = increment_metadata_of_joined_nests(user_id)
        update_entries(nest_ids, Entry.author_user_id == user_id, author_name=display_name)
    db.session.commit()
    return user
