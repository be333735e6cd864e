"""What a valid entry is, for every way of creating or editing one."""

import re
from datetime import datetime, timedelta

from pydantic.alias_generators import to_camel

from tended import limits
from tended.entries.schemas import EntryValues
from tended.errors import ErrorCode, RequestError
from tended.schemas import format_timestamp
from tended.trackers.models import TrackerKind

VALUE_FIELDS_BY_KIND = {
    TrackerKind.NUMBER: "value_number",
    TrackerKind.TEXT: "value_text",
    TrackerKind.YESNO: "value_bool",
}
# PostgreSQL text can hold neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
MAX_FUTURE = timedelta(minutes=limits.OCCURRED_AT_MAX_FUTURE_MINUTES)
MAX_AGE = timedelta(days=limits.OCCURRED_AT_MAX_AGE_DAYS)


def validate_values(values: EntryValues, kind: TrackerKind) -> None:
    for field_kind, field_name in VALUE_FIELDS_BY_KIND.items():
        is_required = field_kind == kind
        if is_required != (getattr(values, field_name) is not None):
            rule = "is required" if is_required else "must be null"
            raise build_value_error(f"{to_camel(field_name)} {rule} for kind={kind}")
    if values.value_number is not None:
        validate_number(values.value_number)
    if values.value_text is not None:
        if not values.value_text.strip():
            raise build_value_error("valueText is blank")
        validate_text("valueText", values.value_text, limits.VALUE_TEXT_MAX_LENGTH)
    if values.note is not None:
        validate_text("note", values.note, limits.NOTE_MAX_LENGTH)


def validate_number(number: float) -> None:
    maximum, decimal_count = limits.VALUE_NUMBER_MAX_MAGNITUDE, limits.VALUE_NUMBER_MAX_DECIMALS
    if not -maximum <= number <= maximum:
        raise build_value_error(f"valueNumber={number} is outside -{maximum} to {maximum}")
    if round(number, decimal_count) != number:
        raise build_value_error(f"valueNumber={number} has more than {decimal_count} decimals")


def validate_text(field_name: str, text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise build_value_error(f"{field_name} length={len(text)} exceeds maximum {max_length}")
    if UNSTORABLE_CHARACTER.search(text):
        raise build_value_error(f"{field_name} contains NUL or an unpaired surrogate")


def validate_occurred_at(occurred_at: datetime, now: datetime) -> None:
    if occurred_at > now + MAX_FUTURE:
        raise RequestError(
            ErrorCode.OCCURRED_AT_IN_FUTURE,
            f"occurredAt={format_timestamp(occurred_at)} is more than"
            f" {limits.OCCURRED_AT_MAX_FUTURE_MINUTES} minutes in the future",
        )
    if occurred_at < now - MAX_AGE:
        raise RequestError(
            ErrorCode.OCCURRED_AT_TOO_OLD,
            f"occurredAt={format_timestamp(occurred_at)} is more than"
            f" {limits.OCCURRED_AT_MAX_AGE_DAYS} days in the past",
        )


def build_value_error(message: str) -> RequestError:
    return RequestError(ErrorCode.INVALID_VALUE, message)
