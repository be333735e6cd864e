"""`build_*` returns a valid request body. `create_*` sends it and returns the response body."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from tended.auth.sessions import create_session
from tended.subscriptions.service import set_pro_expiry
from tended.users.service import get_or_create_user, rename_user
from tests.support.api_client import ApiClient, get_body

START_TIME = datetime(2026, 3, 10, 12, tzinfo=UTC)


def create_id():
    return str(uuid4())


def create_user(app, display_name):
    """Sign in as the user with this name, who is created if needed."""
    with app.app_context():
        user = get_or_create_user(f"{display_name.lower()}@example.com")
        session = create_session(rename_user(user.id, display_name))
    return ApiClient(app, session.model_dump(mode="json", by_alias=True))


def grant_pro(user, expires_at=START_TIME + timedelta(days=30)):
    with user.app.app_context():
        set_pro_expiry(UUID(user.user_id), expires_at)


def expire_pro(user):
    grant_pro(user, START_TIME - timedelta(seconds=1))


def build_nest(**fields):
    return {"id": create_id(), "name": "Home", "timezone": "America/New_York", **fields}


def create_nest(user, **fields):
    return get_body(user.post("/nests", build_nest(**fields)))


def get_snapshot(user, nest):
    return get_body(user.get(f"/nests/{nest['id']}"))


def create_invite(owner, nest):
    return get_body(owner.post("/invites", {"nestId": nest["id"]}))


def add_member(owner, nest, user):
    get_body(user.post(f"/invites/{create_invite(owner, nest)['code']}/accept"))
    return user


def remove_member(owner, nest, user):
    get_body(owner.delete(f"/nests/{nest['id']}/members/{user.user_id}"))


def build_subject(nest, **fields):
    return {"id": create_id(), "nestId": nest["id"], "type": "pet", "name": "Biscuit", **fields}


def create_subject(user, nest, **fields):
    return get_body(user.post("/subjects", build_subject(nest, **fields)))


def build_tracker(nest, **fields):
    return {
        "id": create_id(),
        "nestId": nest["id"],
        "name": "Feed",
        "kind": "completion",
        "color": "#B24A0B",
        "icon": "bone",
        **fields,
    }


def create_tracker(user, nest, **fields):
    return get_body(user.post("/trackers", build_tracker(nest, **fields)))


def build_routine(nest, trackers, **fields):
    return {
        "id": create_id(),
        "nestId": nest["id"],
        "name": "Morning",
        "trackerIds": [tracker["id"] for tracker in trackers],
        **fields,
    }


def create_routine(user, nest, trackers, **fields):
    return get_body(user.post("/routines", build_routine(nest, trackers, **fields)))


def build_reminder(tracker, **fields):
    return {"trackerId": tracker["id"], "mode": "time", "time": "09:00", **fields}


def create_reminder(user, tracker, **fields):
    return get_body(user.put(f"/reminders/{create_id()}", build_reminder(tracker, **fields)))


def build_entry(tracker, **fields):
    return {
        "id": create_id(),
        "trackerId": tracker["id"],
        "occurredAt": "2026-03-10T08:00:00.000Z",
        "loggedAt": "2026-03-10T08:00:00.000Z",
        **fields,
    }


def post_entries(user, *entries):
    return user.post("/entries", {"entries": list(entries)})


def create_entry(user, tracker, **fields):
    [result] = get_body(post_entries(user, build_entry(tracker, **fields)))["results"]
    assert result["status"] == "accepted", result
    return result["entry"]


def create_entries(user, tracker, entry_count):
    response = post_entries(user, *(build_entry(tracker) for _ in range(entry_count)))
    return [result["entry"] for result in get_body(response)["results"]]


def get_history(user, nest, **query):
    return get_body(user.get(f"/nests/{nest['id']}/history", query_string=query))["entries"]


def poll_changes(user, nest, cursor):
    return user.get(f"/nests/{nest['id']}/entries", query_string={"since": cursor})


def get_ids(rows):
    return [row["id"] for row in rows]


def build_guest_link(nest, trackers, **fields):
    return {
        "id": create_id(),
        "nestId": nest["id"],
        "guestName": "Maria",
        "trackerIds": get_ids(trackers),
        "expiresInDays": 1,
        **fields,
    }


def create_guest_link(owner, nest, trackers, **fields):
    return get_body(owner.post("/guest-links", build_guest_link(nest, trackers, **fields)))


def post_guest_entries(client, link, *entries):
    return client.post(f"/guest/{link['token']}/entries", {"entries": list(entries)})
