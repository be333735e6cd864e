"""Reads a confirmed import's file, then writes it in one transaction under its nest's lock."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import update

from tended.database import count_rows, db, get_row
from tended.entries.insertion import MetadataChangedError, insert_entries
from tended.errors import ErrorCode, RequestError
from tended.imports.duplicates import PlannedEntry
from tended.imports.models import Import, ImportState
from tended.imports.plan import Plan, read_file, select_new_entries
from tended.imports.schemas import ImportSettings
from tended.nests.models import Nest
from tended.nests.revisions import lock_nests
from tended.trackers.models import Tracker
from tended.trackers.service import restore_subject
from tended.users.models import User
from tended.users.names import DEFAULT_DISPLAY_NAME

ENTRIES_PER_INSERT = 1000


def execute_import(import_id: UUID) -> None:
    """Plan again, since the nest may have changed after the preview. Safe to run twice.

    Raise `MetadataChangedError`, with nothing written, if it changes while the file is read.
    """
    csv_import = get_row(Import, import_id)
    if csv_import.state != ImportState.RUNNING:
        return
    nest = get_row(Nest, csv_import.nest_id)
    planned_revision = nest.metadata_revision
    plan = read_file(nest, get_content(csv_import), ImportSettings(**csv_import.settings))

    lock_nests(Nest.id == nest.id)
    nest, csv_import = get_row(Nest, nest.id), get_row(Import, import_id)
    if csv_import.state != ImportState.RUNNING:
        return
    if nest.metadata_revision != planned_revision:
        raise MetadataChangedError(f"nestId={nest.id} is past metadataRevision={planned_revision}")
    select_new_entries(plan, nest)
    require_no_blockers(plan)
    write_plan(nest, csv_import, plan)


def write_plan(nest: Nest, csv_import: Import, plan: Plan) -> None:
    add_trackers(nest, plan)
    author_name = get_owner_name(nest)
    for start in range(0, len(plan.entries), ENTRIES_PER_INSERT):
        batch = plan.entries[start : start + ENTRIES_PER_INSERT]
        rows = [build_row(planned_entry, csv_import.id, author_name) for planned_entry in batch]
        insert_entries(db.session.connection(), nest.id, nest.metadata_revision, rows)
        publish_progress(csv_import.id, start + len(batch))

    csv_import.state, csv_import.content = ImportState.COMPLETED, None
    csv_import.entry_count = csv_import.written_count = len(plan.entries)
    csv_import.duplicate_count = plan.duplicate_count
    csv_import.problem_count = len(plan.problems)
    csv_import.created_tracker_ids = [tracker.id for tracker in plan.new_trackers]
    csv_import.created_subject_ids = [subject.id for subject in plan.new_subjects]
    if plan.entries:
        force_reload(nest)
    db.session.commit()


def require_no_blockers(plan: Plan) -> None:
    if plan.blockers:
        raise RequestError(ErrorCode.IMPORT_BLOCKED, f"blockers={','.join(plan.blockers)}")


def get_content(csv_import: Import) -> bytes:
    if csv_import.content is None:
        raise build_state_error(csv_import)
    return csv_import.content


def build_state_error(csv_import: Import) -> RequestError:
    return RequestError(
        ErrorCode.IMPORT_STATE_CONFLICT, f"importId={csv_import.id} has state={csv_import.state}"
    )


def get_owner_name(nest: Nest) -> str:
    """Return the author of the rows that name none."""
    return db.session.get_one(User, nest.owner_id).display_name or DEFAULT_DISPLAY_NAME


def add_trackers(nest: Nest, plan: Plan) -> None:
    for subject in plan.new_subjects:
        subject.created_by = nest.owner_id
    db.session.add_all(plan.new_subjects)
    first_sort_order = count_rows(Tracker, Tracker.nest_id == nest.id)
    for sort_order, tracker in enumerate(plan.new_trackers, first_sort_order):
        tracker.sort_order, tracker.created_by = sort_order, nest.owner_id
        db.session.add(tracker)
        restore_subject(tracker)
    db.session.flush()


def build_row(entry: PlannedEntry, import_id: UUID, default_author_name: str) -> dict[str, Any]:
    return {
        "id": entry.id,
        "tracker_id": entry.target.tracker.id,
        "logged_at": entry.record.occurred_at,
        "updated_at": entry.record.occurred_at,
        "import_id": import_id,
        **entry.build_content(default_author_name),
    }


def publish_progress(import_id: UUID, written_count: int) -> None:
    """Use a second connection, since nothing of the import's transaction is visible yet."""
    with db.engine.begin() as connection:
        connection.execute(
            update(Import).filter_by(id=import_id).values(written_count=written_count)
        )


def force_reload(nest: Nest) -> None:
    """Expire the phones' cursors: reloading recent history is less than paging every change."""
    nest.epoch = uuid4()
    nest.metadata_revision += 1
