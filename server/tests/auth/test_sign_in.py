from datetime import timedelta

import pytest

from tests.support.api_client import ApiClient, get_body, get_error
from tests.support.concurrency import get_sorted_status_codes, run_concurrently

EMAIL = "kim@example.com"


@pytest.fixture
def mail(anonymous, mailbox):
    anonymous.post("/auth/magic-link", {"email": EMAIL})
    return mailbox[0]


def verify_link(client, mail):
    return client.post("/auth/verify", {"token": mail.link.rpartition("/")[2]})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "signInCode": code})


def test_magic_link_mails_link_to_public_url(mail):
    assert mail.to == EMAIL
    assert mail.link.startswith("https://tended.example/sign-in/")


def test_magic_link_responds_alike_for_known_and_unknown_address(anonymous, owner):
    known = anonymous.post("/auth/magic-link", {"email": owner.email})
    unknown = anonymous.post("/auth/magic-link", {"email": EMAIL})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (202, b"")


@pytest.mark.parametrize("email", ["", "kim", "kim@", "a@example.com\r\nBcc: b@example.com"])
def test_magic_link_rejects_malformed_address(anonymous, email):
    response = anonymous.post("/auth/magic-link", {"email": email})

    assert get_error(response) == (422, "invalid_request")


def test_link_signs_in_new_user_without_name(app, anonymous, mail):
    user = ApiClient(app, get_body(verify_link(anonymous, mail))).get("/me").json

    assert (user["email"], user["displayName"]) == (EMAIL, None)


def test_code_is_accepted_in_lower_case_with_spaces(anonymous, mail):
    assert verify_code(anonymous, mail.code.lower().replace("-", " ")).status_code == 200


def test_address_is_trimmed_and_compared_without_case(anonymous, owner, mailbox):
    anonymous.post("/auth/magic-link", {"email": "  ALEX@Example.com "})

    response = verify_code(anonymous, mailbox[0].code, email="Alex@example.com")

    assert response.json["user"]["id"] == owner.user_id


def test_link_works_once(anonymous, mail):
    verify_link(anonymous, mail)

    assert get_error(verify_link(anonymous, mail)) == (400, "sign_in_expired")


def test_code_is_used_up_by_its_link(anonymous, mail):
    verify_link(anonymous, mail)

    assert get_error(verify_code(anonymous, mail.code)) == (400, "sign_in_expired")


def test_link_expires_after_15_minutes(anonymous, mail, time_machine):
    time_machine.shift(timedelta(minutes=15))

    assert get_error(verify_link(anonymous, mail)) == (400, "sign_in_expired")


def test_altered_token_is_rejected(anonymous, mail):
    response = anonymous.post("/auth/verify", {"token": "x" + mail.link.rpartition("/")[2]})

    assert get_error(response) == (400, "sign_in_invalid")


def test_incorrect_code_is_reported(anonymous, mail):
    assert get_error(verify_code(anonymous, "00000000")) == (400, "sign_in_code_incorrect")


@pytest.mark.parametrize(("incorrect_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_incorrect_codes_end_request(anonymous, mail, incorrect_count, expected_status):
    for _ in range(incorrect_count):
        verify_code(anonymous, "00000000")

    assert verify_code(anonymous, mail.code).status_code == expected_status


def test_code_of_another_address_is_rejected(anonymous, mail):
    anonymous.post("/auth/magic-link", {"email": "lee@example.com"})

    response = verify_code(anonymous, mail.code, email="lee@example.com")

    assert get_error(response) == (400, "sign_in_code_incorrect")


def test_first_code_still_works_after_resend(anonymous, mail):
    anonymous.post("/auth/magic-link", {"email": EMAIL})

    assert verify_code(anonymous, mail.code).status_code == 200


def test_verify_requires_token_or_code(anonymous):
    assert get_error(anonymous.post("/auth/verify", {"email": EMAIL})) == (422, "invalid_request")


def test_opening_link_consumes_nothing(anonymous, mail):
    anonymous.get(mail.link)

    assert verify_link(anonymous, mail).status_code == 200


def test_concurrent_uses_of_link_have_one_winner(anonymous, mail):
    responses = run_concurrently([lambda: verify_link(anonymous, mail)] * 4)

    assert get_sorted_status_codes(responses) == [200, 400, 400, 400]
