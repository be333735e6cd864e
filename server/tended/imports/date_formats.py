"""Proposes the date format from the cells, and proposes none where that would be a guess."""

from collections.abc import Iterable
from datetime import date
from typing import NamedTuple

from tended.imports.dates import parse_day, split_timestamp
from tended.imports.problems import build_excerpt
from tended.imports.schemas import ImportDateFormat, ImportDateOption

Readings = dict[str, date]


class DateProposal(NamedTuple):
    date_format: ImportDateFormat | None
    options: list[ImportDateOption]


def propose_date_format(cells: Iterable[str]) -> DateProposal:
    """Propose the format that reads every day that any format reads, if no other reads them too.

    Formats that read the same days with the same results are interchangeable.
    """
    cells_by_day = {split_timestamp(cell)[0]: cell for cell in cells}
    readings = {
        date_format: {text: day for text in cells_by_day if (day := parse_day(text, date_format))}
        for date_format in ImportDateFormat
    }
    readable_days = set[str]().union(*readings.values())
    complete_formats = [key for key, days in readings.items() if days.keys() == readable_days]
    is_certain = bool(complete_formats) and all(
        readings[date_format] == readings[complete_formats[0]] for date_format in complete_formats
    )

    example = max(cells_by_day, key=lambda text: rank_example(text, readings.values()), default="")
    distinct_readings: dict[ImportDateFormat, Readings] = {}
    for date_format, days in readings.items():
        if days and days not in distinct_readings.values():
            distinct_readings[date_format] = days
    options = [
        ImportDateOption(
            format=date_format,
            example=build_excerpt(cells_by_day.get(example, "")),
            reading=days.get(example),
        )
        for date_format, days in distinct_readings.items()
    ]
    return DateProposal(complete_formats[0] if is_certain else None, options)


def rank_example(day_text: str, all_readings: Iterable[Readings]) -> int:
    """The best example is the one with the most different readings."""
    return len({readings[day_text] for readings in all_readings if day_text in readings})
