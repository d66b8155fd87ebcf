"""Builders of valid records in their JSON form."""

from typing import Any
from uuid import uuid4

Json = dict[str, Any]

UPDATED_AT = "2027-03-01T12:00:00.000Z"
EARLIER = "2027-02-01T12:00:00.000Z"
LATER = "2027-04-01T12:00:00.000Z"

DATE_RANGE = {"startDate": "2027-03-01", "endDate": "2027-03-14", "note": ""}
PAY_RULES = {
    "accrualRate": "1",
    "vacationPerPeriod": "2.08",
    "periodType": "monthly",
    "periodDays": None,
    "periodAnchor": "2027-01-25",
    "closeDayOfMonth": 25,
}
FIELDS_BY_LIST_KEY: dict[str, Json] = {
    "trips": {**DATE_RANGE, "travelOutDays": 1, "travelBackDays": 1},
    "leaves": {**DATE_RANGE, "kind": "home"},
    "cashOuts": {"date": "2027-03-20", "days": "2.5", "note": ""},
    "adjustments": {"date": "2027-03-20", "balance": "daysOff", "amount": "-1", "reason": "Audit"},
    "events": {
        **DATE_RANGE,
        "title": "Medical",
        "allDay": False,
        "time": "09:30",
        "reminderOffsetMin": 60,
    },
    "activities": {**DATE_RANGE, "kind": "training", "effect": "neutral"},
    "payRuleChanges": {**PAY_RULES, "effectiveDate": "2027-06-01"},
    "payslipChecks": {"closeDate": "2027-02-25", "daysOff": "12", "vacation": None, "note": ""},
}


def build_record(list_key: str, **fields: object) -> Json:
    identity = {"id": str(uuid4()), "updatedAt": UPDATED_AT, "deleted": False}
    return {**identity, **FIELDS_BY_LIST_KEY[list_key], **fields}


def build_trip(**fields: object) -> Json:
    return build_record("trips", **fields)


def build_trips(count: int) -> list[Json]:
    return [build_trip() for _ in range(count)]


def build_profile(**fields: object) -> Json:
    return {
        **PAY_RULES,
        "openingDaysOff": "25.5",
        "openingVacation": "-6.25",
        "openingDate": "2026-12-25",
        "openingFromPayslip": True,
        "countryCode": "GB",
        "regionCode": "GB-SCT",
        "timeZone": "Europe/London",
        "closeReminderLeadDays": 1,
        "closeReminderOn": True,
        "eventRemindersOn": True,
        "createdAt": EARLIER,
        "updatedAt": UPDATED_AT,
        **fields,
    }


def build_one_of_each_type() -> Json:
    return {"profile": build_profile(), **{key: [build_record(key)] for key in FIELDS_BY_LIST_KEY}}
