from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.factories import START_TIME, create_entry, create_tracker, get_history


@pytest.fixture
def entry(member, nest):
    tracker = create_tracker(member, nest, kind="number", unit="ml")
    return create_entry(member, tracker, valueNumber=2.5, note="Warm")


def edit_entry(user, entry, updated_at="2026-03-10T08:01:00.000Z", **fields):
    return user.patch(f"/entries/{entry['id']}", {"updatedAt": updated_at, **fields})


def test_offline_edit_holds_and_changes_only_given_fields(member, nest, entry):
    edit_entry(member, entry, valueNumber=2.75)

    assert get_history(member, nest) == [
        entry | {"valueNumber": 2.75, "updatedAt": "2026-03-10T08:01:00.000Z", "revision": 2}
    ]


def test_edit_clears_note(member, entry):
    assert edit_entry(member, entry, note=None).json["note"] is None


def test_edit_by_owner_keeps_author(owner, entry):
    assert edit_entry(owner, entry, note="Cold").json["authorName"] == "Sam"


def test_older_edit_conflicts_and_returns_stored_entry(owner, member, entry):
    stored_entry = edit_entry(owner, entry, "2026-03-10T09:00:00Z", note="Later").json

    response = edit_entry(member, entry, "2026-03-10T08:30:00Z", note="Earlier")

    assert get_error(response) == (409, "edit_conflict")
    assert response.json["entry"] == stored_entry


def test_repeated_edit_is_accepted(member, entry):
    edit_entry(member, entry, note="Cold")

    assert edit_entry(member, entry, note="Cold").status_code == 200


def test_updated_at_is_clamped_to_server_time(member, entry, time_machine):
    time_machine.move_to(START_TIME, tick=False)

    response = edit_entry(member, entry, "2030-01-01T00:00:00Z", note="Cold")

    assert response.json["updatedAt"] == "2026-03-10T12:00:00.000Z"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"valueNumber": None}, "invalid_value"),
        ({"valueText": "250"}, "invalid_value"),
        ({"valueNumber": 0.001}, "invalid_value"),
        ({"occurredAt": "2026-03-11T00:00:00Z"}, "occurred_at_in_future"),
        ({"occurredAt": None}, "invalid_request"),
    ],
)
def test_invalid_edit_changes_nothing(member, nest, entry, fields, expected_code):
    assert get_error(edit_entry(member, entry, **fields)) == (422, expected_code)
    assert get_history(member, nest) == [entry]


def test_unchanged_occurred_at_may_be_over_a_year_old(member, tracker, time_machine):
    entry = create_entry(member, tracker, occurredAt="2025-03-15T00:00:00Z")
    time_machine.shift(timedelta(days=30))

    response = edit_entry(member, entry, occurredAt=entry["occurredAt"], note="Late note")

    assert response.status_code == 200


def test_delete_returns_tombstone_without_content(member, entry):
    tombstone = member.delete(f"/entries/{entry['id']}").json

    assert tombstone["deletedAt"].startswith("2026-03-10T12:00")
    assert (tombstone["valueNumber"], tombstone["note"], tombstone["revision"]) == (None, None, 2)


def test_repeated_delete_returns_same_tombstone(member, entry):
    tombstone = member.delete(f"/entries/{entry['id']}").json

    assert member.delete(f"/entries/{entry['id']}").json == tombstone


def test_delete_beats_later_edit(member, entry):
    tombstone = member.delete(f"/entries/{entry['id']}").json

    response = edit_entry(member, entry, "2030-01-01T00:00:00Z", note="Back")

    assert get_error(response) == (409, "edit_conflict")
    assert response.json["entry"] == tombstone
