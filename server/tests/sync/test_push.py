import pytest

from tests.support.devices import get_error, sign_up
from tests.support.records import (
    EARLIER,
    LATER,
    build_one_of_each_type,
    build_profile,
    build_record,
    build_trip,
    build_trips,
)


def get_statuses(reply):
    return [result["status"] for result in reply["results"]]


@pytest.fixture
def stored_trip(device):
    trip = build_trip(note="stored")
    device.push_records(trips=[trip])
    return trip


def test_every_record_type_comes_back_unchanged(device):
    records = build_one_of_each_type()

    device.push_records(**records)

    page = device.pull_page()
    assert {key: page[key] for key in records} == records


def test_results_name_each_record(device):
    trip = build_trip()

    assert device.push_records(profile=build_profile(), trips=[trip])["results"] == [
        {"recordType": "profile", "id": None, "status": "synced"},
        {"recordType": "trip", "id": trip["id"], "status": "synced"},
    ]


def test_later_edit_replaces_the_stored_version(device, stored_trip):
    edit = stored_trip | {"note": "edited", "updatedAt": "2027-03-01T12:00:00.001Z"}

    assert get_statuses(device.push_records(trips=[edit])) == ["synced"]
    assert device.pull_all_trips() == [edit]


@pytest.mark.parametrize("change", [{"updatedAt": EARLIER}, {"note": "same updatedAt"}])
def test_edit_that_is_not_later_loses_to_the_stored_version(device, stored_trip, change):
    reply = device.push_records(trips=[stored_trip | change])

    assert get_statuses(reply) == ["conflict"]
    assert reply["conflicts"]["trips"] == device.pull_all_trips() == [stored_trip]


def test_losing_profile_gets_the_stored_profile(device):
    device.push_records(profile=build_profile())

    reply = device.push_records(profile=build_profile(updatedAt=EARLIER, accrualRate="2"))

    assert (get_statuses(reply), reply["conflicts"]["profile"]) == (["conflict"], build_profile())


def test_conflict_does_not_stop_the_other_records(device, stored_trip):
    reply = device.push_records(trips=[stored_trip | {"updatedAt": EARLIER}, build_trip()])

    assert get_statuses(reply) == ["conflict", "synced"]


def test_identical_replay_is_synced_and_not_delivered_again(device):
    records = build_one_of_each_type()
    device.push_records(**records)
    cursor = device.pull_page()["cursor"]

    assert get_statuses(device.push_records(**records)) == ["synced"] * 9
    assert device.pull_page(cursor)["trips"] == []


def test_replay_in_a_non_canonical_form_is_synced(device):
    record = build_record("cashOuts", days="02.50", updatedAt="2027-03-01T13:00:00.000999+01:00")
    device.push_records(cashOuts=[record])

    assert get_statuses(device.push_records(cashOuts=[record])) == ["synced"]


def test_repeated_id_keeps_its_latest_version(device):
    trip = build_trip()
    latest = trip | {"updatedAt": LATER, "note": "latest"}

    reply = device.push_records(trips=[trip, latest, trip])

    assert (get_statuses(reply), device.pull_all_trips()) == (["synced"], [latest])


def test_stale_edit_does_not_revive_a_deleted_record(device, stored_trip):
    tombstone = stored_trip | {"deleted": True, "updatedAt": LATER}
    device.push_records(trips=[tombstone])

    device.push_records(trips=[stored_trip])

    assert device.pull_all_trips() == [tombstone]


def test_second_user_with_the_same_id_neither_reads_nor_overwrites(client, device, stored_trip):
    second_user = sign_up(client)
    same_id = stored_trip | {
        "updatedAt": LATER,
        "note": "second",
        "userId": device.tokens["userId"],
    }
    assert second_user.pull_all_trips() == []

    second_user.push_records(trips=[same_id])

    assert device.pull_all_trips() == [stored_trip]
    assert [trip["note"] for trip in second_user.pull_all_trips()] == ["second"]


def test_conflict_reply_holds_no_record_of_another_user(client, stored_trip):
    second_user = sign_up(client)
    own_trip = stored_trip | {"note": "second"}
    second_user.push_records(trips=[own_trip])

    reply = second_user.push_records(trips=[own_trip | {"updatedAt": EARLIER}])

    assert reply["conflicts"]["trips"] == [own_trip]


def test_push_of_more_than_500_records_is_refused(device):
    response = device.send_request(
        "POST", "/sync", {"profile": build_profile(), "trips": build_trips(500)}
    )

    assert get_error(response) == (422, "invalid_request")


def test_only_new_records_beyond_50000_are_refused(device, stored_trip, run_sql):
    run_sql("UPDATE users SET record_count = record_count + 49998")
    trips = [stored_trip | {"updatedAt": LATER}, build_trip(), build_trip()]

    reply = device.send_request("POST", "/sync", {"trips": trips}).json()

    assert [(record["id"], record["reason"]) for record in reply["refusedRecords"]] == [
        (trips[2]["id"], "record_limit_exceeded")
    ]
    assert device.pull_all_trips() == [stored_trip]


def test_full_account_can_still_edit(device, stored_trip, run_sql):
    run_sql("UPDATE users SET record_count = 50000")

    reply = device.push_records(trips=[stored_trip | {"updatedAt": LATER}])

    assert get_statuses(reply) == ["synced"]


def test_failed_commit_is_not_acknowledged(device, run_sql):
    run_sql("ALTER TABLE trips ADD CONSTRAINT fail UNIQUE (note) DEFERRABLE INITIALLY DEFERRED")
    try:
        response = device.send_request("POST", "/sync", {"trips": build_trips(2)})
    finally:
        run_sql("ALTER TABLE trips DROP CONSTRAINT fail")

    assert get_error(response) == (500, "internal_error")
