"""A guest token is its link's signed id. It is derived on demand and never stored."""

from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer

from tended.errors import ErrorCode, RequestError


def build_guest_token(guest_link_id: UUID) -> str:
    return create_serializer().dumps(guest_link_id.hex)


def read_guest_token(token: str) -> UUID:
    try:
        return UUID(create_serializer().loads(token))
    except BadData as error:
        raise RequestError(ErrorCode.NOT_FOUND, "token has an invalid signature") from error


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="guest-token")
