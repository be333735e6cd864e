from datetime import timedelta

import pytest

from tended.auth.models import Session, SignInRequest
from tended.database import count_rows
from tended.invites.models import Invite
from tended.jobs import TASK_INTERVALS
from tended.pruning import prune_expired_rows
from tests.support.factories import create_invite


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInRequest, timedelta(minutes=14), 1),
        (SignInRequest, timedelta(minutes=16), 0),
        (Invite, timedelta(days=36), 1),
        (Invite, timedelta(days=38), 0),
        (Session, timedelta(days=179), 1),
        (Session, timedelta(days=181), 0),
    ],
)
def test_prune_deletes_only_rows_past_retention(
    app, owner, nest, time_machine, model, age, expected_count
):
    owner.post("/auth/magic-link", {"email": "kim@example.com"})
    create_invite(owner, nest)
    time_machine.shift(age)

    prune_expired_rows()

    with app.app_context():
        assert count_rows(model) == expected_count


def test_every_scheduled_task_is_registered(app):
    celery_app = app.extensions["celery"]
    celery_app.loader.import_default_modules()

    assert set(TASK_INTERVALS) <= set(celery_app.tasks)
