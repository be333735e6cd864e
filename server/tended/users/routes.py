from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.database import get_row
from tended.users import deletion, schemas, service
from tended.users.models import User

api = create_api_blueprint("users")


@api.get("/me", responses={200: schemas.User})
def get_user() -> schemas.User:
    return schemas.User.model_validate(get_row(User, get_user_id()))


@api.patch("/me", responses={200: schemas.User})
def update_user(body: schemas.UserEdit) -> schemas.User:
    return schemas.User.model_validate(service.rename_user(get_user_id(), body.display_name))


@api.delete("/me", responses={204: None})
def delete_user() -> EmptyResponse:
    """Delete the account. The caller must own no nest."""
    deletion.delete_user(get_user_id())
    return NO_CONTENT
