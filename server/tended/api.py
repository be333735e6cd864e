from flask import Blueprint, Response
from flask_openapi3 import APIBlueprint, Tag
from pydantic.alias_generators import to_camel

from tended.auth.sessions import authenticate_request
from tended.errors import ApiError

EmptyResponse = tuple[str, int]
NO_CONTENT: EmptyResponse = ("", 204)

PAGE_HEADERS = {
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
    blueprint.after_request(add_page_headers)
    return blueprint


def add_page_headers(response: Response) -> Response:
    response.headers.update(PAGE_HEADERS)
    return response
