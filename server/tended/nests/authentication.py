"""The session check and the membership check in one statement, which is all an idle poll runs."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam

from tended.auth.models import Session
from tended.auth.sessions import SELECT_SESSION, authenticate_with
from tended.database import build_not_found_error
from tended.nests.access import require_active_membership
from tended.nests.models import Membership, Nest

SELECT_SESSION_WITH_NEST = (
    SELECT_SESSION.add_columns(Membership.status, Nest.epoch, Nest.revision, Nest.metadata_revision)
    .outerjoin_from(
        Session,
        Membership,
        and_(Membership.user_id == Session.user_id, Membership.nest_id == bindparam("nest_id")),
    )
    .outerjoin(Nest, Nest.id == Membership.nest_id)
)


class NestState(NamedTuple):
    id: UUID
    epoch: UUID
    revision: int
    metadata_revision: int


def authenticate_member(nest_id: UUID) -> NestState:
    """Require a session of an active member of the nest."""
    row = authenticate_with(SELECT_SESSION_WITH_NEST, nest_id=nest_id)
    if row.status is None:
        raise build_not_found_error(Nest, nest_id)
    require_active_membership(row.status)
    return NestState(nest_id, row.epoch, row.revision, row.metadata_revision)
