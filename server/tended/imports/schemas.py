from datetime import date
from enum import StrEnum
from uuid import UUID

from flask_openapi3 import FileStorage
from pydantic import Field

from tended import limits
from tended.imports.models import ImportState
from tended.schemas import ApiModel, QueryModel, Timestamp
from tended.trackers.models import TrackerColor, TrackerKind
from tended.trackers.schemas import TrackerName


class ImportColumnRole(StrEnum):
    DATE = "date"
    TIME = "time"
    TRACKER = "tracker"
    SUBJECT = "subject"
    VALUE = "value"
    UNIT = "unit"
    NOTE = "note"
    AUTHOR = "author"
    IGNORE = "ignore"


class ImportDateFormat(StrEnum):
    YEAR_MONTH_DAY = "year_month_day"
    MONTH_DAY_YEAR = "month_day_year"
    DAY_MONTH_YEAR = "day_month_year"
    SPREADSHEET_SERIAL = "spreadsheet_serial"


class ImportDecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class ImportBlocker(StrEnum):
    """What the owner must settle before the import can be confirmed."""

    DATE_COLUMN_MISSING = "date_column_missing"
    TRACKER_MISSING = "tracker_missing"
    ROLE_REPEATED = "role_repeated"
    DATE_FORMAT_AMBIGUOUS = "date_format_ambiguous"
    DECIMAL_SEPARATOR_AMBIGUOUS = "decimal_separator_ambiguous"
    TOO_MANY_ENTRIES = "too_many_entries"
    TOO_MANY_TRACKERS = "too_many_trackers"
    TOO_MANY_SUBJECTS = "too_many_subjects"


class ImportProblemCode(StrEnum):
    TOO_MANY_CELLS = "too_many_cells"
    DATE_MISSING = "date_missing"
    DATE_UNREADABLE = "date_unreadable"
    DATE_IN_FUTURE = "date_in_future"
    TRACKER_MISSING = "tracker_missing"
    NAME_TOO_LONG = "name_too_long"
    VALUE_MISSING = "value_missing"
    NOT_A_NUMBER = "not_a_number"
    NUMBER_OUT_OF_RANGE = "number_out_of_range"
    TOO_MANY_DECIMALS = "too_many_decimals"
    NOT_YES_OR_NO = "not_yes_or_no"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_CHARACTER = "invalid_character"


class ImportPath(ApiModel):
    import_id: UUID


class ImportUpload(QueryModel):
    id: UUID
    file: FileStorage


class ImportSettings(ApiModel):
    """The owner's choices. The server proposes a value for each one that is absent or null."""

    header_row: int | None = Field(None, strict=True, ge=0, description="0 if there is none.")
    column_roles: list[ImportColumnRole] | None = Field(None, max_length=limits.IMPORT_MAX_COLUMNS)
    date_format: ImportDateFormat | None = None
    decimal_separator: ImportDecimalSeparator | None = None
    tracker_name: TrackerName | None = Field(
        None, description="The tracker of every row, if no column has the role `tracker`."
    )


class ImportRow(ApiModel):
    number: int
    cells: list[str]


class ImportColumn(ApiModel):
    name: str
    role: ImportColumnRole
    examples: list[str]


class ImportDateOption(ApiModel):
    format: ImportDateFormat
    example: str = Field(description="A cell of the file.")
    reading: date | None = Field(description="The day that `example` means in this format.")


class ImportTracker(ApiModel):
    name: str
    subject_name: str | None
    kind: TrackerKind
    unit: str | None
    color: TrackerColor
    icon: str
    is_new: bool
    entry_count: int


class ImportSampleEntry(ApiModel):
    tracker_index: int
    occurred_at: Timestamp
    author_name: str
    value_number: float | None
    value_text: str | None
    value_bool: bool | None
    note: str | None


class ImportProblem(ApiModel):
    row_number: int
    code: ImportProblemCode
    text: str = Field(description="The start of the cell at fault.")


class ImportPreview(ApiModel):
    header_row: int
    top_rows: list[ImportRow]
    columns: list[ImportColumn]
    date_format: ImportDateFormat | None
    date_options: list[ImportDateOption]
    decimal_separator: ImportDecimalSeparator | None
    ambiguous_number: str | None = Field(description="A cell whose value the separator decides.")
    blockers: list[ImportBlocker]
    row_count: int
    entry_count: int = Field(description="The entries that confirming adds.")
    duplicate_count: int = Field(description="The entries that the nest already has.")
    problem_count: int
    trackers: list[ImportTracker]
    new_subject_names: list[str]
    sample_entries: list[ImportSampleEntry]
    problems: list[ImportProblem] = Field(description="The first 100, by row.")


class Import(ApiModel):
    id: UUID
    nest_id: UUID
    file_name: str
    state: ImportState
    entry_count: int
    written_count: int = Field(description="Rises to `entryCount` while the state is `running`.")
    duplicate_count: int
    problem_count: int
    created_tracker_ids: list[UUID]
    created_at: Timestamp


class ImportList(ApiModel):
    imports: list[Import]
