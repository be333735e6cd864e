import pytest

from tended import limits
from tests.support.api_client import get_error
from tests.support.factories import (
    build_subject,
    create_nest,
    create_subject,
    create_tracker,
    get_snapshot,
)


@pytest.fixture
def subject(owner, nest):
    return create_subject(owner, nest)


def test_repeated_create_stores_one_subject(owner, nest, subject):
    create_subject(owner, nest, id=subject["id"])

    assert get_snapshot(owner, nest)["subjects"] == [subject]


def test_create_with_id_from_another_nest_conflicts(non_member, subject):
    body = build_subject(create_nest(non_member), id=subject["id"])

    assert get_error(non_member.post("/subjects", body)) == (409, "id_conflict")


def test_create_rejects_unknown_type(owner, nest):
    response = owner.post("/subjects", build_subject(nest, type="car"))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.usefixtures("subject")
def test_create_past_limit_names_limit(owner, nest, monkeypatch):
    monkeypatch.setattr(limits, "SUBJECTS_PER_NEST", 1)

    response = owner.post("/subjects", build_subject(nest))

    assert response.json["message"] == "Limit subjectsPerNest=1 is reached"


def test_update_changes_only_given_fields(member, subject):
    response = member.patch(f"/subjects/{subject['id']}", {"name": "Rex"})

    assert response.json == subject | {"name": "Rex"}


def test_delete_is_refused_while_subject_has_unarchived_tracker(owner, nest, subject):
    create_tracker(owner, nest, subjectId=subject["id"])

    assert get_error(owner.delete(f"/subjects/{subject['id']}")) == (409, "subject_has_trackers")


def test_delete_archives_subject_of_archived_trackers(owner, nest, subject):
    tracker = create_tracker(owner, nest, subjectId=subject["id"])
    owner.patch(f"/trackers/{tracker['id']}", {"archived": True})

    owner.delete(f"/subjects/{subject['id']}")

    assert get_snapshot(owner, nest)["subjects"] == [subject | {"archived": True}]


def test_creator_can_delete_own_subject(member, nest):
    assert member.delete(f"/subjects/{create_subject(member, nest)['id']}").status_code == 204
