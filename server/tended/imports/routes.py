from tended import limits
from tended.api import allow_uploads, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.imports import schemas, service, undo
from tended.nests.schemas import NestPath
from tended.rate_limits import get_user_key, limiter

api = create_api_blueprint("imports")
allow_uploads(api, limits.IMPORT_MAX_BYTES)

limit_file_reads = limiter.shared_limit("300 per hour", scope="import_reads", key_func=get_user_key)


@api.post("/nests/<nestId>/imports", responses={201: schemas.Import})
@limit_file_reads
def create_import(path: NestPath, form: schemas.ImportUpload) -> tuple[schemas.Import, int]:
    """Upload a CSV file as a draft, which replaces the nest's previous draft."""
    csv_import = service.create_import(get_user_id(), path.nest_id, form)
    return schemas.Import.model_validate(csv_import), 201


@api.get("/nests/<nestId>/imports", responses={200: schemas.ImportList})
def list_imports(path: NestPath) -> schemas.ImportList:
    """List the confirmed imports, newest first."""
    imports = service.list_imports(get_user_id(), path.nest_id)
    return schemas.ImportList.model_validate({"imports": imports})


@api.get("/imports/<importId>", responses={200: schemas.Import})
def get_import(path: schemas.ImportPath) -> schemas.Import:
    _, csv_import = service.get_import(get_user_id(), path.import_id)
    return schemas.Import.model_validate(csv_import)


@api.post("/imports/<importId>/preview", responses={200: schemas.ImportPreview})
@limit_file_reads
def preview_import(path: schemas.ImportPath, body: schemas.ImportSettings) -> schemas.ImportPreview:
    """Describe what confirming with these settings would do. The nest is not changed."""
    return service.preview_import(get_user_id(), path.import_id, body)


@api.post("/imports/<importId>/confirm", responses={202: schemas.Import})
@limit_file_reads
def confirm_import(
    path: schemas.ImportPath, body: schemas.ImportSettings
) -> tuple[schemas.Import, int]:
    """Start a draft, or start a failed import again. Repeatable."""
    csv_import = service.confirm_import(get_user_id(), path.import_id, body)
    return schemas.Import.model_validate(csv_import), 202


@api.post("/imports/<importId>/undo", responses={200: schemas.Import})
def undo_import(path: schemas.ImportPath) -> schemas.Import:
    """Erase a completed import's entries, and its trackers unless they are in use. Repeatable."""
    return schemas.Import.model_validate(undo.undo_import(get_user_id(), path.import_id))
