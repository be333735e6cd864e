import pytest

from tests.support.api_client import get_body, get_error
from tests.support.factories import (
    create_entry,
    create_guest_link,
    create_reminder,
    create_routine,
    get_history,
    get_snapshot,
    grant_pro,
    poll_changes,
)
from tests.support.imported import list_trackers
from tests.support.uploads import create_draft_path, import_csv

CSV = "date,what,pet\n2026-01-13,Walk,Rex\n2026-01-13,Feed,\n"


def undo_import(owner, csv_import):
    return get_body(owner.post(f"/imports/{csv_import['id']}/undo"))


def test_undo_restores_previous_contents(owner, nest, tracker):
    entry = create_entry(owner, tracker)

    undo_import(owner, import_csv(owner, nest, CSV))

    snapshot = get_snapshot(owner, nest)
    assert (snapshot["trackers"], snapshot["subjects"], get_history(owner, nest)) == (
        [tracker],
        [],
        [entry],
    )


@pytest.mark.parametrize(
    "use_tracker",
    [
        lambda owner, _nest, tracker: create_entry(owner, tracker),
        lambda owner, _nest, tracker: create_reminder(owner, tracker),
        lambda owner, nest, tracker: create_routine(owner, nest, [tracker]),
        lambda owner, nest, tracker: create_guest_link(owner, nest, [tracker]),
    ],
    ids=["entry", "reminder", "routine", "guest_link"],
)
def test_undo_keeps_tracker_that_is_in_use(owner, nest, tracker, use_tracker):
    grant_pro(owner)
    csv_import = import_csv(owner, nest, CSV)
    [walk_id] = csv_import["createdTrackerIds"]
    use_tracker(owner, nest, {"id": walk_id})

    undo_import(owner, csv_import)

    assert list_trackers(owner, nest)[walk_id] == ("Walk", "Rex", "completion", None)


def test_undo_makes_phones_reload(owner, nest):
    csv_import = import_csv(owner, nest)
    cursor = get_snapshot(owner, nest)["cursor"]

    undo_import(owner, csv_import)

    assert get_error(poll_changes(owner, nest, cursor)) == (409, "cursor_expired")


def test_undone_file_can_be_imported_again(owner, nest):
    undo_import(owner, import_csv(owner, nest, CSV))

    assert import_csv(owner, nest, CSV)["entryCount"] == 2


def test_repeated_undo_leaves_later_import(owner, nest):
    first = import_csv(owner, nest, CSV)
    undo_import(owner, first)
    import_csv(owner, nest, CSV)

    assert undo_import(owner, first)["state"] == "undone"
    assert len(get_history(owner, nest)) == 2


def test_draft_cannot_be_undone(owner, nest):
    response = owner.post(f"{create_draft_path(owner, nest)}/undo")

    assert get_error(response) == (409, "import_state_conflict")
