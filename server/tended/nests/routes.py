from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.localization import get_locale
from tended.nests import deletion, members, schemas, service, snapshot, timezones

api = create_api_blueprint("nests")


@api.get("/nests", responses={200: schemas.NestList})
def list_nests() -> schemas.NestList:
    return schemas.NestList.model_validate({"nests": service.list_nests(get_user_id())})


@api.post("/nests", responses={201: schemas.Nest})
def create_nest(body: schemas.NewNest) -> tuple[schemas.Nest, int]:
    return schemas.Nest.model_validate(service.create_nest(get_user_id(), body)), 201


@api.get("/nests/<nestId>", responses={200: schemas.NestSnapshot})
def get_nest_snapshot(path: schemas.NestPath) -> schemas.NestSnapshot:
    return snapshot.get_snapshot(get_user_id(), path.nest_id)


@api.patch("/nests/<nestId>", responses={200: schemas.Nest})
def update_nest(path: schemas.NestPath, body: schemas.NestEdit) -> schemas.Nest:
    return schemas.Nest.model_validate(service.update_nest(get_user_id(), path.nest_id, body))


@api.delete("/nests/<nestId>", responses={204: None})
def delete_nest(path: schemas.NestPath) -> EmptyResponse:
    deletion.delete_nest(get_user_id(), path.nest_id)
    return NO_CONTENT


@api.post("/nests/<nestId>/transfer", responses={200: schemas.Nest})
def transfer_nest(path: schemas.NestPath, body: schemas.NestTransfer) -> schemas.Nest:
    """Make another member the owner, and revoke the nest's guest links."""
    nest = members.transfer_nest(get_user_id(), path.nest_id, body.user_id)
    return schemas.Nest.model_validate(nest)


@api.delete("/nests/<nestId>/members/<userId>", responses={204: None})
def remove_member(path: schemas.MemberPath) -> EmptyResponse:
    """Remove a member, or leave the nest if `userId` is the caller's."""
    members.remove_member(get_user_id(), path.nest_id, path.user_id)
    return NO_CONTENT


@api.get("/timezones", responses={200: schemas.TimezoneList})
def list_timezones() -> schemas.TimezoneList:
    """List the time zones that a nest can have, named in the `Accept-Language`."""
    return timezones.list_timezones(get_locale().language)
