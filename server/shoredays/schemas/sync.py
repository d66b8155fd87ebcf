"""The bodies of `GET /sync` and `POST /sync`."""

from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from shoredays.schemas.fields import ApiModel, Cursor
from shoredays.schemas.records import (
    Activity,
    Adjustment,
    CashOut,
    Event,
    Leave,
    PayRuleChange,
    PayslipCheck,
    Profile,
    Trip,
)

MAX_BATCH_SIZE = 500


class RecordType(StrEnum):
    PROFILE = "profile"
    TRIP = "trip"
    LEAVE = "leave"
    CASH_OUT = "cashOut"
    ADJUSTMENT = "adjustment"
    EVENT = "event"
    ACTIVITY = "activity"
    PAY_RULE_CHANGE = "payRuleChange"
    PAYSLIP_CHECK = "payslipCheck"


class RecordSet(ApiModel):
    """Records grouped by type. Every key is optional in a request and present in a reply."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    profile: Profile | None = None
    trips: list[Trip] = Field(default_factory=list)
    leaves: list[Leave] = Field(default_factory=list)
    cash_outs: list[CashOut] = Field(default_factory=list)
    adjustments: list[Adjustment] = Field(default_factory=list)
    events: list[Event] = Field(default_factory=list)
    activities: list[Activity] = Field(default_factory=list)
    pay_rule_changes: list[PayRuleChange] = Field(default_factory=list)
    payslip_checks: list[PayslipCheck] = Field(default_factory=list)


class PullResponse(RecordSet):
    """One page of changed records, tombstones included. `profile` is null unless it changed."""

    cursor: Cursor
    has_more: bool


class PushRequest(RecordSet):
    """At most 500 records in total."""

    @model_validator(mode="before")
    @classmethod
    def validate_batch_size(cls, body: Any) -> Any:
        """Count first, so that an oversized batch does not produce an error per record."""
        if isinstance(body, dict):
            record_count = sum(len(value) for value in body.values() if isinstance(value, list))
            record_count += body.get("profile") is not None
            if record_count > MAX_BATCH_SIZE:
                raise ValueError(f"expected at most {MAX_BATCH_SIZE} records, got {record_count}")
        return body


class PushResult(ApiModel):
    record_type: RecordType
    id: UUID | None = Field(description="Null for the profile.")
    status: Literal["synced", "conflict"]


class PushResponse(ApiModel):
    results: list[PushResult]
    conflicts: RecordSet = Field(description="The stored version of each `conflict` result.")
