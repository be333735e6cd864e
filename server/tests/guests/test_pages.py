import re
from datetime import timedelta
from html import unescape

import pytest
from sqlalchemy.exc import OperationalError

from tended.guests import visits
from tests.support.factories import (
    create_entries,
    create_entry,
    create_guest_link,
    create_id,
    create_subject,
    create_tracker,
    get_history,
    grant_pro,
)
from tests.support.imported import get_value

RECENTLY = "2026-03-10T11:48:00Z"


@pytest.fixture
def create_visit(anonymous, owner, nest):
    """Create a tracker, a link to it, and a function that submits its form."""

    def create(**tracker_fields):
        grant_pro(owner)
        tracker = create_tracker(owner, nest, **tracker_fields)
        url = create_guest_link(owner, nest, [tracker])["url"]
        form = read_hidden_fields(anonymous.get(f"{url}?tracker={tracker['id']}"))
        return tracker, url, lambda **fields: anonymous.post(url, data=form | fields)

    return create


def read_hidden_fields(response):
    fields = re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', response.text)
    return {name: unescape(value) for name, value in fields}


def read_text(response):
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def test_page_says_who_logs_and_until_when(anonymous, link):
    text = read_text(anonymous.get(link["url"]))

    assert "logging as Maria. Link ends: tomorrow, 8:00 AM" in text


def test_tile_shows_latest_entry(anonymous, owner, create_visit):
    tracker, url, _ = create_visit(name="Bottle", kind="number", unit="ml")
    create_entry(owner, tracker, valueNumber=90)
    create_entry(owner, tracker, valueNumber=37.85, occurredAt=RECENTLY)

    assert "Bottle 12 min ago Alex · 37.85 ml" in read_text(anonymous.get(url))


def test_tile_keeps_to_24_hours(anonymous, owner, tracker, link):
    create_entry(owner, tracker, occurredAt="2026-03-09T08:00:00Z")

    assert "Feed Not in the last 24 hours" in read_text(anonymous.get(link["url"]))


@pytest.mark.parametrize(
    ("kind", "typed_value", "expected_value"),
    [
        ("completion", "", None),
        ("number", " 2,75", 2.75),
        ("text", "a\r\nb", "a\nb"),
        ("yesno", "no", False),
    ],
)
def test_form_logs_each_kind(owner, nest, create_visit, kind, typed_value, expected_value):
    *_, submit = create_visit(kind=kind)

    submit(value=typed_value, note="Fine")

    [entry] = get_history(owner, nest)
    assert (get_value(entry), entry["note"], entry["authorName"]) == (
        expected_value,
        "Fine",
        "Maria",
    )


def test_form_logs_earlier_time(owner, nest, create_visit):
    *_, submit = create_visit()

    submit(minutesAgo="60")

    assert get_history(owner, nest)[0]["occurredAt"].startswith("2026-03-10T11:00")


def test_second_submit_makes_no_entry_and_no_warning(owner, nest, create_visit):
    *_, submit = create_visit(minIntervalMinutes=360)

    responses = [submit(), submit()]

    assert [response.status_code for response in responses] == [303, 303]
    assert len(get_history(owner, nest)) == 1


@pytest.mark.parametrize(
    ("kind", "fields", "expected_error"),
    [
        ("number", {"value": "abc"}, "Enter a number with up to 2 decimals."),
        ("number", {"value": "1,000"}, "Enter a number with up to 2 decimals."),
        ("number", {"value": "1000001"}, "Enter a number from -1,000,000 to 1,000,000."),
        ("text", {"value": " "}, "Write something to log."),
        ("text", {"value": "a" * 501}, "Keep it to 500 characters."),
        ("yesno", {}, "Choose Yes or No."),
        ("completion", {"note": "a" * 1001}, "Keep it to 1,000 characters."),
    ],
)
def test_invalid_field_is_explained(owner, nest, create_visit, kind, fields, expected_error):
    *_, submit = create_visit(kind=kind)

    assert expected_error in read_text(submit(**fields))
    assert get_history(owner, nest) == []


def test_invalid_submit_keeps_input(create_visit):
    *_, submit = create_visit(kind="number")

    page = submit(value="12x", note="Sleepy").text

    assert 'value="12x"' in page
    assert ">Sleepy</textarea>" in page


def test_submit_during_outage_can_be_sent_again(anonymous, owner, nest, create_visit, monkeypatch):
    def lose_connection(_token):
        raise OperationalError(None, None, OSError())

    _, url, submit = create_visit()
    with monkeypatch.context() as outage:
        outage.setattr(visits, "get_guest_view", lose_connection)
        error_page = submit(note="Sleepy")

    anonymous.post(url, data=read_hidden_fields(error_page))

    assert (error_page.status_code, get_history(owner, nest)[0]["note"]) == (503, "Sleepy")


def test_submit_to_archived_tracker_shows_input(owner, create_visit):
    tracker, _, submit = create_visit()
    owner.patch(f"/trackers/{tracker['id']}", {"archived": True})

    assert "Tell the person who sent you the link. Sleepy" in read_text(submit(note="Sleepy"))


@pytest.mark.parametrize("fields", [{"trackerId": "x"}, {"minutesAgo": "9999"}])
def test_malformed_submit_gets_error_page(create_visit, fields):
    *_, submit = create_visit()

    response = submit(**fields)

    assert (response.status_code, response.mimetype) == (422, "text/html")


def test_submit_inside_minimum_interval_warns_first(owner, nest, create_visit):
    tracker, _, submit = create_visit(minIntervalMinutes=360)
    create_entry(owner, tracker, occurredAt=RECENTLY)

    assert "Alex logged this 12 min ago" in read_text(submit())
    assert len(get_history(owner, nest)) == 1


def test_log_anyway_keeps_input(anonymous, owner, nest, create_visit):
    tracker, url, submit = create_visit(minIntervalMinutes=360)
    create_entry(owner, tracker, occurredAt=RECENTLY)

    anonymous.post(url, data=read_hidden_fields(submit(note='Said "more"')))

    assert get_history(owner, nest)[0]["note"] == 'Said "more"'


@pytest.mark.parametrize(
    ("stored_fields", "value"),
    [
        ({"valueBool": False, "occurredAt": RECENTLY}, "yes"),
        ({"valueBool": True, "occurredAt": RECENTLY}, "no"),
        ({"valueBool": True, "occurredAt": "2026-03-10T05:59:00Z"}, "yes"),
    ],
    ids=["earlier_no", "new_no", "outside_interval"],
)
def test_no_warning_without_conflict(owner, create_visit, stored_fields, value):
    tracker, _, submit = create_visit(kind="yesno", minIntervalMinutes=360)
    create_entry(owner, tracker, **stored_fields)

    assert submit(value=value).status_code == 303


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_expired_link_is_gone(anonymous, tracker, link, time_machine, method):
    time_machine.shift(timedelta(days=1))

    response = anonymous.request(method, link["url"], data={"trackerId": tracker["id"]})

    assert response.status_code == 410
    assert "This link is no longer active" in response.text


def test_form_of_other_tracker_is_not_shown(anonymous, owner, nest, link):
    other_tracker = create_tracker(owner, nest, name="Secret")

    assert "Secret" not in anonymous.get(f"{link['url']}?tracker={other_tracker['id']}").text


def test_users_text_is_escaped(anonymous, owner, nest, create_visit):
    owner.patch("/me", {"displayName": "<b>"})
    owner.patch(f"/nests/{nest['id']}", {"name": "<b>"})
    subject_id = create_subject(owner, nest, name="<b>")["id"]
    tracker, url, submit = create_visit(
        name="<b>", kind="text", subjectId=subject_id, minIntervalMinutes=360
    )
    create_entry(owner, tracker, valueText="<b>")

    responses = [
        anonymous.get(url),
        submit(note="<b>"),
        submit(value="<b>"),
        anonymous.get(submit(value="<b>", note="<b>", logAnyway="true").location),
    ]

    assert [("<b>" in item.text, "&amp;lt;" in item.text) for item in responses] == [
        (False, False)
    ] * 4


def test_unknown_icon_falls_back(anonymous, create_visit):
    _, url, _ = create_visit(icon="not-an-icon")

    assert anonymous.get(url).status_code == 200


@pytest.mark.parametrize("token", ["valid", "invalid"])
def test_page_is_neither_cached_nor_sent_as_referrer(anonymous, link, token):
    headers = anonymous.get(link["url"] if token == "valid" else f"/visit/{create_id()}").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_busy_page_with_its_assets_is_under_100_kb(anonymous, owner, nest, link):
    trackers = [create_tracker(owner, nest) for _ in range(25)]
    create_entries(owner, trackers[0], 300)
    page = anonymous.get(create_guest_link(owner, nest, trackers)["url"])

    paths = set(re.findall(r'"(/static/[^"]+)"', page.text))
    assets = [anonymous.get(path, buffered=True) for path in paths]

    assert sum(len(response.data) for response in (page, *assets)) < 100_000


def test_page_translates_author_of_deleted_account(anonymous, member, tracker, link):
    create_entry(member, tracker, occurredAt=RECENTLY)
    member.delete("/me")

    text = read_text(anonymous.get(link["url"], headers={"Accept-Language": "de"}))

    assert "Ehemaliges Mitglied · heute" in text


def test_form_shows_that_last_answer_was_no(anonymous, owner, create_visit):
    tracker, url, _ = create_visit(kind="yesno")
    create_entry(owner, tracker, valueBool=False, occurredAt=RECENTLY)

    text = read_text(anonymous.get(f"{url}?tracker={tracker['id']}"))

    assert "Last: Alex, 12 min ago · No" in text
