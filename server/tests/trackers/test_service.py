import pytest

from tended import limits
from tests.support.api_client import get_error
from tests.support.factories import (
    build_tracker,
    create_entry,
    create_id,
    create_nest,
    create_subject,
    create_tracker,
    get_ids,
    get_snapshot,
)


def update_tracker(user, tracker, **fields):
    return user.patch(f"/trackers/{tracker['id']}", fields)


def reorder_trackers(user, nest, tracker_ids):
    return user.put(f"/nests/{nest['id']}/tracker-order", {"trackerIds": tracker_ids})


def test_new_tracker_is_ordered_last(owner, nest, tracker):
    assert (tracker["sortOrder"], create_tracker(owner, nest)["sortOrder"]) == (0, 1)


def test_repeated_create_stores_one_tracker(owner, nest, tracker):
    create_tracker(owner, nest, id=tracker["id"])

    assert get_snapshot(owner, nest)["trackers"] == [tracker]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "x" * 41},
        {"kind": "timer"},
        {"color": "#000000"},
        {"icon": "Not Kebab"},
        {"unit": "ml"},
        {"kind": "number", "unit": "x" * 13},
        {"minIntervalMinutes": 0},
        {"minIntervalMinutes": 43201},
    ],
)
def test_create_rejects_invalid_field(owner, nest, fields):
    response = owner.post("/trackers", build_tracker(nest, **fields))

    assert get_error(response) == (422, "invalid_request")


def test_create_rejects_subject_of_another_nest(owner, non_member, nest):
    subject = create_subject(non_member, create_nest(non_member))

    response = owner.post("/trackers", build_tracker(nest, subjectId=subject["id"]))

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("tracker")
def test_create_past_limit_is_refused(owner, nest, monkeypatch):
    monkeypatch.setattr(limits, "TRACKERS_PER_NEST", 1)

    assert get_error(owner.post("/trackers", build_tracker(nest))) == (409, "limit_reached")


def test_restore_past_limit_is_refused(owner, nest, tracker, monkeypatch):
    monkeypatch.setattr(limits, "TRACKERS_PER_NEST", 1)
    update_tracker(owner, tracker, archived=True)
    create_tracker(owner, nest)

    assert get_error(update_tracker(owner, tracker, archived=False)) == (409, "limit_reached")


def test_update_clears_nullable_field(owner, nest):
    tracker = create_tracker(owner, nest, minIntervalMinutes=240)

    response = update_tracker(owner, tracker, minIntervalMinutes=None)

    assert response.json == tracker | {"minIntervalMinutes": None}


def test_kind_is_locked_once_entries_exist(owner, tracker):
    create_entry(owner, tracker)

    assert get_error(update_tracker(owner, tracker, kind="text")) == (409, "tracker_kind_locked")


def test_unchanged_kind_is_accepted_with_entries(owner, tracker):
    create_entry(owner, tracker)

    assert update_tracker(owner, tracker, kind="completion", name="Dinner").status_code == 200


def test_kind_can_change_after_only_entry_is_deleted(owner, tracker):
    owner.delete(f"/entries/{create_entry(owner, tracker)['id']}")

    assert update_tracker(owner, tracker, kind="number", unit="g").json["unit"] == "g"


def test_kind_change_drops_unit(owner, nest):
    tracker = create_tracker(owner, nest, kind="number", unit="ml")

    assert update_tracker(owner, tracker, kind="text").json["unit"] is None


def test_member_cannot_archive_tracker_of_another_creator(member, tracker):
    assert get_error(update_tracker(member, tracker, archived=True)) == (403, "forbidden")


def test_creator_can_archive_own_tracker(member, nest):
    assert update_tracker(member, create_tracker(member, nest), archived=True).json["archived"]


def test_restoring_tracker_restores_its_subject(owner, nest):
    subject = create_subject(owner, nest)
    tracker = create_tracker(owner, nest, subjectId=subject["id"])
    update_tracker(owner, tracker, archived=True)
    owner.delete(f"/subjects/{subject['id']}")

    update_tracker(owner, tracker, archived=False)

    assert get_snapshot(owner, nest)["subjects"][0]["archived"] is False


def test_reorder_keeps_unlisted_trackers_after_listed_ones(owner, nest):
    first, second, third, fourth = (create_tracker(owner, nest)["id"] for _ in range(4))

    reorder_trackers(owner, nest, [fourth, second])

    assert get_ids(get_snapshot(owner, nest)["trackers"]) == [fourth, second, first, third]


def test_reorder_rejects_unknown_tracker(owner, nest):
    assert get_error(reorder_trackers(owner, nest, [create_id()])) == (404, "not_found")
