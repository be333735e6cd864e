import flask_migrate
import pytest
from aiosmtpd.controller import Controller
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event

from dev.databases import use_scratch_database
from dev.mail_catcher import MailHandler
from dev.processes import find_free_port
from tended import create_app
from tended.config import Settings
from tended.database import db
from tended.rate_limits import limiter
from tests.support import factories
from tests.support.api_client import ApiClient
from tests.support.apple_server import APPLE_SERVER

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with use_scratch_database("tended_test") as url:
        yield url


@pytest.fixture
def empty_database_url():
    with use_scratch_database("tended_test") as url:
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    mails = []
    controller = Controller(MailHandler(mails.append), "127.0.0.1", find_free_port())
    controller.start()
    yield controller.port, mails
    controller.stop()


@pytest.fixture(scope="session")
def apple_settings():
    with APPLE_SERVER.listen() as settings:
        yield settings


@pytest.fixture(scope="session")
def app(database_url, smtp_server, apple_settings, tmp_path_factory):
    """The production application. Its tasks run inside the request that queues them."""
    smtp_port, _ = smtp_server
    app = create_app(
        Settings(
            DATABASE_URL=database_url,
            SECRET_KEY="a-secret-key-that-only-the-tests-use",
            PUBLIC_URL="https://tended.example",
            MEDIA_DIRECTORY=tmp_path_factory.mktemp("media"),
            TRUSTED_PROXY_COUNT=1,
            CELERY_BROKER_URL="memory://",
            RATELIMIT_ENABLED=True,
            MAIL_SERVER="127.0.0.1",
            MAIL_PORT=smtp_port,
            **apple_settings,
        )
    )
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def reset_state(app, time_machine):
    """Start every test with empty tables, no counted requests and a known, running clock."""
    time_machine.move_to(factories.START_TIME, tick=True)
    with app.app_context():
        limiter.reset()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def apple():
    APPLE_SERVER.revoked_tokens.clear()
    return APPLE_SERVER


@pytest.fixture
def mailbox(smtp_server):
    _, mails = smtp_server
    mails.clear()
    return mails


@pytest.fixture
def statements(app):
    """The SQL statements executed since the list was last cleared."""
    executed = []

    def record_statement(_connection, _cursor, statement, *_):
        executed.append(statement)

    with app.app_context():
        engines = list(db.engines.values())
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    yield executed
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def owner(app):
    return factories.create_user(app, "Alex")


@pytest.fixture
def nest(owner):
    return factories.create_nest(owner)


@pytest.fixture
def member(app, owner, nest):
    return factories.add_member(owner, nest, factories.create_user(app, "Sam"))


@pytest.fixture
def non_member(app):
    return factories.create_user(app, "Robin")


@pytest.fixture
def read_only_nest(owner, nest):
    """The owner's second nest, with one tracker and one entry, after Pro has lapsed."""
    factories.grant_pro(owner)
    second_nest = factories.create_nest(owner, name="Cabin")
    factories.create_entry(owner, factories.create_tracker(owner, second_nest))
    factories.expire_pro(owner)
    return second_nest


@pytest.fixture
def tracker(owner, nest):
    return factories.create_tracker(owner, nest)
