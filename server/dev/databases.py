import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from tended.config import DATABASE_CONNECT_TIMEOUT_SECONDS


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url,
        dbname="postgres",
        autocommit=True,
        connect_timeout=DATABASE_CONNECT_TIMEOUT_SECONDS,
    )


@contextmanager
def use_scratch_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of an empty database that is dropped afterwards."""
    url = build_scratch_database_url(name_prefix)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        drop_database(url)


def build_scratch_database_url(name_prefix: str) -> str:
    """Name a new database on the server of TEST_DATABASE_URL, by default the local one."""
    server_url = make_url(os.environ.get("TEST_DATABASE_URL") or "postgresql:///postgres")
    url = server_url.set(database=f"{name_prefix}_{secrets.token_hex(4)}")
    return url.render_as_string(hide_password=False)
