from flask import render_template

from tended.api import create_page_blueprint
from tended.codes import format_code, normalize_code

pages = create_page_blueprint("invite_pages")


@pages.get("/join/<code>")
def show_join_page(code: str) -> str:
    """Hand the code to the app. No look-up happens here, so the page cannot confirm a guess."""
    code = normalize_code(code)
    return render_template("join.html", code=code, formatted_code=format_code(code))
