import secrets
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from dev.demo_trackers import DEMO_SUBJECTS, DEMO_TRACKERS, DemoTracker
from tended.auth.schemas import Session
from tended.auth.sessions import create_session
from tended.clock import get_current_time
from tended.entries.creation import Author, create_entries
from tended.entries.rules import VALUE_FIELDS_BY_KIND
from tended.entries.schemas import NewEntry
from tended.invites.service import accept_invite, create_invite
from tended.nests.schemas import NewNest
from tended.nests.service import create_nest
from tended.schemas import ApiModel
from tended.subjects.schemas import NewSubject
from tended.subjects.service import create_subject
from tended.trackers.schemas import NewTracker
from tended.trackers.service import create_tracker
from tended.users.models import User
from tended.users.service import get_or_create_user, rename_user

DAY_COUNT = 90
TIMEZONE = ZoneInfo("America/New_York")
TIME_DEVIATION_HOURS = 0.35
NOTE_PROBABILITY = 0.08
SKIP_PROBABILITY = 0.04
OWNER_SHARE = 0.57


class DemoHousehold(ApiModel):
    owner: Session
    member: Session
    nest_id: UUID


def create_demo_household() -> DemoHousehold:
    owner, member = create_demo_user("Alex"), create_demo_user("Sam")
    nest = create_nest(owner.id, NewNest(id=uuid4(), name="Maple Street", timezone=TIMEZONE.key))
    accept_invite(member.id, create_invite(owner.id, nest.id).code)
    subject_ids: dict[str | None, UUID] = {
        name: create_subject(
            owner.id, NewSubject(id=uuid4(), nest_id=nest.id, type=subject_type, name=name)
        ).id
        for name, subject_type in DEMO_SUBJECTS.items()
    }

    random = Random(0)
    entries_by_user: dict[User, list[NewEntry]] = {owner: [], member: []}
    for demo_tracker in DEMO_TRACKERS:
        subject_id = subject_ids.get(demo_tracker.subject_name)
        new_tracker = NewTracker.model_validate(
            {**vars(demo_tracker), "id": uuid4(), "nest_id": nest.id, "subject_id": subject_id}
        )
        create_tracker(owner.id, new_tracker)
        for entry in generate_entries(demo_tracker, new_tracker.id, random):
            entries_by_user[owner if random.random() < OWNER_SHARE else member].append(entry)
    for user, entries in entries_by_user.items():
        create_entries(Author(user_id=user.id), entries)
    return DemoHousehold(
        owner=create_session(owner), member=create_session(member), nest_id=nest.id
    )


def create_demo_user(display_name: str) -> User:
    user = get_or_create_user(f"{display_name.lower()}.{secrets.token_hex(3)}@example.com")
    return rename_user(user.id, display_name)


def generate_entries(tracker: DemoTracker, tracker_id: UUID, random: Random) -> Iterator[NewEntry]:
    now = get_current_time()
    midnight = datetime.combine(now.astimezone(TIMEZONE), time.min, TIMEZONE)
    for days_ago in range(tracker.interval_days // 2, DAY_COUNT, tracker.interval_days):
        for usual_hour in tracker.hours_of_day:
            hour = random.gauss(usual_hour, TIME_DEVIATION_HOURS)
            occurred_at = midnight + timedelta(days=-days_ago, hours=hour)
            entry = NewEntry(
                id=uuid4(), tracker_id=tracker_id, occurred_at=occurred_at, logged_at=occurred_at
            )
            if tracker.values:
                setattr(entry, VALUE_FIELDS_BY_KIND[tracker.kind], random.choice(tracker.values))
            if tracker.notes and random.random() < NOTE_PROBABILITY:
                entry.note = random.choice(tracker.notes)
            if random.random() > SKIP_PROBABILITY and occurred_at < now:
                yield entry
