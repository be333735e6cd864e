from datetime import timedelta

import click
from flask.cli import AppGroup
from sqlalchemy import Text, cast, or_, select

from tended.clock import get_current_time
from tended.database import db
from tended.schemas import format_timestamp
from tended.subscriptions.service import set_pro_expiry
from tended.users.models import User

MAX_GRANT_DAYS = 36_500

commands = AppGroup("subscriptions", help="Grant and revoke Pro.")


@commands.command("grant")
@click.argument("account")
@click.option("--days", type=click.IntRange(1, MAX_GRANT_DAYS), default=365, show_default=True)
def grant_pro(account: str, days: int) -> None:
    """Make ACCOUNT (an e-mail address or a user id) Pro for DAYS from now."""
    expires_at = get_current_time() + timedelta(days=days)
    set_pro_expiry(get_user(account).id, expires_at)
    click.echo(f"{account} is Pro until {format_timestamp(expires_at)}")


@commands.command("revoke")
@click.argument("account")
def revoke_pro(account: str) -> None:
    """End Pro for ACCOUNT (an e-mail address or a user id) now."""
    set_pro_expiry(get_user(account).id, None)
    click.echo(f"{account} is not Pro")


def get_user(account: str) -> User:
    key = account.strip().lower()
    user = db.session.scalar(select(User).where(or_(User.email == key, cast(User.id, Text) == key)))
    if user is None:
        raise click.ClickException(f"No user has the e-mail address or id {account!r}")
    return user
