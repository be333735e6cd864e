"""The server's programs as real processes, with a database of their own and the real clock."""

import os
import subprocess
import sys
from contextlib import ExitStack
from datetime import UTC, datetime

import psycopg
import requests
from time_machine import escape_hatch

from dev.processes import SERVER_DIRECTORY, run_gunicorn, run_module, wait_until
from tests.support.factories import build_entry, build_nest, build_tracker, create_id

REQUEST_TIMEOUT_SECONDS = 30


class Deployment(ExitStack):
    """Stops the processes that it started when its `with` block ends."""

    def __init__(self, database_url, directory, smtp_port):
        super().__init__()
        directory.mkdir(exist_ok=True)
        self.log_path = directory / "log"
        self.database_url = database_url
        self.headers = {}
        self.workers = self.enter_context(ExitStack())
        self.environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
            "PUBLIC_URL": "https://tended.example",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "CELERY_BROKER_URL": "",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(smtp_port),
        }

    def run_flask(self, *arguments, app="tended"):
        return subprocess.run(
            [sys.executable, "-m", "flask", "--app", app, *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.environment,
            capture_output=True,
            text=True,
        )

    def start_api(self, app="tended:create_app()"):
        _, self.port = self.enter_context(run_gunicorn([app], self.environment, self.log_path))

    def start_worker(self, **environment):
        arguments = ["celery", "--app=tended.worker", "worker", "--pool=solo"]
        return self.workers.enter_context(
            run_module(arguments, self.environment | environment, self.log_path)
        )

    def queue_task(self, task_name):
        arguments = ["celery", "--app=tended.worker", "call", task_name]
        with run_module(arguments, self.environment, self.log_path) as process:
            assert process.wait() == 0

    def query(self, statement):
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement).fetchall()

    def request(self, method, path, json=None, **options):
        return requests.request(
            method,
            f"http://127.0.0.1:{self.port}{path}",
            json=json,
            headers=self.headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
            **options,
        )

    def request_magic_link(self, email):
        return self.request("POST", "/auth/magic-link", {"email": email})

    def use_session(self, session):
        self.headers = {"Authorization": f"Bearer {session['sessionToken']}"}

    def sign_in(self, mailbox):
        self.request_magic_link(f"{create_id()}@example.com")
        wait_until(lambda: mailbox, "the worker has sent the mail")
        token = mailbox.pop().link.rpartition("/")[2]
        self.use_session(self.request("POST", "/auth/verify", {"token": token}).json())

    def create_tracker(self):
        nest = self.request("POST", "/nests", build_nest()).json()
        return self.request("POST", "/trackers", build_tracker(nest)).json()

    def post_entry(self, tracker, **fields):
        now = datetime.fromtimestamp(escape_hatch.time.time(), UTC).isoformat()
        entry = build_entry(tracker, occurredAt=now, loggedAt=now, **fields)
        return self.request("POST", "/entries", {"entries": [entry]})
