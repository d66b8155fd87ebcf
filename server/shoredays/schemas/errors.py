"""The body of every error reply."""

from enum import StrEnum

from pydantic import Field

from shoredays.schemas.fields import ApiModel, RefusalReason
from shoredays.schemas.sync import RecordType


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_EMAIL = "invalid_email"
    INVALID_RECORDS = "invalid_records"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_CODE = "invalid_code"
    INVALID_TOKEN = "invalid_token"
    SESSION_EXPIRED = "session_expired"
    ACCOUNT_DELETED = "account_deleted"
    EMAIL_TAKEN = "email_taken"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class RefusedRecord(ApiModel):
    record_type: RecordType
    id: str | None = Field(description="Null for the profile or an unreadable `id`.")
    reason: RefusalReason
    message: str


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str = Field(description="Technical English, not for display.")
    refused_records: list[RefusedRecord] = Field(
        default_factory=list, description="Present only when `code` is `invalid_records`."
    )
