from typing import Annotated

from pydantic import Field

from tended.schemas import ApiModel, StorableText
from tended.users.schemas import DisplayName

Credential = Annotated[StorableText, Field(min_length=1, max_length=4096)]


class AppleCredentials(ApiModel):
    identity_token: Credential
    nonce: Credential = Field(description="The raw value whose SHA-256, in hex, Apple was given.")
    authorization_code: Credential
    display_name: DisplayName | None = None
