"""The base model and the scalar types of the JSON API."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    PlainValidator,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2999, 12, 31, 23, 59, 59, 999_999, tzinfo=UTC)
MAX_AMOUNT = 9999

UUID_PATTERN = re.compile(r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$")
DATE_PATTERN = re.compile(r"^20[0-9]{2}-[0-9]{2}-[0-9]{2}$")
DECIMAL_PATTERN = re.compile(r"^-?[0-9]{1,4}(\.[0-9]{1,6})?$")
TIMESTAMP_PATTERN = re.compile(r"^[0-9-]{10}T[0-9:]{8}(\.[0-9]{1,9})?(Z|[+-][0-9]{2}:[0-9]{2})$")
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, hide_input_in_errors=True
    )


class RefusalReason(StrEnum):
    INVALID_ID = "invalid_id"
    INVALID_TIMESTAMP = "invalid_timestamp"
    INVALID_DATE = "invalid_date"
    INVALID_DATE_RANGE = "invalid_date_range"
    INVALID_TRAVEL_DAYS = "invalid_travel_days"
    INVALID_AMOUNT = "invalid_amount"
    INVALID_TEXT = "invalid_text"
    INVALID_FIELD = "invalid_field"
    RECORD_LIMIT_EXCEEDED = "record_limit_exceeded"


class FieldError(ValueError):
    """A validation failure with the `reason` that a push reports for its record."""

    def __init__(self, reason: RefusalReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason


def validate_record_id(value: object) -> str:
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        return value
    raise FieldError(RefusalReason.INVALID_ID, "expected a lower-case UUID")


def parse_date(value: object) -> date:
    if isinstance(value, str) and DATE_PATTERN.fullmatch(value):
        with suppress(ValueError):
            return date.fromisoformat(value)
    raise FieldError(RefusalReason.INVALID_DATE, f"expected a date from {MIN_DATE} to {MAX_DATE}")


def parse_timestamp(value: object) -> datetime:
    if isinstance(value, str) and TIMESTAMP_PATTERN.fullmatch(value):
        with suppress(ValueError):
            timestamp = datetime.fromisoformat(value)
            if MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
                return timestamp.astimezone(UTC)
    raise FieldError(
        RefusalReason.INVALID_TIMESTAMP, "expected an ISO 8601 timestamp from 1970 to 2999"
    )


def parse_cursor(value: object) -> datetime:
    """Accept the `since` text of a request and the `datetime` that a reply is built from."""
    return value if isinstance(value, datetime) else parse_timestamp(value)


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Format `value` as JavaScript's `Date.toISOString()` does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def format_cursor(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


def parse_amount(value: object) -> Decimal:
    if isinstance(value, str) and DECIMAL_PATTERN.fullmatch(value):
        amount = Decimal(value)
        if abs(amount) <= MAX_AMOUNT:
            return amount
    raise FieldError(
        RefusalReason.INVALID_AMOUNT,
        f"expected a decimal string from -{MAX_AMOUNT} to {MAX_AMOUNT} with at most 6 decimals",
    )


def format_amount(value: Decimal) -> str:
    """Format `value` with no exponent, trailing zero or negative zero."""
    return f"{value.normalize():f}" if value else "0"


def reject_unstorable_characters(value: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise FieldError(RefusalReason.INVALID_TEXT, "must not contain NUL or a lone surrogate")
    return value


StorableText = AfterValidator(reject_unstorable_characters)

RecordId = Annotated[
    UUID,
    BeforeValidator(validate_record_id),
    WithJsonSchema({"type": "string", "format": "uuid", "pattern": UUID_PATTERN.pattern}),
]
IsoDate = Annotated[
    date,
    BeforeValidator(parse_date),
    WithJsonSchema({"type": "string", "format": "date", "pattern": DATE_PATTERN.pattern}),
]
Timestamp = Annotated[
    datetime,
    PlainValidator(parse_timestamp),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Cursor = Annotated[
    datetime,
    PlainValidator(parse_cursor),
    PlainSerializer(format_cursor, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Amount = Annotated[
    Decimal,
    PlainValidator(parse_amount),
    PlainSerializer(format_amount, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": DECIMAL_PATTERN.pattern}),
]
