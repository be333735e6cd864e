import pytest

from tests.support.api_client import get_body
from tests.support.factories import (
    add_member,
    build_entry,
    create_entries,
    create_id,
    create_invite,
    create_nest,
    create_reminder,
    create_routine,
    create_subject,
    create_tracker,
    create_user,
    get_ids,
    get_snapshot,
    grant_pro,
    poll_changes,
    post_entries,
)

OPERATIONS = {
    "list nests": lambda user, nest, _: user.get("/nests"),
    "snapshot": lambda user, nest, _: user.get(f"/nests/{nest['id']}"),
    "poll": lambda user, nest, _: poll_changes(user, nest, None),
    "history": lambda user, nest, _: user.get(f"/nests/{nest['id']}/history"),
    "list invites": lambda user, nest, _: user.get(f"/nests/{nest['id']}/invites"),
    "list reminders": lambda user, nest, _: user.get("/reminders"),
    "create entries": lambda user, _, trackers: post_entries(user, *map(build_entry, trackers)),
    "rename": lambda user, nest, _: user.patch("/me", {"displayName": create_id()[:8]}),
    "reorder": lambda user, nest, trackers: user.put(
        f"/nests/{nest['id']}/tracker-order", {"trackerIds": get_ids(trackers)[::-1]}
    ),
}


def add_one_of_everything(owner, nest):
    tracker = create_tracker(owner, nest, subjectId=create_subject(owner, nest)["id"])
    create_entries(owner, tracker, 5)
    create_routine(owner, nest, [tracker])
    create_reminder(owner, tracker)
    create_invite(owner, nest)
    create_nest(owner)
    add_member(owner, nest, create_user(owner.app, create_id()[:8]))
    return tracker


def count_statements(statements, *arguments):
    counts = {}
    for name, operation in OPERATIONS.items():
        statements.clear()
        get_body(operation(*arguments))
        counts[name] = len(statements)
    return counts


def test_statement_counts_do_not_grow_with_rows(owner, nest, statements):
    grant_pro(owner)
    trackers = [add_one_of_everything(owner, nest)]
    expected_counts = count_statements(statements, owner, nest, trackers)

    trackers += [add_one_of_everything(owner, nest) for _ in range(3)]

    assert count_statements(statements, owner, nest, trackers) == expected_counts


@pytest.mark.usefixtures("tracker")
def test_idle_poll_runs_one_statement(owner, nest, statements):
    cursor = get_snapshot(owner, nest)["cursor"]
    statements.clear()

    get_body(poll_changes(owner, nest, cursor))

    assert len(statements) == 1
