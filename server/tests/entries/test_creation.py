from functools import partial

from tests.support.api_client import get_error, get_outcomes
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    START_TIME,
    build_entry,
    create_entry,
    create_id,
    create_nest,
    create_tracker,
    get_history,
    get_ids,
    post_entries,
    remove_member,
)


def test_create_returns_entry_with_author_and_revision(member, nest, tracker):
    entry_id = create_id()

    entry = create_entry(member, tracker, id=entry_id, note="Half a bowl")

    assert entry == {
        "id": entry_id,
        "nestId": nest["id"],
        "trackerId": tracker["id"],
        "occurredAt": "2026-03-10T08:00:00.000Z",
        "loggedAt": "2026-03-10T08:00:00.000Z",
        "updatedAt": "2026-03-10T08:00:00.000Z",
        "authorUserId": member.user_id,
        "guestLinkId": None,
        "authorName": "Sam",
        "valueNumber": None,
        "valueText": None,
        "valueBool": None,
        "note": "Half a bowl",
        "routineRunId": None,
        "deletedAt": None,
        "revision": 1,
        "photos": [],
    }


def test_timestamp_is_stored_as_utc_milliseconds(owner, nest, tracker):
    create_entry(owner, tracker, occurredAt="2026-03-10T09:30:00.123999+05:30")

    assert get_history(owner, nest)[0]["occurredAt"] == "2026-03-10T04:00:00.123Z"


def test_repeated_clock_time_keeps_both_instants(owner, nest, tracker):
    create_entry(owner, tracker, occurredAt="2025-11-02T01:30:00-05:00")
    create_entry(owner, tracker, occurredAt="2025-11-02T01:30:00-06:00")

    assert [entry["occurredAt"] for entry in get_history(owner, nest)] == [
        "2025-11-02T07:30:00.000Z",
        "2025-11-02T06:30:00.000Z",
    ]


def test_logged_at_is_clamped_to_server_time(owner, tracker, time_machine):
    time_machine.move_to(START_TIME, tick=False)

    entry = create_entry(owner, tracker, loggedAt="2030-01-01T00:00:00Z")

    assert entry["loggedAt"] == entry["updatedAt"] == "2026-03-10T12:00:00.000Z"


def test_bad_entry_rejects_only_itself(owner, nest, tracker):
    future_entry = build_entry(tracker, occurredAt="2026-03-10T12:06:00Z")

    response = post_entries(owner, build_entry(tracker), future_entry, build_entry(tracker))

    assert get_outcomes(response) == ["accepted", "occurred_at_in_future", "accepted"]
    assert len(get_history(owner, nest)) == 2


def test_repeated_id_stores_one_entry(owner, nest, tracker):
    entry = create_entry(owner, tracker)

    assert create_entry(owner, tracker, id=entry["id"]) == entry
    assert get_history(owner, nest) == [entry]


def test_id_repeated_within_batch_stores_one_entry(owner, nest, tracker):
    entry = build_entry(tracker)

    assert get_outcomes(post_entries(owner, entry, entry)) == ["accepted", "accepted"]
    assert get_ids(get_history(owner, nest)) == [entry["id"]]


def test_concurrent_repeats_store_one_entry(owner, nest, tracker):
    responses = run_concurrently([partial(post_entries, owner, build_entry(tracker))] * 4)

    assert [get_outcomes(response) for response in responses] == [["accepted"]] * 4
    assert len(get_history(owner, nest)) == 1


def test_repeat_is_not_validated(owner, tracker):
    entry = create_entry(owner, tracker)

    assert create_entry(owner, tracker, id=entry["id"], valueNumber=1e9) == entry


def test_repeat_does_not_resurrect_deleted_entry(owner, tracker):
    tombstone = owner.delete(f"/entries/{create_entry(owner, tracker)['id']}").json

    assert create_entry(owner, tracker, id=tombstone["id"]) == tombstone


def test_repeat_by_another_author_conflicts(owner, member, tracker):
    entry = build_entry(tracker, id=create_entry(owner, tracker)["id"])

    assert get_outcomes(post_entries(member, entry)) == ["id_conflict"]


def test_repeat_in_another_nest_conflicts(member, tracker):
    own_tracker = create_tracker(member, create_nest(member))
    entry = build_entry(own_tracker, id=create_entry(member, tracker)["id"])

    assert get_outcomes(post_entries(member, entry)) == ["id_conflict"]


def test_repeat_by_removed_member_reveals_nothing(owner, member, nest, tracker):
    entry = build_entry(tracker)
    post_entries(member, entry)
    remove_member(owner, nest, member)

    assert get_outcomes(post_entries(member, entry)) == ["membership_removed"]


def test_unknown_tracker_is_not_found(owner):
    assert get_outcomes(post_entries(owner, build_entry({"id": create_id()}))) == ["not_found"]


def test_archived_tracker_accepts_entry(owner, tracker):
    owner.patch(f"/trackers/{tracker['id']}", {"archived": True})

    assert get_outcomes(post_entries(owner, build_entry(tracker))) == ["accepted"]


def test_batch_over_two_nests_numbers_each_nest_apart(member, tracker):
    own_tracker = create_tracker(member, create_nest(member))

    response = post_entries(member, *map(build_entry, [tracker, own_tracker, tracker]))

    assert [result["entry"]["revision"] for result in response.json["results"]] == [1, 1, 2]


def test_empty_batch_has_no_results(owner):
    assert post_entries(owner).json == {"results": []}


def test_batch_over_500_is_refused(owner, tracker):
    response = post_entries(owner, *(build_entry(tracker) for _ in range(501)))

    assert get_error(response) == (422, "invalid_request")
