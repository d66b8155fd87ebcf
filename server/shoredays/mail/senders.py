"""The mail sender interface and its SMTP implementation."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from shoredays.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmtpSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        with self._open_connection() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self._tls_context)
            if settings.smtp_username is not None:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(self._build_message(mail), to_addrs=[mail.recipient])

    def _open_connection(self) -> smtplib.SMTP:
        address = (self._settings.smtp_host, self._settings.smtp_port)
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.smtp_from)
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
