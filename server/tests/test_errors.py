import errno
from io import BytesIO
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from tended.database import db
from tended.users import service as user_service
from tests.support.api_client import get_error
from tests.support.factories import START_TIME, build_entry, create_id, get_snapshot, post_entries

CREATE_DISK_FULL_TRIGGER = """
    CREATE FUNCTION fail_with_disk_full() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER disk_full AFTER INSERT ON entries EXECUTE FUNCTION fail_with_disk_full()
"""


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b'"text"', b"null", b"\xff", b"[" * 100_000], ids=len
)
def test_malformed_json_is_invalid_request(owner, body):
    response = owner.post("/nests", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_request")


def test_validation_message_names_field(owner):
    response = owner.patch("/me", {"displayName": "x" * 31})

    assert response.json["message"] == "displayName: String should have at most 30 characters"


def test_unknown_path_is_not_found(anonymous):
    assert get_error(anonymous.get("/missing")) == (404, "not_found")


def test_unsupported_method_is_reported(owner):
    assert get_error(owner.put("/me")) == (405, "method_not_allowed")


def test_oversized_body_is_refused_before_it_is_read(owner):
    response = owner.post(
        "/entries",
        data=b"{}",
        content_type="application/json",
        environ_overrides={"CONTENT_LENGTH": str(4 * 1024 * 1024 + 1)},
    )

    assert get_error(response) == (413, "payload_too_large")
    assert response.request.input_stream.tell() == 0


def test_unexpected_error_reveals_nothing(owner, monkeypatch):
    monkeypatch.delattr(user_service, "rename_user")

    response = owner.patch("/me", {"displayName": "Al"})

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "Unexpected server error"}


@pytest.fixture
def full_database_disk(app):
    """Make PostgreSQL fail each insert of an entry as it does when its disk is full."""
    with app.app_context():
        db.session.execute(text(CREATE_DISK_FULL_TRIGGER))
        db.session.commit()
    yield
    with app.app_context():
        db.session.execute(text("DROP FUNCTION fail_with_disk_full CASCADE"))
        db.session.commit()


@pytest.mark.usefixtures("full_database_disk")
def test_full_database_disk_asks_for_retry_and_stores_nothing(owner, nest, tracker):
    snapshot = get_snapshot(owner, nest)

    response = post_entries(owner, build_entry(tracker))

    assert get_error(response) == (503, "service_unavailable")
    assert get_snapshot(owner, nest) == snapshot


def test_full_temporary_disk_asks_for_retry(owner, monkeypatch):
    disk_full_error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(SpooledTemporaryFile, "write", Mock(side_effect=disk_full_error))

    response = owner.put("/me/avatar", data={"id": create_id(), "file": (BytesIO(b"x"), "a.jpg")})

    assert get_error(response) == (503, "service_unavailable")


def test_error_response_carries_server_time(anonymous, time_machine):
    time_machine.move_to(START_TIME, tick=False)

    assert anonymous.get("/me").headers["X-Server-Time"] == "1773144000000"
