import subprocess

import pytest
from psycopg.errors import DuplicateDatabase

from shoredays.backup import create_backup, finalize_restore, restore_backup
from shoredays.database import create_database
from tests.support.databases import execute_sql, reserve_database_url
from tests.support.devices import Device, get_error, log_in, send_login, sign_up
from tests.support.records import build_trip


@pytest.fixture
def backup_path(tmp_path):
    return tmp_path / "shoredays.dump"


@pytest.fixture
def target_settings(settings):
    with reserve_database_url() as database_url:
        yield settings.model_copy(update={"database_url": database_url})


@pytest.fixture
def start_restored_server(target_settings, backup_path, create_client):
    def start_restored_server():
        restore_backup(target_settings, backup_path)
        return create_client(database_url=target_settings.database_url)

    return start_restored_server


def test_device_must_sign_in_after_a_restore_and_can_upload_its_newer_records(
    device, settings, backup_path, start_restored_server
):
    older_trip, newer_trip = build_trip(), build_trip()
    device.push_records(trips=[older_trip])
    create_backup(settings, backup_path)
    device.push_records(trips=[newer_trip])

    client = start_restored_server()

    assert get_error(Device(client, device.tokens).send_refresh()) == (401, "session_expired")
    device = log_in(client, device.email)
    assert device.pull_all_trips() == [older_trip]
    device.push_records(trips=[newer_trip])
    assert device.pull_all_trips() == [older_trip, newer_trip]


def test_account_deleted_after_the_backup_stays_deleted(
    device, settings, target_settings, backup_path, start_restored_server
):
    device.push_records(trips=[build_trip()])
    create_backup(settings, backup_path)
    device.send_request("DELETE", "/account")

    client = start_restored_server()

    assert execute_sql(target_settings.database_url, "SELECT id FROM trips") == []
    assert send_login(client, device.email).status_code == 401
    assert get_error(Device(client, device.tokens).send_refresh()) == (401, "account_deleted")


def test_account_created_after_the_backup_gets_its_id_back_by_signing_up_again(
    client, settings, backup_path, start_restored_server
):
    create_backup(settings, backup_path)
    device = sign_up(client)

    client = start_restored_server()

    assert get_error(Device(client, device.tokens).send_refresh()) == (401, "session_expired")
    assert sign_up(client, device.email).tokens["userId"] == device.tokens["userId"]


def test_finalize_revokes_the_sessions_of_a_snapshot(device, settings):
    finalize_restore(settings)

    assert get_error(device.send_refresh()) == (401, "session_expired")


def test_restore_does_not_overwrite_an_existing_database(device, settings, backup_path):
    create_backup(settings, backup_path)

    with pytest.raises(DuplicateDatabase):
        restore_backup(settings, backup_path)

    assert device.send_refresh().status_code == 200


def test_restore_without_the_deletion_log_leaves_no_database(
    client, settings, target_settings, backup_path
):
    create_backup(settings, backup_path)
    settings.deletion_log_directory.rmdir()

    with pytest.raises(FileNotFoundError):
        restore_backup(target_settings, backup_path)

    create_database(target_settings.database_url)


def test_failed_backup_keeps_the_earlier_file(target_settings, backup_path):
    backup_path.write_text("earlier backup")

    with pytest.raises(subprocess.CalledProcessError):
        create_backup(target_settings, backup_path)

    assert backup_path.read_text() == "earlier backup"
