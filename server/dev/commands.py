import json

import click
import flask_migrate
import psycopg
from flask import current_app
from flask.cli import AppGroup

from dev.databases import create_database_if_missing, drop_database
from dev.settings import DevSettings
from tended import create_app

commands = AppGroup("dev", help="Development commands.")


@commands.command("prepare-database")
def prepare_database() -> None:
    """Create the DATABASE_URL database if it is missing, and migrate it."""
    try:
        create_database_if_missing(current_app.config["DATABASE_URL"])
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/tended_dev"
            f" for a role that may create databases ({reason})"
        ) from error
    flask_migrate.upgrade()


@commands.command("drop-database")
def drop_configured_database() -> None:
    """Drop the DATABASE_URL database."""
    drop_database(current_app.config["DATABASE_URL"])


@commands.command("export-openapi")
def export_openapi() -> None:
    """Print the production OpenAPI document."""
    click.echo(json.dumps(create_app(DevSettings()).api_doc, indent=2, sort_keys=True))
