"""Reads dates and times. Days and clock times repeat in a file, so each is parsed once."""

import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache

from babel.dates import get_day_names, get_month_names
from dateutil import parser

from tended.imports.names import fold_keyword
from tended.imports.schemas import ImportDateFormat as DateFormat
from tended.schemas import TIMESTAMP_YEARS

CACHE_SIZE = 20_000
LOCALES = ("en", "en_GB", "de", "es")
MONTH_NUMBERS = {
    fold_keyword(name): number
    for locale in LOCALES
    for width in ("wide", "abbreviated")
    for context in ("format", "stand-alone")
    for number, name in get_month_names(width, context, locale).items()
}
FILLER_WORDS = {"t", "at", "um", "de", "st", "nd", "rd", "th"} | {
    fold_keyword(name)
    for locale in LOCALES
    for width in ("wide", "abbreviated")
    for name in get_day_names(width, "format", locale).values()
}

PATTERNS = {
    DateFormat.MONTH_DAY_YEAR: ("%m %d %Y", "%m %d %y"),
    DateFormat.DAY_MONTH_YEAR: ("%d %m %Y", "%d %m %y"),
}
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL = re.compile(r"(\d{5})(?:[.,](\d+))?")
MERIDIEM = r"\s?[ap]m"
DOTTED_MERIDIEM = re.compile(r"\.(?<=[ap]\.) ?m\.?")
CLOCK_TIME = re.compile(
    rf"(?<![\d:])(\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?:{MERIDIEM})?|\d\d?{MERIDIEM})"
    r"(?: uhr| h)?\s?(z|utc|[+-]\d\d(?::?\d\d)?)?$"
)


def parse_timestamp(text: str, date_format: DateFormat, zone: tzinfo) -> datetime | None:
    """Without an offset the time is `zone`'s, and without a clock time it is the day's start."""
    day_text, clock_text = split_timestamp(text)
    day, clock_time = parse_day(day_text, date_format), parse_clock_time(clock_text)
    if day is None or clock_time is None:
        return None
    if (serial := SERIAL.fullmatch(day_text)) and serial[2]:
        seconds = round(float(f"0.{serial[2]}") * timedelta(days=1).total_seconds())
        return (datetime.combine(day, time.min, zone) + timedelta(seconds=seconds)).astimezone(UTC)
    return datetime.combine(day, clock_time, clock_time.tzinfo or zone).astimezone(UTC)


def split_timestamp(text: str) -> tuple[str, str]:
    """Return the day and the clock time. Either is empty if the text has none."""
    text = unicodedata.normalize("NFKC", text).strip().lower()
    text = DOTTED_MERIDIEM.sub("m", text)
    match = CLOCK_TIME.search(text)
    if match is None:
        return text, ""
    return text[: match.start()].strip(), f"{match[1]} {match[2] or ''}".strip().upper()


@lru_cache(maxsize=CACHE_SIZE)
def parse_clock_time(text: str) -> time | None:
    with suppress(ValueError):
        return time.fromisoformat(text.replace(" ", "") or "00:00")
    with suppress(ValueError):
        moment = parser.parse(text)
        moment.utcoffset()  # Raises for an offset of a day or more.
        return moment.timetz()
    return None


@lru_cache(maxsize=CACHE_SIZE)
def parse_day(text: str, date_format: DateFormat) -> date | None:
    """A month name or a leading four-digit year is unambiguous, and is read in every format."""
    if serial := SERIAL.fullmatch(text):
        day = SERIAL_EPOCH + timedelta(days=int(serial[1]))
        is_valid = date_format == DateFormat.SPREADSHEET_SERIAL and day.year in TIMESTAMP_YEARS
        return day if is_valid else None

    tokens = re.findall(r"\d+|[^\W\d_]+", text)
    numbers = [token for token in tokens if token.isdigit()]
    words = [fold_keyword(token) for token in tokens if not token.isdigit()]
    if not all(word in MONTH_NUMBERS or word in FILLER_WORDS for word in words):
        return None
    months = [str(MONTH_NUMBERS[word]) for word in words if word in MONTH_NUMBERS]
    # Three numbers hold the month themselves: `mar` before them is the Spanish Tuesday.
    if months and len(numbers) == 2:
        return apply_patterns([months[-1], *numbers], ("%m %d %Y", "%m %Y %d", "%m %d %y"))
    patterns = ["%Y %m %d", *PATTERNS.get(date_format, ())]
    if date_format == DateFormat.YEAR_MONTH_DAY and re.match(r"\d\d-\d\d-\d\d\b", text):
        patterns.append("%y %m %d")
    return apply_patterns(numbers, patterns)


def apply_patterns(numbers: list[str], patterns: Iterable[str]) -> date | None:
    for pattern in patterns:
        with suppress(ValueError):
            day = datetime.strptime(" ".join(numbers), pattern).replace(tzinfo=UTC).date()
            return day if day.year in TIMESTAMP_YEARS else None
    return None


def is_date(text: str) -> bool:
    """Serial numbers do not count, since any five-digit number would."""
    day_text, _ = split_timestamp(text)
    return any(parse_day(day_text, date_format) for date_format in PATTERNS)


def is_clock_time(text: str) -> bool:
    day_text, clock_text = split_timestamp(text)
    return bool(clock_text) and not day_text
