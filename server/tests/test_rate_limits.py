from tests.support.api_client import get_error


def request_magic_link(client, email):
    return client.post("/auth/magic-link", {"email": email})


def verify_from(client, forwarded_for):
    return client.post("/auth/verify", {"token": "x"}, headers={"X-Forwarded-For": forwarded_for})


def test_sixth_mail_to_one_address_is_limited(anonymous, mailbox):
    for _ in range(5):
        request_magic_link(anonymous, "kim@example.com")

    assert get_error(request_magic_link(anonymous, "KIM@example.com")) == (429, "rate_limited")
    assert len(mailbox) == 5


def test_household_behind_one_address_is_not_limited(anonymous):
    responses = [request_magic_link(anonymous, f"user{index}@example.com") for index in range(12)]

    assert {response.status_code for response in responses} == {202}


def test_limit_counts_only_address_that_proxy_appended(anonymous):
    for index in range(200):
        verify_from(anonymous, f"198.51.100.{index}, 203.0.113.1")

    assert verify_from(anonymous, "203.0.113.1").status_code == 429
    assert verify_from(anonymous, "203.0.113.2").status_code == 400


def test_invite_attempts_are_limited_for_each_user(owner, non_member):
    for _ in range(20):
        non_member.post("/invites/00000000/accept")

    assert non_member.post("/invites/00000000/accept").status_code == 429
    assert owner.post("/invites/00000000/accept").status_code == 404
