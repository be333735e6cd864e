from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.factories import create_user


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer ü"])
def test_malformed_authorization_is_unauthorized(anonymous, authorization):
    response = anonymous.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(app, owner, monkeypatch):
    monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret-key-of-sufficient-length")

    assert get_error(owner.get("/me")) == (401, "unauthorized")


def test_session_expires_after_180_idle_days(owner, time_machine):
    time_machine.shift(timedelta(days=180))

    assert get_error(owner.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("path", ["/me", "/nests/{id}/entries", "/nests/{id}/history"])
def test_use_extends_session(owner, nest, time_machine, path):
    time_machine.shift(timedelta(days=100))
    owner.get(path.format(**nest))
    time_machine.shift(timedelta(days=100))

    assert owner.get("/me").status_code == 200


def test_sign_out_ends_only_this_session(app, owner):
    second_device = create_user(app, "Alex")

    owner.delete("/auth/session")

    assert (owner.get("/me").status_code, second_device.get("/me").status_code) == (401, 200)


def test_sign_out_everywhere_ends_only_this_users_sessions(app, owner, non_member):
    second_device = create_user(app, "Alex")

    owner.delete("/auth/sessions")

    assert (second_device.get("/me").status_code, non_member.get("/me").status_code) == (401, 200)
