import pytest

from tended.users import service as user_service
from tests.support.api_client import get_error
from tests.support.factories import START_TIME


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


def test_error_response_carries_server_time(anonymous, time_machine):
    time_machine.move_to(START_TIME, tick=False)

    assert anonymous.get("/me").headers["X-Server-Time"] == "1773144000000"
