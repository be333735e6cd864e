from flask import render_template

from tended.api import create_page_blueprint

pages = create_page_blueprint("auth_pages")


@pages.get("/sign-in/<token>")
def show_sign_in_page(token: str) -> str:
    """Hand the token to the app. Mail scanners open links, so this consumes nothing."""
    return render_template("sign_in.html", token=token)
