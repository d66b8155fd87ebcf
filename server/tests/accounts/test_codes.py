from concurrent.futures import ThreadPoolExecutor

import pytest

from shoredays.accounts import codes
from tests.support.devices import get_error, send_login, sign_up

WRONG_CODE = "0000-0000-0000"
NEW_PASSWORD = "a new password"

for_both_purposes = pytest.mark.parametrize("purpose", ["magic", "reset"])


@pytest.fixture
def request_code(client, device, mail_sender):
    def request_code(purpose):
        client.post(f"/auth/{purpose}", json={"email": device.email}).raise_for_status()
        return mail_sender.get_last_code()

    return request_code


@pytest.fixture
def submit_code(client, device):
    def submit_code(purpose, code, email=device.email):
        body = {"email": email, "code": code, "password": NEW_PASSWORD}
        return client.post(f"/auth/{purpose}/confirm", json=body)

    return submit_code


@pytest.fixture
def confirmed_device(device, mail_sender):
    device.send_request("POST", "/auth/email/confirm", {"code": mail_sender.get_last_code()})
    return device


@for_both_purposes
def test_code_signs_in_and_confirms_the_address(purpose, device, request_code, submit_code):
    tokens = submit_code(purpose, request_code(purpose)).json()

    assert (tokens["userId"], tokens["emailConfirmed"]) == (device.tokens["userId"], True)


@for_both_purposes
def test_code_works_once_even_when_submitted_concurrently(purpose, request_code, submit_code):
    code = request_code(purpose)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(submit_code, [purpose] * 4, [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@for_both_purposes
@pytest.mark.parametrize(("age_minutes", "status_code"), [(14, 200), (15, 401)])
def test_code_lasts_15_minutes(
    purpose, age_minutes, status_code, request_code, submit_code, run_sql
):
    code = request_code(purpose)
    run_sql("UPDATE mailed_codes SET expires_at = expires_at - %s * interval '1 min'", age_minutes)

    assert submit_code(purpose, code).status_code == status_code


@for_both_purposes
@pytest.mark.parametrize(("guess_count", "status_code"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(purpose, guess_count, status_code, request_code, submit_code):
    code = request_code(purpose)
    with ThreadPoolExecutor(guess_count) as executor:
        list(executor.map(submit_code, [purpose] * guess_count, [WRONG_CODE] * guess_count))

    assert submit_code(purpose, code).status_code == status_code


def test_code_has_12_characters_from_an_alphabet_of_32():
    samples = [codes.generate_code().replace("-", "") for _ in range(2000)]

    assert [len(set(characters)) for characters in zip(*samples, strict=True)] == [32] * 12


def test_code_is_stored_hashed(request_code, run_sql):
    code = request_code("magic").replace("-", "")

    [code_hash] = run_sql("SELECT code_hash FROM mailed_codes WHERE purpose = 'magic'")

    assert len(code_hash) == 32
    assert code.encode() not in code_hash


def test_typed_code_ignores_case_separators_and_lookalikes(request_code, submit_code, monkeypatch):
    monkeypatch.setattr(codes, "generate_code", lambda: "0A1B-1CDE-FGHJ")
    request_code("magic")

    assert submit_code("magic", " oalb icde fghj\n").status_code == 200


def test_new_code_replaces_the_earlier_one(request_code, submit_code):
    earlier_code = request_code("magic")
    request_code("magic")

    assert get_error(submit_code("magic", earlier_code)) == (401, "invalid_code")


def test_magic_code_does_not_reset_a_password(request_code, submit_code):
    assert get_error(submit_code("reset", request_code("magic"))) == (401, "invalid_code")


def test_code_does_not_work_for_another_account(client, request_code, submit_code):
    other_email = sign_up(client).email

    assert submit_code("magic", request_code("magic"), other_email).status_code == 401


@for_both_purposes
def test_unknown_address_gets_the_same_reply(purpose, client, device):
    responses = [
        client.post(f"/auth/{purpose}", json={"email": email})
        for email in (device.email, "nobody@example.com")
    ]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_magic_link_for_an_unknown_address_creates_and_mails_nothing(client, mail_sender, run_sql):
    client.post("/auth/magic", json={"email": "nobody@example.com"})

    assert (mail_sender.mails, run_sql("SELECT id FROM users")) == ([], [])


def test_magic_sign_in_to_an_unconfirmed_address_ends_the_registrants_access(
    client, device, request_code, submit_code
):
    tokens = submit_code("magic", request_code("magic")).json()

    assert tokens["passwordRemoved"] is True
    assert get_error(device.send_refresh()) == (401, "session_expired")
    assert get_error(send_login(client, device.email)) == (401, "invalid_credentials")


def test_removed_password_is_reported_again_after_a_lost_reply(request_code, submit_code):
    submit_code("magic", request_code("magic"))

    tokens = submit_code("magic", request_code("magic")).json()

    assert tokens["passwordRemoved"] is True


def test_magic_sign_in_to_a_confirmed_address_keeps_the_password_and_sessions(
    client, confirmed_device, request_code, submit_code
):
    tokens = submit_code("magic", request_code("magic")).json()

    assert tokens["passwordRemoved"] is False
    assert confirmed_device.send_refresh().status_code == 200
    assert send_login(client, confirmed_device.email).status_code == 200


def test_reset_replaces_the_password(client, device, request_code, submit_code):
    submit_code("reset", request_code("reset"))

    assert send_login(client, device.email).status_code == 401
    assert send_login(client, device.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_the_other_sessions_at_once(confirmed_device, request_code, submit_code):
    submit_code("reset", request_code("reset"))

    assert get_error(confirmed_device.send_request("GET", "/sync")) == (401, "invalid_token")
