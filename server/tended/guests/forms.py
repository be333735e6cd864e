"""The guest page's entry form: its fields, and their errors in the guest's words."""

import re
from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from tended import limits
from tended.clock import get_current_time
from tended.entries import rules
from tended.entries.schemas import NewEntry
from tended.errors import RequestError
from tended.guests.schemas import GuestEntry, GuestTracker
from tended.localization import format_number, gettext
from tended.schemas import ApiModel
from tended.trackers.models import TrackerKind

MINUTES_AGO_CHOICES = (0, 15, 60)
# No group separator: `1,000` has three decimals and is an error, never 1 or 1000.
DECIMAL_NUMBER = re.compile(rf"[+-]?(?=\.?\d)\d*(\.\d{{0,{limits.VALUE_NUMBER_MAX_DECIMALS}}})?")

# A browser submits every line break as CRLF, and PostgreSQL cannot store NUL.
TypedText = Annotated[
    str, AfterValidator(lambda text: text.replace("\r\n", "\n").replace("\x00", "").strip())
]


class EntryForm(ApiModel):
    """`entry_id` is set when the form is first shown, so that a second submit is a repeat."""

    entry_id: UUID = Field(default_factory=uuid4)
    tracker_id: UUID
    value: TypedText = ""
    note: TypedText = ""
    minutes_ago: int = Field(0, ge=0, le=max(MINUTES_AGO_CHOICES))
    log_anyway: bool = False

    def collect_errors(self, kind: TrackerKind) -> dict[str, str]:
        """Return a sentence for each invalid field, by field name."""
        errors = {
            "value": describe_value_error(self.value, kind),
            "note": describe_length_error(self.note, limits.NOTE_MAX_LENGTH),
        }
        return {field_name: error for field_name, error in errors.items() if error}

    def build_entry(self, kind: TrackerKind) -> NewEntry:
        now = get_current_time()
        return NewEntry(
            id=self.entry_id,
            tracker_id=self.tracker_id,
            occurred_at=now - timedelta(minutes=self.minutes_ago),
            logged_at=now,
            value_number=parse_number(self.value) if kind == TrackerKind.NUMBER else None,
            value_text=self.value if kind == TrackerKind.TEXT else None,
            value_bool=self.value == "yes" if kind == TrackerKind.YESNO else None,
            note=self.note,
        )


def parse_number(text: str) -> float | None:
    text = text.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    return float(text) if DECIMAL_NUMBER.fullmatch(text) else None


def describe_value_error(value: str, kind: TrackerKind) -> str | None:
    match kind:
        case TrackerKind.NUMBER:
            return describe_number_error(parse_number(value))
        case TrackerKind.TEXT if not value:
            return gettext("Write something to log.")
        case TrackerKind.TEXT:
            return describe_length_error(value, limits.VALUE_TEXT_MAX_LENGTH)
        case TrackerKind.YESNO if value not in ("yes", "no"):
            return gettext("Choose Yes or No.")
        case _:
            return None


def describe_number_error(number: float | None) -> str | None:
    if number is None:
        message = gettext("Enter a number with up to %(count)s decimals.")
        return message % {"count": limits.VALUE_NUMBER_MAX_DECIMALS}
    try:
        rules.validate_number(number)
    except RequestError:
        message = gettext("Enter a number from -%(limit)s to %(limit)s.")
        return message % {"limit": format_number(limits.VALUE_NUMBER_MAX_MAGNITUDE)}
    return None


def describe_length_error(text: str, max_length: int) -> str | None:
    if len(text) <= max_length:
        return None
    return gettext("Keep it to %(count)s characters.") % {"count": format_number(max_length)}


def find_conflicting_entry(
    new_entry: NewEntry, tracker: GuestTracker, entries: list[GuestEntry]
) -> GuestEntry | None:
    """Return the latest entry inside the tracker's minimum interval. A "No" never conflicts."""
    is_repeat = any(entry.id == new_entry.id for entry in entries)
    if tracker.min_interval_minutes is None or new_entry.value_bool is False or is_repeat:
        return None
    interval = timedelta(minutes=tracker.min_interval_minutes)
    conflicts = (
        entry
        for entry in entries
        if entry.tracker_id == tracker.id
        and entry.value_bool is not False
        and abs(entry.occurred_at - new_entry.occurred_at) < interval
    )
    return next(conflicts, None)
