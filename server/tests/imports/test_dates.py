from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tended.imports.date_formats import propose_date_format
from tended.imports.dates import parse_timestamp
from tended.imports.schemas import ImportDateFormat as DateFormat

NEW_YORK = ZoneInfo("America/New_York")


def read_with_proposed_format(text):
    return parse_timestamp(text, propose_date_format([text]).date_format, NEW_YORK)


@pytest.mark.parametrize(
    "text",
    [
        "2026-01-13 18:00",
        "2026-01-13T18:00:00",
        "2026-01-13T23:00:00.000Z",
        "2026-01-14 00:00:00 +0100",
        "2026/01/13 18:00",
        "1/13/26 6:00 PM",
        "1/13/2026, 6:00\u202fp.m.",
        "13/01/2026 18:00",
        "13.01.26, 18:00 Uhr",
        "13 Jan 2026 6pm",
        "Tuesday, January 13th, 2026 at 6:00 PM",
        "Di., 13. Januar 2026 18:00",
        "mar, 13 de enero de 2026 18:00",
        "46035.75",
    ],
)
def test_spellings_of_one_moment(text):
    assert read_with_proposed_format(text) == datetime(2026, 1, 13, 23, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2026-01-13", datetime(2026, 1, 13, 5, tzinfo=UTC)),
        ("2026-01-13 12:05 AM", datetime(2026, 1, 13, 5, 5, tzinfo=UTC)),
        ("2026-03-08 02:30", datetime(2026, 3, 8, 7, 30, tzinfo=UTC)),
        ("2025-11-02 01:30", datetime(2025, 11, 2, 5, 30, tzinfo=UTC)),
    ],
    ids=["no_clock_time", "after_midnight", "skipped", "repeated"],
)
def test_time_without_offset_is_the_nests(text, expected_time):
    assert read_with_proposed_format(text) == expected_time


@pytest.mark.parametrize(
    "text",
    ["13/1/2026", "2/30/2026", "1/13", "1/13/2026 25:00", "1/13/2026 8:00 PST", "1/1/1900", "12"],
)
def test_nothing_is_swapped_filled_in_or_ignored(text):
    assert parse_timestamp(text, DateFormat.MONTH_DAY_YEAR, NEW_YORK) is None


@pytest.mark.parametrize(
    ("cells", "expected_format"),
    [
        (["3/4/2026", "3/14/2026", "Total"], DateFormat.MONTH_DAY_YEAR),
        (["3/4/2026", "14/3/2026"], DateFormat.DAY_MONTH_YEAR),
        (["3/4/2026", "3/5/2026"], None),
        (["14/3/2026", "15/3/2026", "3/16/2026"], None),
        (["24-01-15"], None),
    ],
)
def test_format_is_proposed_only_when_cells_prove_it(cells, expected_format):
    assert propose_date_format(cells).date_format == expected_format


@given(st.text("0123456789²٣ /.:-+TZapmjn", max_size=30), st.sampled_from(DateFormat))
def test_any_text_gives_utc_time_or_none(text, date_format):
    moment = parse_timestamp(text, date_format, NEW_YORK)

    assert moment is None or moment.tzinfo is UTC
