from tended.api import create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.subscriptions import schemas, service

api = create_api_blueprint("subscriptions")


@api.get("/me/subscription", responses={200: schemas.Subscription})
def get_subscription() -> schemas.Subscription:
    return service.get_subscription(get_user_id())
