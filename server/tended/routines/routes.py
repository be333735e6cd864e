from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.routines import schemas, service

api = create_api_blueprint("routines")


@api.post("/routines", responses={201: schemas.Routine})
def create_routine(body: schemas.NewRoutine) -> tuple[schemas.Routine, int]:
    return schemas.Routine.model_validate(service.create_routine(get_user_id(), body)), 201


@api.patch("/routines/<routineId>", responses={200: schemas.Routine})
def update_routine(path: schemas.RoutinePath, body: schemas.RoutineEdit) -> schemas.Routine:
    routine = service.update_routine(get_user_id(), path.routine_id, body)
    return schemas.Routine.model_validate(routine)


@api.delete("/routines/<routineId>", responses={204: None})
def delete_routine(path: schemas.RoutinePath) -> EmptyResponse:
    service.delete_routine(get_user_id(), path.routine_id)
    return NO_CONTENT
