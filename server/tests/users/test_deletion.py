import pytest

from tests.support.api_client import get_error
from tests.support.factories import (
    create_entry,
    create_reminder,
    create_tracker,
    create_user,
    get_snapshot,
    poll_changes,
    remove_member,
)


@pytest.mark.usefixtures("nest")
def test_owner_of_nest_cannot_delete_account(owner):
    assert get_error(owner.delete("/me")) == (409, "owner_must_transfer")


def test_owner_can_delete_account_after_deleting_nest(owner, nest):
    owner.delete(f"/nests/{nest['id']}")

    assert owner.delete("/me").status_code == 204


def test_deletion_ends_sessions(member):
    member.delete("/me")

    assert get_error(member.get("/me")) == (401, "unauthorized")


def test_entries_stay_without_author(owner, member, nest, tracker):
    create_entry(member, tracker)
    cursor = get_snapshot(owner, nest)["cursor"]

    member.delete("/me")

    [entry] = poll_changes(owner, nest, cursor).json["entries"]
    assert (entry["authorUserId"], entry["authorName"]) == (None, "Former member")


def test_entries_lose_author_in_nest_that_user_has_left(owner, member, nest, tracker):
    create_entry(member, tracker)
    remove_member(owner, nest, member)

    member.delete("/me")

    assert get_snapshot(owner, nest)["latestEntries"][0]["authorName"] == "Former member"


def test_deleted_user_leaves_member_list(owner, member, nest):
    member.delete("/me")

    assert [row["displayName"] for row in get_snapshot(owner, nest)["members"]] == ["Alex"]


def test_trackers_stay_without_creator(owner, member, nest):
    create_tracker(member, nest)

    member.delete("/me")

    assert get_snapshot(owner, nest)["trackers"][0]["createdBy"] is None


def test_same_address_starts_empty_after_deletion(app, member, tracker):
    create_reminder(member, tracker)
    member.delete("/me")

    new_user = create_user(app, "Sam")

    assert new_user.get("/nests").json == {"nests": []}
    assert new_user.get("/reminders").json == {"reminders": []}
