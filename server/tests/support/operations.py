"""A valid request for every API operation, for the permission test and the route benchmark."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from tended.mail import mail
from tests.support import factories, uploads
from tests.support.api_client import ApiClient
from tests.support.apple_server import APPLE_SERVER
from tests.support.factories import create_id


class Request(NamedTuple):
    method: str
    path: str
    json: dict | None = None
    data: dict | None = None

    def send(self, client):
        return client.request(self.method, self.path, self.json, data=self.data, buffered=True)


@dataclass
class Household:
    """A Pro owner's second nest, which a lapse makes read-only. The owner creates all its rows."""

    owner: ApiClient
    member: ApiClient
    nest: dict
    tracker: dict

    @property
    def nest_path(self):
        return f"/nests/{self.nest['id']}"

    def create_member(self):
        return factories.add_member(self.owner, self.nest, create_unique_user(self.owner.app))

    def create_invite_path(self):
        return f"/invites/{factories.create_invite(self.owner, self.nest)['code']}"

    def create_subject_path(self):
        return f"/subjects/{factories.create_subject(self.owner, self.nest)['id']}"

    def create_routine_path(self):
        return f"/routines/{factories.create_routine(self.owner, self.nest, [self.tracker])['id']}"

    def create_reminder_path(self):
        return f"/reminders/{factories.create_reminder(self.owner, self.tracker)['id']}"

    def create_entry_path(self):
        return f"/entries/{factories.create_entry(self.owner, self.tracker)['id']}"

    def create_photo(self):
        return uploads.create_photo(self.owner, factories.create_entry(self.owner, self.tracker))

    def create_guest_link(self):
        return factories.create_guest_link(self.owner, self.nest, [self.tracker])

    def create_draft_path(self):
        return uploads.create_draft_path(self.owner, self.nest)


def create_unique_user(app):
    return factories.create_user(app, create_id()[:8])


def create_household(app):
    owner = create_unique_user(app)
    factories.grant_pro(owner)
    factories.create_nest(owner)
    nest = factories.create_nest(owner, name="Cabin")
    member = factories.add_member(owner, nest, create_unique_user(app))
    return Household(owner, member, nest, factories.create_tracker(owner, nest))


def build_magic_link_request(_household):
    return Request("POST", "/auth/magic-link", {"email": f"{create_id()}@example.com"})


def build_verify_request(household):
    with mail.record_messages() as messages:
        build_magic_link_request(household).send(household.owner)
    token = re.search(r"/sign-in/(\S+)", messages[0].body)[1]
    return Request("POST", "/auth/verify", {"token": token})


def build_photo_removal_request(household):
    photo = household.create_photo()
    return Request("DELETE", f"/entries/{photo['entry']['id']}/photos/{photo['id']}")


REQUEST_BUILDERS = {
    "signInWithApple": lambda _: Request("POST", "/auth/apple", APPLE_SERVER.authorize()),
    "getHealth": lambda _: Request("GET", "/health"),
    "requestMagicLink": build_magic_link_request,
    "verifySignIn": build_verify_request,
    "deleteSession": lambda _: Request("DELETE", "/auth/session"),
    "deleteAllSessions": lambda _: Request("DELETE", "/auth/sessions"),
    "getUser": lambda _: Request("GET", "/me"),
    "updateUser": lambda _: Request("PATCH", "/me", {"displayName": create_id()[:8]}),
    "deleteUser": lambda _: Request("DELETE", "/me"),
    "getSubscription": lambda _: Request("GET", "/me/subscription"),
    "listTimezones": lambda _: Request("GET", "/timezones"),
    "listNests": lambda _: Request("GET", "/nests"),
    "createNest": lambda _: Request("POST", "/nests", factories.build_nest()),
    "getNestSnapshot": lambda home: Request("GET", home.nest_path),
    "updateNest": lambda home: Request("PATCH", home.nest_path, {"name": "Flat"}),
    "deleteNest": lambda home: Request("DELETE", home.nest_path),
    "transferNest": lambda home: Request(
        "POST", f"{home.nest_path}/transfer", {"userId": home.member.user_id}
    ),
    "removeMember": lambda home: Request(
        "DELETE", f"{home.nest_path}/members/{home.create_member().user_id}"
    ),
    "createInvite": lambda home: Request("POST", "/invites", {"nestId": home.nest["id"]}),
    "listInvites": lambda home: Request("GET", f"{home.nest_path}/invites"),
    "revokeInvite": lambda home: Request("DELETE", home.create_invite_path()),
    "acceptInvite": lambda home: Request("POST", f"{home.create_invite_path()}/accept"),
    "createSubject": lambda home: Request("POST", "/subjects", factories.build_subject(home.nest)),
    "updateSubject": lambda home: Request("PATCH", home.create_subject_path(), {"name": "Rex"}),
    "deleteSubject": lambda home: Request("DELETE", home.create_subject_path()),
    "createTracker": lambda home: Request("POST", "/trackers", factories.build_tracker(home.nest)),
    "updateTracker": lambda home: Request(
        "PATCH", f"/trackers/{home.tracker['id']}", {"name": "Dinner"}
    ),
    "reorderTrackers": lambda home: Request(
        "PUT", f"{home.nest_path}/tracker-order", {"trackerIds": [home.tracker["id"]]}
    ),
    "createEntries": lambda home: Request(
        "POST", "/entries", {"entries": [factories.build_entry(home.tracker)]}
    ),
    "editEntry": lambda home: Request(
        "PATCH", home.create_entry_path(), {"updatedAt": "2026-03-10T09:00:00Z", "note": "Edited"}
    ),
    "deleteEntry": lambda home: Request("DELETE", home.create_entry_path()),
    "listEntryChanges": lambda home: Request("GET", f"{home.nest_path}/entries"),
    "getHistoryPage": lambda home: Request("GET", f"{home.nest_path}/history"),
    "createRoutine": lambda home: Request(
        "POST", "/routines", factories.build_routine(home.nest, [home.tracker])
    ),
    "updateRoutine": lambda home: Request("PATCH", home.create_routine_path(), {"name": "Evening"}),
    "deleteRoutine": lambda home: Request("DELETE", home.create_routine_path()),
    "listReminders": lambda _: Request("GET", "/reminders"),
    "saveReminder": lambda home: Request(
        "PUT", f"/reminders/{create_id()}", factories.build_reminder(home.tracker)
    ),
    "deleteReminder": lambda home: Request("DELETE", home.create_reminder_path()),
    "addEntryPhoto": lambda home: Request(
        "POST", f"{home.create_entry_path()}/photos", data=uploads.build_upload()
    ),
    "removeEntryPhoto": build_photo_removal_request,
    "setSubjectPhoto": lambda home: Request(
        "PUT", f"{home.create_subject_path()}/photo", data=uploads.build_upload()
    ),
    "removeSubjectPhoto": lambda home: Request("DELETE", f"{home.create_subject_path()}/photo"),
    "setAvatar": lambda _: Request("PUT", "/me/avatar", data=uploads.build_upload()),
    "removeAvatar": lambda _: Request("DELETE", "/me/avatar"),
    "redirectToPhoto": lambda home: Request("GET", f"/photos/{home.create_photo()['id']}"),
    "getSignedPhoto": lambda home: Request("GET", home.create_photo()["url"]),
    "createGuestLink": lambda home: Request(
        "POST", "/guest-links", factories.build_guest_link(home.nest, [home.tracker])
    ),
    "listGuestLinks": lambda home: Request("GET", f"{home.nest_path}/guest-links"),
    "revokeGuestLink": lambda home: Request(
        "DELETE", f"/guest-links/{home.create_guest_link()['id']}"
    ),
    "getGuestView": lambda home: Request("GET", f"/guest/{home.create_guest_link()['token']}"),
    "createGuestEntries": lambda home: Request(
        "POST",
        f"/guest/{home.create_guest_link()['token']}/entries",
        {"entries": [factories.build_entry(home.tracker)]},
    ),
    "createImport": lambda home: Request(
        "POST", f"{home.nest_path}/imports", data=uploads.build_upload(uploads.ONE_ROW_CSV)
    ),
    "listImports": lambda home: Request("GET", f"{home.nest_path}/imports"),
    "getImport": lambda home: Request("GET", home.create_draft_path()),
    "previewImport": lambda home: Request("POST", f"{home.create_draft_path()}/preview", {}),
    "confirmImport": lambda home: Request("POST", f"{home.create_draft_path()}/confirm", {}),
    "undoImport": lambda home: Request(
        "POST", f"/imports/{uploads.import_csv(home.owner, home.nest)['id']}/undo"
    ),
}
