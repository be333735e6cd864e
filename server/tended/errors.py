import errno
import logging
from enum import StrEnum
from typing import Any, NoReturn

from kombu.exceptions import OperationalError as BrokerError
from psycopg.errors import UniqueViolation
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tended.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorCode(StrEnum):
    """The machine-readable reason of a refusal."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> "ErrorCode":
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    SIGN_IN_INVALID = "sign_in_invalid", 400
    SIGN_IN_EXPIRED = "sign_in_expired", 400
    SIGN_IN_CODE_INCORRECT = "sign_in_code_incorrect", 400
    APPLE_TOKEN_INVALID = "apple_token_invalid", 400
    UNAUTHORIZED = "unauthorized", 401
    PRO_REQUIRED = "pro_required", 402
    FORBIDDEN = "forbidden", 403
    MEMBERSHIP_REMOVED = "membership_removed", 403
    NEST_READ_ONLY = "nest_read_only", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    CURSOR_EXPIRED = "cursor_expired", 409
    EDIT_CONFLICT = "edit_conflict", 409
    ENTRY_DELETED = "entry_deleted", 409
    ID_CONFLICT = "id_conflict", 409
    IMPORT_STATE_CONFLICT = "import_state_conflict", 409
    LIMIT_REACHED = "limit_reached", 409
    NEW_OWNER_AT_NEST_LIMIT = "new_owner_at_nest_limit", 409
    OWNER_MUST_TRANSFER = "owner_must_transfer", 409
    SUBJECT_HAS_TRACKERS = "subject_has_trackers", 409
    TRACKER_KIND_LOCKED = "tracker_kind_locked", 409
    GUEST_LINK_INACTIVE = "guest_link_inactive", 410
    INVITE_EXPIRED = "invite_expired", 410
    INVITE_REVOKED = "invite_revoked", 410
    INVITE_USED = "invite_used", 410
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    IMPORT_BLOCKED = "import_blocked", 422
    IMPORT_EMPTY = "import_empty", 422
    IMPORT_MALFORMED = "import_malformed", 422
    IMPORT_NOT_UTF8 = "import_not_utf8", 422
    INVALID_REQUEST = "invalid_request", 422
    INVALID_VALUE = "invalid_value", 422
    OCCURRED_AT_IN_FUTURE = "occurred_at_in_future", 422
    OCCURRED_AT_TOO_OLD = "occurred_at_too_old", 422
    PHOTO_INVALID = "photo_invalid", 422
    ROUTINE_RUN_REJECTED = "routine_run_rejected", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    APPLE_UNAVAILABLE = "apple_unavailable", 503
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ApiError(ApiModel):
    code: ErrorCode
    message: str


class RequestError(Exception):
    """A refusal that the client can act on. `message` is technical: the app shows its own text."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message

    def build_body(self) -> ApiError:
        return ApiError(code=self.code, message=self.message)


ERROR_CODES_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}


def handle_error(error: Exception) -> tuple[dict[str, Any], int]:
    request_error = convert_error(error)
    if request_error.code.status_code >= 500:
        logger.error("Request failed with code=%s", request_error.code, exc_info=error)
    body = request_error.build_body().model_dump(mode="json", by_alias=True)
    return body, request_error.code.status_code


def convert_error(error: Exception) -> RequestError:
    match error:
        case RequestError():
            return error
        case HTTPException(code=int(status_code)) if status_code < 500:
            code = ERROR_CODES_BY_HTTP_STATUS.get(status_code, ErrorCode.INVALID_REQUEST)
            return RequestError(code, str(error))
        case IntegrityError(orig=UniqueViolation()):
            return RequestError(ErrorCode.ID_CONFLICT, "id is taken")
        case OperationalError() | PoolTimeoutError() | BrokerError() | OSError(errno=errno.ENOSPC):
            return RequestError(ErrorCode.SERVICE_UNAVAILABLE, "Storage is unavailable; retry")
        case _:
            return RequestError(ErrorCode.INTERNAL_ERROR, "Unexpected server error")


def raise_validation_error(error: ValidationError) -> NoReturn:
    descriptions = [
        f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    ]
    raise RequestError(ErrorCode.INVALID_REQUEST, "; ".join(descriptions))


def require_below_limit(current_count: int, limit: int, limit_name: str) -> None:
    if current_count >= limit:
        raise RequestError(ErrorCode.LIMIT_REACHED, f"Limit {limit_name}={limit} is reached")
