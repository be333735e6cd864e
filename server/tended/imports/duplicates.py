"""Recognizes the entries that a nest already has, so that a repeated import adds nothing."""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import select

from tended.database import db
from tended.entries.models import Entry
from tended.imports.records import Record
from tended.imports.targets import Target
from tended.imports.values import Value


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
    def __init__(self, nest_id: UUID) -> None:
        self.ids = set[UUID]()
        self.counts = Counter[tuple[UUID, int, Value]]()
        statement = select(
            Entry.id,
            Entry.deleted_at,
            Entry.tracker_id,
            Entry.occurred_at,
            Entry.value_number,
            Entry.value_text,
            Entry.value_bool,
        ).filter_by(nest_id=nest_id)
        rows = db.session.connection().execute(statement)
        for entry_id, deleted_at, tracker_id, occurred_at, *values in rows:
            self.ids.add(entry_id)
            if deleted_at is None:
                self.counts[tracker_id, get_epoch_seconds(occurred_at), Value(*values)] += 1

    def claim_duplicate(self, entry: PlannedEntry) -> bool:
        """A stored entry stands for one planned entry, so a file may hold two equal rows."""
        for target in entry.targets:
            key = target.tracker.id, get_epoch_seconds(entry.record.occurred_at), entry.value
            if self.counts.get(key):
                self.counts[key] -= 1
                return True
        return entry.id in self.ids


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
