from uuid import UUID

from flask import current_app
from pydantic import computed_field

from tended.auth.schemas import TypedCode
from tended.invites.models import InviteState
from tended.schemas import ApiModel, Timestamp


class InvitePath(ApiModel):
    code: TypedCode


class NewInvite(ApiModel):
    nest_id: UUID


class Invite(ApiModel):
    code: str
    nest_id: UUID
    expires_at: Timestamp
    state: InviteState

    @computed_field  # type: ignore[prop-decorator]  # The form that pydantic documents.
    @property
    def url(self) -> str:
        return f"{current_app.config['PUBLIC_URL']}/join/{self.code}"


class InviteList(ApiModel):
    invites: list[Invite]
