from unittest.mock import patch

import pytest

from tests.support.devices import PASSWORD, get_error, send_login, send_signup


def test_login_returns_the_user_of_the_signup(client, device):
    assert send_login(client, "crew@example.com").json()["userId"] == device.tokens["userId"]


def test_address_is_trimmed_and_compared_without_case(client, device):
    assert send_login(client, " Crew@Example.COM ").json()["email"] == "crew@example.com"


def test_taken_address_is_refused(client, device):
    assert get_error(send_signup(client, "CREW@example.com")) == (409, "email_taken")


@pytest.mark.parametrize(
    "email", ["crew", "crew@example", "a@example.com\nBcc: b", "=?utf-8?q?b?=@example.com"]
)
def test_malformed_address_is_refused(client, email):
    assert get_error(send_signup(client, email)) == (422, "invalid_email")


@pytest.mark.parametrize(("length", "status_code"), [(7, 422), (8, 200), (128, 200), (129, 422)])
def test_password_has_8_to_128_code_points(client, length, status_code):
    assert send_signup(client, "crew@example.com", "😀" * length).status_code == status_code


def test_password_is_compared_beyond_72_bytes(client):
    send_signup(client, "crew@example.com", "x" * 100 + "a")

    assert send_login(client, "crew@example.com", "x" * 100 + "b").status_code == 401


def test_password_is_not_trimmed(client, device):
    assert send_login(client, device.email, f"{PASSWORD} ").status_code == 401


def test_refusal_does_not_echo_the_password(client):
    assert "hunter2" not in send_signup(client, "crew@example.com", "hunter2").text


def test_unknown_address_and_wrong_password_get_the_same_reply(client, device):
    unknown_address = send_login(client, "nobody@example.com")
    wrong_password = send_login(client, device.email, "wrong password")

    assert get_error(unknown_address) == (401, "invalid_credentials")
    assert unknown_address.content == wrong_password.content


def test_unknown_address_also_costs_one_password_hash(client):
    hasher = client.app.state.context.password_hasher

    with patch.object(hasher, "dummy_verify") as dummy_verify:
        send_login(client, "nobody@example.com")

    dummy_verify.assert_called_once()


def test_login_fails_if_the_password_is_replaced_during_its_verification(client, device, run_sql):
    def replace_hash_and_accept(password, password_hash):
        run_sql("UPDATE users SET password_hash = 'replaced'")
        return True

    with patch.object(client.app.state.context.password_hasher, "verify", replace_hash_and_accept):
        assert send_login(client, device.email).status_code == 401
