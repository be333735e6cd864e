from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tended.clock import get_current_time
from tended.database import Model


class ImportState(StrEnum):
    DRAFT = "draft"
    RUNNING = "running"
    FAILED = "failed"
    COMPLETED = "completed"
    UNDONE = "undone"


UNFINISHED_STATES = (ImportState.DRAFT, ImportState.FAILED)


class Import(Model):
    """One uploaded CSV file. Its content is kept only until its entries are stored."""

    __tablename__ = "imports"
    __table_args__ = (
        CheckConstraint(
            "(content IS NULL) = (state IN ('completed', 'undone'))", name="content_until_completed"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nest_id: Mapped[UUID] = mapped_column(ForeignKey("nests.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    settings: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    state: Mapped[ImportState] = mapped_column(default=ImportState.DRAFT)
    entry_count: Mapped[int] = mapped_column(default=0)
    written_count: Mapped[int] = mapped_column(default=0)
    duplicate_count: Mapped[int] = mapped_column(default=0)
    problem_count: Mapped[int] = mapped_column(default=0)
    created_tracker_ids: Mapped[list[UUID]] = mapped_column(default=list)
    created_subject_ids: Mapped[list[UUID]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    confirmed_at: Mapped[datetime | None]
