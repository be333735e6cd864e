from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.nests.schemas import NestPath
from tended.trackers import schemas, service

api = create_api_blueprint("trackers")


@api.post("/trackers", responses={201: schemas.Tracker})
def create_tracker(body: schemas.NewTracker) -> tuple[schemas.Tracker, int]:
    return schemas.Tracker.model_validate(service.create_tracker(get_user_id(), body)), 201


@api.patch("/trackers/<trackerId>", responses={200: schemas.Tracker})
def update_tracker(path: schemas.TrackerPath, body: schemas.TrackerEdit) -> schemas.Tracker:
    tracker = service.update_tracker(get_user_id(), path.tracker_id, body)
    return schemas.Tracker.model_validate(tracker)


@api.put("/nests/<nestId>/tracker-order", responses={204: None})
def reorder_trackers(path: NestPath, body: schemas.TrackerOrder) -> EmptyResponse:
    """Order the listed trackers first. The others follow in their current order."""
    service.reorder_trackers(get_user_id(), path.nest_id, body.tracker_ids)
    return NO_CONTENT
