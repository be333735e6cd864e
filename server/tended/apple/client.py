"""Apple's Sign in with Apple REST API: its signing keys, code exchange and revocation."""

from datetime import timedelta
from functools import cache
from typing import Any

import jwt
import requests
from flask import current_app

from tended.clock import get_current_time
from tended.errors import ErrorCode, RequestError

ISSUER = "https://appleid.apple.com"
# A sign-in makes up to three requests, which together must end before the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = 4
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_SKEW = timedelta(seconds=30)


def decode_identity_token(identity_token: str) -> dict[str, Any]:
    """Return the claims after checking signature, issuer, audience and expiry."""
    client_id = get_client_id()
    key_client = get_key_client(f"{current_app.config['APPLE_BASE_URL']}/auth/keys")
    try:
        return jwt.decode(
            identity_token,
            key_client.get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            audience=client_id,
            issuer=ISSUER,
            leeway=CLOCK_SKEW,
            options={"require": ["exp", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise RequestError(ErrorCode.APPLE_UNAVAILABLE, "Apple's keys are unreachable") from error
    except jwt.PyJWTError as error:
        raise RequestError(ErrorCode.APPLE_TOKEN_INVALID, f"identityToken: {error}") from error


def exchange_authorization_code(authorization_code: str, subject: str) -> str:
    """Return the refresh token of `subject`. A code works once, so a replayed sign-in fails."""
    tokens = post_form("/auth/token", grant_type="authorization_code", code=authorization_code)
    if not tokens.ok or decode_identity_token(tokens.json()["id_token"])["sub"] != subject:
        raise RequestError(
            ErrorCode.APPLE_TOKEN_INVALID, "authorizationCode is expired, used or another user's"
        )
    return str(tokens.json()["refresh_token"])


def revoke_refresh_token(refresh_token: str) -> None:
    post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")


def post_form(path: str, **fields: str) -> requests.Response:
    """Return a success or an `invalid_grant` refusal. Any other outcome is not the user's fault."""
    form = {"client_id": get_client_id(), "client_secret": build_client_secret(), **fields}
    try:
        response = requests.post(
            current_app.config["APPLE_BASE_URL"] + path, form, timeout=REQUEST_TIMEOUT_SECONDS
        )
        if response.status_code != 400 or response.json().get("error") != "invalid_grant":
            response.raise_for_status()
    except requests.RequestException as error:
        raise RequestError(ErrorCode.APPLE_UNAVAILABLE, f"Apple's {path} failed") from error
    return response


def build_client_secret() -> str:
    config, now = current_app.config, get_current_time()
    claims = {
        "iss": config["APPLE_TEAM_ID"],
        "sub": config["APPLE_CLIENT_ID"],
        "aud": ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(config["APPLE_PRIVATE_KEY"], "ES256")
    return jwt.encode(claims, key, "ES256", {"kid": config["APPLE_KEY_ID"]})


def get_client_id() -> str:
    client_id: str | None = current_app.config["APPLE_CLIENT_ID"]
    if client_id is None:
        raise RequestError(ErrorCode.APPLE_UNAVAILABLE, "APPLE_CLIENT_ID is not set")
    return client_id


@cache
def get_key_client(url: str) -> jwt.PyJWKClient:
    """Keep one client a process, since it holds the cache of the keys."""
    return jwt.PyJWKClient(url, timeout=REQUEST_TIMEOUT_SECONDS)
