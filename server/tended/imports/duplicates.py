"""Recognizes the entries that a nest already has, so that a repeated import adds nothing."""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from tended.database import db
from tended.entries.models import Entry
from tended.imports.records import Record
from tended.imports.targets import Target
from tended.imports.values import Value

TIME_PRECISION = timedelta(seconds=1)


class PlannedEntry(NamedTuple):
    id: UUID
    targets: list[Target]
    """Every tracker that the record matches. Any of them may already have the entry."""
    record: Record
    value: Value

    @property
    def target(self) -> Target:
        return self.targets[0]

    def build_content(self, default_author_name: str) -> dict[str, Any]:
        return {
            "occurred_at": self.record.occurred_at,
            "author_name": self.record.author_name or default_author_name,
            "value_number": self.value.number,
            "value_text": self.value.text,
            "value_bool": self.value.boolean,
            "note": self.record.note or None,
        }


class StoredEntries:
    """The stored entries that `planned_entries`, of which there is at least one, could repeat."""

    def __init__(self, planned_entries: list[PlannedEntry]) -> None:
        planned_ids = literal([entry.id for entry in planned_entries], ARRAY(Uuid))
        self.ids = set(db.session.scalars(select(Entry.id).where(Entry.id == any_(planned_ids))))

        tracker_ids = {target.tracker.id for entry in planned_entries for target in entry.targets}
        times = [entry.record.occurred_at for entry in planned_entries]
        statement = select(
            Entry.tracker_id,
            Entry.occurred_at,
            Entry.value_number,
            Entry.value_text,
            Entry.value_bool,
        ).where(
            Entry.tracker_id.in_(tracker_ids),
            Entry.occurred_at.between(min(times) - TIME_PRECISION, max(times) + TIME_PRECISION),
            Entry.deleted_at.is_(None),
        )
        self.counts = Counter(
            (tracker_id, get_epoch_seconds(occurred_at), Value(*values))
            for tracker_id, occurred_at, *values in db.session.connection().execute(statement)
        )

    def claim_duplicate(self, entry: PlannedEntry) -> bool:
        """A stored entry stands for one planned entry, so a file may hold two equal rows."""
        for target in entry.targets:
            key = target.tracker.id, get_epoch_seconds(entry.record.occurred_at), entry.value
            if self.counts.get(key):
                self.counts[key] -= 1
                return True
        return entry.id in self.ids


def list_new_entries(planned_entries: list[PlannedEntry]) -> list[PlannedEntry]:
    if not planned_entries:
        return []
    stored_entries = StoredEntries(planned_entries)
    return [entry for entry in planned_entries if not stored_entries.claim_duplicate(entry)]


def get_epoch_seconds(moment: datetime) -> int:
    """Compare in whole seconds, the precision of an export."""
    return int(moment.timestamp())


def generate_entry_ids(nest_id: UUID, group: list[Record]) -> Iterator[UUID]:
    """Derive ids from the rows, so a repeat finds its entries even after edits and renames."""
    repeat_counts = Counter[tuple[datetime, str]]()
    namespace = uuid5(nest_id, repr((group[0].tracker_label, group[0].subject_name)))
    for record in group:
        key = record.occurred_at, record.value_cell
        repeat_counts[key] += 1
        yield uuid5(namespace, f"{key[0].timestamp()} {repeat_counts[key]} {record.value_cell}")
