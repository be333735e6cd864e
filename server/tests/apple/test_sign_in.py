import pytest

from dev.processes import find_free_port
from tended.apple.tasks import revoke_apple_grants
from tests.support.api_client import ApiClient, get_body, get_error
from tests.support.apple_server import generate_signing_key


@pytest.fixture
def sign_in(anonymous):
    return lambda credentials: get_body(anonymous.post("/auth/apple", credentials))


def disconnect_apple(app, monkeypatch):
    monkeypatch.setitem(app.config, "APPLE_BASE_URL", f"http://127.0.0.1:{find_free_port()}")


def test_first_sign_in_creates_user(app, apple, sign_in):
    credentials = apple.authorize(email="Kim@Example.com", email_verified=True)

    session = sign_in(credentials | {"displayName": "Kim"})

    user = get_body(ApiClient(app, session).get("/me"))
    assert (user["email"], user["displayName"]) == ("kim@example.com", "Kim")


def test_subject_identifies_user_whose_email_changed(apple, sign_in):
    first = sign_in(apple.authorize(email="kim@example.com", email_verified=True))

    second = sign_in(apple.authorize(email="other@example.com", email_verified=True))

    assert second["user"] == first["user"]


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_signs_in_to_its_account(apple, sign_in, owner, email_verified):
    credentials = apple.authorize(email=owner.email, email_verified=email_verified)

    user = sign_in(credentials | {"displayName": "Alexandra"})["user"]

    assert (user["id"], user["displayName"]) == (owner.user_id, "Alex")


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_gets_separate_account(apple, sign_in, owner, email_verified):
    user = sign_in(apple.authorize(email=owner.email, email_verified=email_verified))["user"]

    assert user["id"] != owner.user_id
    assert user["email"] is None


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another.app"},
        {"iss": "https://example.com"},
        {"nonce": "another"},
        {"nonce": None},
        {"exp": 1_700_000_000},
        {"key_id": "unknown"},
        {"key": generate_signing_key()},
    ],
    ids=["audience", "issuer", "nonce", "no_nonce", "expired", "unknown_key", "signature"],
)
def test_invalid_token_is_refused(anonymous, apple, claims):
    response = anonymous.post("/auth/apple", apple.authorize(**claims))

    assert get_error(response) == (400, "apple_token_invalid")


def test_malformed_token_is_refused(anonymous, apple):
    response = anonymous.post("/auth/apple", apple.authorize() | {"identityToken": "not-a-jwt"})

    assert get_error(response) == (400, "apple_token_invalid")


def test_replayed_credentials_are_refused(anonymous, apple, sign_in):
    credentials = apple.authorize()
    sign_in(credentials)

    assert get_error(anonymous.post("/auth/apple", credentials)) == (400, "apple_token_invalid")


def test_code_of_another_user_is_refused(anonymous, apple):
    other_code = apple.authorize(sub="another-user")["authorizationCode"]

    response = anonymous.post("/auth/apple", apple.authorize() | {"authorizationCode": other_code})

    assert get_error(response) == (400, "apple_token_invalid")


def test_unreachable_apple_is_reported(app, anonymous, apple, monkeypatch):
    disconnect_apple(app, monkeypatch)

    assert get_error(anonymous.post("/auth/apple", apple.authorize())) == (503, "apple_unavailable")


@pytest.mark.parametrize("setting", [{"APPLE_CLIENT_ID": None}, {"APPLE_TEAM_ID": "WRONG"}])
def test_misconfiguration_is_not_blamed_on_user(app, anonymous, apple, monkeypatch, setting):
    monkeypatch.setattr(app, "config", app.config | setting)

    assert get_error(anonymous.post("/auth/apple", apple.authorize())) == (503, "apple_unavailable")


def test_account_deletion_revokes_grant(app, apple, sign_in):
    ApiClient(app, sign_in(apple.authorize())).delete("/me")

    assert apple.revoked_tokens == ["refresh-apple-user"]


def test_grant_is_revoked_once_after_outage(app, apple, sign_in, monkeypatch):
    user = ApiClient(app, sign_in(apple.authorize()))
    with monkeypatch.context() as outage:
        disconnect_apple(app, outage)
        get_body(user.delete("/me"))

    revoke_apple_grants()
    revoke_apple_grants()

    assert apple.revoked_tokens == ["refresh-apple-user"]
