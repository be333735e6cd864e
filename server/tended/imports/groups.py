"""Groups records by tracker and subject."""

from collections import Counter, defaultdict
from collections.abc import Callable

from tended.imports.names import join_label, split_label
from tended.imports.records import Record
from tended.imports.targets import Target, TargetDirectory
from tended.imports.values import infer_exact_kind, infer_kind
from tended.trackers.models import TrackerKind


def group_records(records: list[Record], get_key: Callable[[str], str]) -> list[list[Record]]:
    """Records without a value form their own group, since only a completion can hold them."""
    groups = defaultdict(list)
    for record in records:
        key = get_key(record.tracker_label), get_key(record.subject_name), bool(record.value_cell)
        groups[key].append(record)
    return [groups[key] for key in sorted(groups)]


def resolve_targets(
    directory: TargetDirectory, group: list[Record], *, is_exact: bool, has_subjects: bool
) -> list[Target]:
    """Return the nest's trackers that the group matches, or a new one. The first takes entries."""
    label = Counter(record.tracker_label for record in group).most_common(1)[0][0]
    subject_name = Counter(record.subject_name for record in group).most_common(1)[0][0]
    subject_filter = subject_name if has_subjects else None
    cells = [record.value_cell for record in group]
    name, label_unit = split_label(label)
    if is_exact:
        kind, full_label = infer_exact_kind(cells, label_unit), label
    else:
        kind, unit = infer_kind(cells, label_unit)
        full_label = join_label(name, unit) if unit else label
    return (
        directory.find_targets(full_label, subject_filter, kind)
        or (directory.find_targets(label, subject_filter, TrackerKind.TEXT) if cells[0] else [])
        or [directory.create_target(full_label, subject_filter, kind)]
    )
