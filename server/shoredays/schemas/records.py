"""The synced records and their validation rules."""

import zoneinfo
from decimal import Decimal
from functools import cache
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StrictBool, StrictInt, field_validator, model_validator

from shoredays.schemas.fields import (
    Amount,
    ApiModel,
    FieldError,
    IsoDate,
    RecordId,
    RefusalReason,
    StorableText,
    Timestamp,
)

MAX_RANGE_DAYS = 366
MAX_NOTE_LENGTH = 500
MAX_TITLE_LENGTH = 100
MAX_ACCRUAL_RATE = 2
MAX_INTEGER = 2**31 - 1
CASH_OUT_STEP = Decimal("0.5")

get_time_zone_names = cache(zoneinfo.available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("expected an IANA time zone name")
    return name


Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), StorableText]
TravelDays = Annotated[StrictInt, Field(ge=0, le=3)]


class SyncedRecord(ApiModel):
    updated_at: Timestamp


class ListRecord(SyncedRecord):
    id: RecordId
    deleted: StrictBool


class RangeRecord(ListRecord):
    start_date: IsoDate
    end_date: IsoDate
    note: Note

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not 1 <= self.day_count <= MAX_RANGE_DAYS:
            raise FieldError(
                RefusalReason.INVALID_DATE_RANGE,
                f"startDate to endDate must span 1 to {MAX_RANGE_DAYS} days",
            )
        return self


class PayRules(ApiModel):
    accrual_rate: Amount
    vacation_per_period: Amount
    period_type: Literal["monthly", "interval"]
    period_days: Annotated[StrictInt, Field(ge=7, le=62)] | None
    period_anchor: IsoDate
    close_day_of_month: Annotated[StrictInt, Field(ge=1, le=31)]

    @model_validator(mode="after")
    def validate_pay_rules(self) -> Self:
        if not 0 <= self.accrual_rate <= MAX_ACCRUAL_RATE:
            raise FieldError(
                RefusalReason.INVALID_AMOUNT, f"accrualRate must be from 0 to {MAX_ACCRUAL_RATE}"
            )
        if self.vacation_per_period < 0:
            raise FieldError(RefusalReason.INVALID_AMOUNT, "vacationPerPeriod must not be negative")
        if (self.period_type == "monthly") != (self.period_days is None):
            raise ValueError("periodDays must be null if and only if periodType is monthly")
        return self


class Profile(PayRules, SyncedRecord):
    opening_days_off: Amount
    opening_vacation: Amount
    opening_date: IsoDate
    opening_from_payslip: StrictBool
    country_code: Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
    region_code: Annotated[str, Field(pattern=r"^[A-Z]{2}-[A-Z0-9]{1,3}$")] | None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    close_reminder_lead_days: Annotated[StrictInt, Field(ge=0, le=7)]
    close_reminder_on: StrictBool
    event_reminders_on: StrictBool
    created_at: Timestamp


class Trip(RangeRecord):
    travel_out_days: TravelDays
    travel_back_days: TravelDays

    @model_validator(mode="after")
    def validate_travel_days(self) -> Self:
        if self.travel_out_days + self.travel_back_days > self.day_count:
            raise FieldError(
                RefusalReason.INVALID_TRAVEL_DAYS,
                "travelOutDays + travelBackDays must not exceed the trip length",
            )
        return self


class Leave(RangeRecord):
    kind: Literal["home", "vacation"]


class CashOut(ListRecord):
    date: IsoDate
    days: Amount
    note: Note

    @field_validator("days")
    @classmethod
    def validate_days(cls, days: Decimal) -> Decimal:
        if days <= 0 or days % CASH_OUT_STEP:
            raise FieldError(
                RefusalReason.INVALID_AMOUNT, f"must be a positive multiple of {CASH_OUT_STEP}"
            )
        return days


class Adjustment(ListRecord):
    date: IsoDate
    balance: Literal["daysOff", "vacation"]
    amount: Amount
    reason: Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), StorableText]

    @field_validator("amount")
    @classmethod
    def validate_amount(cls, amount: Decimal) -> Decimal:
        if amount == 0:
            raise FieldError(RefusalReason.INVALID_AMOUNT, "must not be 0")
        return amount


class Event(RangeRecord):
    title: Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), StorableText]
    all_day: StrictBool
    time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")] | None
    reminder_offset_min: Annotated[StrictInt, Field(ge=0, le=MAX_INTEGER)] | None

    @model_validator(mode="after")
    def validate_time(self) -> Self:
        if self.all_day != (self.time is None):
            raise ValueError("time must be null if and only if allDay is true")
        return self


class Activity(RangeRecord):
    kind: Literal["training", "sick", "standby", "unpaid"]
    effect: Literal["earns", "neutral", "uses"]


class PayRuleChange(PayRules, ListRecord):
    effective_date: IsoDate


class PayslipCheck(ListRecord):
    close_date: IsoDate
    days_off: Amount | None
    vacation: Amount | None
    note: Note

    @model_validator(mode="after")
    def validate_figures(self) -> Self:
        if self.days_off is None and self.vacation is None:
            raise FieldError(
                RefusalReason.INVALID_AMOUNT, "daysOff and vacation must not both be null"
            )
        return self
