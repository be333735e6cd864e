"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Both extensions are trusted, so the database's owner may create them.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # A generated column needs an immutable function, which `unaccent` is not declared to be.
    op.execute(
        "CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE"
        " RETURN lower(unaccent('unaccent'::regdictionary, normalize($1, NFKC)))"
    )
    op.create_table(
        "retired_apple_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retired_apple_grants")),
    )
    op.create_table(
        "sign_in_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_requests")),
    )
    op.create_index(op.f("ix_sign_in_requests_email"), "sign_in_requests", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 30", name=op.f("ck_users_display_name_length")
        ),
        sa.CheckConstraint(
            "num_nonnulls(email, apple_subject) >= 1", name=op.f("ck_users_has_identity")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_users_apple_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "nests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("owned_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("metadata_revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(owner_id IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_nests_has_owner")
        ),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 40", name=op.f("ck_nests_name_length")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_nests_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_nests")),
    )
    op.create_index(op.f("ix_nests_owner_id"), "nests", ["owner_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "guest_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("tracker_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "cardinality(tracker_ids) >= 1", name=op.f("ck_guest_links_has_trackers")
        ),
        sa.CheckConstraint(
            "char_length(guest_name) BETWEEN 1 AND 30",
            name=op.f("ck_guest_links_guest_name_length"),
        ),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_guest_links_nest_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_links")),
    )
    op.create_index(op.f("ix_guest_links_nest_id"), "guest_links", ["nest_id"], unique=False)
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("settings", postgresql.JSONB(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "running",
                "failed",
                "completed",
                "undone",
                name="importstate",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("written_count", sa.Integer(), nullable=False),
        sa.Column("duplicate_count", sa.Integer(), nullable=False),
        sa.Column("problem_count", sa.Integer(), nullable=False),
        sa.Column("created_tracker_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_subject_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(content IS NULL) = (state IN ('completed', 'undone'))",
            name=op.f("ck_imports_content_until_completed"),
        ),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_imports_nest_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
    )
    op.create_index(op.f("ix_imports_nest_id"), "imports", ["nest_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("char_length(code) = 8", name=op.f("ck_invites_code_length")),
        sa.CheckConstraint(
            "used_at IS NULL OR revoked_at IS NULL", name=op.f("ck_invites_single_outcome")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_invites_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_invites_nest_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("fk_invites_used_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invites")),
    )
    op.create_index(op.f("ix_invites_nest_id"), "invites", ["nest_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_memberships_nest_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("nest_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "routines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tracker_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cardinality(tracker_ids) >= 1", name=op.f("ck_routines_has_trackers")),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 40", name=op.f("ck_routines_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_routines_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_routines_nest_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routines")),
    )
    op.create_index(op.f("ix_routines_nest_id"), "routines", ["nest_id"], unique=False)
    op.create_table(
        "subjects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "person",
                "pet",
                "plant",
                "thing",
                name="subjecttype",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 40", name=op.f("ck_subjects_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_subjects_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_subjects_nest_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subjects")),
        sa.UniqueConstraint("nest_id", "id", name=op.f("uq_subjects_nest_id_id")),
    )
    op.create_table(
        "trackers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "completion",
                "number",
                "text",
                "yesno",
                name="trackerkind",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column(
            "color",
            sa.Enum(
                "#C0362C",
                "#B24A0B",
                "#8F6200",
                "#587310",
                "#1E7A43",
                "#0B766E",
                "#0E7194",
                "#2563C9",
                "#5850CF",
                "#8B3FC0",
                "#BD2F76",
                "#825B42",
                name="trackercolor",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("min_interval_minutes", sa.Integer(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "unit IS NULL OR kind = 'number'", name=op.f("ck_trackers_unit_only_for_number")
        ),
        sa.CheckConstraint(
            "char_length(icon) BETWEEN 1 AND 40", name=op.f("ck_trackers_icon_length")
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 40", name=op.f("ck_trackers_name_length")
        ),
        sa.CheckConstraint(
            "char_length(unit) BETWEEN 1 AND 12", name=op.f("ck_trackers_unit_length")
        ),
        sa.CheckConstraint(
            "min_interval_minutes BETWEEN 1 AND 43200", name=op.f("ck_trackers_min_interval_range")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_trackers_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["nest_id", "subject_id"],
            ["subjects.nest_id", "subjects.id"],
            name=op.f("fk_trackers_nest_id_subject_id"),
        ),
        sa.ForeignKeyConstraint(
            ["nest_id"], ["nests.id"], name=op.f("fk_trackers_nest_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trackers")),
        sa.UniqueConstraint("nest_id", "id", "kind", name=op.f("uq_trackers_nest_id_id_kind")),
    )
    op.create_index(op.f("ix_trackers_subject_id"), "trackers", ["subject_id"], unique=False)
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("tracker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "completion",
                "number",
                "text",
                "yesno",
                name="trackerkind",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("author_user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_link_id", sa.Uuid(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("value_number", sa.Numeric(precision=9, scale=2, asdecimal=False), nullable=True),
        sa.Column("value_text", sa.Text(), nullable=True),
        sa.Column("value_bool", sa.Boolean(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("routine_run_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(author_name || ' ' || coalesce(value_text, '') || ' ' || coalesce(note, ''))"
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "deleted_at IS NOT NULL OR ((value_number IS NOT NULL) = (kind = 'number') AND (value_text IS NOT NULL) = (kind = 'text') AND (value_bool IS NOT NULL) = (kind = 'yesno'))",
            name=op.f("ck_entries_value_matches_kind"),
        ),
        sa.CheckConstraint(
            "abs(value_number) <= 1000000", name=op.f("ck_entries_value_number_range")
        ),
        sa.CheckConstraint(
            "author_user_id IS NULL OR guest_link_id IS NULL", name=op.f("ck_entries_single_author")
        ),
        sa.CheckConstraint(
            "char_length(note) BETWEEN 1 AND 1000", name=op.f("ck_entries_note_length")
        ),
        sa.CheckConstraint(
            "char_length(value_text) BETWEEN 1 AND 500", name=op.f("ck_entries_value_text_length")
        ),
        sa.CheckConstraint(
            "deleted_at IS NULL OR num_nonnulls(value_number, value_text, value_bool, note) = 0",
            name=op.f("ck_entries_tombstone_is_empty"),
        ),
        sa.ForeignKeyConstraint(
            ["author_user_id"], ["users.id"], name=op.f("fk_entries_author_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["guest_link_id"], ["guest_links.id"], name=op.f("fk_entries_guest_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["nest_id", "tracker_id", "kind"],
            ["trackers.nest_id", "trackers.id", "trackers.kind"],
            name=op.f("fk_entries_nest_id_tracker_id_kind"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["import_id"], ["imports.id"], name=op.f("fk_entries_import_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entries")),
        sa.UniqueConstraint("nest_id", "revision", name=op.f("uq_entries_nest_id_revision")),
    )
    op.create_index(
        op.f("ix_entries_author_user_id_nest_id"),
        "entries",
        ["author_user_id", "nest_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_entries_guest_link_id"),
        "entries",
        ["guest_link_id"],
        unique=False,
        postgresql_where=sa.text("guest_link_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_entries_nest_id_occurred_at_id"),
        "entries",
        ["nest_id", "occurred_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_entries_tracker_id_occurred_at_id"),
        "entries",
        ["tracker_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_entries_import_id"),
        "entries",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_entries_search_text"),
        "entries",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nest_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tracker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "time",
                "weekdays",
                "overdue",
                name="remindermode",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("time", sa.Text(), nullable=True),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("overdue_hours", sa.Integer(), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(time IS NULL) = (mode = 'overdue') AND (weekdays IS NOT NULL) = (mode = 'weekdays') AND (overdue_hours IS NOT NULL) = (mode = 'overdue')",
            name=op.f("ck_reminders_fields_match_mode"),
        ),
        sa.CheckConstraint(
            "cardinality(weekdays) >= 1 AND weekdays <@ '{0,1,2,3,4,5,6}'",
            name=op.f("ck_reminders_weekdays_range"),
        ),
        sa.CheckConstraint(
            "time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'", name=op.f("ck_reminders_time_format")
        ),
        sa.CheckConstraint(
            "overdue_hours BETWEEN 1 AND 720", name=op.f("ck_reminders_overdue_hours_range")
        ),
        sa.ForeignKeyConstraint(
            ["nest_id", "user_id"],
            ["memberships.nest_id", "memberships.user_id"],
            name=op.f("fk_reminders_nest_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tracker_id"],
            ["trackers.id"],
            name=op.f("fk_reminders_tracker_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_tracker_id"), "reminders", ["tracker_id"], unique=False)
    op.create_index(
        op.f("ix_reminders_user_id_nest_id"), "reminders", ["user_id", "nest_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "least(width, height) >= 1 AND greatest(width, height) <= 2048",
            name=op.f("ck_photos_dimensions"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(entry_id, subject_id, user_id) <= 1", name=op.f("ck_photos_single_owner")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_photos_entry_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["subjects.id"], name=op.f("fk_photos_subject_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("subject_id", name=op.f("uq_photos_subject_id")),
        sa.UniqueConstraint("user_id", name=op.f("uq_photos_user_id")),
    )
    op.create_index(op.f("ix_photos_entry_id"), "photos", ["entry_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_entry_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_reminders_user_id_nest_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_tracker_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_entries_tracker_id_occurred_at_id"), table_name="entries")
    op.drop_index(
        op.f("ix_entries_nest_id_occurred_at_id"),
        table_name="entries",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_entries_guest_link_id"),
        table_name="entries",
        postgresql_where=sa.text("guest_link_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_entries_author_user_id_nest_id"), table_name="entries")
    op.drop_table("entries")
    op.drop_table("imports")
    op.drop_index(op.f("ix_trackers_subject_id"), table_name="trackers")
    op.drop_table("trackers")
    op.drop_table("subjects")
    op.drop_index(op.f("ix_routines_nest_id"), table_name="routines")
    op.drop_table("routines")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_invites_nest_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_guest_links_nest_id"), table_name="guest_links")
    op.drop_table("guest_links")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_nests_owner_id"), table_name="nests")
    op.drop_table("nests")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_requests_email"), table_name="sign_in_requests")
    op.drop_table("sign_in_requests")
    op.drop_table("retired_apple_grants")
    op.execute("DROP FUNCTION fold_text")
