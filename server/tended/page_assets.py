"""The app's typeface and icons for the web pages, served from installed packages."""

from datetime import timedelta

import fontpkg
from flask import Blueprint, Response, send_file
from lucide import IconDoesNotExist
from lucide.jinja import lucide

FALLBACK_ICON = "circle-check"
FONT_CACHE_DURATION = timedelta(days=365)

blueprint = Blueprint("page_assets", __name__)


@blueprint.get("/fonts/montserrat.ttf")
def get_font() -> Response:
    max_age = int(FONT_CACHE_DURATION.total_seconds())
    return send_file(fontpkg.path("Montserrat"), mimetype="font/ttf", max_age=max_age)


@blueprint.app_template_global()
def render_icon(name: str) -> str:
    """Fall back as the app does for a name that a newer version of it may have stored."""
    try:
        return lucide(name, aria_hidden="true")
    except IconDoesNotExist:
        return render_icon(FALLBACK_ICON)
