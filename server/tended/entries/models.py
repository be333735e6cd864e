from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tended import limits
from tended.database import Model, build_length_constraint
from tended.guests.models import GuestLink
from tended.imports.models import Import
from tended.trackers.models import TrackerKind

SEARCH_TEXT_SQL = "fold_text(coalesce(value_text || ' ' || note, value_text, note))"


class Entry(Model):
    """A deleted entry stays as a tombstone without values, note or photos."""

    __tablename__ = "entries"
    __table_args__ = (
        # `kind` is a copy that this key keeps equal to the tracker's, so that a CHECK can use it.
        ForeignKeyConstraint(
            ["nest_id", "tracker_id", "kind"],
            ["trackers.nest_id", "trackers.id", "trackers.kind"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        CheckConstraint(
            "deleted_at IS NOT NULL OR ("
            "(value_number IS NOT NULL) = (kind = 'number')"
            " AND (value_text IS NOT NULL) = (kind = 'text')"
            " AND (value_bool IS NOT NULL) = (kind = 'yesno'))",
            name="value_matches_kind",
        ),
        CheckConstraint(
            "deleted_at IS NULL OR num_nonnulls(value_number, value_text, value_bool, note) = 0",
            name="tombstone_is_empty",
        ),
        CheckConstraint(
            f"abs(value_number) <= {limits.VALUE_NUMBER_MAX_MAGNITUDE}", name="value_number_range"
        ),
        CheckConstraint("author_user_id IS NULL OR guest_link_id IS NULL", name="single_author"),
        build_length_constraint("value_text", limits.VALUE_TEXT_MAX_LENGTH),
        build_length_constraint("note", limits.NOTE_MAX_LENGTH),
        UniqueConstraint("nest_id", "revision"),
        Index(None, "nest_id", "occurred_at", "id", postgresql_where=text("deleted_at IS NULL")),
        Index(None, "tracker_id", "occurred_at", "id"),
        Index(None, "author_user_id", "nest_id"),
        Index(None, "guest_link_id", postgresql_where=text("guest_link_id IS NOT NULL")),
        Index(None, "import_id", postgresql_where=text("import_id IS NOT NULL")),
        Index(None, "nest_id", "author_name"),
        Index(
            None,
            "search_trigrams",
            postgresql_using="gin",
            postgresql_where=text("search_trigrams IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID]
    tracker_id: Mapped[UUID]
    kind: Mapped[TrackerKind]
    occurred_at: Mapped[datetime]
    logged_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    author_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    guest_link_id: Mapped[UUID | None] = mapped_column(ForeignKey(GuestLink.id))
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey(Import.id))
    author_name: Mapped[str]
    value_number: Mapped[float | None] = mapped_column(Numeric(9, 2, asdecimal=False))
    value_text: Mapped[str | None]
    value_bool: Mapped[bool | None]
    note: Mapped[str | None]
    routine_run_id: Mapped[UUID | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    search_text: Mapped[str | None] = mapped_column(Computed(SEARCH_TEXT_SQL), deferred=True)
    search_trigrams: Mapped[str | None] = mapped_column(
        TSVECTOR, Computed(f"list_trigrams({SEARCH_TEXT_SQL})"), deferred=True
    )
