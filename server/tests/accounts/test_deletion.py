from uuid import UUID

import pytest

from shoredays.models import Base
from tests.support.devices import get_error, log_in, send_login, sign_up
from tests.support.records import build_one_of_each_type, build_trip


def test_deletion_leaves_no_row_for_the_user_or_the_address(client, device, run_sql):
    device.push_records(**build_one_of_each_type())
    device.push_records(trips=[build_trip(deleted=True)])
    device.send_request("PUT", "/push-token", {"token": "installation", "platform": "ios"})
    client.post("/auth/magic", json={"email": device.email})
    send_login(client, device.email, "wrong password")

    assert device.send_request("DELETE", "/account").status_code == 204

    row_counts = {name: run_sql(f"SELECT count(*) FROM {name}")[0] for name in Base.metadata.tables}
    # The client address keeps its login counter and its mail counter.
    assert row_counts == {**dict.fromkeys(Base.metadata.tables, 0), "rate_limit_counters": 2}


def test_acceptance_check_11_login_fails_after_deletion(client, device):
    device.send_request("DELETE", "/account")

    assert get_error(send_login(client, device.email)) == (401, "invalid_credentials")


def test_deletion_keeps_other_users_records(client, device):
    other_user = sign_up(client)
    trip = build_trip()
    other_user.push_records(trips=[trip])

    device.send_request("DELETE", "/account")

    assert other_user.pull_all_trips() == [trip]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/sync"), ("POST", "/sync"), ("DELETE", "/account"), ("POST", "/auth/refresh")],
)
def test_second_device_learns_that_the_account_was_deleted(client, device, method, path):
    second_device = log_in(client, device.email)

    device.send_request("DELETE", "/account")

    response = second_device.send_request(method, path, second_device.tokens)
    assert get_error(response) == (401, "account_deleted")


def test_signup_after_deletion_creates_a_different_user(client, device):
    device.send_request("DELETE", "/account")

    assert sign_up(client, device.email).tokens["userId"] != device.tokens["userId"]
    assert get_error(device.send_refresh()) == (401, "account_deleted")


def test_deletion_is_rolled_back_if_it_cannot_be_logged(device, settings):
    settings.deletion_log_directory.rmdir()

    with pytest.raises(FileNotFoundError):
        device.send_request("DELETE", "/account")

    assert device.send_request("GET", "/account").status_code == 200


def test_refresh_removes_the_log_entry_of_a_deletion_that_did_not_commit(client, device):
    deletion_log = client.app.state.context.deletion_log
    deletion_log.add_user(UUID(device.tokens["userId"]))

    device.send_refresh()

    assert deletion_log.list_user_ids() == []
