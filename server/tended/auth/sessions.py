"""A session token is a JWT that names a revocable row. Use extends the row's expiry."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from flask import current_app, g, request
from sqlalchemy import Row, Select, bindparam, delete, select, update

from tended.auth import schemas
from tended.auth.models import Session
from tended.clock import get_current_time
from tended.database import db, read_rows
from tended.errors import ErrorCode, RequestError
from tended.users.models import User

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)
SESSION_EXTENSION_INTERVAL = timedelta(days=1)
VERIFIED_TOKEN_CACHE_SIZE = 10_000

SELECT_SESSION = select(Session.user_id, Session.expires_at).where(
    Session.id == bindparam("session_id")
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def create_session(user: User) -> schemas.Session:
    session = Session(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    key = jwt.Key.load(current_app.config["SECRET_KEY"], JWT_ALGORITHM)
    token = jwt.encode({"sid": str(session.id)}, key, JWT_ALGORITHM)
    return schemas.Session.model_validate({"session_token": token, "user": user})


def authenticate_request() -> None:
    # A CORS preflight carries no credentials and reaches no handler.
    if request.method != "OPTIONS":
        authenticate_with(SELECT_SESSION)


def authenticate_with(statement: Select[Any], **parameters: object) -> Row[Any]:
    """Authenticate with `SELECT_SESSION` or an extension of it, and return the row it read."""
    session_id = read_session_id()
    rows = read_rows(statement, {"session_id": session_id, **parameters})
    now = get_current_time()
    if not rows or rows[0].expires_at <= now:
        raise RequestError(ErrorCode.UNAUTHORIZED, "Session is expired or revoked")
    [session] = rows
    if session.expires_at < now + SESSION_LIFETIME - SESSION_EXTENSION_INTERVAL:
        extension = update(Session).values(expires_at=now + SESSION_LIFETIME)
        db.session.execute(extension.where(Session.id == session_id))
        db.session.commit()
    g.caller = Caller(session.user_id, session_id)
    return session


def read_session_id() -> UUID:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise RequestError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    return verify_token(token, current_app.config["SECRET_KEY"])


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, secret_key: str) -> UUID:
    """Return the session id. Only the signature check is cached: the row is read every time."""
    try:
        claims = jwt.decode(token, jwt.Key.load(secret_key, JWT_ALGORITHM), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise RequestError(ErrorCode.UNAUTHORIZED, "Bearer token is invalid") from error
    return UUID(claims["sid"])


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_user_id() -> UUID:
    return get_caller().user_id


def delete_session(session_id: UUID) -> None:
    db.session.execute(delete(Session).where(Session.id == session_id))
    db.session.commit()


def delete_all_sessions(user_id: UUID) -> None:
    db.session.execute(delete(Session).where(Session.user_id == user_id))
    db.session.commit()
