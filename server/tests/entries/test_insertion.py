"""Creation validates without the nest's lock, so a change can commit before its insert."""

from functools import partial

import pytest
from sqlalchemy import event

from tended.database import AUTOCOMMIT_BIND, db
from tended.nests.models import Nest
from tended.nests.revisions import lock_nests
from tests.support.api_client import get_error, get_outcomes
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_entry,
    create_nest,
    create_tracker,
    expire_pro,
    get_history,
    grant_pro,
    post_entries,
    remove_member,
)


@pytest.fixture
def run_before_insert(app):
    """Register operations that commit between the next batch's validation and its insert."""
    operations = []

    def run_operations(_connection, _cursor, statement, *_):
        while operations and "INSERT INTO entries" in statement:
            run_concurrently([operations.pop()])

    with app.app_context():
        engine = db.engines[AUTOCOMMIT_BIND]
    event.listen(engine, "before_cursor_execute", run_operations)
    yield operations.append
    event.remove(engine, "before_cursor_execute", run_operations)


def test_member_removed_before_insert_is_rejected(owner, member, nest, tracker, run_before_insert):
    run_before_insert(partial(remove_member, owner, nest, member))

    assert get_outcomes(post_entries(member, build_entry(tracker))) == ["membership_removed"]
    assert get_history(owner, nest) == []


def test_kind_changed_before_insert_rejects_entry(owner, tracker, run_before_insert):
    run_before_insert(partial(owner.patch, f"/trackers/{tracker['id']}", {"kind": "number"}))

    assert get_outcomes(post_entries(owner, build_entry(tracker))) == ["invalid_value"]


@pytest.mark.usefixtures("nest")
def test_pro_revoked_before_insert_rejects_entry(owner, run_before_insert):
    grant_pro(owner)
    tracker = create_tracker(owner, create_nest(owner))
    run_before_insert(partial(expire_pro, owner))

    assert get_outcomes(post_entries(owner, build_entry(tracker))) == ["nest_read_only"]


def test_author_renamed_before_insert_gives_new_name(owner, nest, tracker, run_before_insert):
    run_before_insert(partial(owner.patch, "/me", {"displayName": "Alexandra"}))

    post_entries(owner, build_entry(tracker))

    assert [entry["authorName"] for entry in get_history(owner, nest)] == ["Alexandra"]


def test_repeat_stored_before_insert_gives_one_entry(owner, nest, tracker, run_before_insert):
    entry = build_entry(tracker)
    run_before_insert(partial(post_entries, owner, entry))

    assert get_outcomes(post_entries(owner, entry)) == ["accepted"]
    assert [entry["revision"] for entry in get_history(owner, nest)] == [1]


def test_create_times_out_on_nest_that_stays_locked(app, owner, nest, tracker):
    with app.app_context():
        lock_nests(Nest.id == nest["id"])

        [response] = run_concurrently([partial(post_entries, owner, build_entry(tracker))])

    assert get_error(response) == (503, "service_unavailable")
