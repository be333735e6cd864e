"""A loopback SMTP server that prints the link and the code of each sign-in mail.

If MAIL_DIRECTORY is set, each message is also written there as JSON.
"""

import json
import os
import re
import signal
import time
from collections.abc import Callable
from dataclasses import asdict, dataclass
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

DEFAULT_PORT = 1025
LINK_PATTERN = re.compile(r"https?://\S+")
CODE_PATTERN = re.compile(r"(?<=\s)[0-9A-Z]{4}-[0-9A-Z]{4}\b")


@dataclass(frozen=True)
class CaughtMail:
    to: str
    subject: str
    text: str
    link: str | None
    code: str | None


@dataclass(frozen=True)
class MailHandler:
    on_mail: Callable[[CaughtMail], None]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802  # aiosmtpd's hook name.
        self.on_mail(parse_mail(envelope))
        return "250 OK"


def parse_mail(envelope: Envelope) -> CaughtMail:
    message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    body = message.get_body(("plain",))
    text = body.get_content() if body else ""
    link, code = LINK_PATTERN.search(text), CODE_PATTERN.search(text)
    return CaughtMail(
        to=envelope.rcpt_tos[0],
        subject=str(message["Subject"]),
        text=text,
        link=link[0] if link else None,
        code=code[0] if code else None,
    )


def report_mail(mail: CaughtMail) -> None:
    print(f"Mail to {mail.to}: code {mail.code}, link {mail.link}", flush=True)
    if directory := os.environ.get("MAIL_DIRECTORY"):
        # The rename keeps a reader from seeing a partly written file.
        temporary_path = Path(directory, f"{time.time_ns()}.tmp")
        temporary_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path.write_text(json.dumps(asdict(mail)))
        temporary_path.rename(temporary_path.with_suffix(".json"))


def run_mail_catcher() -> None:
    port = int(os.environ.get("MAIL_PORT", DEFAULT_PORT))
    stop_signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)
    controller = Controller(MailHandler(report_mail), hostname="127.0.0.1", port=port)
    controller.start()
    print(f"Mail catcher listening on 127.0.0.1:{port}", flush=True)
    signal.sigwait(stop_signals)
    controller.stop()


if __name__ == "__main__":
    run_mail_catcher()
