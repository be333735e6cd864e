"""The guest page. Every state has the link's own path, and works without JavaScript."""

from uuid import UUID

from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from tended.api import create_page_blueprint
from tended.clock import get_current_time
from tended.entries.schemas import RejectedEntry
from tended.errors import ErrorCode, RequestError, handle_error, raise_validation_error
from tended.guests import visits
from tended.guests.forms import MINUTES_AGO_CHOICES, EntryForm, find_conflicting_entry
from tended.guests.rate_limits import limit_guest_requests, limit_guest_writes
from tended.guests.schemas import GuestEntry, GuestTracker, GuestView
from tended.users.names import translate_author_name

LISTED_ENTRY_COUNT = 30

pages = create_page_blueprint("guest_pages")


@pages.get("/visit/<token>")
@limit_guest_requests
def show_guest_page(token: str) -> str:
    view = visits.get_guest_view(token)
    if tracker := find_tracker(view, request.args.get("tracker", type=UUID)):
        return render_form(view, tracker, EntryForm(tracker_id=tracker.id), errors={})
    logged_id = request.args.get("logged", type=UUID)
    return render_template(
        "visit/overview.html",
        view=view,
        token=token,
        now=get_current_time(),
        trackers_by_id={tracker.id: tracker for tracker in view.trackers},
        latest_entries={entry.tracker_id: entry for entry in reversed(view.entries)},
        listed_entries=view.entries if "all" in request.args else view.entries[:LISTED_ENTRY_COUNT],
        logged_entry=next((entry for entry in view.entries if entry.id == logged_id), None),
    )


@pages.post("/visit/<token>")
@limit_guest_requests
@limit_guest_writes
def submit_guest_entry(token: str) -> ResponseReturnValue:
    view = visits.get_guest_view(token)
    try:
        form = EntryForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        raise_validation_error(error)
    tracker = find_tracker(view, form.tracker_id)
    if tracker is None:
        return render_template("visit/tracker_unavailable.html", form=form), 404
    if errors := form.collect_errors(tracker.kind):
        return render_form(view, tracker, form, errors), 422

    new_entry = form.build_entry(tracker.kind)
    conflict = find_conflicting_entry(new_entry, tracker, view.entries)
    if conflict and not form.log_anyway:
        page = render_template("visit/duplicate.html", view=view, tracker=tracker, entry=conflict)
        return page, 409
    [result] = visits.create_guest_entries(token, [new_entry]).results
    if isinstance(result, RejectedEntry):
        raise RequestError(result.error.code, result.error.message)
    return redirect(url_for(".show_guest_page", token=token, logged=result.id), 303)


@pages.errorhandler(Exception)
def show_error_page(error: Exception) -> ResponseReturnValue:
    body, status_code = handle_error(error)
    if body["code"] in (ErrorCode.GUEST_LINK_INACTIVE, ErrorCode.NOT_FOUND):
        return render_template("visit/inactive.html"), status_code
    is_retryable = status_code == 429 or status_code >= 500
    return render_template("visit/error.html", is_retryable=is_retryable), status_code


@pages.app_template_filter()
def format_author(entry: GuestEntry) -> str:
    return translate_author_name(entry.author_name)


def find_tracker(view: GuestView, tracker_id: UUID | None) -> GuestTracker | None:
    return next((tracker for tracker in view.trackers if tracker.id == tracker_id), None)


def render_form(
    view: GuestView, tracker: GuestTracker, form: EntryForm, errors: dict[str, str]
) -> str:
    return render_template(
        "visit/form.html",
        view=view,
        tracker=tracker,
        latest_entry=next(
            (entry for entry in view.entries if entry.tracker_id == tracker.id), None
        ),
        form=form,
        errors=errors,
        minutes_ago_choices=MINUTES_AGO_CHOICES,
    )
