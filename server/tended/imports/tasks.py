from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, delete, select, text, update

from tended.clock import get_current_time
from tended.database import db
from tended.entries.insertion import MetadataChangedError
from tended.imports.execution import execute_import
from tended.imports.models import UNFINISHED_STATES, Import, ImportState

RETRY_DELAY = timedelta(minutes=2)
RUN_TIMEOUT = timedelta(minutes=15)
UNFINISHED_IMPORT_RETENTION = timedelta(days=1)


@shared_task
def run_import(import_id: str) -> None:
    try:
        # A resumed run waits for the lock of the first one, whose import a timeout would fail.
        db.session.execute(text("SET LOCAL lock_timeout = 0"))
        execute_import(UUID(import_id))
    except MetadataChangedError:
        db.session.rollback()
        run_import.delay(import_id)
    except Exception:
        db.session.rollback()
        fail_running_imports(Import.id == UUID(import_id))
        raise


@shared_task
def resume_stalled_imports() -> None:
    """Queue again what a killed worker or a broker outage left running, up to a timeout."""
    now = get_current_time()
    fail_running_imports(Import.confirmed_at < now - RUN_TIMEOUT)
    stalled_ids = select(Import.id).where(
        Import.state == ImportState.RUNNING, Import.confirmed_at < now - RETRY_DELAY
    )
    for import_id in db.session.scalars(stalled_ids).all():
        run_import.delay(str(import_id))


@shared_task
def prune_unfinished_imports() -> None:
    is_unfinished = Import.state.in_(UNFINISHED_STATES)
    is_old = Import.created_at < get_current_time() - UNFINISHED_IMPORT_RETENTION
    db.session.execute(delete(Import).where(is_unfinished, is_old))
    db.session.commit()


def fail_running_imports(condition: ColumnElement[bool]) -> None:
    failure = update(Import).values(state=ImportState.FAILED, written_count=0)
    db.session.execute(failure.where(condition, Import.state == ImportState.RUNNING))
    db.session.commit()
