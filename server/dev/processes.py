"""Starts the server's programs on loopback, for the system tests and the benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from http.client import HTTPConnection
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
WAIT_TIMEOUT_SECONDS = 60
WAIT_INTERVAL_SECONDS = 0.05

Process = subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timeout of {WAIT_TIMEOUT_SECONDS} s waiting until {description}")
        time.sleep(WAIT_INTERVAL_SECONDS)


@contextmanager
def run_module(
    arguments: list[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[Process]:
    """Run `python -m ARGUMENTS` in the server's directory for the duration of the block."""
    with (
        log_path.open("ab") as log,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log,
            stderr=log,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(
    arguments: list[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[tuple[Process, int]]:
    """Run gunicorn with the production configuration, and yield it with its port."""
    port = find_free_port()
    command = ["gunicorn", f"--bind=127.0.0.1:{port}", *arguments]
    with run_module(command, environment, log_path) as process:
        wait_until(lambda: is_healthy(port), f"gunicorn is healthy (see {log_path})")
        yield process, port


def is_healthy(port: int) -> bool:
    connection = HTTPConnection("127.0.0.1", port)
    try:
        connection.request("GET", "/health")
        return connection.getresponse().status == 200
    except ConnectionError:
        return False
    finally:
        connection.close()
