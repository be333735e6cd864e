"""Splits the rows into header and data, and gives each column its role."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from tended import limits
from tended.errors import ErrorCode, RequestError
from tended.imports.dates import is_date
from tended.imports.names import split_label
from tended.imports.roles import SINGLE_COLUMN_ROLES, is_known_name, propose_roles
from tended.imports.schemas import ImportBlocker, ImportSettings
from tended.imports.schemas import ImportColumnRole as Role
from tended.imports.table import MAX_HEADER_ROW_COUNT, Row, build_size_error, parse_table

EXPORT_HEADER = ["date", "tracker", "subject", "value", "note", "author"]
EXPORT_TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d")
NO_HEADER = Row(0, [])
SAMPLE_CELL_COUNT = 50


@dataclass(frozen=True)
class Column:
    index: int
    name: str
    role: Role
    sample_cells: list[str]

    @cached_property
    def unit(self) -> str | None:
        """The unit after the name. A header in capitals says nothing about its case."""
        _, unit = split_label(self.name)
        return unit.lower() if unit and self.name.isupper() else unit


@dataclass(frozen=True)
class Layout:
    top_rows: list[Row]
    header: Row
    columns: list[Column]
    data_rows: list[Row]
    tracker_name: str | None
    is_exact: bool
    """Whether this is Tended's own export, in which every spelling is deliberate."""

    def list_columns(self, role: Role) -> list[Column]:
        return [column for column in self.columns if column.role == role]

    def find_index(self, role: Role) -> int | None:
        return next((column.index for column in self.list_columns(role)), None)

    def list_blockers(self) -> list[ImportBlocker]:
        names_tracker = (
            self.tracker_name
            or self.list_columns(Role.TRACKER)
            or any(column.name for column in self.list_columns(Role.VALUE))
        )
        conditions = {
            ImportBlocker.DATE_COLUMN_MISSING: not self.list_columns(Role.DATE),
            ImportBlocker.TRACKER_MISSING: not names_tracker,
            ImportBlocker.ROLE_REPEATED: any(
                len(self.list_columns(role)) > 1 for role in SINGLE_COLUMN_ROLES
            ),
        }
        return [blocker for blocker, applies in conditions.items() if applies]


def build_layout(content: bytes, settings: ImportSettings) -> Layout:
    rows, delimiter = parse_table(content)
    top_rows = rows[:MAX_HEADER_ROW_COUNT]
    header = get_header(top_rows, settings.header_row)
    data_rows = [row for row in rows if row.number > header.number]
    if not data_rows:
        raise RequestError(ErrorCode.IMPORT_EMPTY, f"file has no row after row={header.number}")
    if len(data_rows) > limits.IMPORT_MAX_ROWS:
        raise build_size_error("importMaxRows", limits.IMPORT_MAX_ROWS)

    names = [unicodedata.normalize("NFKC", cell).strip() for cell in header.cells]
    names = names or [""] * max(len(row.cells) for row in data_rows)
    samples = [collect_sample_cells(data_rows, index) for index in range(len(names))]
    roles = settings.column_roles or propose_roles(names, samples)
    if len(roles) != len(names):
        raise RequestError(
            ErrorCode.INVALID_REQUEST,
            f"columnRoles has {len(roles)} items for {len(names)} columns",
        )
    columns = [
        Column(index, name, roles[index], samples[index]) for index, name in enumerate(names)
    ]
    is_exact = is_unchanged_export(header, data_rows[0], delimiter)
    return Layout(top_rows, header, columns, data_rows, settings.tracker_name, is_exact)


def is_unchanged_export(header: Row, first_row: Row, delimiter: str) -> bool:
    """A spreadsheet that saves an export with another delimiter also respells its numbers."""
    return (
        header.cells == EXPORT_HEADER
        and delimiter == ","
        and EXPORT_TIMESTAMP.fullmatch(first_row.cells[0]) is not None
    )


def get_header(top_rows: list[Row], row_number: int | None) -> Row:
    if row_number is None:
        return propose_header(top_rows)
    for row in (NO_HEADER, *top_rows):
        if row.number == row_number:
            return row
    raise RequestError(ErrorCode.INVALID_REQUEST, f"headerRow={row_number} is not among topRows")


def propose_header(top_rows: list[Row]) -> Row:
    """Take the row above the data with the most known column names, then the most cells."""
    rows_with_dates = [row for row in top_rows if any(map(is_date, row.cells))]
    # A line such as `Exported,2026-03-10` above the header is narrower than the data.
    first_data_row = max(rows_with_dates, key=lambda row: len(row.cells), default=None)
    candidates = [
        row
        for row in top_rows
        if row not in rows_with_dates
        and (
            any(map(is_known_name, row.cells))
            or first_data_row is None
            or row.number < first_data_row.number
        )
    ]
    return max(candidates, key=score_header, default=NO_HEADER)


def score_header(row: Row) -> tuple[int, int]:
    return sum(map(is_known_name, row.cells)), sum(bool(cell.strip()) for cell in row.cells)


def collect_sample_cells(rows: list[Row], index: int) -> list[str]:
    cells = (row.get_cell(index).strip() for row in rows)
    return list(islice(filter(None, cells), SAMPLE_CELL_COUNT))
