from datetime import timedelta
from functools import partial

import pytest

from tended import limits
from tended.imports import execution, service, tasks
from tests.support.api_client import get_body, get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_entry,
    create_tracker,
    get_history,
    get_ids,
    get_snapshot,
    poll_changes,
)
from tests.support.imported import list_entries, list_trackers
from tests.support.uploads import create_draft_path, import_csv

THREE_WALKS = "date,what,who\n2019-01-13,Walk,Alex\n2019-01-14,Walk,Kim\n2019-01-14,Walk,Kim\n"


@pytest.fixture
def draft_path(owner, nest, monkeypatch):
    monkeypatch.setattr(execution, "ENTRIES_PER_INSERT", 2)
    return create_draft_path(owner, nest, THREE_WALKS)


@pytest.fixture
def stalled_path(owner, draft_path, monkeypatch):
    """A confirmed import whose task was lost."""
    with monkeypatch.context() as lost_task:
        lost_task.setattr(tasks.run_import, "delay", lambda _import_id: None)
        owner.post(f"{draft_path}/confirm", {})
    return draft_path


@pytest.fixture
def failed_path(owner, draft_path, monkeypatch):
    def fail_after_first_insert(*_arguments):
        raise OSError("Connection lost")

    with monkeypatch.context() as outage:
        outage.setattr(execution, "publish_progress", fail_after_first_insert)
        owner.post(f"{draft_path}/confirm", {})
    return draft_path


@pytest.fixture
def run_during_reading(monkeypatch):
    """Run an action in another request after the worker's first read of the file."""

    def schedule(action):
        read_file = execution.read_file

        def read_and_run(*arguments):
            monkeypatch.setattr(execution, "read_file", read_file)
            plan = read_file(*arguments)
            run_concurrently([action])
            return plan

        monkeypatch.setattr(execution, "read_file", read_and_run)

    return schedule


def test_author_stays_text_even_if_member_has_that_name(owner, nest):
    import_csv(owner, nest, THREE_WALKS)

    oldest_entry = get_history(owner, nest)[-1]
    assert (oldest_entry["authorName"], oldest_entry["authorUserId"]) == ("Alex", None)


def test_equal_rows_of_one_file_are_all_kept(owner, nest):
    assert import_csv(owner, nest, THREE_WALKS)["entryCount"] == len(get_history(owner, nest)) == 3


def test_repeat_adds_nothing(owner, nest):
    import_csv(owner, nest, THREE_WALKS)

    repeat = import_csv(owner, nest, THREE_WALKS)

    assert (repeat["entryCount"], repeat["duplicateCount"]) == (0, 3)


def test_repeat_adds_nothing_after_rename_and_deletion(owner, nest):
    [tracker_id] = import_csv(owner, nest, THREE_WALKS)["createdTrackerIds"]
    owner.patch(f"/trackers/{tracker_id}", {"name": "Stroll"})
    owner.delete(f"/entries/{get_history(owner, nest)[0]['id']}")

    repeat = import_csv(owner, nest, THREE_WALKS)

    assert (repeat["entryCount"], repeat["createdTrackerIds"]) == (0, [])


def test_longer_file_adds_only_its_new_rows(owner, nest):
    import_csv(owner, nest, THREE_WALKS)

    second = import_csv(owner, nest, THREE_WALKS + "2019-01-15,Walk,Kim")

    assert (second["entryCount"], second["createdTrackerIds"]) == (1, [])


def test_concurrent_confirms_import_once(owner, nest, draft_path):
    run_concurrently([partial(owner.post, f"{draft_path}/confirm", {})] * 3)

    assert get_body(owner.get(draft_path))["entryCount"] == len(get_history(owner, nest)) == 3


def test_entry_logged_while_file_is_read_is_not_repeated(owner, nest, run_during_reading):
    walk = create_tracker(owner, nest, name="Walk")
    run_during_reading(partial(create_entry, owner, walk, occurredAt="2026-03-09T12:00:00Z"))

    result = import_csv(owner, nest, "date,what\n2026-03-09T12:00:00Z,Walk")

    assert (result["state"], result["duplicateCount"]) == ("completed", 1)


def test_tracker_created_while_file_is_read_takes_its_entries(owner, nest, run_during_reading):
    run_during_reading(partial(create_tracker, owner, nest, name="Walk"))

    result = import_csv(owner, nest, THREE_WALKS)

    assert (result["writtenCount"], result["createdTrackerIds"]) == (3, [])


def test_confirm_takes_entry_count_from_preview(owner, draft_path, monkeypatch):
    owner.post(f"{draft_path}/preview", {})
    monkeypatch.delattr(service, "build_plan")
    monkeypatch.setattr(tasks.run_import, "delay", lambda _import_id: None)

    assert get_body(owner.post(f"{draft_path}/confirm", {}))["entryCount"] == 3


def test_confirm_checks_settings_that_were_not_previewed(owner, draft_path):
    owner.post(f"{draft_path}/preview", {})

    response = owner.post(f"{draft_path}/confirm", {"columnRoles": ["ignore"] * 3})

    assert get_error(response) == (422, "import_blocked")


def test_confirm_is_refused_once_preview_has_blocker(owner, nest, draft_path, monkeypatch):
    monkeypatch.setattr(limits, "TRACKERS_PER_NEST", 1)
    owner.post(f"{draft_path}/preview", {})
    create_tracker(owner, nest, name="Feed")
    owner.post(f"{draft_path}/preview", {})

    assert get_error(owner.post(f"{draft_path}/confirm", {})) == (422, "import_blocked")


def test_import_makes_phones_reload(owner, nest):
    cursor = get_snapshot(owner, nest)["cursor"]

    import_csv(owner, nest)

    assert get_error(poll_changes(owner, nest, cursor)) == (409, "cursor_expired")


def test_progress_is_visible_before_entries(owner, nest, draft_path, monkeypatch):
    publish_progress, observations = execution.publish_progress, []

    def observe():
        return get_body(owner.get(draft_path))["writtenCount"], len(get_history(owner, nest))

    def publish_and_observe(*arguments):
        publish_progress(*arguments)
        observations.extend(run_concurrently([observe]))

    monkeypatch.setattr(execution, "publish_progress", publish_and_observe)

    owner.post(f"{draft_path}/confirm", {})

    assert observations == [(2, 0), (3, 0)]


def test_failure_stores_nothing(owner, nest, failed_path):
    assert get_body(owner.get(failed_path))["state"] == "failed"
    assert (list_trackers(owner, nest), list_entries(owner, nest)) == ({}, [])


def test_failed_import_can_be_confirmed_again(owner, nest, failed_path):
    owner.post(f"{failed_path}/confirm", {})

    assert len(list_entries(owner, nest)) == 3


@pytest.mark.parametrize(
    ("minutes", "expected_state"), [(1, "running"), (3, "completed"), (16, "failed")]
)
def test_lost_task_is_resumed_until_timeout(
    owner, stalled_path, time_machine, minutes, expected_state
):
    time_machine.shift(timedelta(minutes=minutes))

    tasks.resume_stalled_imports()

    assert get_body(owner.get(stalled_path))["state"] == expected_state


def test_list_omits_drafts(owner, nest):
    completed = import_csv(owner, nest)
    create_draft_path(owner, nest)

    assert get_ids(get_body(owner.get(f"/nests/{nest['id']}/imports"))["imports"]) == [
        completed["id"]
    ]


def test_new_draft_replaces_previous_one(owner, nest, draft_path):
    create_draft_path(owner, nest)

    assert get_error(owner.get(draft_path)) == (404, "not_found")


def test_abandoned_draft_is_pruned(owner, draft_path, time_machine):
    time_machine.shift(timedelta(hours=25))

    tasks.prune_unfinished_imports()

    assert get_error(owner.get(draft_path)) == (404, "not_found")


def test_nest_with_import_can_be_deleted(owner, nest):
    import_csv(owner, nest)

    assert owner.delete(f"/nests/{nest['id']}").status_code == 204
