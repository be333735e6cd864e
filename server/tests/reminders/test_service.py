import pytest

from tended import limits
from tests.support.api_client import get_error
from tests.support.factories import build_reminder, create_id, create_reminder


@pytest.fixture
def reminder(owner, tracker):
    return create_reminder(owner, tracker)


@pytest.mark.parametrize(
    "schedule",
    [
        {"mode": "time", "time": "23:59", "weekdays": None, "overdueHours": None},
        {"mode": "weekdays", "time": "09:00", "weekdays": [0, 6], "overdueHours": None},
        {"mode": "overdue", "time": None, "weekdays": None, "overdueHours": 720},
    ],
)
def test_list_returns_saved_schedule(owner, tracker, schedule):
    create_reminder(owner, tracker, **schedule)

    [reminder] = owner.get("/reminders").json["reminders"]

    assert {key: reminder[key] for key in schedule} == schedule


@pytest.mark.parametrize(
    "fields",
    [
        {"time": None},
        {"time": "24:00"},
        {"time": "9:00"},
        {"weekdays": [1]},
        {"mode": "weekdays"},
        {"mode": "weekdays", "weekdays": []},
        {"mode": "weekdays", "weekdays": [7]},
        {"mode": "weekdays", "weekdays": [1, 1]},
        {"mode": "overdue", "overdueHours": 8},
        {"mode": "overdue", "time": None, "overdueHours": 721},
    ],
)
def test_save_rejects_invalid_schedule(owner, tracker, fields):
    response = owner.put(f"/reminders/{create_id()}", build_reminder(tracker, **fields))

    assert get_error(response) == (422, "invalid_request")


def test_save_replaces_reminder_and_keeps_creation_time(owner, tracker, reminder):
    response = owner.put(f"/reminders/{reminder['id']}", build_reminder(tracker, enabled=False))

    assert response.json == reminder | {"enabled": False}


@pytest.mark.usefixtures("reminder")
def test_list_omits_other_members_reminders(member):
    assert member.get("/reminders").json == {"reminders": []}


def test_member_cannot_replace_another_members_reminder(member, tracker, reminder):
    response = member.put(f"/reminders/{reminder['id']}", build_reminder(tracker))

    assert get_error(response) == (409, "id_conflict")


def test_member_cannot_delete_another_members_reminder(owner, member, reminder):
    member.delete(f"/reminders/{reminder['id']}")

    assert owner.get("/reminders").json == {"reminders": [reminder]}


def test_delete_removes_reminder(owner, reminder):
    owner.delete(f"/reminders/{reminder['id']}")

    assert owner.get("/reminders").json == {"reminders": []}


@pytest.mark.usefixtures("reminder")
def test_save_past_limit_is_refused(owner, tracker, monkeypatch):
    monkeypatch.setattr(limits, "REMINDERS_PER_USER", 1)

    response = owner.put(f"/reminders/{create_id()}", build_reminder(tracker))

    assert get_error(response) == (409, "limit_reached")
