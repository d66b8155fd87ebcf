"""The socket is on the second API process, and the requests go to the first."""

import json
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from shoredays.routes import live
from tests.support.databases import terminate_connections
from tests.support.devices import log_in, sign_up
from tests.support.mail import extract_code
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.records import build_trip


def receive_type(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))["type"]


def receive_close_code(socket):
    """Fail if a message arrives before the close frame."""
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def log_out(device):
    device.client.post("/auth/logout", json=device.tokens).raise_for_status()


@pytest.fixture
def device(process_clients):
    return sign_up(process_clients[0])


@pytest.fixture
def open_socket(api_processes):
    with ExitStack() as stack:

        def open_socket(device):
            socket = stack.enter_context(connect(api_processes[1].live_url))
            socket.send(json.dumps({"accessToken": device.tokens["accessToken"]}))
            assert receive_type(socket) == "ready"
            return socket

        yield open_socket


def test_push_to_one_process_signals_a_device_on_the_other(device, open_socket, process_clients):
    other_device = log_in(process_clients[1], device.email)
    socket = open_socket(other_device)
    trip = build_trip()

    device.push_records(trips=[trip])

    assert receive_type(socket) == "changed"
    assert other_device.pull_all_trips() == [trip]


def test_second_user_is_not_signalled(device, open_socket):
    second_user = sign_up(device.client)
    trip = build_trip()
    second_user.push_records(trips=[trip])
    own_socket, second_socket = open_socket(device), open_socket(second_user)

    device.push_records(trips=[trip])
    assert receive_type(own_socket) == "changed"
    log_out(second_user)

    assert receive_close_code(second_socket) == 4401


def test_logout_closes_only_its_own_socket(device, open_socket):
    other_device = log_in(device.client, device.email)
    socket, other_socket = open_socket(device), open_socket(other_device)

    log_out(device)

    assert receive_close_code(socket) == 4401
    other_device.push_records(trips=[build_trip()])
    assert receive_type(other_socket) == "changed"


def test_account_deletion_closes_the_socket(device, open_socket):
    socket = open_socket(log_in(device.client, device.email))

    device.send_request("DELETE", "/account")

    assert receive_close_code(socket) == 4401


def test_password_reset_closes_the_socket(device, open_socket, smtp_inbox):
    def is_reset_mail(message):
        return message["To"] == device.email and "Reset" in message["Subject"]

    socket = open_socket(device)
    device.client.post("/auth/reset", json={"email": device.email})
    wait_until(lambda: any(map(is_reset_mail, smtp_inbox.messages)))
    [message] = filter(is_reset_mail, smtp_inbox.messages)
    code = extract_code(message.get_body(["plain"]).get_content())

    body = {"email": device.email, "code": code, "password": "a new password"}
    device.client.post("/auth/reset/confirm", json=body)

    assert receive_close_code(socket) == 4401


def test_revoked_token_cannot_subscribe(device, api_processes):
    log_out(device)

    with connect(api_processes[1].live_url) as socket:
        socket.send(json.dumps({"accessToken": device.tokens["accessToken"]}))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ['{"accessToken": "x"}', "not JSON", "{}", b"\x00"])
def test_invalid_first_message_closes_the_socket(api_processes, message):
    with connect(api_processes[1].live_url) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_socket_without_a_first_message_is_closed(client, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/live") as socket:
        assert socket.receive()["code"] == 4408


def test_socket_is_signalled_after_the_listener_reconnects(device, open_socket, database_url):
    socket = open_socket(device)

    terminate_connections(database_url)

    assert receive_type(socket) == "changed"
    device.push_records(trips=[build_trip()])
    assert receive_type(socket) == "changed"
