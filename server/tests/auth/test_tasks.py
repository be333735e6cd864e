from datetime import timedelta

import pytest

from tended.auth.tasks import send_overdue_sign_in_mails, send_sign_in_mail


@pytest.fixture
def queued_arguments(anonymous, mailbox, monkeypatch):
    """Request a sign-in whose task no worker runs, and return the arguments that were queued."""
    arguments = []
    with monkeypatch.context() as patch:
        patch.setattr(send_sign_in_mail, "delay", lambda *args: arguments.extend(args))
        anonymous.post("/auth/magic-link", {"email": "kim@example.com"})
    return arguments


def test_queued_arguments_do_not_sign_in(anonymous, queued_arguments):
    [request_id] = queued_arguments

    assert anonymous.post("/auth/verify", {"token": request_id}).status_code == 400


def test_repeated_task_sends_one_mail(queued_arguments, mailbox):
    send_sign_in_mail(*queued_arguments)
    send_sign_in_mail(*queued_arguments)

    assert len(mailbox) == 1


@pytest.mark.usefixtures("queued_arguments")
def test_scheduled_task_sends_mail_whose_task_was_lost(mailbox):
    send_overdue_sign_in_mails()

    assert [mail.to for mail in mailbox] == ["kim@example.com"]


@pytest.mark.usefixtures("queued_arguments")
def test_scheduled_task_skips_expired_request(mailbox, time_machine):
    time_machine.shift(timedelta(minutes=15))

    send_overdue_sign_in_mails()

    assert mailbox == []
