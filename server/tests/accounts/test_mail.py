import ssl
from unittest.mock import patch

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from shoredays.mail.senders import Mail, SmtpSender
from shoredays.settings import SmtpSettings
from tests.support.devices import send_signup, sign_up
from tests.support.mail import extract_code, run_smtp_server
from tests.support.processes import wait_until

MAIL = Mail("crew@example.com", "Subject", "Text", "<p>Text</p>")


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


def send_mail(inbox, **overrides):
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=inbox.port, smtp_from="no-reply@example.com", **overrides
    )
    SmtpSender(settings).send_mail(MAIL)


def test_production_server_mails_a_working_code_as_text_and_html(process_clients, smtp_inbox):
    device = sign_up(process_clients[0])
    wait_until(lambda: any(message["To"] == device.email for message in smtp_inbox.messages))
    [message] = [message for message in smtp_inbox.messages if message["To"] == device.email]

    code = extract_code(message.get_body(["plain"]).get_content())

    assert code in message.get_body(["html"]).get_content()
    assert device.send_request("POST", "/auth/email/confirm", {"code": code}).status_code == 200


def test_link_holds_the_code_in_its_fragment(client, mail_sender):
    sign_up(client, "o'neil+rig&co@example.com")

    code = mail_sender.get_last_code()
    assert (
        f"https://api.example.com/open#purpose=confirm&email=o%27neil%2Brig%26co%40example.com&code={code}"
        in mail_sender.mails[0].text
    )


@pytest.mark.parametrize(
    ("path", "content_type"), [("/open", "text/html"), ("/open.js", "text/javascript")]
)
def test_landing_page_is_served(client, path, content_type):
    assert client.get(path).headers["Content-Type"] == f"{content_type}; charset=utf-8"


def test_mail_failure_does_not_fail_the_signup_or_log_the_address(client, mail_sender, caplog):
    with patch.object(mail_sender, "send_mail", side_effect=OSError("refused crew@example.com")):
        response = send_signup(client, "crew@example.com")

    assert response.status_code == 200
    assert caplog.messages == ["Sending a confirm code failed: OSError"]


@pytest.mark.usefixtures("trusted_authority")
def test_sender_uses_starttls_by_default_and_logs_in(server_context):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"mailer", b"secret"))

    with run_smtp_server(
        tls_context=server_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    ) as inbox:
        send_mail(inbox, smtp_username="mailer", smtp_password="secret")

    assert [message["To"] for message in inbox.messages] == ["crew@example.com"]


@pytest.mark.usefixtures("trusted_authority")
def test_sender_supports_implicit_tls(server_context):
    with run_smtp_server(ssl_context=server_context) as inbox:
        send_mail(inbox, smtp_security="tls")

    assert [message["To"] for message in inbox.messages] == ["crew@example.com"]


def test_sender_refuses_an_untrusted_certificate(server_context):
    with (
        run_smtp_server(tls_context=server_context) as inbox,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        send_mail(inbox)


def test_sender_does_not_fall_back_to_plain_text():
    with run_smtp_server() as inbox, pytest.raises(OSError, match="STARTTLS"):
        send_mail(inbox)
