"""What each kind of caller may do with each API operation."""

from typing import NamedTuple

import pytest
from flask_openapi3 import APIBlueprint

from tests.support.api_client import ApiClient, get_outcomes
from tests.support.factories import expire_pro, remove_member
from tests.support.operations import REQUEST_BUILDERS, create_household, create_unique_user

OK = "accepted"
NO_SESSION = "unauthorized"
HIDDEN = "not_found"
REMOVED = "membership_removed"
FORBIDDEN = "forbidden"
READ_ONLY = "nest_read_only"


class Outcomes(NamedTuple):
    no_token: str
    guest: str
    non_member: str
    removed_member: str
    member: str
    owner: str
    lapsed_owner: str


ANYONE = Outcomes(OK, OK, OK, OK, OK, OK, OK)
ANY_USER = Outcomes(NO_SESSION, NO_SESSION, OK, OK, OK, OK, OK)
MEMBER = Outcomes(NO_SESSION, NO_SESSION, HIDDEN, REMOVED, OK, OK, OK)
MEMBER_WRITE = MEMBER._replace(lapsed_owner=READ_ONLY)
OWNER = MEMBER._replace(member=FORBIDDEN)
OWNER_WRITE = OWNER._replace(lapsed_owner=READ_ONLY)
# The owner is the creator of every row in the household.
OWNER_OR_CREATOR_WRITE = OWNER_WRITE
# The token in the path is the credential, so the caller's session makes no difference.
GUEST = ANYONE._replace(lapsed_owner="guest_link_inactive")

PERMISSIONS = {
    "getHealth": ANYONE,
    "requestMagicLink": ANYONE,
    "verifySignIn": ANYONE,
    "deleteSession": ANY_USER,
    "deleteAllSessions": ANY_USER,
    "getUser": ANY_USER,
    "updateUser": ANY_USER,
    "deleteUser": ANY_USER._replace(
        owner="owner_must_transfer", lapsed_owner="owner_must_transfer"
    ),
    "getSubscription": ANY_USER,
    "listTimezones": ANY_USER,
    "listNests": ANY_USER,
    "createNest": ANY_USER._replace(lapsed_owner="pro_required"),
    "getNestSnapshot": MEMBER,
    "updateNest": OWNER_WRITE,
    "deleteNest": OWNER,
    "transferNest": OWNER,
    "removeMember": OWNER,
    "createInvite": OWNER_WRITE,
    "listInvites": OWNER,
    "revokeInvite": OWNER,
    "acceptInvite": ANY_USER,
    "createSubject": MEMBER_WRITE,
    "updateSubject": MEMBER_WRITE,
    "deleteSubject": OWNER_OR_CREATOR_WRITE,
    "createTracker": MEMBER_WRITE,
    "updateTracker": MEMBER_WRITE,
    "reorderTrackers": MEMBER_WRITE,
    "createEntries": MEMBER_WRITE,
    "editEntry": OWNER_OR_CREATOR_WRITE,
    "deleteEntry": OWNER_OR_CREATOR_WRITE,
    "listEntryChanges": MEMBER,
    "getHistoryPage": MEMBER,
    "createRoutine": MEMBER_WRITE,
    "updateRoutine": MEMBER_WRITE,
    "deleteRoutine": OWNER_OR_CREATOR_WRITE,
    "listReminders": ANY_USER,
    "saveReminder": MEMBER,
    "deleteReminder": ANY_USER,
    "signInWithApple": ANYONE,
    "addEntryPhoto": OWNER_OR_CREATOR_WRITE,
    "removeEntryPhoto": OWNER_OR_CREATOR_WRITE,
    "setSubjectPhoto": MEMBER_WRITE,
    "removeSubjectPhoto": MEMBER_WRITE,
    "setAvatar": ANY_USER,
    "removeAvatar": ANY_USER,
    "redirectToPhoto": MEMBER,
    "getSignedPhoto": ANYONE,
    "createGuestLink": OWNER._replace(lapsed_owner="pro_required"),
    "listGuestLinks": OWNER,
    "revokeGuestLink": OWNER,
    "getGuestView": GUEST,
    "createGuestEntries": GUEST,
    "createImport": OWNER_WRITE,
    "listImports": OWNER,
    "getImport": OWNER,
    "previewImport": OWNER,
    "confirmImport": OWNER_WRITE,
    "undoImport": OWNER_WRITE,
}

# Routes outside the API. Each takes no session and is tested beside its blueprint.
PUBLIC_ENDPOINTS = {
    "static",
    "app_links.get_android_association",
    "app_links.get_apple_association",
    "auth_pages.show_sign_in_page",
    "guest_pages.show_guest_page",
    "guest_pages.submit_guest_entry",
    "invite_pages.show_join_page",
    "page_assets.get_font",
}


def get_outcome(response):
    if response.status_code >= 400:
        return response.json["code"]
    if response.is_json and "results" in response.json:
        return get_outcomes(response)[0]
    return OK


def create_guest(app, household):
    """Return a client that presents an active guest link's token as its bearer token."""
    guest = ApiClient(app)
    guest.headers = {"Authorization": f"Bearer {household.create_guest_link()['token']}"}
    return guest


def send_as_lapsed_owner(app, build_request):
    household = create_household(app)
    request = build_request(household)
    expire_pro(household.owner)
    return request.send(household.owner)


@pytest.mark.parametrize("operation_id", PERMISSIONS)
def test_operation_allows_only_expected_callers(app, operation_id):
    build_request = REQUEST_BUILDERS[operation_id]
    household = create_household(app)
    removed_member = household.create_member()
    remove_member(household.owner, household.nest, removed_member)
    callers = [
        ApiClient(app),
        create_guest(app, household),
        create_unique_user(app),
        removed_member,
        household.member,
        household.owner,
    ]

    responses = [build_request(household).send(caller) for caller in callers]
    responses.append(send_as_lapsed_owner(app, build_request))

    assert Outcomes(*map(get_outcome, responses)) == PERMISSIONS[operation_id]


def test_table_covers_every_operation(app):
    path_items = app.api_doc["paths"].values()

    assert {item[method]["operationId"] for item in path_items for method in item} == set(
        PERMISSIONS
    )


def test_every_route_outside_api_is_listed_as_public(app):
    other_endpoints = {
        endpoint
        for endpoint in app.view_functions
        if not isinstance(app.blueprints.get(endpoint.partition(".")[0]), APIBlueprint)
    }

    assert other_endpoints == PUBLIC_ENDPOINTS
