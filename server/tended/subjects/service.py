from uuid import UUID

from tended import limits
from tended.database import count_rows, db
from tended.errors import ErrorCode, RequestError, require_below_limit
from tended.nests import access
from tended.nests.contents import begin_row_change, find_repeated_create
from tended.subjects import schemas
from tended.subjects.models import Subject
from tended.trackers.models import Tracker


def create_subject(user_id: UUID, new_subject: schemas.NewSubject) -> Subject:
    nest = access.begin_metadata_change(user_id, new_subject.nest_id)
    if stored_subject := find_repeated_create(Subject, new_subject.id, nest.id):
        return stored_subject
    subject_count = count_rows(Subject, Subject.nest_id == nest.id, ~Subject.archived)
    require_below_limit(subject_count, limits.SUBJECTS_PER_NEST, "subjectsPerNest")
    subject = Subject(**new_subject.model_dump(), created_by=user_id)
    db.session.add(subject)
    db.session.commit()
    return subject


def update_subject(user_id: UUID, subject_id: UUID, edit: schemas.SubjectEdit) -> Subject:
    _, subject = begin_row_change(user_id, Subject, subject_id)
    subject.apply_changes(edit.model_dump(exclude_unset=True))
    db.session.commit()
    return subject


def archive_subject(user_id: UUID, subject_id: UUID) -> None:
    nest, subject = begin_row_change(user_id, Subject, subject_id)
    access.require_owner_or_creator(nest, user_id, subject.created_by)
    if tracker_count := count_rows(Tracker, Tracker.subject_id == subject_id, ~Tracker.archived):
        raise RequestError(
            ErrorCode.SUBJECT_HAS_TRACKERS,
            f"subjectId={subject_id} has {tracker_count} unarchived trackers",
        )
    subject.archived = True
    db.session.commit()
