"""The bodies of the authentication, account and push token routes."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from shoredays.schemas.fields import ApiModel, StorableText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(email: str) -> str:
    # Mail software decodes `=?…?=` in a header, which would change the recipient.
    if "=?" in email:
        raise ValueError("must not contain an RFC 2047 encoded word")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), StorableText
]
Code = Annotated[str, Field(max_length=64), StorableText]
Token = Annotated[str, Field(max_length=2048), StorableText]


class EmailRequest(ApiModel):
    email: Email


class SignupRequest(EmailRequest):
    password: NewPassword


class LoginRequest(EmailRequest):
    password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), StorableText]


class RefreshRequest(ApiModel):
    refresh_token: Token


class MagicConfirmRequest(EmailRequest):
    code: Code


class ResetConfirmRequest(EmailRequest):
    code: Code
    password: NewPassword


class EmailConfirmRequest(ApiModel):
    code: Code


class AccountDetails(ApiModel):
    user_id: UUID
    email: str
    email_confirmed: bool


class TokenResponse(AccountDetails):
    access_token: str
    refresh_token: str
    password_removed: bool = Field(
        description="True on a magic sign-in while the account's password is removed."
    )


class PushTokenRemoval(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=512), StorableText]


class PushTokenRegistration(PushTokenRemoval):
    platform: Literal["ios", "android"]


class LiveAuthentication(ApiModel):
    """The first message on `/sync/live`."""

    access_token: Token


class HealthResponse(ApiModel):
    status: Literal["ok"]
