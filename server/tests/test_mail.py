import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from dev.mail_catcher import MailHandler
from dev.processes import find_free_port
from tended.auth.tasks import send_overdue_sign_in_mails
from tended.mail import MailError, send_mail


@pytest.fixture
def configure_mail(app, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setitem(app.config, name, value)

    return set_values


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_mailbox(certificate_authority, configure_mail):
    """Mail that a server which demands STARTTLS and a password has accepted."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    mails = []
    controller = Controller(
        MailHandler(mails.append),
        "127.0.0.1",
        find_free_port(),
        tls_context=context,
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *args: AuthResult(success=tuple(args[-1]) == (b"tended", b"secret")),
    )
    controller.start()
    configure_mail(
        MAIL_PORT=controller.port, MAIL_USE_TLS=True, MAIL_USERNAME="tended", MAIL_PASSWORD="secret"
    )
    yield mails
    controller.stop()


def send_test_mail(app):
    with app.app_context():
        send_mail(Message("Subject", ["kim@example.com"], "Body"))


def test_mail_is_delivered_once_smtp_is_back(app, anonymous, mailbox, configure_mail):
    working_port = app.config["MAIL_PORT"]
    configure_mail(MAIL_PORT=find_free_port())
    response = anonymous.post("/auth/magic-link", {"email": "kim@example.com"})
    assert (response.status_code, mailbox) == (202, [])
    configure_mail(MAIL_PORT=working_port)

    send_overdue_sign_in_mails()

    assert [mail.to for mail in mailbox] == ["kim@example.com"]


class RefusingHandler:
    """Refuses every recipient with a reply that quotes the address."""

    def __init__(self):
        self.attempt_count = 0

    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802  # aiosmtpd's hook name.
        self.attempt_count += 1
        return f"451 Try {address} later"


@pytest.fixture
def refusing_handler(configure_mail):
    controller = Controller(RefusingHandler(), "127.0.0.1", find_free_port())
    controller.start()
    configure_mail(MAIL_PORT=controller.port)
    yield controller.handler
    controller.stop()


def test_refused_mail_is_retried_five_times(anonymous, refusing_handler):
    anonymous.post("/auth/magic-link", {"email": "kim@example.com"})

    assert refusing_handler.attempt_count == 6


@pytest.mark.usefixtures("refusing_handler")
def test_refusal_is_logged_without_address(anonymous, caplog):
    anonymous.post("/auth/magic-link", {"email": "kim@example.com"})

    assert "SMTPRecipientsRefused" in caplog.text
    assert "kim@example.com" not in caplog.text


def test_hanging_server_times_out(app, configure_mail):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        configure_mail(MAIL_PORT=silent_server.getsockname()[1], MAIL_TIMEOUT_SECONDS=0.05)

        with pytest.raises(MailError, match="SMTPServerDisconnected"):
            send_test_mail(app)


@pytest.mark.usefixtures("tls_mailbox")
def test_untrusted_certificate_is_refused(app):
    with pytest.raises(MailError, match="SSLCertVerificationError"):
        send_test_mail(app)


def test_mail_is_sent_over_trusted_tls(app, tls_mailbox, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        send_test_mail(app)

    assert [mail.to for mail in tls_mailbox] == ["kim@example.com"]
