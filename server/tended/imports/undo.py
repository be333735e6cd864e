from uuid import UUID

from sqlalchemy import any_, delete, exists

from tended.database import db
from tended.entries.models import Entry
from tended.guests.models import GuestLink
from tended.imports.execution import build_state_error, force_reload
from tended.imports.models import Import, ImportState
from tended.imports.service import lock_import
from tended.reminders.models import Reminder
from tended.routines.models import Routine
from tended.subjects.models import Subject
from tended.trackers.models import Tracker


def undo_import(user_id: UUID, import_id: UUID) -> Import:
    """Erase the import's entries, and those of its trackers and subjects that nothing uses."""
    nest, csv_import = lock_import(user_id, import_id)
    if csv_import.state == ImportState.UNDONE:
        return csv_import
    if csv_import.state != ImportState.COMPLETED:
        raise build_state_error(csv_import)

    # No tombstones stay: the new epoch makes phones reload, and the file can be imported again.
    db.session.connection().execute(delete(Entry).filter_by(import_id=import_id))
    db.session.execute(
        delete(Tracker).where(
            Tracker.id.in_(csv_import.created_tracker_ids),
            ~exists().where(Entry.tracker_id == Tracker.id, Entry.deleted_at.is_(None)),
            ~exists().where(Reminder.tracker_id == Tracker.id),
            ~exists().where(Routine.nest_id == nest.id, Tracker.id == any_(Routine.tracker_ids)),
            ~exists().where(
                GuestLink.nest_id == nest.id, Tracker.id == any_(GuestLink.tracker_ids)
            ),
        )
    )
    db.session.execute(
        delete(Subject).where(
            Subject.id.in_(csv_import.created_subject_ids),
            ~exists().where(Tracker.subject_id == Subject.id),
        )
    )
    csv_import.state = ImportState.UNDONE
    force_reload(nest)
    db.session.commit()
    return csv_import
