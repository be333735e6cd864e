import pytest

from tended.database import count_rows
from tended.entries.models import Entry
from tended.invites.models import Invite
from tended.reminders.models import Reminder
from tended.routines.models import Routine
from tended.subjects.models import Subject
from tended.trackers.models import Tracker
from tests.support.api_client import get_error
from tests.support.factories import (
    build_nest,
    create_entry,
    create_invite,
    create_reminder,
    create_routine,
    create_subject,
    create_tracker,
    get_snapshot,
    grant_pro,
)


def test_members_of_deleted_nest_get_membership_removed(owner, member, nest):
    owner.delete(f"/nests/{nest['id']}")

    assert get_error(member.get(f"/nests/{nest['id']}/entries")) == (403, "membership_removed")


@pytest.mark.parametrize("model", [Subject, Tracker, Entry, Routine, Reminder, Invite])
def test_deletion_erases_contents(app, owner, nest, model):
    grant_pro(owner)
    tracker = create_tracker(owner, nest, subjectId=create_subject(owner, nest)["id"])
    create_entry(owner, tracker)
    create_routine(owner, nest, [tracker])
    create_reminder(owner, tracker)
    create_invite(owner, nest)

    owner.delete(f"/nests/{nest['id']}")

    with app.app_context():
        assert count_rows(model) == 0


def test_deleted_nest_does_not_count_toward_limit(owner, nest):
    owner.delete(f"/nests/{nest['id']}")

    assert owner.post("/nests", build_nest()).status_code == 201


def test_late_duplicate_create_does_not_revive_nest(owner, nest):
    owner.delete(f"/nests/{nest['id']}")

    assert get_error(owner.post("/nests", build_nest(id=nest["id"]))) == (409, "id_conflict")


def test_deletion_of_primary_nest_keeps_next_one_and_makes_it_primary(owner, nest, read_only_nest):
    owner.delete(f"/nests/{nest['id']}")

    snapshot = get_snapshot(owner, read_only_nest)
    assert (snapshot["nest"]["isPrimary"], len(snapshot["latestEntries"])) == (True, 1)
