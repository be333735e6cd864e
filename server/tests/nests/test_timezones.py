import pytest

from tended.nests.schemas import get_timezone_names
from tests.support.api_client import get_body


def get_options_by_name(client, language="en"):
    body = get_body(client.get("/timezones", headers={"Accept-Language": language}))
    return {option["name"]: option for option in body["timezones"]}


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en-US", ("Vienna", "Austria")),
        ("de", ("Wien", "Österreich")),
        ("es-MX", ("Viena", "Austria")),
        ("fr", ("Vienna", "Austria")),
    ],
)
def test_city_and_country_follow_accept_language(owner, language, expected):
    option = get_options_by_name(owner, language)["Europe/Vienna"]

    assert (option["city"], option["country"]) == expected


def test_keywords_hold_long_name_and_english_labels(owner):
    option = get_options_by_name(owner, "de")["Europe/Vienna"]

    assert option["keywords"] == "Austria Central European Time Mitteleuropäische Zeit Vienna"


def test_option_lists_former_names(owner):
    assert "Asia/Calcutta" in get_options_by_name(owner)["Asia/Kolkata"]["aliases"]


def test_list_includes_utc(owner):
    assert get_options_by_name(owner)["UTC"]["city"] == "UTC"


def test_every_option_is_valid_nest_timezone(owner):
    assert set(get_options_by_name(owner)) - get_timezone_names() == set()
