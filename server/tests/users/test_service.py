import pytest

from tests.support.api_client import get_error
from tests.support.factories import (
    create_entries,
    create_entry,
    get_history,
    get_snapshot,
    poll_changes,
    remove_member,
)


def test_rename_trims_name(owner):
    assert owner.patch("/me", {"displayName": "  Alexandra "}).json["displayName"] == "Alexandra"


@pytest.mark.parametrize("name", ["", "   ", "x" * 31, "a\x00", "\ud800", None, 5])
def test_rename_rejects_invalid_name(owner, name):
    assert get_error(owner.patch("/me", {"displayName": name})) == (422, "invalid_request")


def test_rename_counts_code_points(owner):
    assert owner.patch("/me", {"displayName": "🌱" * 30}).status_code == 200


def test_rename_sends_own_entries_to_pollers_again(owner, member, nest, tracker):
    create_entries(member, tracker, 2)
    create_entry(owner, tracker)
    cursor = get_snapshot(owner, nest)["cursor"]

    member.patch("/me", {"displayName": "Samira"})

    entries = poll_changes(owner, nest, cursor).json["entries"]
    assert [(entry["authorName"], entry["revision"]) for entry in entries] == [
        ("Samira", 4),
        ("Samira", 5),
    ]


def test_rename_does_not_mark_entries_as_edited(owner, nest, tracker):
    create_entry(owner, tracker)

    owner.patch("/me", {"displayName": "Alexandra"})

    assert get_history(owner, nest)[0]["updatedAt"] == "2026-03-10T08:00:00.000Z"


def test_rename_keeps_name_in_nest_that_user_has_left(owner, member, nest, tracker):
    create_entry(member, tracker)
    remove_member(owner, nest, member)

    member.patch("/me", {"displayName": "Samira"})

    assert get_history(owner, nest)[0]["authorName"] == "Sam"
