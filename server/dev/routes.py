from dev import demo_household
from tended.api import create_api_blueprint, create_public_api_blueprint
from tended.auth.schemas import Session
from tended.auth.sessions import create_session, get_user_id
from tended.schemas import ApiModel, InputTimestamp
from tended.subscriptions.schemas import Subscription
from tended.subscriptions.service import get_subscription, set_pro_expiry
from tended.users.schemas import DisplayName, Email
from tended.users.service import get_or_create_user, rename_user

public_api = create_public_api_blueprint("dev_logins")
api = create_api_blueprint("dev_subscriptions")


class DevLogin(ApiModel):
    email: Email
    display_name: DisplayName | None = None


class ProExpiry(ApiModel):
    expires_at: InputTimestamp | None


@public_api.post("/dev/sessions", responses={200: Session})
def create_dev_session(body: DevLogin) -> Session:
    user = get_or_create_user(body.email)
    if body.display_name:
        rename_user(user.id, body.display_name)
    return create_session(user)


@public_api.post("/dev/demo-household", responses={200: demo_household.DemoHousehold})
def create_demo_household() -> demo_household.DemoHousehold:
    return demo_household.create_demo_household()


@api.put("/dev/subscription", responses={200: Subscription})
def set_subscription(body: ProExpiry) -> Subscription:
    set_pro_expiry(get_user_id(), body.expires_at)
    return get_subscription(get_user_id())
