from pathlib import Path

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from sqlalchemy import CheckConstraint, inspect, make_url

from tended.application import MIGRATIONS_DIRECTORY
from tended.database import db
from tended.entries import store
from tended.entries.search import build_text_condition

INITIAL_DATA_PATH = Path(__file__).parent / "support" / "initial_schema_data.sql"


@pytest.fixture(autouse=True)
def use_empty_database(empty_database_url):
    app = Flask(__name__)
    url = make_url(empty_database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    db.init_app(app)
    flask_migrate.Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        yield
        db.session.close()
        db.engine.dispose()


def upgrade_from_initial_data():
    flask_migrate.upgrade(revision="0001")
    with db.engine.begin() as connection:
        connection.exec_driver_sql(INITIAL_DATA_PATH.read_text())
    flask_migrate.upgrade()


def test_migrations_produce_schema_of_models():
    flask_migrate.upgrade()

    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection)
        assert compare_metadata(context, db.metadata) == []


def test_migrations_create_every_check_constraint():
    flask_migrate.upgrade()

    inspector = inspect(db.engine)
    for table in db.metadata.sorted_tables:
        created_checks = inspector.get_check_constraints(table.name)
        declared_checks = [item for item in table.constraints if isinstance(item, CheckConstraint)]
        assert len(created_checks) == len(declared_checks), table.name


def test_downgrade_removes_every_table():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_upgrade_keeps_data_of_initial_schema():
    upgrade_from_initial_data()

    [entry] = store.fetch_entries(store.SELECT_ENTRIES)
    assert (entry.author_name, entry.value_number, entry.note) == ("Alex", 37.85, "Gießen 🌱")
    assert [(photo.width, photo.height) for photo in entry.photos] == [(1536, 2048)]


def test_upgrade_makes_stored_entries_searchable():
    upgrade_from_initial_data()

    condition = build_text_condition("giessen")

    assert len(store.fetch_entries(store.SELECT_ENTRIES.where(condition))) == 1
