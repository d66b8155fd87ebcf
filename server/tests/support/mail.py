"""Two ways to receive mail: in memory, and through an SMTP server on loopback."""

import email
import email.policy
import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from shoredays.mail.senders import Mail
from tests.support.processes import TIMEOUT_SECONDS, find_free_port

CODE_PATTERN = re.compile(r"[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}")


def extract_code(text: str) -> str:
    return str(CODE_PATTERN.findall(text)[0])


class MemoryMailSender:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)

    def get_last_code(self) -> str:
        return extract_code(self.mails[-1].text)


class SmtpInbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options: Any) -> Iterator[SmtpInbox]:
    inbox = SmtpInbox()
    controller = Controller(
        inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=TIMEOUT_SECONDS, **options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
