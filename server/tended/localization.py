"""The language of pages and mail. Catalogs are compiled in memory, so there is no build step."""

from contextlib import suppress
from datetime import datetime, timedelta
from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import Locale, UnknownLocaleError, dates, numbers
from babel.messages import mofile, pofile
from flask import Flask, g, request

from tended.clock import get_current_time

SOURCE_LANGUAGE = "en"
LANGUAGES = (SOURCE_LANGUAGE, "de", "es")
CATALOG_DIRECTORY = Path(__file__).parent / "translations"


def enable_localization(app: Flask) -> None:
    app.jinja_env.add_extension("jinja2.ext.i18n")
    app.jinja_env.install_gettext_callables(gettext, ngettext, newstyle=True)  # type: ignore[attr-defined]  # The extension adds it.
    app.add_template_global(get_locale)
    for function in (format_age, format_day_and_time, format_interval, format_number, format_zone):
        app.add_template_filter(function)


def get_locale() -> Locale:
    """Return what `set_language` chose, or else the request's locale."""
    if "locale" not in g:
        g.locale = negotiate_locale()
    locale: Locale = g.locale
    return locale


def set_language(language: str) -> None:
    g.locale = Locale(language)


def negotiate_locale() -> Locale:
    """Keep the region, which decides the clock format and the decimal separator."""
    for tag, quality in request.accept_languages:
        language = tag.partition("-")[0].lower()
        if language in LANGUAGES and quality > 0:
            with suppress(UnknownLocaleError, ValueError):
                return Locale.parse(tag, sep="-")
            return Locale(language)
    return Locale(SOURCE_LANGUAGE)


@cache
def load_translations(language: str) -> NullTranslations:
    if language == SOURCE_LANGUAGE:
        return NullTranslations()
    compiled_catalog = BytesIO()
    with (CATALOG_DIRECTORY / f"{language}.po").open("rb") as file:
        mofile.write_mo(compiled_catalog, pofile.read_po(file))
    return GNUTranslations(BytesIO(compiled_catalog.getvalue()))


def gettext(message: str) -> str:
    return load_translations(get_locale().language).gettext(message)


def ngettext(singular: str, plural: str, count: int) -> str:
    return load_translations(get_locale().language).ngettext(singular, plural, count)


def format_number(number: float) -> str:
    return numbers.format_decimal(number, locale=get_locale())


def format_age(moment: datetime) -> str:
    """Round down, as the app does."""
    minute_count = (get_current_time() - moment) // timedelta(minutes=1)
    if minute_count < 1:
        return gettext("just now")
    if minute_count < 60:
        return gettext("%(minutes)s min ago") % {"minutes": minute_count}
    return gettext("%(hours)s h ago") % {"hours": minute_count // 60}


def format_interval(minute_count: int) -> str:
    hour_count, minutes = divmod(minute_count, 60)
    days, hours = divmod(hour_count, 24)
    parts = {
        ngettext("%(count)s day", "%(count)s days", days): days,
        gettext("%(count)s h"): hours,
        gettext("%(count)s min"): minutes,
    }
    return " ".join(message % {"count": count} for message, count in parts.items() if count)


def format_day_and_time(moment: datetime, timezone: str) -> str:
    zone, locale = ZoneInfo(timezone), get_locale()
    moment = moment.astimezone(zone)
    day_offset = (moment.date() - get_current_time().astimezone(zone).date()).days
    day_names = {-1: gettext("yesterday"), 0: gettext("today"), 1: gettext("tomorrow")}
    day = day_names.get(day_offset) or dates.format_skeleton("MMMEd", moment, locale=locale)
    return f"{day}, {dates.format_time(moment, 'short', locale=locale)}"


def format_zone(timezone: str) -> str:
    return dates.get_timezone_name(ZoneInfo(timezone), locale=get_locale())
