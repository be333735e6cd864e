from pathlib import Path
from typing import Any

from flask import Flask, Request, Response
from flask.json.provider import DefaultJSONProvider
from flask.sessions import SessionInterface
from flask.typing import ResponseReturnValue
from flask_migrate import Migrate
from flask_openapi3 import Info, OpenAPI
from pydantic import BaseModel
from werkzeug.middleware.proxy_fix import ProxyFix

from tended import limits
from tended.blueprints import register_blueprints
from tended.clock import get_current_time
from tended.config import Settings
from tended.database import db
from tended.errors import ApiError, handle_error, raise_validation_error
from tended.jobs import create_celery_app
from tended.localization import enable_localization
from tended.mail import mail
from tended.rate_limits import limiter
from tended.request_log import enable_request_log

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error


class NoCookieSessions(SessionInterface):
    """Nothing uses Flask's cookie session, whose signer would be built for every request."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


class Application(OpenAPI):
    """A Flask application whose handlers may return a pydantic model as the response body."""

    json_provider_class = JsonProvider
    session_interface = NoCookieSessions()

    def make_response(self, rv: ResponseReturnValue | BaseModel | tuple[Any, ...]) -> Response:
        body, *status_and_headers = rv if isinstance(rv, tuple) else (rv,)
        if isinstance(body, BaseModel):
            body = Response(body.model_dump_json(by_alias=True), mimetype="application/json")
        return super().make_response((body, *status_and_headers) if status_and_headers else body)


def create_app(settings: Settings | None = None) -> Application:
    """Build the application. `settings` defaults to the values in the environment."""
    settings = settings or Settings()
    app = Application(
        "tended",
        info=Info(title="Tended API", version="1.0.0"),
        security_schemes={"session": {"type": "http", "scheme": "bearer"}},
        openapi_extensions={"x-limits": limits.get_public_limits()},
        validation_error_model=ApiError,
        validation_error_callback=raise_validation_error,
        doc_ui=False,
    )
    app.config.update(settings.build_flask_config())
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented middleware hook.
        app.wsgi_app, x_for=settings.TRUSTED_PROXY_COUNT, x_proto=settings.TRUSTED_PROXY_COUNT
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    mail.init_app(app)
    limiter.init_app(app)
    app.extensions["celery"] = create_celery_app(app)

    app.jinja_env.trim_blocks = app.jinja_env.lstrip_blocks = True
    enable_localization(app)
    enable_request_log(app)
    register_blueprints(app)
    app.register_error_handler(Exception, handle_error)
    app.after_request(add_common_headers)
    return app


def add_common_headers(response: Response) -> Response:
    response.headers["X-Server-Time"] = str(round(get_current_time().timestamp() * 1000))
    # A phone's HTTP cache would keep nest data and session tokens on disk after sign-out.
    response.headers.setdefault("Cache-Control", "no-store")
    return response
