from datetime import timedelta

import pytest

from tests.support.api_client import get_outcomes
from tests.support.factories import build_entry, get_snapshot, grant_pro, post_entries


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["subscriptions", *arguments])


def test_new_user_is_not_pro(owner):
    assert owner.get("/me/subscription").json == {"isPro": False, "expiresAt": None}


def test_grant_makes_user_pro_for_given_days(run_command, owner):
    run_command("grant", "Alex@example.com", "--days", "2")

    subscription = owner.get("/me/subscription").json
    assert (subscription["isPro"], subscription["expiresAt"][:10]) == (True, "2026-03-12")


def test_grant_accepts_user_id(run_command, owner):
    run_command("grant", owner.user_id)

    assert owner.get("/me/subscription").json["isPro"] is True


def test_grant_reports_unknown_account(run_command):
    result = run_command("grant", "nobody@example.com")

    assert result.exit_code == 1
    assert "No user has the e-mail address or id 'nobody@example.com'" in result.output


def test_grant_tells_members_phones_to_reload(run_command, owner, nest):
    run_command("grant", owner.email)

    assert get_snapshot(owner, nest)["metadataRevision"] == 1


def test_revoke_ends_pro(run_command, owner):
    grant_pro(owner)

    run_command("revoke", owner.email)

    assert owner.get("/me/subscription").json["isPro"] is False


def test_pro_lapses_without_a_write(owner, time_machine):
    grant_pro(owner)

    time_machine.shift(timedelta(days=30))

    assert owner.get("/me/subscription").json["isPro"] is False


@pytest.mark.usefixtures("read_only_nest")
def test_first_nest_stays_writable_after_lapse(owner, tracker):
    assert get_outcomes(post_entries(owner, build_entry(tracker))) == ["accepted"]


def test_renewal_makes_additional_nest_writable(run_command, owner, read_only_nest):
    [tracker] = get_snapshot(owner, read_only_nest)["trackers"]

    run_command("grant", owner.email)

    assert get_outcomes(post_entries(owner, build_entry(tracker))) == ["accepted"]


def test_client_cannot_make_itself_pro(owner):
    claim = {"displayName": "Alex", "isPro": True, "proExpiresAt": "2030-01-01T00:00:00Z"}

    owner.patch("/me", claim)
    owner.put("/dev/subscription", {"expiresAt": "2030-01-01T00:00:00Z"})

    assert owner.get("/me/subscription").json["isPro"] is False
