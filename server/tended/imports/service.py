"""The owner's steps of an import: upload, preview and confirm."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from tended.clock import get_current_time
from tended.database import db, get_row
from tended.imports import execution, schemas
from tended.imports.layout import build_layout
from tended.imports.models import UNFINISHED_STATES, Import, ImportState
from tended.imports.plan import Plan, build_plan
from tended.imports.preview import build_preview
from tended.imports.problems import build_excerpt
from tended.imports.tasks import run_import
from tended.nests import access
from tended.nests.contents import find_repeated_create
from tended.nests.models import Nest


def create_import(user_id: UUID, nest_id: UUID, upload: schemas.ImportUpload) -> Import:
    """Store the file as the nest's one draft, unless it cannot be read at all."""
    require_importer(access.get_nest(user_id, nest_id), user_id)
    content = upload.file.read()
    build_layout(content, schemas.ImportSettings())

    require_importer(access.lock_nest(user_id, nest_id), user_id)
    if stored_import := find_repeated_create(Import, upload.id, nest_id):
        return stored_import
    db.session.execute(
        delete(Import).where(Import.nest_id == nest_id, Import.state.in_(UNFINISHED_STATES))
    )
    file_name = build_excerpt("".join(filter(str.isprintable, upload.file.filename or "")))
    csv_import = Import(id=upload.id, nest_id=nest_id, file_name=file_name, content=content)
    db.session.add(csv_import)
    db.session.commit()
    return csv_import


def get_import(user_id: UUID, import_id: UUID) -> tuple[Nest, Import]:
    csv_import = get_row(Import, import_id)
    nest = access.get_nest(user_id, csv_import.nest_id)
    access.require_owner(nest, user_id)
    return nest, csv_import


def lock_import(user_id: UUID, import_id: UUID) -> tuple[Nest, Import]:
    nest = access.lock_nest(user_id, get_row(Import, import_id).nest_id)
    require_importer(nest, user_id)
    return nest, get_row(Import, import_id)


def list_imports(user_id: UUID, nest_id: UUID) -> Sequence[Import]:
    access.require_owner(access.get_nest(user_id, nest_id), user_id)
    statement = select(Import).where(Import.nest_id == nest_id, Import.state != ImportState.DRAFT)
    return db.session.scalars(statement.order_by(Import.created_at.desc(), Import.id)).all()


def preview_import(
    user_id: UUID, import_id: UUID, settings: schemas.ImportSettings
) -> schemas.ImportPreview:
    nest, csv_import = get_import(user_id, import_id)
    plan = build_plan(nest, execution.get_content(csv_import), settings)
    preview = build_preview(plan, execution.get_owner_name(nest))
    record_checked_settings(import_id, settings, plan)
    return preview


def confirm_import(user_id: UUID, import_id: UUID, settings: schemas.ImportSettings) -> Import:
    nest, csv_import = get_import(user_id, import_id)
    access.require_writable(nest)
    if csv_import.state not in UNFINISHED_STATES:
        return csv_import
    settings_json = settings.model_dump(mode="json")
    # Planning takes seconds for a large file, so it comes before the lock that blocks logging.
    if csv_import.state == ImportState.FAILED or csv_import.settings != settings_json:
        plan = build_plan(nest, execution.get_content(csv_import), settings)
        execution.require_no_blockers(plan)
        record_checked_settings(import_id, settings, plan)

    _, csv_import = lock_import(user_id, import_id)
    if csv_import.state in UNFINISHED_STATES:
        csv_import.settings = settings_json
        csv_import.state, csv_import.confirmed_at = ImportState.RUNNING, get_current_time()
        db.session.commit()
        run_import.delay(str(import_id))
    return csv_import


def record_checked_settings(import_id: UUID, settings: schemas.ImportSettings, plan: Plan) -> None:
    """Keep `settings` only while they have no blocker: confirming them then skips the file."""
    valid_settings = {} if plan.blockers else settings.model_dump(mode="json")
    db.session.execute(
        update(Import)
        .where(Import.id == import_id, Import.state.in_(UNFINISHED_STATES))
        .values(settings=valid_settings, entry_count=len(plan.entries))
    )
    db.session.commit()


def require_importer(nest: Nest, user_id: UUID) -> None:
    access.require_owner(nest, user_id)
    access.require_writable(nest)
