"""Single-use codes that are sent by mail."""

import hmac
import logging
import secrets
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from shoredays.context import AppContext
from shoredays.mail.messages import CodePurpose, render_code_mail
from shoredays.models.accounts import MailedCode, User

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
# Crockford's base 32: 12 characters give 60 random bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
LOOKALIKE_TRANSLATION = str.maketrans("OIL", "011")


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(GROUP_COUNT)
    )


def hash_code(context: AppContext, code: str) -> bytes:
    characters = "".join(filter(str.isalnum, code.upper()))
    return context.signer.compute_hash("code", characters.translate(LOOKALIKE_TRANSLATION))


def issue_code(context: AppContext, email: str, purpose: CodePurpose) -> str | None:
    """Replace the account's code for `purpose`. Return None if `email` has no account."""
    with context.orm.begin() as db:
        user_id = db.scalar(select(User.id).where(User.email == email).with_for_update())
        if user_id is None:
            return None
        code = generate_code()
        db.merge(
            MailedCode(
                user_id=user_id,
                purpose=purpose.value,
                code_hash=hash_code(context, code),
                attempt_count=0,
                expires_at=func.now() + CODE_LIFETIME,
            )
        )
        return code


def consume_code(
    context: AppContext, db: Session, user_id: UUID, purpose: CodePurpose, code: str
) -> bool:
    """Use one attempt. The caller holds the `users` row lock and commits for either result."""
    stored_code = db.scalar(
        select(MailedCode)
        .where(
            MailedCode.user_id == user_id,
            MailedCode.purpose == purpose.value,
            MailedCode.attempt_count < MAX_ATTEMPT_COUNT,
            MailedCode.expires_at > func.now(),
        )
        .with_for_update()
    )
    if stored_code is None:
        return False
    if not hmac.compare_digest(stored_code.code_hash, hash_code(context, code)):
        stored_code.attempt_count += 1
        return False
    db.delete(stored_code)
    return True


async def send_code(context: AppContext, email: str, purpose: CodePurpose) -> None:
    """Run after the reply, so that its timing does not show whether `email` has an account."""
    try:
        code = await to_thread.run_sync(issue_code, context, email, purpose)
        if code is not None:
            mail = await render_code_mail(
                purpose, email, code, CODE_LIFETIME, str(context.settings.public_url)
            )
            await to_thread.run_sync(
                context.mail_sender.send_mail, mail, limiter=context.mail_limiter
            )
    except (OSError, SQLAlchemyError) as error:
        # The exception's text can quote the recipient or the mail.
        logger.error("Sending a %s code failed: %s", purpose, type(error).__name__)
