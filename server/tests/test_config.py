import pytest
from pydantic import ValidationError

from tended.config import Settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://tended:secret@db.example/tended")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("PUBLIC_URL", "https://tended.example/")
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL"])
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name):
        Settings()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError, match="at least 32 characters") as error:
        Settings()

    assert "hunter2" not in str(error.value)


def test_public_url_loses_trailing_slash():
    assert Settings().PUBLIC_URL == "https://tended.example"


def test_broker_defaults_to_database():
    broker_url = Settings().build_flask_config()["CELERY_BROKER_URL"]

    assert broker_url == "sqla+postgresql+psycopg://tended:secret@db.example/tended"


def test_server_options_of_database_url_are_kept(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///tended?options=-csearch_path%3Dtended")

    engine_options = Settings().build_flask_config()["SQLALCHEMY_ENGINE_OPTIONS"]

    assert engine_options["connect_args"]["options"] == "-c lock_timeout=5s -csearch_path=tended"
