from datetime import datetime, timedelta

import pytest

from tended.guests.tasks import prune_unused_guest_links
from tests.support.api_client import get_body, get_error
from tests.support.factories import (
    build_entry,
    build_guest_link,
    create_guest_link,
    create_nest,
    create_tracker,
    get_ids,
    post_guest_entries,
)


def list_links(owner, nest):
    return get_body(owner.get(f"/nests/{nest['id']}/guest-links"))["guestLinks"]


def test_link_points_to_guest_page(link):
    assert link["url"] == f"https://tended.example/visit/{link['token']}"


def test_link_expires_after_given_days(owner, nest, tracker, link):
    new_link = create_guest_link(owner, nest, [tracker], expiresInDays=14)

    created_at, expires_at = map(
        datetime.fromisoformat, (new_link["createdAt"], new_link["expiresAt"])
    )
    assert expires_at - created_at == timedelta(days=14)


def test_create_needs_pro(owner, nest, tracker):
    response = owner.post("/guest-links", build_guest_link(nest, [tracker]))

    assert get_error(response) == (402, "pro_required")


@pytest.mark.parametrize(
    "fields", [{"expiresInDays": 0}, {"expiresInDays": 15}, {"trackerIds": []}, {"guestName": " "}]
)
def test_create_refuses_invalid_field(owner, nest, tracker, link, fields):
    response = owner.post("/guest-links", build_guest_link(nest, [tracker], **fields))

    assert get_error(response) == (422, "invalid_request")


def test_create_refuses_tracker_of_another_nest(owner, non_member, nest, link):
    foreign_tracker = create_tracker(non_member, create_nest(non_member))

    response = owner.post("/guest-links", build_guest_link(nest, [foreign_tracker]))

    assert get_error(response) == (404, "not_found")


def test_repeated_create_returns_stored_link(owner, nest, tracker, link):
    assert create_guest_link(owner, nest, [tracker], id=link["id"]) == link


def test_nest_has_at_most_50_active_links(owner, nest, tracker, link):
    for _ in range(49):
        create_guest_link(owner, nest, [tracker])

    response = owner.post("/guest-links", build_guest_link(nest, [tracker]))

    assert get_error(response) == (409, "limit_reached")


def test_list_gives_same_token_again(owner, nest, link):
    assert list_links(owner, nest) == [link]


def test_revoked_link_stays_listed(owner, nest, link):
    owner.delete(f"/guest-links/{link['id']}")

    assert list_links(owner, nest)[0]["revokedAt"].startswith("2026-03-10T12:0")


def test_pruning_takes_only_old_unused_links(anonymous, owner, nest, tracker, link, time_machine):
    post_guest_entries(anonymous, link, build_entry(tracker))
    create_guest_link(owner, nest, [tracker])
    recent_link = create_guest_link(owner, nest, [tracker], expiresInDays=14)
    time_machine.shift(timedelta(days=32))

    prune_unused_guest_links()

    assert get_ids(list_links(owner, nest)) == [recent_link["id"], link["id"]]
