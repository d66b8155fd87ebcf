import pytest
from fastapi.testclient import TestClient

from shoredays.accounts.rate_limits import get_client_network
from tests.support.devices import get_error, send_login, sign_up


def fail_logins(client, email, count):
    return [send_login(client, email, "wrong password").status_code for _ in range(count)]


def request_mail(client, email):
    return client.post("/auth/magic", json={"email": email})


@pytest.mark.parametrize("email", ["crew@example.com", "nobody@example.com"])
def test_login_is_limited_per_account_whether_or_not_it_exists(create_client, email):
    client = create_client(login_limit_per_account=2)
    sign_up(client, "crew@example.com")

    assert fail_logins(client, email, 3) == [401, 401, 429]


def test_limited_reply_says_when_to_retry(create_client):
    client = create_client(login_limit_per_account=1)
    fail_logins(client, "crew@example.com", 1)

    response = send_login(client, "crew@example.com")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3601


def test_limit_ends_with_its_window(create_client, run_sql):
    client = create_client(login_limit_per_account=1)
    fail_logins(client, "crew@example.com", 2)

    run_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert fail_logins(client, "crew@example.com", 2) == [401, 429]


def test_successful_logins_do_not_use_up_the_account_limit(create_client):
    client = create_client(login_limit_per_account=1)
    email = sign_up(client).email

    assert [send_login(client, email).status_code for _ in range(3)] == [200, 200, 200]


def test_login_is_limited_per_client_address(create_client):
    client = create_client(login_limit_per_client=1)
    other_client = TestClient(client.app, client=("192.0.2.7", 1000))
    fail_logins(client, "first@example.com", 1)

    assert fail_logins(client, "second@example.com", 1) == [429]
    assert fail_logins(other_client, "second@example.com", 1) == [401]


def test_client_address_comes_from_the_proxys_forwarded_header(process_clients, run_sql):
    run_sql("DELETE FROM rate_limit_counters")
    body = {"email": "nobody@example.com", "code": "x"}

    for address in ("192.0.2.1", "192.0.2.2", "192.0.2.2"):
        headers = {"X-Forwarded-For": address}
        process_clients[0].post("/auth/magic/confirm", json=body, headers=headers)

    assert run_sql("SELECT request_count FROM rate_limit_counters ORDER BY 1") == [1, 2]


def test_mail_is_limited_per_account(create_client, mail_sender):
    client = create_client(mail_limit_per_account=2)
    email = sign_up(client).email

    assert [request_mail(client, email).status_code for _ in range(2)] == [202, 429]
    assert len(mail_sender.mails) == 2


def test_mail_is_limited_per_client_address(create_client):
    client = create_client(mail_limit_per_client=1)
    request_mail(client, "first@example.com")

    assert request_mail(client, "second@example.com").status_code == 429


def test_workers_share_the_counters(create_client):
    first_client, second_client = (create_client(login_limit_per_account=1) for _ in range(2))
    fail_logins(first_client, "crew@example.com", 1)

    assert fail_logins(second_client, "crew@example.com", 1) == [429]


def test_crew_of_100_on_one_address_stays_within_the_default_limits(client):
    status_codes = set()
    for _ in range(100):
        email = sign_up(client).email
        status_codes.add(request_mail(client, email).status_code)
        status_codes.add(send_login(client, email).status_code)

    assert status_codes == {200, 202}


@pytest.mark.parametrize(
    ("client_host", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_grouped_by_subnet(client_host, expected_network):
    assert get_client_network(client_host) == expected_network
