import pytest

from shoredays.accounts import cleanup
from shoredays.routes import dependencies
from tests.support.databases import reserve_database_url
from tests.support.devices import PASSWORD, get_error, send_login, sign_up
from tests.support.records import build_trip

EXPIRING_TABLES = ["sessions", "mailed_codes", "rate_limit_counters"]


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database(create_client):
    with reserve_database_url() as missing_database_url:
        response = create_client(database_url=missing_database_url).get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_unknown_route_gets_the_api_error_shape(client):
    assert get_error(client.get("/docs")) == (404, "not_found")


def test_login_is_refused_when_the_hash_queue_is_full(client, monkeypatch):
    monkeypatch.setattr(dependencies, "MAX_HASH_QUEUE_LENGTH", 0)

    assert get_error(send_login(client, "crew@example.com")) == (503, "service_unavailable")


def test_login_times_out_while_every_hash_slot_is_taken(client, monkeypatch):
    monkeypatch.setattr(dependencies, "HASH_QUEUE_TIMEOUT_SECONDS", 0.01)
    client.portal.call(client.app.state.context.password_semaphore.acquire)

    assert get_error(send_login(client, "crew@example.com")) == (503, "service_unavailable")


def test_sync_works_while_every_hash_slot_is_taken(client, device):
    client.portal.call(client.app.state.context.password_semaphore.acquire)

    assert device.send_request("GET", "/sync").status_code == 200


@pytest.mark.parametrize("table", EXPIRING_TABLES)
def test_cleanup_deletes_only_expired_rows(client, run_sql, table, monkeypatch):
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 2)
    for _ in range(4):
        sign_up(client)
    run_sql(f"UPDATE {table} SET expires_at = now() WHERE ctid <> (SELECT max(ctid) FROM {table})")

    cleanup.delete_expired_rows(client.app.state.context.engine)

    assert run_sql(f"SELECT expires_at > now() FROM {table}") == [True]


def test_log_holds_no_token_password_or_note(api_processes, process_clients, run_sql):
    device = sign_up(process_clients[0])
    device.send_refresh()
    run_sql("ALTER TABLE trips ADD CONSTRAINT fail CHECK (deleted) NOT VALID")
    try:
        device.send_request("POST", "/sync", {"trips": [build_trip(note="private note")]})
    finally:
        run_sql("ALTER TABLE trips DROP CONSTRAINT fail")

    log = api_processes[0].log_path.read_text()

    secrets = [
        "private note",
        PASSWORD,
        device.tokens["accessToken"],
        device.tokens["refreshToken"],
    ]
    assert "CheckViolation in /sync" in log
    assert [secret for secret in secrets if secret in log] == []
