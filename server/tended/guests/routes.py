from tended.api import (
    NO_CONTENT,
    EmptyResponse,
    add_private_headers,
    create_api_blueprint,
    create_public_api_blueprint,
)
from tended.auth.sessions import get_user_id
from tended.entries.schemas import EntryBatch, EntryBatchResults
from tended.guests import links, schemas, visits
from tended.guests.rate_limits import limit_guest_requests, limit_guest_writes
from tended.nests.schemas import NestPath

api = create_api_blueprint("guest_links")
public_api = create_public_api_blueprint("guests")
public_api.after_request(add_private_headers)


@api.post("/guest-links", responses={201: schemas.GuestLink})
def create_guest_link(body: schemas.NewGuestLink) -> tuple[schemas.GuestLink, int]:
    return schemas.GuestLink.model_validate(links.create_guest_link(get_user_id(), body)), 201


@api.get("/nests/<nestId>/guest-links", responses={200: schemas.GuestLinkList})
def list_guest_links(path: NestPath) -> schemas.GuestLinkList:
    """List active, expired and revoked links, newest first."""
    guest_links = links.list_guest_links(get_user_id(), path.nest_id)
    return schemas.GuestLinkList.model_validate({"guest_links": guest_links})


@api.delete("/guest-links/<guestLinkId>", responses={204: None})
def revoke_guest_link(path: schemas.GuestLinkPath) -> EmptyResponse:
    links.revoke_guest_link(get_user_id(), path.guest_link_id)
    return NO_CONTENT


@public_api.get("/guest/<token>", responses={200: schemas.GuestView})
@limit_guest_requests
def get_guest_view(path: schemas.GuestPath) -> schemas.GuestView:
    """Return the allowed trackers and their last 24 hours, or 410 if the link is inactive."""
    return visits.get_guest_view(path.token)


@public_api.post("/guest/<token>/entries", responses={200: EntryBatchResults})
@limit_guest_requests
@limit_guest_writes
def create_guest_entries(path: schemas.GuestPath, body: EntryBatch) -> EntryBatchResults:
    """Create entries under the guest's name. A repeated id returns the stored entry."""
    return visits.create_guest_entries(path.token, body.entries)
