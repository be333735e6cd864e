import pytest

from tests.support.factories import (
    build_subject,
    build_tracker,
    create_entry,
    create_tracker,
    get_ids,
    get_snapshot,
    remove_member,
)


def test_new_nest_is_empty(owner, nest):
    snapshot = get_snapshot(owner, nest)

    assert snapshot["subjects"] == snapshot["trackers"] == snapshot["latestEntries"] == []


def test_snapshot_lists_removed_members(owner, member, nest):
    remove_member(owner, nest, member)

    members = get_snapshot(owner, nest)["members"]

    assert [(row["displayName"], row["role"], row["status"]) for row in members] == [
        ("Alex", "owner", "active"),
        ("Sam", "member", "removed"),
    ]


def test_latest_entries_hold_one_entry_a_tracker_by_occurred_at(owner, nest, tracker):
    latest_entry = create_entry(owner, tracker, occurredAt="2026-03-10T09:00:00Z")
    create_entry(owner, tracker, occurredAt="2026-03-09T09:00:00Z")
    other_entry = create_entry(owner, create_tracker(owner, nest))

    latest_entries = get_snapshot(owner, nest)["latestEntries"]

    assert set(get_ids(latest_entries)) == {latest_entry["id"], other_entry["id"]}


def test_latest_entry_is_100_days_old_again_after_undo(owner, nest, tracker):
    old_entry = create_entry(owner, tracker, occurredAt="2025-11-30T12:00:00Z")

    owner.delete(f"/entries/{create_entry(owner, tracker)['id']}")

    assert get_snapshot(owner, nest)["latestEntries"] == [old_entry]


@pytest.mark.parametrize(
    "change",
    [
        lambda owner, nest, _: owner.patch(f"/nests/{nest['id']}", {"name": "Flat"}),
        lambda owner, nest, _: owner.post("/subjects", build_subject(nest)),
        lambda owner, nest, _: owner.post("/trackers", build_tracker(nest)),
        lambda owner, nest, _: owner.put(f"/nests/{nest['id']}/tracker-order", {"trackerIds": []}),
        lambda owner, nest, member: remove_member(owner, nest, member),
        lambda _owner, _nest, member: member.patch("/me", {"displayName": "Samira"}),
        lambda _owner, _nest, member: member.delete("/me"),
    ],
    ids=["nest", "subject", "tracker", "order", "removal", "rename", "account deletion"],
)
def test_change_increments_metadata_revision(owner, member, nest, change):
    revision = get_snapshot(owner, nest)["metadataRevision"]

    change(owner, nest, member)

    assert get_snapshot(owner, nest)["metadataRevision"] == revision + 1


def test_entry_leaves_metadata_revision(owner, nest, tracker):
    revision = get_snapshot(owner, nest)["metadataRevision"]

    create_entry(owner, tracker)

    assert get_snapshot(owner, nest)["metadataRevision"] == revision


def test_oldest_occurred_at_is_null_without_entries(owner, nest):
    assert get_snapshot(owner, nest)["oldestOccurredAt"] is None


def test_oldest_occurred_at_ignores_deleted_entries(owner, nest, tracker):
    create_entry(owner, tracker, occurredAt="2026-03-10T09:00:00Z")
    create_entry(owner, tracker, occurredAt="2026-03-09T09:00:00Z")
    deleted_entry = create_entry(owner, tracker, occurredAt="2026-03-08T09:00:00Z")

    owner.delete(f"/entries/{deleted_entry['id']}")

    assert get_snapshot(owner, nest)["oldestOccurredAt"] == "2026-03-09T09:00:00.000Z"
