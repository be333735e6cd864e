from pathlib import Path
from typing import Annotated, Any, Self

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import from_json
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

from tended import limits
from tended.database import AUTOCOMMIT_BIND

DATABASE_CONNECT_TIMEOUT_SECONDS = 5
# An import can hold its nest's lock for a minute. Writes that waited for it without a limit would
# occupy every request thread, and so stop the other nests too.
DATABASE_LOCK_TIMEOUT_SECONDS = 5

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    """The environment variables that the server reads. Each is also a key of `app.config`."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    DATABASE_URL: str = Field(pattern=r"^postgres(ql)?://")
    SECRET_KEY: str = Field(min_length=32)
    PUBLIC_URL: BaseUrl
    MEDIA_DIRECTORY: Path = Path("instance/media")
    TRUSTED_PROXY_COUNT: int = Field(default=0, ge=0)
    CELERY_BROKER_URL: str | None = None
    RATELIMIT_ENABLED: bool = True
    RATELIMIT_STORAGE_URI: str = "memory://"

    APPLE_APP_ID: str | None = Field(default=None, description="TEAM_ID.BUNDLE_ID")
    ANDROID_PACKAGE_NAME: str | None = None
    ANDROID_CERTIFICATE_FINGERPRINTS: str = Field(default="", description="Comma-separated SHA-256")

    MAIL_SERVER: str = "localhost"
    MAIL_PORT: int = 25
    MAIL_USE_TLS: bool = False
    MAIL_USE_SSL: bool = False
    MAIL_USERNAME: str | None = None
    MAIL_PASSWORD: str | None = None
    MAIL_DEFAULT_SENDER: str = "Tended <tended@localhost>"
    MAIL_TIMEOUT_SECONDS: float = Field(default=10, gt=0)

    APPLE_BASE_URL: BaseUrl = "https://appleid.apple.com"
    APPLE_CLIENT_ID: str | None = None
    APPLE_TEAM_ID: str | None = None
    APPLE_KEY_ID: str | None = None
    APPLE_PRIVATE_KEY: str | None = None

    @model_validator(mode="after")
    def require_complete_apple_settings(self) -> Self:
        values = self.APPLE_CLIENT_ID, self.APPLE_TEAM_ID, self.APPLE_KEY_ID, self.APPLE_PRIVATE_KEY
        if any(values) and not all(values):
            raise ValueError(
                "APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
                " must be set together"
            )
        return self

    def build_flask_config(self) -> dict[str, Any]:
        database_url = make_url(self.DATABASE_URL).set(drivername="postgresql+psycopg")
        database_uri = database_url.render_as_string(hide_password=False)
        engine_options = build_engine_options(database_url)
        return {
            **self.model_dump(),
            "MEDIA_DIRECTORY": self.MEDIA_DIRECTORY.resolve(),
            "CELERY_BROKER_URL": self.CELERY_BROKER_URL or f"sqla+{database_uri}",
            "MAX_CONTENT_LENGTH": limits.JSON_BODY_MAX_BYTES,
            # While Redis is down each process counts for itself, so that sign-in keeps working.
            "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
            "SQLALCHEMY_DATABASE_URI": database_uri,
            "SQLALCHEMY_ENGINE_OPTIONS": engine_options,
            "SQLALCHEMY_BINDS": {
                AUTOCOMMIT_BIND: {
                    **engine_options,
                    "url": database_uri,
                    "isolation_level": "AUTOCOMMIT",
                    "skip_autocommit_rollback": True,
                }
            },
        }


def build_engine_options(database_url: URL) -> dict[str, Any]:
    # `connect_args` replaces the URL's own `options`. They come last, so they take precedence.
    server_options = [
        f"-c lock_timeout={DATABASE_LOCK_TIMEOUT_SECONDS}s",
        *database_url.normalized_query.get("options", ()),
    ]
    return {
        "connect_args": {
            "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(server_options),
        },
        # Parameters hold addresses and notes, which must not reach a logged exception.
        "hide_parameters": True,
        "json_deserializer": from_json,
    }
