import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

mail = Mail()


class MailError(Exception):
    pass


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = config["MAIL_SERVER"], config["MAIL_PORT"]
        timeout = config["MAIL_TIMEOUT_SECONDS"]
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
            if config["MAIL_USE_SSL"]
            else smtplib.SMTP(*address, timeout=timeout)
        )
        if config["MAIL_USE_TLS"]:
            host.starttls(context=ssl.create_default_context())
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


def send_mail(message: Message) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # An SMTP error's text can quote the recipient's address, which must not be logged.
        server = f"{current_app.config['MAIL_SERVER']}:{current_app.config['MAIL_PORT']}"
        raise MailError(f"Sending through {server} failed: {type(error).__name__}") from None
