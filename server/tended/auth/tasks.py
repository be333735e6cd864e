from uuid import UUID

from celery import shared_task
from flask import current_app, render_template
from flask_mail import Message
from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.exc import OperationalError

from tended import limits
from tended.auth.models import SignInRequest
from tended.auth.tokens import build_sign_in_code, build_sign_in_token
from tended.clock import get_current_time
from tended.codes import format_code
from tended.database import db
from tended.localization import gettext, set_language
from tended.mail import MailError, send_mail


@shared_task(autoretry_for=(MailError, OperationalError), retry_backoff=True, max_retries=5)
def send_sign_in_mail(request_id: str) -> None:
    """Send the mail unless it is sent, expired or being sent. Only the id crosses the broker."""
    statement = select(SignInRequest).where(SignInRequest.id == UUID(request_id), is_mail_due())
    sign_in_request = db.session.scalar(statement.with_for_update(skip_locked=True))
    if sign_in_request is not None:
        send_mail(build_sign_in_message(sign_in_request))
        sign_in_request.mailed_at = get_current_time()
        db.session.commit()


@shared_task
def send_overdue_sign_in_mails() -> None:
    """Queue again what a killed worker, a broker outage or a long SMTP outage left unsent."""
    for request_id in db.session.scalars(select(SignInRequest.id).where(is_mail_due())).all():
        send_sign_in_mail.delay(str(request_id))


def is_mail_due() -> ColumnElement[bool]:
    return and_(SignInRequest.mailed_at.is_(None), SignInRequest.expires_at > get_current_time())


def build_sign_in_message(sign_in_request: SignInRequest) -> Message:
    set_language(sign_in_request.language)
    token = build_sign_in_token(sign_in_request.id)
    context = {
        "link": f"{current_app.config['PUBLIC_URL']}/sign-in/{token}",
        "code": format_code(build_sign_in_code(sign_in_request.id)),
        "lifetime_minutes": limits.SIGN_IN_LIFETIME_MINUTES,
    }
    return Message(
        subject=gettext("Sign in to Tended"),
        recipients=[sign_in_request.email],
        body=render_template("mail/sign_in.txt", **context),
        html=render_template("mail/sign_in.html", **context),
    )
