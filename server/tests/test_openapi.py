"""Generated requests get no 5xx and no response that is off its schema."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import SERVER_DIRECTORY
from tended.rate_limits import limiter
from tests.support import factories
from tests.support.operations import create_household

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 8))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
schema.config.phases.update(phases=["fuzzing"])
schema.config.generation.update(database="none")


@pytest.fixture
def household(app, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    return create_household(app)


@pytest.fixture
def known_values(household):
    """Values that name stored rows, without which nearly every request would end at 404."""
    owner, nest, tracker = household.owner, household.nest, household.tracker
    return {
        "nestId": nest["id"],
        "userId": household.member.user_id,
        "trackerId": tracker["id"],
        "trackerIds": [tracker["id"]],
        "subjectId": factories.create_subject(owner, nest)["id"],
        "routineId": factories.create_routine(owner, nest, [tracker])["id"],
        "entryId": factories.create_entry(owner, tracker)["id"],
        "photoId": household.create_photo()["id"],
        "importId": household.create_draft_path().rpartition("/")[2],
        "token": household.create_guest_link()["token"],
        "timezone": "Europe/Berlin",
    }


def replace_values(value, known_values):
    if isinstance(value, dict):
        return {
            key: known_values.get(key) or replace_values(item, known_values)
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [replace_values(item, known_values) for item in value]
    return value


@schema.parametrize()
@settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
def test_operation_conforms_to_document(case, app, household, known_values):
    case.path_parameters = replace_values(case.path_parameters, known_values)
    case.body = replace_values(case.body, known_values)

    response = case.call(app=app, headers=household.owner.headers)

    case.validate_response(response, checks=CHECKS)
