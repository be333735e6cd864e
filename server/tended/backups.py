"""A backup is a directory that holds a pg_dump archive and a copy of MEDIA_DIRECTORY."""

import os
import shutil
import subprocess
from pathlib import Path

import click
import flask_migrate
from flask import current_app
from flask.cli import AppGroup
from sqlalchemy import func, inspect, make_url, update

from tended.database import db
from tended.nests.models import Nest

DUMP_NAME = "database.dump"
MEDIA_NAME = "media"

commands = AppGroup("backups", help="Back up and restore the database and the photos.")


@commands.command("create")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def create_backup(output_directory: Path) -> None:
    """Write a backup into the new OUTPUT_DIRECTORY. The server may keep running."""
    if output_directory.exists():
        raise click.ClickException(f"output_directory={output_directory} already exists")
    output_directory.mkdir(mode=0o700, parents=True)
    # The dump comes first, so each photo that it names already has its file. It gets its name
    # last, so an interrupted backup cannot be restored.
    partial_dump = output_directory / f"{DUMP_NAME}.partial"
    run_postgres_tool("pg_dump", "--format=custom", f"--file={partial_dump}")
    media_directory = current_app.config["MEDIA_DIRECTORY"]
    media_directory.mkdir(parents=True, exist_ok=True)
    shutil.copytree(media_directory, output_directory / MEDIA_NAME)
    partial_dump.rename(output_directory / DUMP_NAME)
    click.echo(f"Backed up to {output_directory}")


@commands.command("restore")
@click.argument("backup_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def restore_backup(backup_directory: Path) -> None:
    """Restore BACKUP_DIRECTORY into an empty database. Start the server only afterwards."""
    dump = backup_directory / DUMP_NAME
    if not dump.exists():
        raise click.ClickException(f"{dump} is missing, so the backup is incomplete")
    if inspect(db.engine).get_table_names():
        raise click.ClickException("The database of DATABASE_URL is not empty; create a new one")
    media_directory = current_app.config["MEDIA_DIRECTORY"]
    shutil.copytree(backup_directory / MEDIA_NAME, media_directory, dirs_exist_ok=True)
    run_postgres_tool("pg_restore", "--single-transaction", "--no-owner", "--no-acl", str(dump))
    flask_migrate.upgrade()
    rotate_epochs()
    click.echo(f"Restored {backup_directory}")


@commands.command("rotate-epochs")
def rotate_epochs_after_external_restore() -> None:
    """Make every phone reload. Run it after restoring the database by any other means."""
    rotate_epochs()


def rotate_epochs() -> None:
    """Expire every cursor: a restored nest will reuse revisions that phones have already seen."""
    db.session.execute(update(Nest).values(epoch=func.gen_random_uuid()))
    db.session.commit()


def run_postgres_tool(program: str, *arguments: str) -> None:
    """Pass the password in the environment, since other users can read a process's arguments."""
    url = make_url(current_app.config["DATABASE_URL"])
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    public_url = url._replace(password=None).render_as_string()
    result = subprocess.run([program, f"--dbname={public_url}", *arguments], env=environment)
    if result.returncode:
        raise click.ClickException(f"{program} failed with exit code {result.returncode}")
