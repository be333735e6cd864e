"""The time zones that the app's picker offers, named from Babel's CLDR data."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel import Locale, dates
from babel.core import get_global

from tended.localization import SOURCE_LANGUAGE
from tended.nests.schemas import TimezoneList, TimezoneOption

UTC_OPTION = TimezoneOption(name="UTC", aliases=["Etc/UTC"], city="UTC", country="", keywords="GMT")


@cache
def list_timezones(language: str) -> TimezoneList:
    options = [
        build_option(name, country_code, language)
        for name, country_code in read_country_codes_by_timezone().items()
    ]
    return TimezoneList(timezones=[*options, UTC_OPTION])


def read_country_codes_by_timezone() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {name: country_code for country_code, _coordinates, name, *_comments in rows}


def build_option(name: str, country_code: str, language: str) -> TimezoneOption:
    labels = get_labels(name, country_code, language)
    city, country, _zone_name = labels
    all_labels = {*labels, *get_labels(name, country_code, SOURCE_LANGUAGE)}
    return TimezoneOption(
        name=name,
        aliases=[alias for alias, target in get_global("zone_aliases").items() if target == name],
        city=city,
        country=country,
        keywords=" ".join(sorted(all_labels - {city, country})),
    )


def get_labels(name: str, country_code: str, language: str) -> tuple[str, str, str]:
    """Return the city, the country and the zone's long name, such as `Pacific Time`."""
    zone, locale = ZoneInfo(name), Locale(language)
    return (
        dates.get_timezone_location(zone, locale, return_city=True),
        locale.territories.get(country_code, country_code),
        dates.get_timezone_name(zone, locale=locale),
    )
