import socket
from contextlib import contextmanager

from sqlalchemy import make_url

from dev.databases import connect_to_server
from dev.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.factories import create_id


@contextmanager
def stop_database(database_url):
    """Drop the database's connections and refuse new ones, as a restarting PostgreSQL does."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [name],
        )
        yield
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def test_api_and_worker_recover_from_database_restart(deployment, mailbox):
    deployment.start_worker()
    deployment.sign_in(mailbox)
    tracker, entry_id = deployment.create_tracker(), create_id()

    with stop_database(deployment.database_url):
        failures = [
            deployment.post_entry(tracker, id=entry_id),
            deployment.request("GET", "/health"),
        ]

    assert [(failure.status_code, failure.json()["code"]) for failure in failures] == [
        (503, "service_unavailable")
    ] * 2
    assert deployment.post_entry(tracker, id=entry_id).json()["results"][0]["status"] == "accepted"
    assert deployment.request_magic_link("kim@example.com").status_code == 202
    wait_until(lambda: mailbox, "the worker has sent the mail")


def test_mail_of_killed_worker_is_sent_by_next_one(deployment, mailbox):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        silent_server.settimeout(WAIT_TIMEOUT_SECONDS)
        worker = deployment.start_worker(MAIL_PORT=str(silent_server.getsockname()[1]))
        deployment.request_magic_link("kim@example.com")
        with silent_server.accept()[0]:
            worker.kill()

    deployment.start_worker()
    deployment.queue_task("tended.auth.tasks.send_overdue_sign_in_mails")

    wait_until(lambda: mailbox, "the worker has sent the mail")
    assert [mail.to for mail in mailbox] == ["kim@example.com"]


def test_consumed_broker_messages_are_pruned(deployment):
    deployment.queue_task("tended.pruning.prune_broker_messages")
    assert deployment.query("SELECT FROM kombu_message")

    deployment.start_worker()

    wait_until(lambda: not deployment.query("SELECT FROM kombu_message"), "the table is empty")
