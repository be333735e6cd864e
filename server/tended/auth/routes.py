from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint, create_public_api_blueprint
from tended.auth import schemas, service, sessions
from tended.localization import get_locale
from tended.rate_limits import limiter

public_api = create_public_api_blueprint("sign_in")
api = create_api_blueprint("sessions")


@public_api.post("/auth/magic-link", responses={202: None})
@limiter.limit("100 per hour")
def request_magic_link(body: schemas.MagicLinkRequest) -> EmptyResponse:
    """Mail a sign-in link and code, whether or not the address has an account."""
    with limiter.limit("5 per 15 minutes", key_func=lambda: body.email):
        service.request_sign_in(body.email, get_locale().language)
    return "", 202


@public_api.post("/auth/verify", responses={200: schemas.Session})
@limiter.limit("200 per hour")
def verify_sign_in(body: schemas.SignInCredentials) -> schemas.Session:
    return service.verify_sign_in(body)


@api.delete("/auth/session", responses={204: None})
def delete_session() -> EmptyResponse:
    """Sign out on this device."""
    sessions.delete_session(sessions.get_caller().session_id)
    return NO_CONTENT


@api.delete("/auth/sessions", responses={204: None})
def delete_all_sessions() -> EmptyResponse:
    """Sign out on every device."""
    sessions.delete_all_sessions(sessions.get_user_id())
    return NO_CONTENT
