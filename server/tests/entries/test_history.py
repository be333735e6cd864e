import pytest

from tests.support.api_client import get_error
from tests.support.factories import (
    create_entries,
    create_entry,
    create_nest,
    create_subject,
    create_tracker,
    get_history,
    get_ids,
)


def get_page(user, nest, **query):
    return user.get(f"/nests/{nest['id']}/history", query_string=query)


def test_history_is_ordered_by_occurred_at_newest_first(owner, member, nest, tracker):
    later_entry = create_entry(owner, tracker, occurredAt="2026-03-10T08:05:00Z")
    earlier_entry = create_entry(member, tracker, occurredAt="2026-03-10T08:00:00Z")

    assert get_history(owner, nest) == [later_entry, earlier_entry]


def test_entries_of_one_instant_appear_once_across_pages(owner, nest, tracker):
    entries = create_entries(owner, tracker, 3)

    first_page = get_page(owner, nest, pageSize=2).json
    second_page = get_page(owner, nest, pageSize=2, pageToken=first_page["nextPageToken"]).json

    paged_ids = get_ids(first_page["entries"] + second_page["entries"])
    assert paged_ids == sorted(get_ids(entries), reverse=True)


def test_full_last_page_has_no_token(owner, nest, tracker):
    create_entries(owner, tracker, 2)

    assert get_page(owner, nest, pageSize=2).json["nextPageToken"] is None


def test_default_page_holds_50_entries(owner, nest, tracker):
    create_entries(owner, tracker, 51)

    assert len(get_history(owner, nest)) == 50


def test_history_omits_deleted_entry(owner, nest, tracker):
    owner.delete(f"/entries/{create_entry(owner, tracker)['id']}")

    assert get_history(owner, nest) == []


def test_range_includes_start_and_excludes_end(owner, nest, tracker):
    create_entry(owner, tracker, occurredAt="2026-02-01T04:59:59.999Z")
    first_entry = create_entry(owner, tracker, occurredAt="2026-02-01T05:00:00Z")
    create_entry(owner, tracker, occurredAt="2026-03-01T05:00:00Z")
    february = {"from": "2026-02-01T00:00:00-05:00", "before": "2026-03-01T00:00:00-05:00"}

    assert get_history(owner, nest, **february) == [first_entry]


def test_filter_by_several_trackers(owner, nest):
    trackers = [create_tracker(owner, nest) for _ in range(3)]
    entries = [create_entry(owner, tracker) for tracker in trackers]

    history = get_history(owner, nest, trackerId=get_ids(trackers[:2]))

    assert set(get_ids(history)) == set(get_ids(entries[:2]))


def test_filter_by_subject(owner, nest, tracker):
    subject = create_subject(owner, nest)
    entry = create_entry(owner, create_tracker(owner, nest, subjectId=subject["id"]))
    create_entry(owner, tracker)

    assert get_history(owner, nest, subjectId=subject["id"]) == [entry]


def test_filter_by_author(owner, member, nest, tracker):
    entry = create_entry(member, tracker)
    create_entry(owner, tracker)

    assert get_history(owner, nest, authorUserId=member.user_id) == [entry]


def test_filter_by_tracker_of_another_nest_finds_nothing(owner, non_member, tracker):
    create_entry(owner, tracker)

    assert get_history(non_member, create_nest(non_member), trackerId=tracker["id"]) == []


@pytest.mark.parametrize(
    "query",
    [{"pageSize": 0}, {"pageSize": 1001}, {"pageToken": "x"}, {"from": "March"}, {"trackerId": 1}],
)
def test_malformed_query_is_refused(owner, nest, query):
    assert get_error(get_page(owner, nest, **query)) == (422, "invalid_request")
