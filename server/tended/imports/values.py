"""Infers a tracker's kind from its cells, and reads each cell as a value of that kind."""

import re
from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from tended import limits
from tended.imports.names import fold_name
from tended.imports.numbers import parse_quantity
from tended.imports.problems import CellError
from tended.imports.records import read_text
from tended.imports.schemas import ImportDecimalSeparator
from tended.imports.schemas import ImportProblemCode as Code
from tended.trackers.models import TrackerKind

CHECK_MARKS = {"x", "✓", "✔", "✔️", "✅", "done", "erledigt", "hecho"}
BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "ja", "wahr", "sí", "si", "verdadero"), True),
    **dict.fromkeys(("no", "n", "false", "nein", "falsch", "falso"), False),
    **dict.fromkeys(CHECK_MARKS, True),
}
EXPORTED_NUMBER = re.compile(r"0|-?(0(?=\.)|[1-9]\d{0,5})(\.\d?[1-9])?|-?1000000")
ZERO_PADDED_NUMBER = re.compile(r"-?(0|[1-9]\d{0,5})\.\d?0")


class Value(NamedTuple):
    number: float | None = None
    text: str | None = None
    boolean: bool | None = None


def infer_kind(cells: Iterable[str], label_unit: str | None) -> tuple[TrackerKind, str | None]:
    """Return the kind that most cells have, and the unit. The other cells become problems."""
    counts = Counter(cells)
    if all(not cell or fold_name(cell) in CHECK_MARKS for cell in counts):
        return TrackerKind.COMPLETION, None
    boolean_count = sum(count for cell, count in counts.items() if fold_name(cell) in BOOLEANS)
    if boolean_count * 2 > counts.total():
        return TrackerKind.YESNO, None

    unit_counts = Counter[str | None]()
    for cell, count in counts.items():
        if quantity := parse_quantity(cell):
            unit_counts[quantity.unit] += count
    bare_count = unit_counts.pop(None, 0)
    unit = label_unit or max(unit_counts, key=unit_counts.__getitem__, default=None)
    with_unit_count = sum(
        count for cell_unit, count in unit_counts.items() if is_same_unit(cell_unit, unit)
    )
    if (bare_count + with_unit_count) * 2 > counts.total():
        return TrackerKind.NUMBER, unit
    return TrackerKind.TEXT, None


def infer_exact_kind(cells: Iterable[str], label_unit: str | None) -> TrackerKind:
    """Return the kind under which an export writes every cell as it is, such as text for `007`."""
    distinct_cells = set(cells)
    if distinct_cells == {""}:
        return TrackerKind.COMPLETION
    if distinct_cells <= {"yes", "no"}:
        return TrackerKind.YESNO
    other_cells = {cell for cell in distinct_cells if not EXPORTED_NUMBER.fullmatch(cell)}
    # A unit beside exported numbers shows that cells such as `90.0` were respelled afterwards.
    is_respelled = (
        label_unit
        and other_cells != distinct_cells
        and all(ZERO_PADDED_NUMBER.fullmatch(cell) for cell in other_cells)
    )
    return TrackerKind.NUMBER if is_respelled or not other_cells else TrackerKind.TEXT


def read_value(
    cell: str, kind: TrackerKind, unit: str | None, separator: ImportDecimalSeparator
) -> Value:
    match kind:
        case TrackerKind.COMPLETION:
            return Value()
        case TrackerKind.NUMBER:
            return Value(number=read_number(cell, unit, separator))
        case TrackerKind.YESNO:
            if fold_name(cell) not in BOOLEANS:
                raise CellError(Code.NOT_YES_OR_NO, cell)
            return Value(boolean=BOOLEANS[fold_name(cell)])
        case TrackerKind.TEXT:
            text = read_text(cell)
            if len(text) > limits.VALUE_TEXT_MAX_LENGTH:
                raise CellError(Code.TEXT_TOO_LONG, text)
            return Value(text=text)


def read_number(cell: str, unit: str | None, separator: ImportDecimalSeparator) -> float:
    quantity = parse_quantity(cell)
    if quantity is None or (quantity.unit and not is_same_unit(quantity.unit, unit)):
        raise CellError(Code.NOT_A_NUMBER, cell)
    number = quantity.get_value(separator)
    if abs(number) > limits.VALUE_NUMBER_MAX_MAGNITUDE:
        raise CellError(Code.NUMBER_OUT_OF_RANGE, cell)
    if round(number, limits.VALUE_NUMBER_MAX_DECIMALS) != number:
        raise CellError(Code.TOO_MANY_DECIMALS, cell)
    return float(number)


def is_same_unit(first: str | None, second: str | None) -> bool:
    return fold_name(first or "") == fold_name(second or "")
