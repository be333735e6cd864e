import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.api_client import get_error, get_outcomes
from tests.support.factories import (
    START_TIME,
    build_entry,
    create_entry,
    create_tracker,
    get_history,
    poll_changes,
    post_entries,
)

SHARED_FIXTURES = settings(
    max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.mark.parametrize(
    ("kind", "field_name", "value"),
    [
        ("number", "valueNumber", 0),
        ("number", "valueNumber", 2.75),
        ("number", "valueNumber", 37.85),
        ("number", "valueNumber", -1_000_000),
        ("number", "valueNumber", 1_000_000),
        ("text", "valueText", "🌱" * 500),
        ("yesno", "valueBool", False),
        ("completion", "note", "🌱" * 1000),
    ],
    ids=lambda value: ascii(value)[:12],
)
def test_valid_value_is_stored_unchanged(owner, nest, kind, field_name, value):
    create_entry(owner, create_tracker(owner, nest, kind=kind), **{field_name: value})

    assert get_history(owner, nest)[0][field_name] == value


@pytest.mark.parametrize(
    ("kind", "values"),
    [
        ("completion", {"valueBool": True}),
        ("completion", {"note": "x" * 1001}),
        ("completion", {"note": "a\x00b"}),
        ("completion", {"note": "\ud800"}),
        ("number", {}),
        ("number", {"valueNumber": 1, "valueText": "one"}),
        ("number", {"valueNumber": 1_000_000.01}),
        ("number", {"valueNumber": -1_000_001}),
        ("number", {"valueNumber": 2.755}),
        ("number", {"valueNumber": float("nan")}),
        ("number", {"valueNumber": float("inf")}),
        ("text", {"valueText": ""}),
        ("text", {"valueText": " \n"}),
        ("text", {"valueText": "x" * 501}),
        ("yesno", {}),
    ],
)
def test_invalid_value_is_rejected(owner, nest, kind, values):
    entry = build_entry(create_tracker(owner, nest, kind=kind), **values)

    assert get_outcomes(post_entries(owner, entry)) == ["invalid_value"]


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "1"},
        {"valueNumber": "250"},
        {"valueNumber": True},
        {"valueNumber": 10**400},
        {"valueBool": "yes"},
        {"occurredAt": "2026-03-10T08:00:00"},
        {"loggedAt": "0001-01-01T00:00:00+23:00"},
    ],
)
def test_malformed_entry_refuses_request(owner, tracker, fields):
    response = post_entries(owner, build_entry(tracker, **fields))

    assert get_error(response) == (422, "invalid_request")


def test_empty_note_is_stored_as_null(owner, tracker):
    assert create_entry(owner, tracker, note="")["note"] is None


@pytest.mark.parametrize(
    ("occurred_at", "expected_outcome"),
    [
        ("2026-03-10T12:05:00.000Z", "accepted"),
        ("2026-03-10T12:05:00.001Z", "occurred_at_in_future"),
        ("2025-03-09T12:00:00.000Z", "accepted"),
        ("2025-03-09T11:59:59.999Z", "occurred_at_too_old"),
    ],
)
def test_occurred_at_bounds(owner, tracker, time_machine, occurred_at, expected_outcome):
    time_machine.move_to(START_TIME, tick=False)

    response = post_entries(owner, build_entry(tracker, occurredAt=occurred_at))

    assert get_outcomes(response) == [expected_outcome]


@SHARED_FIXTURES
@given(hundredths=st.integers(-100_000_000, 100_000_000))
def test_any_number_with_two_decimals_survives(owner, nest, hundredths):
    tracker = create_tracker(owner, nest, kind="number")

    create_entry(owner, tracker, valueNumber=hundredths / 100)

    assert get_history(owner, nest, trackerId=tracker["id"])[0]["valueNumber"] == hundredths / 100


@SHARED_FIXTURES
@given(note=st.text(st.characters(codec="utf-8", exclude_characters="\x00"), min_size=1))
def test_any_note_survives(owner, nest, tracker, note):
    create_entry(owner, tracker, note=note)

    assert poll_changes(owner, nest, None).json["entries"][-1]["note"] == note
