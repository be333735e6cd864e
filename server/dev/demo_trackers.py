"""What the demo household tracks, and when."""

from collections.abc import Sequence
from dataclasses import dataclass

from tended.subjects.models import SubjectType
from tended.trackers.models import TrackerColor, TrackerKind

DEMO_SUBJECTS = {"Biscuit": SubjectType.PET, "Ivy": SubjectType.PERSON, "Fern": SubjectType.PLANT}


@dataclass(frozen=True)
class DemoTracker:
    name: str
    subject_name: str | None
    kind: TrackerKind
    color: TrackerColor
    icon: str
    hours_of_day: Sequence[float]
    interval_days: int = 1
    values: Sequence[float | str | bool] = ()
    notes: Sequence[str] = ()
    unit: str | None = None
    pinned: bool = False
    min_interval_minutes: int | None = None


DEMO_TRACKERS = [
    DemoTracker(
        "Feed", "Biscuit", TrackerKind.COMPLETION, TrackerColor.ORANGE, "bone", [7, 18],
        notes=["Left half the bowl", "Opened a new bag"], pinned=True, min_interval_minutes=240,
    ),
    DemoTracker(
        "Walk", "Biscuit", TrackerKind.NUMBER, TrackerColor.GREEN, "footprints", [7.75, 17],
        values=[15, 20, 25, 30, 30, 35, 45], notes=["Met Luna at the park", "Muddy paws"],
        unit="min", pinned=True,
    ),
    DemoTracker(
        "Medicine", "Biscuit", TrackerKind.COMPLETION, TrackerColor.RED, "pill", [8.5],
        notes=["Hidden in cheese"], pinned=True, min_interval_minutes=1200,
    ),
    DemoTracker(
        "Bottle", "Ivy", TrackerKind.NUMBER, TrackerColor.BLUE, "milk",
        [2.5, 6.5, 10, 13.5, 16.5, 20], values=[90, 110, 120, 120, 130, 150, 160],
        notes=["Fell asleep halfway", "Very hungry"], unit="ml", pinned=True,
    ),
    DemoTracker(
        "Slept well", "Ivy", TrackerKind.YESNO, TrackerColor.INDIGO, "moon", [6.75],
        values=[True, True, False], notes=["Teething, we think"],
    ),
    DemoTracker(
        "New food", "Ivy", TrackerKind.TEXT, TrackerColor.PINK, "apple", [12], interval_days=4,
        values=["Mashed banana", "Sweet potato", "Pear", "Avocado", "Oat porridge", "Carrot"],
        notes=["Loved it", "Not convinced"],
    ),
    DemoTracker(
        "Water", "Fern", TrackerKind.COMPLETION, TrackerColor.TEAL, "droplets", [9.5],
        interval_days=3, notes=["Misted the leaves too"],
    ),
    DemoTracker(
        "Bins out", None, TrackerKind.COMPLETION, TrackerColor.BROWN, "trash-2", [21],
        interval_days=7,
    ),
]  # fmt: skip
