import re
from datetime import UTC, datetime

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from tended import localization

SOURCE_PATTERNS = [("**.py", "python"), ("templates/**", "jinja2")]
TRANSLATED_LANGUAGES = localization.LANGUAGES[1:]


def read_messages(language):
    with (localization.CATALOG_DIRECTORY / f"{language}.po").open("rb") as file:
        return [message for message in read_po(file) if message.id]


def list_placeholders(text):
    """`text` is a string, or the tuple of a plural's forms."""
    forms = [text] if isinstance(text, str) else text
    return [set(re.findall(r"%\(\w+\)s", form)) for form in forms]


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_catalog_translates_exactly_the_messages_in_use(app, language):
    used_ids = {message[2] for message in extract_from_dir(app.root_path, SOURCE_PATTERNS)}

    messages = read_messages(language)

    assert {item.id for item in messages if item.string and not item.fuzzy} == used_ids


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_translations_keep_placeholders(language):
    messages = read_messages(language)

    assert [
        item.id for item in messages if list_placeholders(item.id) != list_placeholders(item.string)
    ] == []


@pytest.mark.parametrize(
    ("header", "expected_heading"),
    [
        ("de-AT,en;q=0.8", "Anmeldung abschließen"),
        ("fr-FR,es-419;q=0.8,en;q=0.5", "Termina de iniciar sesión"),
        ("es-ZZ-1", "Termina de iniciar sesión"),
        ("fr,de;q=0", "Finish signing in"),
        ("", "Finish signing in"),
    ],
)
def test_page_follows_accept_language(anonymous, header, expected_heading):
    page = anonymous.get("/sign-in/abc", headers={"Accept-Language": header}).text

    assert f"<h1>{expected_heading}</h1>" in page


def test_mail_has_language_of_its_request(anonymous, mailbox):
    anonymous.post(
        "/auth/magic-link", {"email": "kim@example.com"}, headers={"Accept-Language": "de"}
    )

    assert mailbox[0].subject == "Bei Tended anmelden"
    assert "Öffne diesen Link" in mailbox[0].text


@pytest.mark.parametrize(
    ("header", "expected_texts"),
    [
        ("en-US", ("Fri, Mar 13, 6:05\u202fPM", "1,234.5", "2 days 1 h 30 min")),
        ("en-GB", ("Fri 13 Mar, 18:05", "1,234.5", "2 days 1 h 30 min")),
        ("de", ("Fr., 13. März, 18:05", "1.234,5", "2 Tage 1 Std. 30 Min.")),
    ],
)
def test_dates_and_numbers_follow_locale(app, header, expected_texts):
    moment = datetime(2026, 3, 13, 22, 5, tzinfo=UTC)

    with app.test_request_context(headers={"Accept-Language": header}):
        texts = (
            localization.format_day_and_time(moment, "America/New_York"),
            localization.format_number(1234.5),
            localization.format_interval(2970),
        )

    assert texts == expected_texts
