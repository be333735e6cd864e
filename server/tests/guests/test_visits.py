import logging
from datetime import timedelta

import pytest

from tests.support.api_client import get_body, get_error, get_outcomes
from tests.support.factories import (
    build_entry,
    create_entry,
    create_subject,
    create_tracker,
    expire_pro,
    get_history,
    get_ids,
    grant_pro,
    post_guest_entries,
)
from tests.support.uploads import create_photo


def get_view(client, link):
    return get_body(client.get(f"/guest/{link['token']}"))


@pytest.fixture(params=["expired", "revoked", "lapsed", "transferred", "nest_deleted"])
def inactive_link(request, owner, member, nest, link, time_machine):
    grant_pro(member)
    {
        "expired": lambda: time_machine.shift(timedelta(days=1)),
        "revoked": lambda: owner.delete(f"/guest-links/{link['id']}"),
        "lapsed": lambda: expire_pro(owner),
        "transferred": lambda: owner.post(
            f"/nests/{nest['id']}/transfer", {"userId": member.user_id}
        ),
        "nest_deleted": lambda: owner.delete(f"/nests/{nest['id']}"),
    }[request.param]()
    return link


def test_view_holds_only_what_guest_needs(anonymous, owner, nest, tracker, link):
    subject = create_subject(owner, nest)
    owner.patch(f"/trackers/{tracker['id']}", {"subjectId": subject["id"]})
    entry = create_entry(owner, tracker, note="Private")
    create_photo(owner, entry)
    create_entry(owner, create_tracker(owner, nest, name="Not allowed"))

    assert get_view(anonymous, link) == {
        "nestName": "Home",
        "timezone": "America/New_York",
        "guestName": "Maria",
        "expiresAt": link["expiresAt"],
        "trackers": [
            {
                "id": tracker["id"],
                "name": "Feed",
                "subjectName": "Biscuit",
                "kind": "completion",
                "unit": None,
                "color": "#B24A0B",
                "icon": "bone",
                "minIntervalMinutes": None,
            }
        ],
        "entries": [
            {
                "id": entry["id"],
                "trackerId": tracker["id"],
                "occurredAt": "2026-03-10T08:00:00.000Z",
                "authorName": "Alex",
                "valueNumber": None,
                "valueText": None,
                "valueBool": None,
                "note": None,
            }
        ],
    }


def test_view_ends_24_hours_back(anonymous, owner, tracker, link):
    create_entry(owner, tracker, occurredAt="2026-03-09T11:59:00Z")
    recent_entry = create_entry(owner, tracker, occurredAt="2026-03-09T12:05:00Z")

    assert get_ids(get_view(anonymous, link)["entries"]) == [recent_entry["id"]]


def test_view_omits_deleted_entry(anonymous, owner, tracker, link):
    owner.delete(f"/entries/{create_entry(owner, tracker)['id']}")

    assert get_view(anonymous, link)["entries"] == []


def test_view_omits_archived_tracker(anonymous, owner, tracker, link):
    owner.patch(f"/trackers/{tracker['id']}", {"archived": True})

    assert get_view(anonymous, link)["trackers"] == []


def test_guest_sees_own_note(anonymous, tracker, link):
    post_guest_entries(anonymous, link, build_entry(tracker, note="Ate well"))

    assert get_view(anonymous, link)["entries"][0]["note"] == "Ate well"


def test_repeat_does_not_reveal_owners_additions(anonymous, owner, tracker, link):
    entry = build_entry(tracker)
    post_guest_entries(anonymous, link, entry)
    owner.patch(f"/entries/{entry['id']}", {"updatedAt": "2026-03-10T09:00:00Z", "note": "Private"})
    create_photo(owner, entry)

    [result] = get_body(post_guest_entries(anonymous, link, entry))["results"]

    assert (result["entry"]["note"], result["entry"]["photos"]) == (None, [])


def test_entry_carries_guests_name(anonymous, owner, nest, tracker, link):
    post_guest_entries(anonymous, link, build_entry(tracker))

    [entry] = get_history(owner, nest)
    assert (entry["authorName"], entry["authorUserId"], entry["guestLinkId"]) == (
        "Maria",
        None,
        link["id"],
    )


def test_guest_cannot_log_other_tracker(anonymous, owner, nest, link):
    response = post_guest_entries(anonymous, link, build_entry(create_tracker(owner, nest)))

    assert get_outcomes(response) == ["not_found"]


def test_guest_cannot_read_members_entry_by_repeating_its_id(anonymous, owner, tracker, link):
    entry = create_entry(owner, tracker, note="Private")

    response = post_guest_entries(anonymous, link, build_entry(tracker, id=entry["id"]))

    assert get_outcomes(response) == ["id_conflict"]


def test_guest_token_is_no_session(anonymous, nest, link):
    headers = {"Authorization": f"Bearer {link['token']}"}

    assert get_error(anonymous.get(f"/nests/{nest['id']}", headers=headers)) == (
        401,
        "unauthorized",
    )


def test_inactive_link_shows_nothing(anonymous, inactive_link):
    response = anonymous.get(f"/guest/{inactive_link['token']}")

    assert get_error(response) == (410, "guest_link_inactive")


def test_inactive_link_logs_nothing(anonymous, tracker, inactive_link):
    response = post_guest_entries(anonymous, inactive_link, build_entry(tracker))

    assert get_error(response) == (410, "guest_link_inactive")


def test_renewal_restores_link(anonymous, owner, link):
    expire_pro(owner)
    grant_pro(owner)

    assert get_view(anonymous, link)["guestName"] == "Maria"


def test_links_id_is_not_its_token(anonymous, link):
    assert get_error(anonymous.get(f"/guest/{link['id']}")) == (404, "not_found")


def test_writes_are_rate_limited_without_logging_token(anonymous, link, caplog):
    caplog.set_level(logging.INFO)

    responses = [post_guest_entries(anonymous, link) for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
    assert link["token"] not in caplog.text
