from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from tended import limits
from tended.database import count_rows, db, get_row
from tended.errors import ErrorCode, RequestError, require_below_limit
from tended.nests import access
from tended.reminders import schemas
from tended.reminders.models import Reminder
from tended.trackers.models import Tracker
from tended.users.service import lock_user


def list_reminders(user_id: UUID) -> Sequence[Reminder]:
    statement = select(Reminder).where(Reminder.user_id == user_id)
    return db.session.scalars(statement.order_by(Reminder.created_at, Reminder.id)).all()


def save_reminder(user_id: UUID, reminder_id: UUID, values: schemas.ReminderInput) -> Reminder:
    """Create or replace a reminder. Reminders are personal, so a read-only nest allows this."""
    lock_user(user_id)
    nest = access.lock_nest(user_id, get_row(Tracker, values.tracker_id).nest_id)
    reminder = db.session.get(Reminder, reminder_id)
    if reminder is None:
        reminder_count = count_rows(Reminder, Reminder.user_id == user_id)
        require_below_limit(reminder_count, limits.REMINDERS_PER_USER, "remindersPerUser")
        reminder = Reminder(id=reminder_id, user_id=user_id)
    elif reminder.user_id != user_id:
        raise RequestError(ErrorCode.ID_CONFLICT, f"reminderId={reminder_id} is taken")
    reminder.apply_changes({**values.model_dump(), "nest_id": nest.id})
    db.session.add(reminder)
    db.session.commit()
    return reminder


def delete_reminder(user_id: UUID, reminder_id: UUID) -> None:
    db.session.execute(delete(Reminder).filter_by(id=reminder_id, user_id=user_id))
    db.session.commit()
