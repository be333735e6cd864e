"""Turns each row into records: one for each filled value cell, or one without a value."""

import re
import unicodedata
from datetime import datetime, tzinfo
from typing import NamedTuple

from tended import limits
from tended.clock import get_current_time, truncate_to_milliseconds
from tended.entries.rules import MAX_FUTURE, UNSTORABLE_CHARACTER
from tended.imports.dates import parse_timestamp
from tended.imports.layout import Column, Layout
from tended.imports.names import join_label, split_label
from tended.imports.problems import CellError
from tended.imports.schemas import ImportColumnRole as Role
from tended.imports.schemas import ImportDateFormat
from tended.imports.schemas import ImportProblemCode as Code
from tended.imports.table import Row
from tended.schemas import TIMESTAMP_YEARS

ESCAPED_FORMULA = re.compile(r"'+[=+\-@\t\r]")
NOTE_SEPARATOR = " · "


class Record(NamedTuple):
    row_number: int
    occurred_at: datetime
    tracker_label: str
    subject_name: str
    value_cell: str
    note: str
    author_name: str


class RecordReader:
    def __init__(self, layout: Layout, date_format: ImportDateFormat, zone: tzinfo) -> None:
        self.layout = layout
        self.date_format = date_format
        self.zone = zone
        self.latest_time = get_current_time() + MAX_FUTURE
        self.indexes = {role: layout.find_index(role) for role in Role}
        self.value_columns = layout.list_columns(Role.VALUE)
        # Sorted by name, so that the order of the columns does not change the note.
        self.note_columns = sorted(
            layout.list_columns(Role.NOTE), key=lambda column: column.name.casefold(), reverse=True
        )
        value_units = [column.unit for column in self.value_columns]
        self.has_distinct_units = len(set(value_units)) == len(value_units)

    def read_records(self, row: Row) -> list[Record]:
        if len(row.cells) > len(self.layout.columns):
            raise CellError(Code.TOO_MANY_CELLS, row.cells[-1])
        occurred_at = self.read_time(row)
        subject_name = self.read_name(row, Role.SUBJECT, limits.SUBJECT_NAME_MAX_LENGTH)
        author_name = self.read_name(row, Role.AUTHOR, limits.DISPLAY_NAME_MAX_LENGTH)
        note = self.read_note(row)
        return [
            Record(row.number, occurred_at, label, subject_name, value_cell, note, author_name)
            for label, value_cell in self.read_labelled_values(row)
        ]

    def read_time(self, row: Row) -> datetime:
        date_cell = row.get_cell(self.indexes[Role.DATE]).strip()
        if not date_cell:
            raise CellError(Code.DATE_MISSING)
        text = f"{date_cell} {row.get_cell(self.indexes[Role.TIME])}"
        occurred_at = parse_timestamp(text, self.date_format, self.zone)
        if occurred_at is None or occurred_at.year not in TIMESTAMP_YEARS:
            raise CellError(Code.DATE_UNREADABLE, text)
        if occurred_at > self.latest_time:
            raise CellError(Code.DATE_IN_FUTURE, text)
        return truncate_to_milliseconds(occurred_at)

    def read_labelled_values(self, row: Row) -> list[tuple[str, str]]:
        has_tracker_column = self.indexes[Role.TRACKER] is not None
        name = self.read_name(row, Role.TRACKER) if has_tracker_column else self.layout.tracker_name
        if has_tracker_column and not name:
            raise CellError(Code.TRACKER_MISSING)
        unit = self.read_name(row, Role.UNIT, limits.UNIT_MAX_LENGTH)
        values = [
            (self.build_label(name, unit, column), cell)
            for column in self.value_columns
            if (cell := self.read_cell(row, column.index)).strip()
        ]
        if values:
            return values
        if not name:
            raise CellError(Code.VALUE_MISSING)
        return [(name, "")]

    def build_label(self, tracker_name: str | None, unit: str, value_column: Column) -> str:
        column_name, _ = split_label(value_column.name)
        if tracker_name is None:
            tracker_name = column_name
        elif not self.has_distinct_units:
            tracker_name = f"{tracker_name} {column_name}"
        return join_label(tracker_name, value_column.unit or unit)

    def read_name(self, row: Row, role: Role, max_length: int | None = None) -> str:
        cell = row.get_cell(self.indexes[role]).strip()
        if not cell:
            return ""
        name = read_text(cell)
        if not self.layout.is_exact:
            name = unicodedata.normalize("NFC", name)
        if max_length and len(name) > max_length:
            raise CellError(Code.NAME_TOO_LONG, name)
        return name

    def read_note(self, row: Row) -> str:
        parts = []
        for column in self.note_columns:
            if text := self.read_cell(row, column.index):
                text = read_text(text)
                lacks_unit = column.unit and text[-1].isdigit()
                parts.append(f"{text} {column.unit}" if lacks_unit else text)
        note = NOTE_SEPARATOR.join(parts)
        if len(note) > limits.NOTE_MAX_LENGTH:
            raise CellError(Code.TEXT_TOO_LONG, note)
        return note

    def read_cell(self, row: Row, index: int) -> str:
        cell = row.get_cell(index)
        return cell if self.layout.is_exact else cell.strip()


def read_text(cell: str) -> str:
    """Remove the apostrophe with which an export keeps a spreadsheet from running a formula."""
    if UNSTORABLE_CHARACTER.search(cell):
        raise CellError(Code.INVALID_CHARACTER, cell)
    return cell[1:] if ESCAPED_FORMULA.match(cell) else cell
