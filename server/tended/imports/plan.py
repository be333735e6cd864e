"""Works out what an import would do, without writing. Preview and execution share it."""

from collections import Counter
from dataclasses import dataclass, field
from zoneinfo import ZoneInfo

from tended import limits
from tended.database import count_rows
from tended.imports import groups
from tended.imports.date_formats import DateProposal, propose_date_format
from tended.imports.duplicates import PlannedEntry, generate_entry_ids, list_new_entries
from tended.imports.layout import Layout, build_layout
from tended.imports.numbers import SeparatorProposal, propose_separator
from tended.imports.problems import CellError
from tended.imports.records import Record, RecordReader
from tended.imports.schemas import (
    ImportBlocker,
    ImportColumnRole,
    ImportDateFormat,
    ImportDecimalSeparator,
    ImportProblem,
    ImportSettings,
)
from tended.imports.targets import Target, TargetDirectory
from tended.imports.values import read_value
from tended.nests.models import Nest
from tended.subjects.models import Subject
from tended.trackers.models import Tracker, TrackerKind


@dataclass
class Plan:
    layout: Layout
    dates: DateProposal
    blockers: list[ImportBlocker]
    numbers: SeparatorProposal = field(default_factory=SeparatorProposal)
    entries: list[PlannedEntry] = field(default_factory=list)
    entry_counts: Counter[Target] = field(default_factory=Counter)
    new_subjects: list[Subject] = field(default_factory=list)
    duplicate_count: int = 0
    problems: list[ImportProblem] = field(default_factory=list)

    @property
    def new_trackers(self) -> list[Tracker]:
        return [target.tracker for target in self.entry_counts if target.is_new]


def build_plan(nest: Nest, content: bytes, settings: ImportSettings) -> Plan:
    plan = read_file(nest, content, settings)
    select_new_entries(plan, nest)
    return plan


def read_file(nest: Nest, content: bytes, settings: ImportSettings) -> Plan:
    """Plan an entry for every readable record. This depends on the nest's metadata only.

    Stop at the first step that has a blocker, since the later ones depend on its answer.
    """
    layout = build_layout(content, settings)
    date_index = layout.find_index(ImportColumnRole.DATE)
    dates = propose_date_format(row.get_cell(date_index) for row in layout.data_rows)
    date_format = settings.date_format or dates.date_format
    plan = Plan(layout, dates._replace(date_format=date_format), layout.list_blockers())
    if date_format is None:
        plan.blockers.append(ImportBlocker.DATE_FORMAT_AMBIGUOUS)
    elif not plan.blockers:
        records = read_records(plan, date_format, ZoneInfo(nest.timezone))
        if len(records) > limits.IMPORT_MAX_ROWS:
            plan.blockers.append(ImportBlocker.TOO_MANY_ENTRIES)
        elif records:
            plan_records(plan, nest, records, settings.decimal_separator)
    return plan


def read_records(plan: Plan, date_format: ImportDateFormat, zone: ZoneInfo) -> list[Record]:
    reader = RecordReader(plan.layout, date_format, zone)
    records: list[Record] = []
    for row in plan.layout.data_rows:
        try:
            records += reader.read_records(row)
        except CellError as error:
            plan.problems.append(error.build_problem(row.number))
        if len(records) > limits.IMPORT_MAX_ROWS:
            break
    return records


def plan_records(
    plan: Plan, nest: Nest, records: list[Record], chosen_separator: ImportDecimalSeparator | None
) -> None:
    is_exact = plan.layout.is_exact
    has_subjects = bool(plan.layout.list_columns(ImportColumnRole.SUBJECT))
    directory = TargetDirectory(nest.id, is_exact=is_exact)
    resolved_groups = []
    for group in groups.group_records(records, directory.get_key):
        try:
            targets = groups.resolve_targets(
                directory, group, is_exact=is_exact, has_subjects=has_subjects
            )
            resolved_groups.append((group, targets))
        except CellError as error:
            plan.problems += [error.build_problem(record.row_number) for record in group]
        if directory.new_tracker_count > limits.TRACKERS_PER_NEST:
            plan.blockers.append(ImportBlocker.TOO_MANY_TRACKERS)
            return

    numbers = propose_separator(
        record.value_cell
        for group, targets in resolved_groups
        if targets[0].tracker.kind == TrackerKind.NUMBER
        for record in group
    )
    separator = chosen_separator or numbers.separator
    plan.numbers = numbers._replace(separator=separator)
    if separator is None:
        plan.blockers.append(ImportBlocker.DECIMAL_SEPARATOR_AMBIGUOUS)
        return

    plan.new_subjects = directory.new_subjects
    for group, targets in resolved_groups:
        plan_entries(plan, group, targets, separator)


def plan_entries(
    plan: Plan, group: list[Record], targets: list[Target], separator: ImportDecimalSeparator
) -> None:
    tracker = targets[0].tracker
    kind, unit = tracker.kind, tracker.unit
    for record, entry_id in zip(group, generate_entry_ids(tracker.nest_id, group), strict=True):
        try:
            value = read_value(record.value_cell, kind, unit, separator)
            plan.entries.append(PlannedEntry(entry_id, targets, record, value))
        except CellError as error:
            plan.problems.append(error.build_problem(record.row_number))


def select_new_entries(plan: Plan, nest: Nest) -> None:
    """Drop the entries that the nest already has, and the trackers and subjects left unused."""
    if plan.blockers:
        return
    new_entries = list_new_entries(plan.entries)
    plan.duplicate_count = len(plan.entries) - len(new_entries)
    plan.entries = new_entries
    plan.entry_counts = Counter(entry.target for entry in new_entries)
    used_subjects = {target.subject for target in plan.entry_counts}
    plan.new_subjects = [subject for subject in plan.new_subjects if subject in used_subjects]
    plan.blockers += list_capacity_blockers(plan, nest)


def list_capacity_blockers(plan: Plan, nest: Nest) -> list[ImportBlocker]:
    blockers = []
    tracker_count = count_rows(Tracker, Tracker.nest_id == nest.id, ~Tracker.archived)
    if tracker_count + len(plan.new_trackers) > limits.TRACKERS_PER_NEST:
        blockers.append(ImportBlocker.TOO_MANY_TRACKERS)
    subject_count = count_rows(Subject, Subject.nest_id == nest.id, ~Subject.archived)
    if subject_count + len(plan.new_subjects) > limits.SUBJECTS_PER_NEST:
        blockers.append(ImportBlocker.TOO_MANY_SUBJECTS)
    return blockers
