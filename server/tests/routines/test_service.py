import pytest

from tended import limits
from tests.support.api_client import get_error, get_outcomes
from tests.support.factories import (
    build_entry,
    build_routine,
    create_id,
    create_nest,
    create_routine,
    create_tracker,
    expire_pro,
    get_history,
    get_snapshot,
    grant_pro,
    post_entries,
)


@pytest.fixture(autouse=True)
def grant_pro_to_owner(owner):
    grant_pro(owner)


@pytest.fixture
def routine(owner, nest, tracker):
    return create_routine(owner, nest, [tracker])


def test_update_keeps_order_of_trackers(owner, nest, tracker, routine):
    tracker_ids = [create_tracker(owner, nest)["id"], tracker["id"]]

    owner.patch(f"/routines/{routine['id']}", {"trackerIds": tracker_ids})

    assert get_snapshot(owner, nest)["routines"][0]["trackerIds"] == tracker_ids


def test_repeated_create_stores_one_routine(owner, nest, tracker, routine):
    create_routine(owner, nest, [tracker], id=routine["id"])

    assert get_snapshot(owner, nest)["routines"] == [routine]


def test_create_requires_pro_of_owner_not_of_caller(owner, member, nest, tracker):
    expire_pro(owner)
    grant_pro(member)

    response = member.post("/routines", build_routine(nest, [tracker]))

    assert get_error(response) == (402, "pro_required")


@pytest.mark.parametrize("repeat_count", [0, 2])
def test_create_rejects_empty_or_repeated_trackers(owner, nest, tracker, repeat_count):
    response = owner.post("/routines", build_routine(nest, [tracker] * repeat_count))

    assert get_error(response) == (422, "invalid_request")


def test_create_rejects_tracker_of_another_nest(owner, nest):
    other_tracker = create_tracker(owner, create_nest(owner))

    response = owner.post("/routines", build_routine(nest, [other_tracker]))

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("routine")
def test_create_past_limit_is_refused(owner, nest, tracker, monkeypatch):
    monkeypatch.setattr(limits, "ROUTINES_PER_NEST", 1)

    response = owner.post("/routines", build_routine(nest, [tracker]))

    assert get_error(response) == (409, "limit_reached")


def test_routine_stays_visible_after_lapse(owner, nest, routine):
    expire_pro(owner)

    assert get_snapshot(owner, nest)["routines"] == [routine]


def test_update_requires_pro(owner, routine):
    expire_pro(owner)

    response = owner.patch(f"/routines/{routine['id']}", {"name": "Evening"})

    assert get_error(response) == (402, "pro_required")


def test_delete_needs_no_pro(owner, nest, routine):
    expire_pro(owner)

    owner.delete(f"/routines/{routine['id']}")

    assert get_snapshot(owner, nest)["routines"] == []


def test_run_stores_entries_with_shared_id(owner, nest, tracker):
    run_id = create_id()

    post_entries(owner, *(build_entry(tracker, routineRunId=run_id) for _ in range(3)))

    assert [entry["routineRunId"] for entry in get_history(owner, nest)] == [run_id] * 3


def test_bad_entry_rejects_its_run_and_nothing_else(owner, nest, tracker):
    run_id = create_id()

    response = post_entries(
        owner,
        build_entry(tracker, routineRunId=run_id),
        build_entry(tracker, routineRunId=run_id, valueBool=True),
        build_entry(tracker, routineRunId=create_id()),
        build_entry(tracker),
    )

    assert get_outcomes(response) == [
        "routine_run_rejected",
        "invalid_value",
        "accepted",
        "accepted",
    ]
    assert len(get_history(owner, nest)) == 2


def test_run_requires_pro(owner, tracker):
    expire_pro(owner)

    response = post_entries(owner, build_entry(tracker, routineRunId=create_id()))

    assert get_outcomes(response) == ["pro_required"]
