"""Translation of a push's validation errors into its list of refused records."""

from collections.abc import Sequence
from typing import Any

from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from shoredays.schemas.errors import RefusedRecord
from shoredays.schemas.fields import FieldError, RefusalReason
from shoredays.sync.tables import RECORD_TABLES

MAX_ECHOED_ID_LENGTH = 64
TEXT_ERROR_TYPES = {"string_too_short", "string_too_long", "string_unicode"}
TABLE_BY_FIELD_NAME = {record_table.field_name: record_table for record_table in RECORD_TABLES}


def describe_validation_error(error: ErrorDetails) -> str:
    """Name the location and the rule, but not the input, which may be private or unencodable."""
    return f"{'.'.join(map(str, error['loc']))}: {error['msg']}"


def get_refusal_reason(error: ErrorDetails) -> RefusalReason:
    cause = error.get("ctx", {}).get("error")
    if isinstance(cause, FieldError):
        return cause.reason
    if error["type"] in TEXT_ERROR_TYPES:
        return RefusalReason.INVALID_TEXT
    return RefusalReason.INVALID_FIELD


def get_readable_id(record: object) -> str | None:
    record_id = record.get("id") if isinstance(record, dict) else None
    if isinstance(record_id, str) and record_id.isprintable():
        return record_id[:MAX_ECHOED_ID_LENGTH]
    return None


def list_refused_records(errors: Sequence[ErrorDetails], body: Any) -> list[RefusedRecord]:
    """Report the first error of each record in `body`. Errors outside a record are left out."""
    refused_records: dict[tuple[str, int], RefusedRecord] = {}
    for error in errors:
        match error["loc"]:
            case ("body", "profile" as key, *_):
                index, record_id = 0, None
            case ("body", str(key), int(index), *_):
                record_id = get_readable_id(body[key][index])
            case _:
                continue
        refused_records.setdefault(
            (key, index),
            RefusedRecord(
                record_type=TABLE_BY_FIELD_NAME[to_snake(key)].record_type,
                id=record_id,
                reason=get_refusal_reason(error),
                message=describe_validation_error(error),
            ),
        )
    return list(refused_records.values())
