from hashlib import sha256
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tended.apple import client
from tended.apple.schemas import AppleCredentials
from tended.apple.tasks import retire_apple_grant
from tended.auth.schemas import Session
from tended.auth.sessions import create_session
from tended.database import db
from tended.errors import ErrorCode, RequestError
from tended.users.models import User
from tended.users.service import get_or_create_user


def sign_in_with_apple(credentials: AppleCredentials) -> Session:
    claims = client.decode_identity_token(credentials.identity_token)
    if claims.get("nonce") != sha256(credentials.nonce.encode()).hexdigest():
        raise RequestError(ErrorCode.APPLE_TOKEN_INVALID, "nonce does not match identityToken")
    subject = claims["sub"]
    refresh_token = client.exchange_authorization_code(credentials.authorization_code, subject)

    user = get_or_create_apple_user(subject, get_verified_email(claims))
    if user.apple_subject != subject:
        retire_apple_grant(user)
    user.apple_subject, user.apple_refresh_token = subject, refresh_token
    user.display_name = user.display_name or credentials.display_name
    return create_session(user)


def get_verified_email(claims: dict[str, Any]) -> str | None:
    is_verified = claims.get("email_verified") in (True, "true")
    return str(claims["email"]).lower() if is_verified and "email" in claims else None


def get_or_create_apple_user(subject: str, verified_email: str | None) -> User:
    select_by_subject = select(User).filter_by(apple_subject=subject)
    if user := db.session.scalar(select_by_subject):
        return user
    if verified_email:
        return get_or_create_user(verified_email)
    db.session.execute(insert(User).values(apple_subject=subject).on_conflict_do_nothing())
    return db.session.scalars(select_by_subject).one()
