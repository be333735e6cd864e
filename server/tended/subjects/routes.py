from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.subjects import schemas, service

api = create_api_blueprint("subjects")


@api.post("/subjects", responses={201: schemas.Subject})
def create_subject(body: schemas.NewSubject) -> tuple[schemas.Subject, int]:
    return schemas.Subject.model_validate(service.create_subject(get_user_id(), body)), 201


@api.patch("/subjects/<subjectId>", responses={200: schemas.Subject})
def update_subject(path: schemas.SubjectPath, body: schemas.SubjectEdit) -> schemas.Subject:
    subject = service.update_subject(get_user_id(), path.subject_id, body)
    return schemas.Subject.model_validate(subject)


@api.delete("/subjects/<subjectId>", responses={204: None})
def delete_subject(path: schemas.SubjectPath) -> EmptyResponse:
    """Archive the subject, so that history keeps its name."""
    service.archive_subject(get_user_id(), path.subject_id)
    return NO_CONTENT
