import pytest
from sqlalchemy import event

from shoredays.sync.pull import SELECT_CHANGES
from tests.support.devices import get_error, log_in
from tests.support.records import LATER, build_profile, build_record, build_trip, build_trips


def test_pull_returns_only_the_changes_after_the_cursor(device):
    device.push_records(trips=[build_trip()])
    cursor = device.pull_page()["cursor"]
    new_trip = build_trip()

    device.push_records(trips=[new_trip])

    assert device.pull_page(cursor)["trips"] == [new_trip]


def test_pull_with_nothing_changed_is_under_300_bytes(device):
    device.push_records(trips=build_trips(10))
    cursor = device.pull_page()["cursor"]

    response = device.send_request("GET", f"/sync?since={cursor}")

    assert response.json()["cursor"] == cursor
    assert len(response.content) < 300


def test_pages_hold_500_records_across_types(device):
    for _ in range(2):
        leaves = [build_record("leaves") for _ in range(200)]
        device.push_records(trips=build_trips(200), leaves=leaves)

    pages = [(len(page["trips"]), len(page["leaves"])) for page in device.pull_pages()]

    assert pages == [(300, 200), (100, 200)]


def test_exactly_500_records_need_one_page(device):
    device.push_records(trips=build_trips(500))

    assert device.pull_page()["hasMore"] is False


def test_record_edited_between_pages_is_delivered_again(device):
    trips = build_trips(501)
    device.push_records(trips=trips[:500])
    device.push_records(trips=trips[500:])
    cursor = device.pull_page()["cursor"]
    edit = trips[0] | {"updatedAt": LATER}

    device.push_records(trips=[edit])

    assert device.pull_page(cursor)["trips"] == [trips[500], edit]


def test_record_edited_during_a_pull_is_not_missing_from_it(client, device):
    profile = build_profile()
    device.push_records(profile=profile)

    @event.listens_for(client.app.state.context.engine, "before_execute")
    def edit_profile(connection, statement, *arguments):
        if statement is SELECT_CHANGES:
            device.push_records(profile=profile | {"updatedAt": LATER})

    assert device.pull_page()["profile"] == profile


def test_trip_of_1_march_uploaded_later_reaches_a_device_that_synced_on_10_march(client, device):
    offshore_device = log_in(client, device.email)
    device.push_records(trips=[build_trip(updatedAt="2027-03-10T08:00:00.000Z")])
    cursor = device.pull_page()["cursor"]
    trip = build_trip(updatedAt="2027-03-01T08:00:00.000Z")

    offshore_device.push_records(trips=[trip])

    assert device.pull_page(cursor)["trips"] == [trip]


def test_device_that_returns_after_120_days_refreshes_and_gets_the_tombstone(
    client, device, run_sql
):
    trip = build_trip()
    device.push_records(trips=[trip])
    cursor = device.pull_page()["cursor"]
    tombstone = trip | {"deleted": True, "updatedAt": LATER}
    log_in(client, device.email).push_records(trips=[tombstone])
    run_sql("UPDATE sessions SET expires_at = expires_at - interval '120 days'")

    device.tokens = device.send_refresh().json()

    assert device.pull_page(cursor)["trips"] == [tombstone]


def test_changes_are_delivered_after_the_database_clock_goes_back(device, run_sql):
    run_sql("UPDATE users SET last_changed_at = now() + interval '1 hour'")
    cursor = device.pull_page()["cursor"]
    trip = build_trip()

    device.push_records(trips=[trip])

    assert device.pull_page(cursor)["trips"] == [trip]


@pytest.mark.parametrize("since", ["yesterday", "2027-03-01", "0001-01-01T00:00:00Z", "%00"])
def test_malformed_cursor_is_refused(device, since):
    assert get_error(device.send_request("GET", f"/sync?since={since}")) == (422, "invalid_request")


def test_large_reply_is_gzipped(device):
    device.push_records(trips=build_trips(20))

    assert device.send_request("GET", "/sync").headers["Content-Encoding"] == "gzip"


def test_reply_must_not_be_cached(device):
    assert device.send_request("GET", "/sync").headers["Cache-Control"] == "no-store"
