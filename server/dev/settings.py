from pydantic import Field

from tended.config import BaseUrl, Settings


class DevSettings(Settings):
    """Defaults that let a fresh clone start without any environment variable."""

    DATABASE_URL: str = "postgresql:///tended_dev"
    SECRET_KEY: str = Field(default="development-only-secret-key-do-not-deploy", min_length=32)
    PUBLIC_URL: BaseUrl = "http://localhost:5000"
    MAIL_SERVER: str = "127.0.0.1"
    MAIL_PORT: int = 1025
