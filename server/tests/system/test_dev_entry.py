import pytest

from dev.databases import build_scratch_database_url, drop_database
from dev.processes import find_free_port
from tests.support.deployment import Deployment


@pytest.fixture(scope="module")
def dev_server(smtp_server, tmp_path_factory):
    url = build_scratch_database_url("tended_test")
    with Deployment(url, tmp_path_factory.mktemp("dev"), smtp_server[0]) as deployment:
        deployment.run_flask("dev", "prepare-database", app="dev.app").check_returncode()
        deployment.start_api("dev.app:app")
        yield deployment
    drop_database(url)


def sign_in(dev_server, email):
    dev_server.use_session(dev_server.request("POST", "/dev/sessions", {"email": email}).json())


def test_test_login_starts_empty(dev_server):
    sign_in(dev_server, "kim@example.com")

    assert dev_server.request("GET", "/nests").json() == {"nests": []}


def test_dev_route_grants_pro(dev_server):
    sign_in(dev_server, "lee@example.com")

    dev_server.request("PUT", "/dev/subscription", {"expiresAt": "2999-01-01T00:00:00Z"})

    assert dev_server.request("GET", "/me/subscription").json()["isPro"] is True


def test_demo_household_has_entries_for_trackers_of_every_kind(dev_server):
    household = dev_server.request("POST", "/dev/demo-household").json()
    dev_server.use_session(household["member"])

    snapshot = dev_server.request("GET", f"/nests/{household['nestId']}").json()

    kinds = {tracker["kind"] for tracker in snapshot["trackers"]}
    assert kinds == {"completion", "number", "text", "yesno"}
    assert len(snapshot["latestEntries"]) == len(snapshot["trackers"])


def test_unreachable_database_gives_one_line_with_fix(tmp_path):
    url = f"postgresql://127.0.0.1:{find_free_port()}/tended_dev"

    result = Deployment(url, tmp_path, 25).run_flask("dev", "prepare-database", app="dev.app")

    [line] = result.stderr.splitlines()
    assert line.startswith("Error: Start PostgreSQL, or set DATABASE_URL=")


def test_production_has_no_dev_route(app):
    assert [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []
