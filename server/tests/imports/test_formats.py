"""Files of other apps and of spreadsheets, read with the proposed settings."""

import pytest

from tests.support.imported import list_entries, list_trackers
from tests.support.uploads import import_csv, preview_csv

CLEAN_ROWS = [
    "Date,Activity,Amount,Notes,Who",
    "2026-01-13 08:00,Bottle,2.5,Sleepy,Sam",
    "2026-01-14 18:30,Bottle,1200,,Kim",
]
CLEAN_CSV = "\n".join(CLEAN_ROWS)
SPELLINGS = {
    "clean": CLEAN_CSV,
    "bom": "\ufeff" + CLEAN_CSV,
    "crlf": "\r\n".join(CLEAN_ROWS),
    "cr": "\r".join(CLEAN_ROWS),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "semicolons_and_decimal_comma": CLEAN_CSV.replace(",", ";").replace("2.5", "2,5"),
    "quoted_decimal_comma": CLEAN_CSV.replace("2.5", '"2,5"'),
    "grouped_digits": CLEAN_CSV.replace("1200", '"1,200"'),
    "grouping_space": CLEAN_CSV.replace("1200", "1\u202f200"),
    "padded_cells": CLEAN_CSV.replace(",", " , "),
    "header_case": CLEAN_CSV.replace(CLEAN_ROWS[0], CLEAN_ROWS[0].upper()),
    "german_header": CLEAN_CSV.replace(CLEAN_ROWS[0], "Datum,Aktivität,Menge,Notiz,Wer"),
    "title": "Ivy's log, January\n\nExported,2026-02-01\n" + CLEAN_CSV,
    "separator_line": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "empty_rows": "\n,,,,\n \n".join(CLEAN_ROWS) + "\n\n",
    "trailing_separator": ",\n".join(CLEAN_ROWS),
    "column_order": "\n".join(",".join(reversed(row.split(","))) for row in CLEAN_ROWS),
    "tracker_case": CLEAN_CSV.replace("18:30,Bottle", "18:30,bottle"),
}


@pytest.mark.parametrize("content", SPELLINGS.values(), ids=SPELLINGS)
def test_file_gives_same_entries_as_clean_one(owner, nest, content):
    import_csv(owner, nest, content)

    assert list_entries(owner, nest) == [
        ("2026-01-13T13:00:00", "Bottle", 2.5, "Sleepy", "Sam"),
        ("2026-01-14T23:30:00", "Bottle", 1200, None, "Kim"),
    ]


def test_baby_connect_columns(owner, nest):
    import_csv(
        owner,
        nest,
        "Date and Time,End Time,Duration (min),Activity,Quantity,Extra data,Text,Notes,Caregiver\n"
        "3/14/21 9:05 PM,3/14/21 9:25 PM,20,Bottle,4.5,Milk,Drank it all,,Jo\n"
        "3/14/21 9:40 PM,3/15/21 6:40 AM,540,Sleep,,,,,Lee\n",
    )

    assert list_entries(owner, nest) == [
        ("2021-03-15T01:05:00", "Bottle", 4.5, "Drank it all · Milk · 20 min", "Jo"),
        ("2021-03-15T01:40:00", "Sleep", None, "540 min", "Lee"),
    ]


def test_baby_buddy_columns(owner, nest):
    import_csv(
        owner,
        nest,
        "child_id,start,end,type,method,amount,notes\n"
        "7,2021-06-01 10:00:30,2021-06-01 10:20:30,formula,bottle,3,Hungry\n",
    )

    assert list_entries(owner, nest) == [
        ("2021-06-01T14:00:30", "formula", 3, "Hungry · bottle", "Alex")
    ]


def test_track_and_graph_columns(owner, nest):
    import_csv(
        owner,
        nest,
        "FeatureName,Timestamp,Value,Label,Note\nTea,2023-05-02T21:30:41.432+01:00,2.0,Green\n",
    )

    assert list_entries(owner, nest) == [("2023-05-02T20:30:41", "Tea", 2, "Green", "Alex")]


def test_sheet_with_column_for_each_tracker(owner, nest):
    import_csv(
        owner,
        nest,
        "Day,Time,Weight (kg),Walked,Pill,Mood\n"
        "2026-01-13,8:00,12.4,x,yes,calm\n2026-01-14,9:00,,,no,\n",
    )

    assert [row[:3] for row in list_entries(owner, nest)] == [
        ("2026-01-13T13:00:00", "Mood", "calm"),
        ("2026-01-13T13:00:00", "Pill", True),
        ("2026-01-13T13:00:00", "Walked", None),
        ("2026-01-13T13:00:00", "Weight", 12.4),
        ("2026-01-14T14:00:00", "Pill", False),
    ]


@pytest.mark.parametrize(
    "content",
    [
        "date,tracker,value\n2026-01-13,Bottle (ml),90",
        "date,tracker,value (ml)\n2026-01-13,Bottle,90",
        "DATE,TRACKER,VALUE (ML)\n2026-01-13,Bottle,90",
        "date,tracker,value,unit\n2026-01-13,Bottle,90,ml",
        "date,activity,value\n2026-01-13,Bottle,90ml",
    ],
    ids=["tracker", "header", "header_in_capitals", "column", "cell"],
)
def test_unit_is_found_wherever_it_is_written(owner, nest, content):
    import_csv(owner, nest, content)

    assert list(list_trackers(owner, nest).values()) == [("Bottle", None, "number", "ml")]


def test_currency_sign_is_unit(owner, nest):
    [tracker] = preview_csv(owner, nest, "date,what,amount\n2026-01-13,Vet,$45.50")["trackers"]

    assert (tracker["kind"], tracker["unit"]) == ("number", "$")


def test_rows_without_value_go_to_completion_tracker(owner, nest):
    content = "date,type,amount\n2026-01-13,Feed,90\n2026-01-14,Feed,80\n2026-01-15,Feed,"

    trackers = preview_csv(owner, nest, content)["trackers"]

    assert [(row["kind"], row["entryCount"]) for row in trackers] == [
        ("number", 2),
        ("completion", 1),
    ]


def test_file_without_header_keeps_first_row(owner, nest):
    import_csv(owner, nest, "2026-01-13 08:00,Bottle,90\n2026-01-14 08:00,Bottle,80\n")

    assert [row[1:3] for row in list_entries(owner, nest)] == [("Bottle", 90), ("Bottle", 80)]


def test_unknown_names_get_roles_from_cells(owner, nest):
    preview = preview_csv(owner, nest, "Päivä,Kello,Paino\n13.1.2026,8:00,12\n")

    assert [column["role"] for column in preview["columns"]] == ["date", "time", "value"]


def test_duration_is_not_taken_for_clock_time(owner, nest):
    import_csv(owner, nest, "Start,Activity,Duration\n2026-01-13 08:00,Nap,1:30\n")

    assert list_entries(owner, nest) == [("2026-01-13T13:00:00", "Nap", None, "1:30", "Alex")]
