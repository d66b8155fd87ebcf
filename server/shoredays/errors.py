"""The exception that every refusal raises."""

from collections.abc import Mapping, Sequence

from shoredays.schemas.errors import ErrorCode, RefusedRecord

STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.INVALID_RECORDS: 422,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.SESSION_EXPIRED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class RequestError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        status_code: int | None = None,
        headers: Mapping[str, str] | None = None,
        refused_records: Sequence[RefusedRecord] = (),
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status_code = status_code or STATUS_BY_CODE[code]
        self.headers = headers
        self.refused_records = list(refused_records)
