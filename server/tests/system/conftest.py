import pytest

from dev.databases import use_scratch_database
from tests.support.deployment import Deployment


@pytest.fixture(scope="session")
def shared_deployment(smtp_server, tmp_path_factory):
    smtp_port, _ = smtp_server
    with (
        use_scratch_database("tended_test") as url,
        Deployment(url, tmp_path_factory.mktemp("deployment"), smtp_port) as deployment,
    ):
        deployment.run_flask("db", "upgrade").check_returncode()
        deployment.start_api()
        yield deployment


@pytest.fixture
def deployment(shared_deployment):
    """A production API on a migrated database, which is also its broker. No worker runs yet."""
    with shared_deployment.workers:
        yield shared_deployment
