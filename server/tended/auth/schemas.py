from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from tended.codes import normalize_code
from tended.schemas import ApiModel, StorableText
from tended.users.schemas import Email, User

TypedCode = Annotated[StorableText, Field(max_length=32), AfterValidator(normalize_code)]


class MagicLinkRequest(ApiModel):
    email: Email


class SignInCredentials(ApiModel):
    """Either `token`, or `email` with `signInCode`."""

    token: Annotated[StorableText, Field(max_length=200)] | None = None
    email: Email | None = None
    sign_in_code: TypedCode | None = None

    @model_validator(mode="after")
    def require_token_or_code(self) -> Self:
        if not (self.token or (self.email and self.sign_in_code)):
            raise ValueError("token, or email with signInCode, is required")
        return self


class Session(ApiModel):
    session_token: str
    user: User
