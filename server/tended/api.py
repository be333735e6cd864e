from flask import Blueprint, Response, request
from flask_openapi3 import APIBlueprint, Tag
from pydantic.alias_generators import to_camel

from tended.auth.sessions import authenticate_request
from tended.errors import ApiError

EmptyResponse = tuple[str, int]
NO_CONTENT: EmptyResponse = ("", 204)

MULTIPART_OVERHEAD_BYTES = 64 * 1024

PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def create_api_blueprint(name: str) -> APIBlueprint:
    """Create a blueprint whose routes all require a session token."""
    blueprint = create_public_api_blueprint(name)
    blueprint.abp_security = [{"session": []}]
    blueprint.before_request(authenticate_request)
    return blueprint


def create_public_api_blueprint(name: str) -> APIBlueprint:
    """Create a blueprint whose routes need no session. A handler's name is its operation id."""
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[Tag(name=name)],
        abp_responses={422: ApiError, "default": ApiError},
        operation_id_callback=lambda *, name, **_: to_camel(name),
    )


def create_page_blueprint(name: str) -> Blueprint:
    """Create a blueprint for HTML pages, whose URLs hold secrets that must not be passed on."""
    blueprint = Blueprint(name, __name__)
    blueprint.after_request(add_private_headers)
    return blueprint


def add_private_headers(response: Response) -> Response:
    response.headers.update(PRIVATE_HEADERS)
    return response


def allow_uploads(blueprint: Blueprint, max_file_bytes: int) -> None:
    """Raise the body limit of the blueprint's routes so that it fits one file of this size."""

    @blueprint.before_request
    def raise_body_limit() -> None:
        request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
