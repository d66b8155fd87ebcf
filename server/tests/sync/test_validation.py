import json

import pytest

from tests.support.devices import get_error
from tests.support.records import build_profile, build_record, build_trip

INVALID_LIST_RECORDS = [
    ("trips", {"id": "E3E70682-C209-4CAC-A29F-6FBED82C07CD"}, "invalid_id"),
    ("trips", {"updatedAt": "1969-12-31T23:59:59.999Z"}, "invalid_timestamp"),
    ("trips", {"updatedAt": "3000-01-01T00:00:00.000Z"}, "invalid_timestamp"),
    ("trips", {"updatedAt": "0001-01-01T00:00:00+23:00"}, "invalid_timestamp"),
    ("trips", {"updatedAt": "2027-03-01T12:00:00"}, "invalid_timestamp"),
    ("trips", {"startDate": "1999-12-31"}, "invalid_date"),
    ("trips", {"endDate": "2100-01-01"}, "invalid_date"),
    ("trips", {"startDate": "2027-02-29"}, "invalid_date"),
    ("trips", {"endDate": "2027-02-28"}, "invalid_date_range"),
    ("trips", {"endDate": "2028-03-01"}, "invalid_date_range"),
    ("trips", {"endDate": "2027-03-01"}, "invalid_travel_days"),
    ("trips", {"travelOutDays": 4}, "invalid_field"),
    ("trips", {"travelOutDays": float("nan")}, "invalid_field"),
    ("trips", {"deleted": "false"}, "invalid_field"),
    ("trips", {"note": "😀" * 501}, "invalid_text"),
    ("trips", {"note": "a\x00b"}, "invalid_text"),
    ("trips", {"note": "a\ud83d"}, "invalid_text"),
    ("leaves", {"kind": "\ud83d"}, "invalid_text"),
    ("leaves", {"kind": "sabbatical"}, "invalid_field"),
    ("cashOuts", {"days": "0"}, "invalid_amount"),
    ("cashOuts", {"days": "1.25"}, "invalid_amount"),
    ("adjustments", {"amount": "0.000"}, "invalid_amount"),
    ("adjustments", {"amount": "9999.000001"}, "invalid_amount"),
    ("adjustments", {"amount": "0.0000001"}, "invalid_amount"),
    ("adjustments", {"amount": "NaN"}, "invalid_amount"),
    ("adjustments", {"amount": "1e999"}, "invalid_amount"),
    ("adjustments", {"amount": float("inf")}, "invalid_amount"),
    ("adjustments", {"amount": 1}, "invalid_amount"),
    ("adjustments", {"reason": ""}, "invalid_text"),
    ("events", {"title": "x" * 101}, "invalid_text"),
    ("events", {"time": "24:00"}, "invalid_field"),
    ("events", {"time": None}, "invalid_field"),
    ("events", {"reminderOffsetMin": 2**31}, "invalid_field"),
    ("payRuleChanges", {"accrualRate": "2.000001"}, "invalid_amount"),
    ("payRuleChanges", {"vacationPerPeriod": "-1"}, "invalid_amount"),
    ("payRuleChanges", {"periodType": "interval"}, "invalid_field"),
    ("payslipChecks", {"daysOff": None}, "invalid_amount"),
]


def post_content(device, content):
    headers = device.headers | {"Content-Type": "application/json"}
    return device.client.post("/sync", content=content, headers=headers)


def get_refused_records(device, **records):
    response = post_content(device, json.dumps(records))
    assert get_error(response) == (422, "invalid_records")
    return [
        (record["recordType"], record["id"], record["reason"])
        for record in response.json()["refusedRecords"]
    ]


@pytest.mark.parametrize(("list_key", "fields", "expected_reason"), INVALID_LIST_RECORDS)
def test_invalid_record_is_refused_with_its_reason(device, list_key, fields, expected_reason):
    record = build_record(list_key, **fields)

    [(_, record_id, reason)] = get_refused_records(device, **{list_key: [record]})

    assert (record_id, reason) == (record["id"], expected_reason)


def test_refusal_names_each_invalid_record_once_and_stores_nothing(device):
    cash_out = build_record("cashOuts", date="", days="")

    refused_records = get_refused_records(
        device,
        profile=build_profile(timeZone="Mars/Olympus"),
        trips=[build_trip(), None, build_trip(id="\ud83d")],
        cashOuts=[cash_out],
    )

    assert refused_records == [
        ("profile", None, "invalid_field"),
        ("trip", None, "invalid_field"),
        ("trip", None, "invalid_id"),
        ("cashOut", cash_out["id"], "invalid_date"),
    ]
    assert device.pull_all_trips() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"note": "😀" * 500},
        {"note": "'; DROP TABLE trips; -- \\u0000 \"\\\n\t\u2028"},
        {"note": "null"},
        {"endDate": "2028-02-29"},
        {"updatedAt": "1970-01-01T00:00:00.000Z"},
        {"updatedAt": "2999-12-31T23:59:59.999Z"},
    ],
)
def test_value_at_a_limit_comes_back_unchanged(device, fields):
    trip = build_trip(**fields)

    device.push_records(trips=[trip])

    assert device.pull_all_trips() == [trip]


@pytest.mark.parametrize(
    ("amount", "expected_amount"),
    [
        ("2.080", "2.08"),
        ("100", "100"),
        ("-0.0", "0"),
        ("0.000001", "0.000001"),
        ("-9999", "-9999"),
    ],
)
def test_decimal_comes_back_canonical(device, amount, expected_amount):
    device.push_records(profile=build_profile(openingDaysOff=amount))

    assert device.pull_page()["profile"]["openingDaysOff"] == expected_amount


@pytest.mark.parametrize(
    ("content", "status_code"),
    [(b"{", 422), (b"[]", 422), (b'{"trips": 1e999}', 422), (b'"\xff"', 400), (b"[" * 10**5, 400)],
    ids=["truncated", "array", "infinity", "not UTF-8", "deeply nested"],
)
def test_malformed_body_gets_the_api_error_shape(device, content, status_code):
    assert get_error(post_content(device, content)) == (status_code, "invalid_request")


def test_body_of_exactly_2_mb_is_accepted(device):
    assert post_content(device, b"{}".ljust(2_097_152)).status_code == 200


def test_body_over_2_mb_is_refused(device):
    assert get_error(post_content(device, b"{}".ljust(2_097_153))) == (413, "body_too_large")


def test_chunked_body_over_2_mb_is_refused(device):
    chunks = iter([b" " * 2**20] * 3)

    assert get_error(post_content(device, chunks)) == (413, "body_too_large")


def test_body_over_32_kb_is_refused_on_other_routes(client):
    response = client.post("/auth/login", json={"padding": "x" * 32_768})

    assert get_error(response) == (413, "body_too_large")
