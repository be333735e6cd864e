import hmac
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, select

from tended import limits
from tended.auth import schemas
from tended.auth.models import SignInRequest
from tended.auth.sessions import create_session
from tended.auth.tasks import send_sign_in_mail
from tended.auth.tokens import build_sign_in_code, read_sign_in_token
from tended.clock import get_current_time
from tended.database import db
from tended.errors import ErrorCode, RequestError
from tended.users.service import get_or_create_user


def request_sign_in(email: str, language: str) -> None:
    expires_at = get_current_time() + timedelta(minutes=limits.SIGN_IN_LIFETIME_MINUTES)
    sign_in_request = SignInRequest(email=email, language=language, expires_at=expires_at)
    db.session.add(sign_in_request)
    db.session.commit()
    send_sign_in_mail.delay(str(sign_in_request.id))


def verify_sign_in(credentials: schemas.SignInCredentials) -> schemas.Session:
    if credentials.email and credentials.sign_in_code:
        sign_in_request = match_code(credentials.email, credentials.sign_in_code)
    else:
        request_id = read_sign_in_token(credentials.token or "")
        [sign_in_request] = lock_open_requests(SignInRequest.id == request_id)
    sign_in_request.used_at = get_current_time()
    return create_session(get_or_create_user(sign_in_request.email))


def match_code(email: str, code: str) -> SignInRequest:
    """Accept the code of any open request, as the mails of a resend can arrive in any order."""
    open_requests = lock_open_requests(SignInRequest.email == email)
    for sign_in_request in open_requests:
        if hmac.compare_digest(build_sign_in_code(sign_in_request.id).encode(), code.encode()):
            return sign_in_request
    for sign_in_request in open_requests:
        sign_in_request.failed_attempt_count += 1
    db.session.commit()
    raise RequestError(ErrorCode.SIGN_IN_CODE_INCORRECT, "signInCode matches no open request")


def lock_open_requests(condition: ColumnElement[bool]) -> list[SignInRequest]:
    is_open = and_(
        SignInRequest.used_at.is_(None),
        SignInRequest.expires_at > get_current_time(),
        SignInRequest.failed_attempt_count < limits.SIGN_IN_CODE_MAX_ATTEMPTS,
    )
    statement = select(SignInRequest).where(condition, is_open).order_by(SignInRequest.id)
    open_requests = list(db.session.scalars(statement.with_for_update()))
    if not open_requests:
        raise RequestError(
            ErrorCode.SIGN_IN_EXPIRED, "Sign-in request is expired, used or out of attempts"
        )
    return open_requests
