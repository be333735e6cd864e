import re


def test_request_is_logged_by_route_pattern(anonymous, caplog):
    anonymous.get("/sign-in/secret-token?key=secret-value")

    [message] = caplog.messages
    assert re.fullmatch(r"method=GET route=/sign-in/<token> status=200 duration_ms=[\d.]+", message)


def test_unknown_path_is_not_logged(anonymous, caplog):
    anonymous.get("/sign-in/secret-token/extra")

    assert "route=None status=404" in caplog.text
    assert "secret-token" not in caplog.text


def test_sign_in_logs_no_address_token_or_code(anonymous, mailbox, caplog):
    for _ in range(6):
        anonymous.post("/auth/magic-link", {"email": "kim@example.com"})
    token = mailbox[0].link.rpartition("/")[2]
    session = anonymous.post("/auth/verify", {"token": token}).json

    secrets = ["kim@", "127.0.0.1", token, mailbox[0].code, session["sessionToken"]]
    assert "status=429" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []
