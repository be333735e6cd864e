"""Limits that the guest API and the guest page share."""

from hashlib import sha256

from flask import request

from tended.rate_limits import limiter


def get_token_key() -> str:
    """Hash the token, since the limiter stores and logs its keys."""
    return sha256((request.view_args or {})["token"].encode()).hexdigest()


limit_guest_requests = limiter.shared_limit("120 per minute", scope="guest_requests")
limit_guest_writes = limiter.shared_limit(
    "30 per minute; 1000 per day", scope="guest_writes", key_func=get_token_key
)
