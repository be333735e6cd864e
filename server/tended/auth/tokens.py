import hmac
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer

from tended import limits
from tended.codes import encode_code
from tended.errors import ErrorCode, RequestError


def build_sign_in_token(request_id: UUID) -> str:
    return create_serializer().dumps(request_id.hex)


def read_sign_in_token(token: str) -> UUID:
    try:
        return UUID(create_serializer().loads(token))
    except BadData as error:
        raise RequestError(ErrorCode.SIGN_IN_INVALID, "token has an invalid signature") from error


def build_sign_in_code(request_id: UUID) -> str:
    secret_key = current_app.config["SECRET_KEY"].encode()
    digest = hmac.digest(secret_key, b"sign-in-code" + request_id.bytes, "sha256")
    return encode_code(digest[: limits.SIGN_IN_CODE_LENGTH])


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="sign-in-token")
