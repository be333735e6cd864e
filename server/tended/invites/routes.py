from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.invites import schemas, service
from tended.nests.schemas import Nest, NestPath
from tended.rate_limits import get_user_key, limiter

api = create_api_blueprint("invites")


@api.post("/invites", responses={201: schemas.Invite})
@limiter.limit("60 per hour", key_func=get_user_key)
def create_invite(body: schemas.NewInvite) -> tuple[schemas.Invite, int]:
    return schemas.Invite.model_validate(service.create_invite(get_user_id(), body.nest_id)), 201


@api.get("/nests/<nestId>/invites", responses={200: schemas.InviteList})
def list_invites(path: NestPath) -> schemas.InviteList:
    """List the nest's open invites, newest first."""
    invites = service.list_open_invites(get_user_id(), path.nest_id)
    return schemas.InviteList.model_validate({"invites": invites})


@api.delete("/invites/<code>", responses={204: None})
@limiter.limit("60 per hour", key_func=get_user_key)
def revoke_invite(path: schemas.InvitePath) -> EmptyResponse:
    service.revoke_invite(get_user_id(), path.code)
    return NO_CONTENT


@api.post("/invites/<code>/accept", responses={200: Nest})
@limiter.limit("20 per hour", key_func=get_user_key)
@limiter.limit("200 per hour")
def accept_invite(path: schemas.InvitePath) -> Nest:
    return Nest.model_validate(service.accept_invite(get_user_id(), path.code))
