"""The wording and rendering of the mails that carry a code."""

import html
from dataclasses import asdict, dataclass
from datetime import timedelta
from enum import StrEnum
from pathlib import Path
from string import Template
from urllib.parse import urlencode

import aiofiles

from shoredays.mail.senders import Mail

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


class CodePurpose(StrEnum):
    MAGIC = "magic"
    RESET = "reset"
    CONFIRM = "confirm"


@dataclass(frozen=True)
class Wording:
    subject: str
    instruction: str
    footnote: str


WORDING_BY_PURPOSE = {
    CodePurpose.MAGIC: Wording(
        subject="Sign in to Shoredays",
        instruction="Type this code into the app to sign in.",
        footnote="If you didn't ask to sign in, you can ignore this e-mail.",
    ),
    CodePurpose.RESET: Wording(
        subject="Reset your Shoredays password",
        instruction="Type this code into the app to choose a new password.",
        footnote="If you didn't ask for this, ignore this e-mail. Your password stays the same.",
    ),
    CodePurpose.CONFIRM: Wording(
        subject="Confirm your e-mail address for Shoredays",
        instruction="Type this code into the app to confirm that this address is yours.",
        footnote="If you didn't create a Shoredays account, you can ignore this e-mail.",
    ),
}


async def read_template(file_name: str) -> str:
    async with aiofiles.open(TEMPLATE_DIRECTORY / file_name, encoding="utf-8") as file:
        return await file.read()


async def render_code_mail(
    purpose: CodePurpose, email: str, code: str, lifetime: timedelta, public_url: str
) -> Mail:
    wording = WORDING_BY_PURPOSE[purpose]
    # A browser does not send the fragment, so no access log or link scanner sees the code.
    fragment = urlencode({"purpose": purpose, "email": email, "code": code})
    values = {
        **asdict(wording),
        "code": code,
        "link": f"{public_url.rstrip('/')}/open#{fragment}",
        "minutes": str(lifetime // timedelta(minutes=1)),
    }
    escaped_values = {name: html.escape(value) for name, value in values.items()}
    return Mail(
        recipient=email,
        subject=wording.subject,
        text=Template(await read_template("code.txt")).substitute(values),
        html=Template(await read_template("code.html")).substitute(escaped_values),
    )
