from functools import partial

import pytest

from tests.support.api_client import get_body, get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_entries,
    create_entry,
    create_nest,
    create_tracker,
    get_snapshot,
    poll_changes,
)


@pytest.fixture
def cursor(owner, nest, tracker):
    return get_snapshot(owner, nest)["cursor"]


def test_idle_poll_keeps_cursor(owner, nest, cursor):
    assert poll_changes(owner, nest, cursor).json == {
        "entries": [],
        "cursor": cursor,
        "hasMore": False,
        "metadataRevision": 1,
    }


def test_idle_poll_body_is_under_200_bytes(owner, nest, cursor):
    assert len(poll_changes(owner, nest, cursor).data) < 200


def test_poll_is_not_cached(owner, nest, cursor):
    assert poll_changes(owner, nest, cursor).headers["Cache-Control"] == "no-store"


def test_poll_returns_entry_logged_offline_before_last_seen_one(owner, member, nest, tracker):
    create_entry(owner, tracker, occurredAt="2026-03-10T08:05:00Z", loggedAt="2026-03-10T08:05:00Z")
    cursor = get_snapshot(owner, nest)["cursor"]

    offline_entry = create_entry(member, tracker, occurredAt="2026-03-10T08:00:00Z")

    assert poll_changes(owner, nest, cursor).json["entries"] == [offline_entry]


def test_poll_returns_deleted_entry_once_as_tombstone(owner, nest, tracker, cursor):
    tombstone = owner.delete(f"/entries/{create_entry(owner, tracker)['id']}").json

    assert poll_changes(owner, nest, cursor).json["entries"] == [tombstone]


def test_poll_omits_entries_of_another_nest(owner, member, nest, tracker, cursor):
    create_entry(member, create_tracker(member, create_nest(member)))
    entry = create_entry(member, tracker)

    assert poll_changes(owner, nest, cursor).json["entries"] == [entry]


def test_poll_pages_through_changes(owner, nest, tracker, cursor):
    entries = [*create_entries(owner, tracker, 500), create_entry(owner, tracker)]

    first_page = poll_changes(owner, nest, cursor).json
    second_page = poll_changes(owner, nest, first_page["cursor"]).json

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["entries"] + second_page["entries"] == entries


def test_cursor_of_another_epoch_is_expired(member, nest):
    other_cursor = get_snapshot(member, create_nest(member))["cursor"]

    assert get_error(poll_changes(member, nest, other_cursor)) == (409, "cursor_expired")


def test_cursor_ahead_of_nest_is_expired(owner, nest, cursor):
    assert get_error(poll_changes(owner, nest, cursor + "9" * 30)) == (409, "cursor_expired")


@pytest.mark.parametrize("malformed_cursor", ["", "5", "2026-03-10T08:00:00Z", "\x00.1"])
def test_malformed_cursor_is_refused(owner, nest, malformed_cursor):
    assert get_error(poll_changes(owner, nest, malformed_cursor)) == (422, "invalid_request")


def test_polling_reader_misses_nothing_from_concurrent_writers(
    owner, member, nest, tracker, cursor
):
    finished_writers, entries_by_id = [], {}

    def write_entries(user):
        try:
            for _ in range(8):
                edited, deleted, _ = create_entries(user, tracker, 3)
                edit = {"updatedAt": "2026-03-10T09:00:00Z", "note": "Edited"}
                get_body(user.patch(f"/entries/{edited['id']}", edit))
                get_body(user.delete(f"/entries/{deleted['id']}"))
        finally:
            finished_writers.append(user)

    def read_changes(cursor):
        is_last_poll = False
        while not is_last_poll:
            is_last_poll = len(finished_writers) == 4
            changes = get_body(poll_changes(owner, nest, cursor))
            entries_by_id.update((entry["id"], entry) for entry in changes["entries"])
            cursor = changes["cursor"]

    writers = [partial(write_entries, user) for user in (owner, owner, member, member)]
    run_concurrently([*writers, partial(read_changes, cursor)])

    stored_entries = poll_changes(owner, nest, None).json["entries"]
    assert len(stored_entries) == 96
    assert entries_by_id == {entry["id"]: entry for entry in stored_entries}
