import pytest

from tests.support.devices import sign_up


def register_token(device, token):
    body = {"token": token, "platform": "android"}
    device.send_request("PUT", "/push-token", body).raise_for_status()


@pytest.fixture
def list_tokens(run_sql):
    return lambda: run_sql("SELECT token FROM push_tokens")


def test_new_token_replaces_the_sessions_earlier_one(device, list_tokens):
    register_token(device, "first")
    register_token(device, "second")

    assert list_tokens() == ["second"]


def test_token_moves_to_the_user_who_registered_it_last(client, device, run_sql):
    other_user = sign_up(client)
    register_token(device, "installation")

    register_token(other_user, "installation")

    owner_ids = run_sql("SELECT user_id::text FROM push_tokens JOIN sessions ON id = session_id")
    assert owner_ids == [other_user.tokens["userId"]]


def test_unregistering_removes_the_token(device, list_tokens):
    register_token(device, "installation")

    device.send_request("DELETE", "/push-token", {"token": "installation"})

    assert list_tokens() == []


def test_another_user_cannot_unregister_the_token(client, device, list_tokens):
    register_token(device, "installation")

    sign_up(client).send_request("DELETE", "/push-token", {"token": "installation"})

    assert list_tokens() == ["installation"]


def test_logout_removes_the_token(client, device, list_tokens):
    register_token(device, "installation")

    client.post("/auth/logout", json=device.tokens)

    assert list_tokens() == []
