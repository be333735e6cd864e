"""Reads numbers such as `8.2`, `1.234,5` and `120 ml`."""

import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from babel import Locale
from babel.numbers import NumberFormatError, parse_decimal

from tended import limits
from tended.imports.schemas import ImportDecimalSeparator as Separator

CACHE_SIZE = 20_000
LOCALES = {Separator.POINT: Locale("en"), Separator.COMMA: Locale("de")}
QUANTITY = re.compile(
    r"(?P<currency>[$€£])? ?(?P<number>[-+]?[\d.,]{0,20}\d(?:[eE][-+]?\d\d?)?)"
    rf" ?(?P<unit>(?:[^\W\d_]|[%°$€£])[^\d()]{{0,{limits.UNIT_MAX_LENGTH - 1}}})?"
)
GROUPING_SPACE = re.compile(r"(?<=\d)[ '\N{RIGHT SINGLE QUOTATION MARK}](?=\d{3}\b)")


class Quantity(NamedTuple):
    readings: dict[Separator, Decimal]
    """The value under each separator that can read the cell: at least one."""
    unit: str | None

    def get_value(self, separator: Separator) -> Decimal:
        """Use `separator` only where it matters, so that `2,5` and `2.5` can share a file."""
        return self.readings.get(separator, next(iter(self.readings.values())))


class SeparatorProposal(NamedTuple):
    separator: Separator | None = None
    ambiguous_cell: str | None = None


@lru_cache(maxsize=CACHE_SIZE)
def parse_quantity(cell: str) -> Quantity | None:
    text = unicodedata.normalize("NFKC", cell).strip().replace("\N{MINUS SIGN}", "-")
    match = QUANTITY.fullmatch(GROUPING_SPACE.sub("", text))
    if match is None:
        return None
    readings = {}
    for separator, locale in LOCALES.items():
        with suppress(NumberFormatError, ArithmeticError):
            readings[separator] = parse_decimal(match["number"], locale, strict=True)
    return Quantity(readings, match["unit"] or match["currency"]) if readings else None


def propose_separator(cells: Iterable[str]) -> SeparatorProposal:
    """Let cells such as `2,5` decide what `1,234` means. Propose nothing if they do not."""
    proven_separators = set[Separator]()
    ambiguous_cell = None
    for cell in dict.fromkeys(cells):
        readings = quantity.readings if (quantity := parse_quantity(cell)) else {}
        if len(readings) == 1:
            proven_separators.update(readings)
        elif len(set(readings.values())) > 1:
            ambiguous_cell = ambiguous_cell or cell
    if len(proven_separators) == 1:
        return SeparatorProposal(proven_separators.pop(), ambiguous_cell)
    return SeparatorProposal(None if ambiguous_cell else Separator.POINT, ambiguous_cell)
