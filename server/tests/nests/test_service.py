from functools import partial

import pytest

from tests.support.api_client import ApiClient, get_error
from tests.support.concurrency import get_sorted_status_codes, run_concurrently
from tests.support.factories import (
    build_nest,
    create_nest,
    get_ids,
    get_snapshot,
    grant_pro,
    remove_member,
)


def test_create_nest_makes_caller_owner_of_primary_nest(owner):
    nest = create_nest(owner)

    assert (nest["ownerId"], nest["isPrimary"], nest["proExpiresAt"]) == (owner.user_id, True, None)


def test_repeated_create_returns_stored_nest(owner, nest):
    assert create_nest(owner, id=nest["id"]) == nest


def test_create_with_id_of_another_users_nest_conflicts(non_member, nest):
    assert get_error(non_member.post("/nests", build_nest(id=nest["id"]))) == (409, "id_conflict")


@pytest.mark.parametrize(
    "fields",
    [{"name": ""}, {"name": "x" * 41}, {"timezone": "Mars/Base"}, {"timezone": "../etc/passwd"}],
)
def test_create_rejects_invalid_field(owner, fields):
    assert get_error(owner.post("/nests", build_nest(**fields))) == (422, "invalid_request")


def test_user_without_name_is_named_after_address(app, anonymous, mailbox):
    anonymous.post("/auth/magic-link", {"email": "kim@example.com"})
    credentials = {"email": "kim@example.com", "signInCode": mailbox[0].code}
    user = ApiClient(app, anonymous.post("/auth/verify", credentials).json)

    nest = create_nest(user)

    assert get_snapshot(user, nest)["members"][0]["displayName"] == "kim"


@pytest.mark.usefixtures("nest")
def test_second_nest_requires_pro(owner):
    assert get_error(owner.post("/nests", build_nest())) == (402, "pro_required")


def test_joined_nest_does_not_count_toward_limit(member):
    assert member.post("/nests", build_nest()).status_code == 201


def test_pro_user_owns_at_most_ten_nests(owner):
    grant_pro(owner)
    for _ in range(10):
        create_nest(owner)

    assert get_error(owner.post("/nests", build_nest())) == (409, "limit_reached")


def test_concurrent_creates_at_limit_have_one_winner(owner):
    responses = run_concurrently([partial(owner.post, "/nests", build_nest()) for _ in range(4)])

    assert get_sorted_status_codes(responses) == [201, 402, 402, 402]


def test_list_holds_joined_and_owned_nests(member, nest):
    own_nest = create_nest(member)

    assert get_ids(member.get("/nests").json["nests"]) == [nest["id"], own_nest["id"]]


def test_list_omits_nest_after_removal(owner, member, nest):
    remove_member(owner, nest, member)

    assert member.get("/nests").json == {"nests": []}


def test_update_changes_only_given_fields(owner, nest):
    response = owner.patch(f"/nests/{nest['id']}", {"timezone": "Europe/Berlin"})

    assert response.json == nest | {"timezone": "Europe/Berlin"}


def test_update_rejects_null_name(owner, nest):
    response = owner.patch(f"/nests/{nest['id']}", {"name": None})

    assert get_error(response) == (422, "invalid_request")
