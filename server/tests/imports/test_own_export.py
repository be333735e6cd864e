"""Tended's own export must come back exactly, so that exporting it again gives the same file."""

import pytest

from tests.support.factories import create_entry, create_subject, create_tracker
from tests.support.imported import list_entries, list_trackers
from tests.support.uploads import import_csv

HEADER = "\ufeffdate,tracker,subject,value,note,author\r\n"


def build_export(*rows):
    return HEADER + "".join(f"2026-03-10T04:00:00-04:00,{row}\r\n" for row in rows)


def test_export_restores_trackers_and_subjects(owner, nest):
    import_csv(
        owner,
        nest,
        build_export(
            "Bottle (ml),Ivy,-5.25,,Sam",
            "Gießen 🌱,Fern,,,Sam",
            "Pill (am),Ivy,no,,Sam",
            "Mood,,ok,,Sam",
        ),
    )

    assert set(list_trackers(owner, nest).values()) == {
        ("Bottle", "Ivy", "number", "ml"),
        ("Gießen 🌱", "Fern", "completion", None),
        ("Pill (am)", "Ivy", "yesno", None),
        ("Mood", None, "text", None),
    }


@pytest.mark.parametrize(
    ("cell", "expected_text"),
    [
        ("007", "007"),
        ("12.50", "12.50"),
        ("Yes", "Yes"),
        ("x", "x"),
        ("5 ml", "5 ml"),
        ("'-5", "-5"),
        ("'=1+1", "=1+1"),
        ("''=1+1", "'=1+1"),
        ("'quoted'", "'quoted'"),
        ('" a, ""b""\r\nc "', ' a, "b"\r\nc '),
    ],
)
def test_text_comes_back_unchanged(owner, nest, cell, expected_text):
    import_csv(owner, nest, build_export(f"Diary,,{cell},{cell},Sam"))

    assert [row[2:4] for row in list_entries(owner, nest)] == [(expected_text, expected_text)]


def test_names_that_differ_in_case_stay_apart(owner, nest):
    import_csv(owner, nest, build_export("Walk,,,,Sam", "walk,,,,Sam"))

    assert [row[1] for row in list_entries(owner, nest)] == ["Walk", "walk"]


def test_export_adds_nothing_to_its_own_nest(owner, nest):
    subject = create_subject(owner, nest, name="Ivy")
    bottle = create_tracker(
        owner, nest, name="Bottle", kind="number", unit="ml", subjectId=subject["id"]
    )
    diary = create_tracker(owner, nest, name="Diary", kind="text")
    create_entry(owner, bottle, valueNumber=37.85, occurredAt="2026-03-10T08:00:00.750Z")
    create_entry(owner, diary, valueText="12")

    result = import_csv(owner, nest, build_export("Bottle (ml),Ivy,37.85,,Alex", "Diary,,12,,Alex"))

    assert (result["entryCount"], result["duplicateCount"]) == (0, 2)


@pytest.mark.parametrize(
    "content",
    [
        build_export("Bottle (ml),Ivy,90.5,,Sam").replace(",", ";").replace("90.5", "90,5"),
        HEADER + "2026-03-10 04:00,Bottle (ml),Ivy,90.50,,Sam",
    ],
    ids=["saved_with_decimal_comma", "typed_under_same_header"],
)
def test_respelled_number_stays_number(owner, nest, content):
    import_csv(owner, nest, content)

    assert [row[1:3] for row in list_entries(owner, nest)] == [("Bottle", 90.5)]


def test_respelled_cell_among_numbers_with_unit_is_number(owner, nest):
    import_csv(owner, nest, build_export("Bottle (ml),,90.5,,Sam", "Bottle (ml),,120.0,,Sam"))

    assert {row[2] for row in list_entries(owner, nest)} == {90.5, 120}


@pytest.mark.parametrize("cell", ["007", "12345678", "1.234", "1,5"])
def test_digits_under_name_with_parentheses_stay_text(owner, nest, cell):
    content = build_export("Code (gate),,42,,Sam", f'Code (gate),,"{cell}",,Sam')

    import_csv(owner, nest, content)

    assert {row[2] for row in list_entries(owner, nest)} == {"42", cell}
