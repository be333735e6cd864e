import pytest

from tests.support.api_client import get_error
from tests.support.factories import create_subject, create_tracker
from tests.support.imported import list_entries, list_problems, list_trackers
from tests.support.uploads import create_draft_path, import_csv, post_csv, preview_csv

AMBIGUOUS_DATES = "date,tracker\n3/2/2026,Walk\n"
AMBIGUOUS_NUMBERS = "date;tracker;value\n2026-01-13;Steps;1.250\n"
GOOD_ROWS = "date,what,value,note\n" + "2026-01-13,Bottle,90\n2026-01-13,Pill,yes\n" * 2


def test_preview_stores_nothing(owner, nest):
    preview_csv(owner, nest, "date,tracker,pet\n2026-01-13,Walk,Rex")

    assert list_trackers(owner, nest) == {}


def test_preview_tells_new_trackers_from_existing_ones(owner, nest):
    create_tracker(owner, nest, name="Walk", subjectId=create_subject(owner, nest)["id"])
    content = "date,what,pet\n2026-01-13,walk,BISCUIT\n2026-01-14,walk,BISCUIT\n2026-01-13,Walk,Rex"

    preview = preview_csv(owner, nest, content)

    assert [(row["subjectName"], row["isNew"]) for row in preview["trackers"]] == [
        ("Biscuit", False),
        ("Rex", True),
    ]
    assert preview["newSubjectNames"] == ["Rex"]


def test_tracker_with_another_unit_is_not_reused(owner, nest):
    create_tracker(owner, nest, name="Bottle", kind="number", unit="ml")

    [tracker] = preview_csv(owner, nest, "date,what,value\n2026-01-13,Bottle,4 oz")["trackers"]

    assert (tracker["unit"], tracker["isNew"]) == ("oz", True)


def test_ambiguous_dates_are_asked_with_their_readings(owner, nest):
    preview = preview_csv(owner, nest, AMBIGUOUS_DATES)

    assert preview["blockers"] == ["date_format_ambiguous"]
    assert preview["dateOptions"] == [
        {"format": "month_day_year", "example": "3/2/2026", "reading": "2026-03-02"},
        {"format": "day_month_year", "example": "3/2/2026", "reading": "2026-02-03"},
    ]


def test_confirm_refuses_to_guess(owner, nest):
    response = owner.post(f"{create_draft_path(owner, nest, AMBIGUOUS_DATES)}/confirm", {})

    assert get_error(response) == (422, "import_blocked")


def test_chosen_date_format_is_used(owner, nest):
    import_csv(owner, nest, AMBIGUOUS_DATES, dateFormat="day_month_year")

    assert list_entries(owner, nest)[0][0] == "2026-02-03T05:00:00"


def test_ambiguous_number_is_asked(owner, nest):
    preview = preview_csv(owner, nest, AMBIGUOUS_NUMBERS)

    assert (preview["blockers"], preview["ambiguousNumber"]) == (
        ["decimal_separator_ambiguous"],
        "1.250",
    )


@pytest.mark.parametrize(("separator", "expected_value"), [("point", 1.25), ("comma", 1250)])
def test_chosen_decimal_separator_is_used(owner, nest, separator, expected_value):
    import_csv(owner, nest, AMBIGUOUS_NUMBERS, decimalSeparator=separator)

    assert list_entries(owner, nest)[0][2] == expected_value


def test_chosen_roles_and_tracker_name_are_used(owner, nest):
    settings = {"columnRoles": ["date", "note", "value"], "trackerName": "Feeding"}

    import_csv(owner, nest, "start,type,amount\n2026-01-13,formula,3", **settings)

    assert list_entries(owner, nest)[0][1:4] == ("Feeding", 3, "formula")


def test_chosen_header_row_is_used(owner, nest):
    preview = preview_csv(owner, nest, "date,note\n\nOn,Rex\n2026-01-13,x", headerRow=3)

    assert [column["name"] for column in preview["columns"]] == ["On", "Rex"]


@pytest.mark.parametrize("settings", [{"headerRow": 9}, {"columnRoles": ["date"]}])
def test_settings_must_fit_file(owner, nest, settings):
    response = owner.post(f"{create_draft_path(owner, nest)}/preview", settings)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("roles", "expected_blocker"),
    [
        (["ignore", "tracker", "value", "note"], "date_column_missing"),
        (["date", "note", "ignore", "note"], "tracker_missing"),
        (["date", "tracker", "tracker", "note"], "role_repeated"),
    ],
)
def test_unusable_roles_block_import(owner, nest, roles, expected_blocker):
    assert preview_csv(owner, nest, GOOD_ROWS, columnRoles=roles)["blockers"] == [expected_blocker]


@pytest.mark.parametrize(
    ("row_template", "row_count", "expected_blocker"),
    [
        ("2026-01-13,T{},Rex\n", 201, "too_many_trackers"),
        ("2026-01-13,Walk,P{}\n", 101, "too_many_subjects"),
    ],
)
def test_nest_limits_block_import(owner, nest, row_template, row_count, expected_blocker):
    content = "date,what,pet\n" + "".join(map(row_template.format, range(row_count)))

    assert preview_csv(owner, nest, content)["blockers"] == [expected_blocker]


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_text"),
    [
        ("2026-01-13,Bottle,2,5,Sleepy", "too_many_cells", "Sleepy"),
        (",Bottle,90", "date_missing", ""),
        ("Total,,180", "date_unreadable", "Total"),
        ("1970-01-01T00:00+01,Bottle,90", "date_unreadable", "1970-01-01T00:00+01"),
        ("2026-03-11,Bottle,90", "date_in_future", "2026-03-11"),
        ("2026-01-13,,90", "tracker_missing", ""),
        (f"2026-01-13,{'a' * 41},90", "name_too_long", "a" * 41),
        ("2026-01-13,Bottle,n/a", "not_a_number", "n/a"),
        ("2026-01-13,Bottle,NaN", "not_a_number", "NaN"),
        ("2026-01-13,Bottle,1000001", "number_out_of_range", "1000001"),
        ("2026-01-13,Bottle,1.2345", "too_many_decimals", "1.2345"),
        ("2026-01-13,Pill,maybe", "not_yes_or_no", "maybe"),
        (f"2026-01-13,Diary,{'a' * 501}", "text_too_long", "a" * 80),
        (f"2026-01-13,Bottle,90,{'a' * 1001}", "text_too_long", "a" * 80),
        ("2026-01-13,Bottle,90,a\x00", "invalid_character", "a\x00"),
    ],
    ids=lambda value: ascii(value[:24]),
)
def test_unreadable_row_is_listed_and_others_remain(owner, nest, row, expected_code, expected_text):
    preview = preview_csv(owner, nest, GOOD_ROWS + row)

    assert list_problems(preview) == [(6, expected_code, expected_text)]
    assert preview["entryCount"] == 4


def test_row_with_no_filled_tracker_column_is_listed(owner, nest):
    preview = preview_csv(owner, nest, "Date,Weight,Note\n2026-01-13,12,\n2026-01-14,,Scale broke")

    assert list_problems(preview) == [(3, "value_missing", "")]


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: "", (422, "import_empty")),
        (lambda: "date,tracker\n", (422, "import_empty")),
        (lambda: "date,tracker\n2026-01-13,Gießen".encode("cp1252"), (422, "import_not_utf8")),
        (lambda: 'date,tracker\n2026-01-13,"Walk\n2026-01-14,Walk', (422, "import_malformed")),
        (lambda: "a," * 101, (413, "payload_too_large")),
        (lambda: "date,tracker\n" + "2026-01-13,Walk\n" * 200_001, (413, "payload_too_large")),
        (lambda: b"\n" * (20 * 1024 * 1024 + 1), (413, "payload_too_large")),
    ],
    ids=["empty", "header_only", "encoding", "open_quote", "columns", "rows", "bytes"],
)
def test_unusable_file_is_refused_at_upload(owner, nest, build_content, expected_error):
    assert get_error(post_csv(owner, nest, build_content())) == expected_error
