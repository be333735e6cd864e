"""Text search over entries. The SQL function `fold_text` removes case and accents."""

import re
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

from tended.database import db
from tended.entries.models import Entry
from tended.subjects.models import Subject
from tended.trackers.models import Tracker

TRACKER_SEARCH_TEXT = func.fold_text(func.concat_ws(" ", Tracker.name, Subject.name))


def build_search_conditions(nest_id: UUID, search: str) -> Iterator[ColumnElement[bool]]:
    """Require each word in the entry's own text, or in its tracker's or subject's name.

    The trackers are matched first, so that the planner sees constants and can choose between
    the trigram index for a rare word and the history's own order for a common one.
    """
    folded_search = db.session.scalars(select(func.fold_text(search))).one()
    trackers = db.session.execute(
        select(Tracker.id, TRACKER_SEARCH_TEXT)
        .outerjoin_from(Tracker, Subject)
        .where(Tracker.nest_id == nest_id)
    ).all()
    for word in set(folded_search.split()):
        escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
        in_entry = Entry.search_text.like(f"%{escaped_word}%")
        tracker_ids = [tracker_id for tracker_id, text in trackers if word in text]
        yield or_(in_entry, Entry.tracker_id.in_(tracker_ids)) if tracker_ids else in_entry
