from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tended.auth.sessions import get_user_id

limiter = Limiter(key_func=get_remote_address)


def get_user_key() -> str:
    return str(get_user_id())
