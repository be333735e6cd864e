from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tended.auth.sessions import get_user_id

limiter = Limiter(key_func=get_remote_address)


@limiter.request_filter
def is_sync_request() -> bool:
    """Spare sync the search for limits. It has none, and is most of the traffic."""
    return request.blueprint in ("feed", "entries")


def get_user_key() -> str:
    return str(get_user_id())
