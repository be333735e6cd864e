from datetime import timedelta
from functools import partial

import pytest

from tended import limits
from tests.support.api_client import get_error
from tests.support.concurrency import get_sorted_status_codes, run_concurrently
from tests.support.factories import create_invite, create_user, get_snapshot, remove_member


@pytest.fixture
def invite(owner, nest):
    return create_invite(owner, nest)


def accept_invite(user, invite):
    return user.post(f"/invites/{invite['code']}/accept")


def test_invite_has_code_and_link(invite):
    assert len(invite["code"]) == 8
    assert invite["url"] == f"https://tended.example/join/{invite['code']}"


def test_accept_returns_nest(non_member, nest, invite):
    assert accept_invite(non_member, invite).json == nest


def test_accept_tells_other_phones_to_reload(owner, non_member, nest, invite):
    accept_invite(non_member, invite)

    assert get_snapshot(owner, nest)["metadataRevision"] == 1


def test_code_is_accepted_as_people_type_it(non_member, invite):
    code = invite["code"].lower().replace("0", "o").replace("1", "l")

    assert non_member.post(f"/invites/{code[:4]} - {code[4:]}/accept").status_code == 200


def test_repeated_accept_succeeds(non_member, invite):
    accept_invite(non_member, invite)

    assert accept_invite(non_member, invite).status_code == 200


def test_accept_by_active_member_leaves_invite_open(owner, non_member, invite):
    accept_invite(owner, invite)

    assert accept_invite(non_member, invite).status_code == 200


def test_invite_works_for_one_user(app, non_member, invite):
    accept_invite(non_member, invite)

    assert get_error(accept_invite(create_user(app, "Kim"), invite)) == (410, "invite_used")


def test_removed_member_cannot_reuse_invite(owner, non_member, nest, invite):
    accept_invite(non_member, invite)
    remove_member(owner, nest, non_member)

    assert get_error(accept_invite(non_member, invite)) == (410, "invite_used")


def test_removed_member_rejoins_with_new_invite(owner, member, nest, invite):
    remove_member(owner, nest, member)

    accept_invite(member, invite)

    assert member.get(f"/nests/{nest['id']}").status_code == 200


def test_invite_expires_after_seven_days(non_member, invite, time_machine):
    time_machine.shift(timedelta(days=7))

    assert get_error(accept_invite(non_member, invite)) == (410, "invite_expired")


def test_revoked_invite_is_refused(owner, non_member, invite):
    owner.delete(f"/invites/{invite['code']}")

    assert get_error(accept_invite(non_member, invite)) == (410, "invite_revoked")


def test_used_invite_cannot_be_revoked(owner, non_member, invite):
    accept_invite(non_member, invite)

    assert get_error(owner.delete(f"/invites/{invite['code']}")) == (410, "invite_used")


def test_unknown_code_is_not_found(non_member):
    assert get_error(non_member.post("/invites/00000000/accept")) == (404, "not_found")


@pytest.mark.usefixtures("member")
def test_list_holds_only_open_invites(owner, nest, invite):
    assert owner.get(f"/nests/{nest['id']}/invites").json == {"invites": [invite]}


def test_full_nest_refuses_new_member(non_member, invite, monkeypatch):
    monkeypatch.setattr(limits, "MEMBERS_PER_NEST", 1)

    assert get_error(accept_invite(non_member, invite)) == (409, "limit_reached")


def test_concurrent_accepts_have_one_winner(app, invite):
    users = [create_user(app, name) for name in ("Kim", "Lee", "Max", "Noa")]

    responses = run_concurrently([partial(accept_invite, user, invite) for user in users])

    assert get_sorted_status_codes(responses) == [200, 410, 410, 410]
