from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import jwt
import pytest

from shoredays import security
from tests.support.devices import Device, get_error, log_in


def refresh_device(device):
    return Device(device.client, device.send_refresh().raise_for_status().json())


def test_access_token_lasts_15_minutes(device):
    claims = jwt.decode(device.tokens["accessToken"], options={"verify_signature": False})

    assert claims["exp"] - claims["iat"] == 900


def test_expired_access_token_is_refused(device, monkeypatch):
    monkeypatch.setattr(security, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    response = refresh_device(device).send_request("GET", "/sync")

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x"}, {"Authorization": "Basic"}])
def test_missing_or_malformed_access_token_is_refused(client, headers):
    assert get_error(client.get("/sync", headers=headers)) == (401, "invalid_token")


def test_token_signed_with_another_secret_is_refused(client, device):
    claims = client.app.state.context.signer.decode_access_token(device.tokens["accessToken"])
    device.tokens["accessToken"] = security.Signer("x" * 32).encode_access_token(claims)

    assert get_error(device.send_request("GET", "/sync")) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(device):
    device.tokens["accessToken"] = device.tokens["refreshToken"]

    assert get_error(device.send_request("GET", "/sync")) == (401, "invalid_token")


def test_access_token_is_not_a_refresh_token(device):
    device.tokens["refreshToken"] = device.tokens["accessToken"]

    assert get_error(device.send_refresh()) == (401, "session_expired")


def test_refresh_rotates_the_token(device):
    assert refresh_device(device).tokens["refreshToken"] != device.tokens["refreshToken"]


def test_repeated_and_concurrent_refreshes_return_the_same_successor(device):
    with ThreadPoolExecutor(4) as executor:
        successors = list(executor.map(refresh_device, [device] * 8))

    assert len({successor.tokens["refreshToken"] for successor in successors}) == 1


def test_refresh_token_is_refused_once_its_successor_is_used(device):
    refresh_device(refresh_device(device))

    assert get_error(device.send_refresh()) == (401, "session_expired")


def test_delayed_refresh_with_an_old_token_signs_nobody_out(device):
    newest = refresh_device(refresh_device(device))

    device.send_refresh()

    assert newest.send_refresh().status_code == 200


def test_each_refresh_extends_the_session_by_180_days(device, run_sql):
    for _ in range(2):
        run_sql("UPDATE sessions SET expires_at = expires_at - interval '179 days'")
        device = refresh_device(device)

    assert device.send_request("GET", "/sync").status_code == 200


def test_session_expires_180_days_after_its_last_use(device, run_sql):
    run_sql("UPDATE sessions SET expires_at = expires_at - interval '180 days'")

    assert get_error(device.send_refresh()) == (401, "session_expired")


def test_logout_revokes_both_tokens_at_once(client, device):
    client.post("/auth/logout", json=device.tokens)

    assert get_error(device.send_request("GET", "/sync")) == (401, "invalid_token")
    assert get_error(device.send_request("POST", "/sync", {})) == (401, "invalid_token")
    assert get_error(device.send_refresh()) == (401, "session_expired")


def test_logout_keeps_the_other_sessions(client, device):
    other_device = log_in(client, device.email)

    client.post("/auth/logout", json=device.tokens)

    assert other_device.send_request("GET", "/sync").status_code == 200


def test_logout_can_be_repeated(client, device):
    client.post("/auth/logout", json=device.tokens)

    assert client.post("/auth/logout", json=device.tokens).status_code == 204
