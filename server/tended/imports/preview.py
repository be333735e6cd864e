from heapq import nlargest, nsmallest

from tended.imports import schemas
from tended.imports.plan import Plan
from tended.imports.problems import build_excerpt

EXAMPLE_COUNT = 3
SAMPLE_ENTRY_COUNT = 5
LISTED_PROBLEM_COUNT = 100


def build_preview(plan: Plan, default_author_name: str) -> schemas.ImportPreview:
    targets = [target for target, _ in plan.entry_counts.most_common()]
    newest_entries = nlargest(
        SAMPLE_ENTRY_COUNT, plan.entries, key=lambda entry: entry.record.occurred_at
    )
    return schemas.ImportPreview(
        header_row=plan.layout.header.number,
        top_rows=[
            schemas.ImportRow(number=row.number, cells=list(map(build_excerpt, row.cells)))
            for row in plan.layout.top_rows
        ],
        columns=[
            schemas.ImportColumn(
                name=build_excerpt(column.name),
                role=column.role,
                examples=[*dict.fromkeys(map(build_excerpt, column.sample_cells))][:EXAMPLE_COUNT],
            )
            for column in plan.layout.columns
        ],
        date_format=plan.dates.date_format,
        date_options=plan.dates.options,
        decimal_separator=plan.numbers.separator,
        ambiguous_number=plan.numbers.ambiguous_cell,
        blockers=plan.blockers,
        row_count=len(plan.layout.data_rows),
        entry_count=len(plan.entries),
        duplicate_count=plan.duplicate_count,
        problem_count=len(plan.problems),
        trackers=[
            schemas.ImportTracker(
                name=target.tracker.name,
                subject_name=target.subject_name or None,
                kind=target.tracker.kind,
                unit=target.tracker.unit,
                color=target.tracker.color,
                icon=target.tracker.icon,
                is_new=target.is_new,
                entry_count=plan.entry_counts[target],
            )
            for target in targets
        ],
        new_subject_names=[subject.name for subject in plan.new_subjects],
        sample_entries=[
            schemas.ImportSampleEntry(
                tracker_index=targets.index(entry.target),
                **entry.build_content(default_author_name),
            )
            for entry in newest_entries
        ],
        problems=nsmallest(
            LISTED_PROBLEM_COUNT, plan.problems, key=lambda problem: problem.row_number
        ),
    )
