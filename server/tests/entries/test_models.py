import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tended.database import db
from tended.entries.models import Entry
from tended.trackers.models import Tracker
from tests.support.factories import START_TIME, create_entry, create_tracker


@pytest.mark.parametrize(
    ("statement", "constraint_name"),
    [
        (update(Entry).values(value_number=None), "value_matches_kind"),
        (update(Entry).values(value_bool=True), "value_matches_kind"),
        (update(Tracker).values(kind="text"), "value_matches_kind"),
        (update(Entry).values(value_number=1_000_001), "value_number_range"),
        (update(Entry).values(value_number=float("nan")), "value_number_range"),
        (update(Entry).values(note="x" * 1001), "note_length"),
        (update(Entry).values(deleted_at=START_TIME), "tombstone_is_empty"),
    ],
)
def test_database_refuses_invalid_entry(app, owner, nest, statement, constraint_name):
    create_entry(owner, create_tracker(owner, nest, kind="number"), valueNumber=1)

    with app.app_context(), pytest.raises(IntegrityError, match=constraint_name):
        db.session.execute(statement)
