"""Reads a file into rows of cells."""

import csv
from collections import Counter
from io import StringIO
from typing import NamedTuple

from tended import limits
from tended.errors import ErrorCode, RequestError

# On a tie the earlier one wins: a comma is the likeliest to be part of a cell.
DELIMITERS = "\t;,"
DELIMITER_SAMPLE_LENGTH = 20_000
MAX_HEADER_ROW_COUNT = 20


class Row(NamedTuple):
    number: int
    """As a spreadsheet shows it: from 1, and with empty rows counted."""
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


class Table(NamedTuple):
    rows: list[Row]
    """Those that are not empty."""
    delimiter: str


def parse_table(content: bytes) -> Table:
    if len(content) > limits.IMPORT_MAX_BYTES:
        raise build_size_error("importMaxBytes", limits.IMPORT_MAX_BYTES)
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise RequestError(
            ErrorCode.IMPORT_NOT_UTF8, f"file is not UTF-8 text at byte offset={error.start}"
        ) from error

    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows: list[Row] = []
    try:
        for number, cells in enumerate(reader, start=1):
            while cells and not cells[-1].strip():
                cells.pop()
            if cells:
                rows.append(Row(number, cells))
            if len(cells) > limits.IMPORT_MAX_COLUMNS:
                raise build_size_error("importMaxColumns", limits.IMPORT_MAX_COLUMNS)
            if len(rows) > limits.IMPORT_MAX_ROWS + MAX_HEADER_ROW_COUNT:
                raise build_size_error("importMaxRows", limits.IMPORT_MAX_ROWS)
    except csv.Error as error:
        raise RequestError(
            ErrorCode.IMPORT_MALFORMED, f"file is not CSV at line={reader.line_num}: {error}"
        ) from error
    return Table(rows, delimiter)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return how many rows share the commonest width above 1, and that width.

    `csv.Sniffer` gives up on a file with a title row, and takes decimal commas for delimiters.
    """
    rows = csv.reader(StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    widths = Counter(len(cells) for cells in rows if len(cells) > 1)
    return max(((row_count, width) for width, row_count in widths.items()), default=(0, 0))


def build_size_error(limit_name: str, limit: int) -> RequestError:
    return RequestError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {limit_name}={limit}")
