"""Finds the tracker that a group of records belongs to, or describes a new one."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from tended import limits
from tended.database import db
from tended.entries.rules import UNSTORABLE_CHARACTER
from tended.imports.names import fold_keyword, fold_name, join_label, split_label
from tended.imports.problems import CellError
from tended.imports.schemas import ImportProblemCode as Code
from tended.subjects.models import Subject, SubjectType
from tended.trackers.models import Tracker, TrackerColor, TrackerKind

# The presets are in hue order. Every fifth one visits all 12, with neighbors far apart.
COLOR_STRIDE = 5
DEFAULT_ICON = "circle-check"
ICON_KEYWORDS = {
    "moon": ("sleep", "nap", "schlaf", "sueno", "siesta"),
    "milk": ("bottle", "milk", "formula", "nurs", "flasche", "milch", "stillen", "biberon"),
    "utensils": ("feed", "food", "meal", "solid", "futter", "essen", "comida"),
    "footprints": ("walk", "gassi", "spazier", "paseo"),
    "pill": ("medic", "pill", "vitamin", "tablet", "medik"),
    "scale": ("weight", "gewicht", "peso"),
    "droplets": ("water", "wasser", "giessen", "regar", "riego"),
    "baby": ("diaper", "nappy", "windel", "panal"),
    "stethoscope": ("doctor", "arzt"),
    "thermometer": ("temperatur", "fever", "fieber", "fiebre"),
}


@dataclass(frozen=True, eq=False)
class Target:
    """The rows of a new tracker or subject are not in the session until the import is written."""

    tracker: Tracker
    subject: Subject | None
    is_new: bool

    @property
    def subject_name(self) -> str:
        return self.subject.name if self.subject else ""


class TargetDirectory:
    def __init__(self, nest_id: UUID, *, is_exact: bool) -> None:
        self.nest_id = nest_id
        self.get_key = str if is_exact else fold_name
        subjects = db.session.scalars(select(Subject).filter_by(nest_id=nest_id)).all()
        self.subjects = {
            self.get_key(subject.name): subject
            for subject in sorted(subjects, key=lambda subject: not subject.archived)
        }
        self.new_subjects: list[Subject] = []
        self.targets_by_name: dict[str, list[Target]] = defaultdict(list)
        trackers = db.session.execute(
            select(Tracker, Subject)
            .outerjoin_from(Tracker, Subject)
            .where(Tracker.nest_id == nest_id)
            .order_by(Tracker.archived, Tracker.sort_order)
        ).all()
        self.stored_tracker_count = len(trackers)
        self.new_tracker_count = 0
        for tracker, subject in trackers:
            self.add_target(Target(tracker, subject, is_new=False))

    def find_targets(self, label: str, subject_name: str | None, kind: TrackerKind) -> list[Target]:
        """Match `Name (unit)` or the bare name. `subject_name` is None if the file names none."""
        targets = [
            target
            for target in self.targets_by_name[self.get_key(label)]
            if target.tracker.kind == kind
        ]
        matches = [
            target
            for target in targets
            if self.get_key(target.subject_name) == self.get_key(subject_name or "")
        ]
        return matches or (targets if subject_name is None and len(targets) == 1 else [])

    def create_target(self, label: str, subject_name: str | None, kind: TrackerKind) -> Target:
        name, unit = split_label(label) if kind == TrackerKind.NUMBER else (label, None)
        if UNSTORABLE_CHARACTER.search(label):
            raise CellError(Code.INVALID_CHARACTER, label)
        if not name.strip():
            raise CellError(Code.TRACKER_MISSING)
        if len(name) > limits.TRACKER_NAME_MAX_LENGTH:
            raise CellError(Code.NAME_TOO_LONG, name)
        subject = self.get_or_create_subject(subject_name) if subject_name else None
        tracker = Tracker(
            id=uuid4(),
            nest_id=self.nest_id,
            subject_id=subject.id if subject else None,
            name=name,
            kind=kind,
            unit=unit,
            color=choose_color(self.stored_tracker_count + self.new_tracker_count),
            icon=choose_icon(name),
        )
        self.new_tracker_count += 1
        return self.add_target(Target(tracker, subject, is_new=True))

    def add_target(self, target: Target) -> Target:
        labels = target.tracker.name, join_label(target.tracker.name, target.tracker.unit)
        # A file's own `Bottle` and `Bottle (min)` are two trackers.
        for key in {self.get_key(label) for label in (labels[1:] if target.is_new else labels)}:
            self.targets_by_name[key].append(target)
        return target

    def get_or_create_subject(self, name: str) -> Subject:
        if self.get_key(name) not in self.subjects:
            subject = Subject(id=uuid4(), nest_id=self.nest_id, name=name, type=SubjectType.THING)
            self.subjects[self.get_key(name)] = subject
            self.new_subjects.append(subject)
        return self.subjects[self.get_key(name)]


def choose_color(tracker_index: int) -> TrackerColor:
    colors = list(TrackerColor)
    return colors[tracker_index * COLOR_STRIDE % len(colors)]


def choose_icon(tracker_name: str) -> str:
    words = [fold_keyword(word) for word in tracker_name.split()]
    for icon, keywords in ICON_KEYWORDS.items():
        if any(word.startswith(keywords) for word in words):
            return icon
    return DEFAULT_ICON
