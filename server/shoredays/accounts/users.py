"""Sign-up, the ways to sign in, address confirmation and account deletion.

Passwords are hashed outside any transaction, so that a slow hash holds no connection. A
transaction that changes a user's credentials locks the `users` row first.
"""

from itertools import count
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoredays.accounts.codes import consume_code
from shoredays.accounts.rate_limits import Action, clear_account_counters
from shoredays.accounts.sessions import create_session, get_session_user, revoke_all_sessions
from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.mail.messages import CodePurpose
from shoredays.models.accounts import User
from shoredays.schemas.accounts import AccountDetails, TokenResponse
from shoredays.schemas.errors import ErrorCode
from shoredays.security import SessionClaims

INVALID_CODE_MESSAGE = "code is wrong, used, expired or out of attempts"


def derive_user_id(context: AppContext, email: str) -> UUID:
    """Return the first id derived from `email` that does not belong to a deleted account.

    If a restore loses an account, signing up again gives the same id, so its devices upload the
    records that they keep under that id. Signing up after a deletion gives a new id.
    """
    candidates = (
        UUID(bytes=context.signer.compute_hash("user-id", email, str(index))[:16], version=4)
        for index in count()
    )
    return next(user_id for user_id in candidates if user_id not in context.deletion_log)


def lock_user(db: Session, email: str) -> User | None:
    return db.scalar(select(User).where(User.email == email).with_for_update())


def create_user(context: AppContext, email: str, password: str) -> TokenResponse:
    password_hash = context.password_hasher.hash(password)
    with context.orm.begin() as db:
        user = db.scalar(
            insert(User)
            .values(id=derive_user_id(context, email), email=email, password_hash=password_hash)
            .on_conflict_do_nothing()
            .returning(User)
        )
        # The id is in the log if the address's account was deleted during the insert.
        if user is None or user.id in context.deletion_log:
            raise RequestError(ErrorCode.EMAIL_TAKEN, "email already has an account")
        return create_session(context, db, user)


def sign_in_with_password(context: AppContext, email: str, password: str) -> TokenResponse:
    with context.orm() as db:
        password_hash = db.scalar(select(User.password_hash).where(User.email == email))
    # Given None, `verify` takes the time of a real verification and returns False.
    if context.password_hasher.verify(password, password_hash):
        with context.orm.begin() as db:
            user = lock_user(db, email)
            # A reset may have replaced the hash during the verification.
            if user is not None and user.password_hash == password_hash:
                clear_account_counters(context, db, email, [Action.LOGIN])
                return create_session(context, db, user)
    raise RequestError(ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")


def sign_in_with_code(context: AppContext, email: str, code: str) -> TokenResponse:
    with context.orm.begin() as db:
        user = lock_user(db, email)
        if user is not None and consume_code(context, db, user.id, CodePurpose.MAGIC, code):
            if not user.email_confirmed:
                # Somebody else may have registered this address, and must not keep access.
                user.email_confirmed = True
                user.password_hash = None
                revoke_all_sessions(db, user.id)
            tokens = create_session(context, db, user)
            # Not only on the first confirmation, whose reply may have been lost.
            tokens.password_removed = user.password_hash is None
            return tokens
    raise RequestError(ErrorCode.INVALID_CODE, INVALID_CODE_MESSAGE)


def replace_password(context: AppContext, email: str, code: str, password: str) -> TokenResponse:
    password_hash = context.password_hasher.hash(password)
    with context.orm.begin() as db:
        user = lock_user(db, email)
        if user is not None and consume_code(context, db, user.id, CodePurpose.RESET, code):
            user.email_confirmed = True
            user.password_hash = password_hash
            revoke_all_sessions(db, user.id)
            clear_account_counters(context, db, email, [Action.LOGIN])
            return create_session(context, db, user)
    raise RequestError(ErrorCode.INVALID_CODE, INVALID_CODE_MESSAGE)


def build_account_details(user: User) -> AccountDetails:
    return AccountDetails(user_id=user.id, email=user.email, email_confirmed=user.email_confirmed)


def get_account_details(context: AppContext, claims: SessionClaims) -> AccountDetails:
    with context.orm() as db:
        return build_account_details(get_session_user(context, db, claims))


def confirm_address(context: AppContext, claims: SessionClaims, code: str) -> AccountDetails:
    """An address that is already confirmed succeeds, so that a lost reply can be repeated."""
    with context.orm.begin() as db:
        user = get_session_user(context, db, claims, lock=True)
        if user.email_confirmed or consume_code(context, db, user.id, CodePurpose.CONFIRM, code):
            user.email_confirmed = True
            return build_account_details(user)
    raise RequestError(ErrorCode.INVALID_CODE, INVALID_CODE_MESSAGE)


def delete_user(context: AppContext, claims: SessionClaims) -> None:
    with context.orm.begin() as db:
        user = get_session_user(context, db, claims, lock=True)
        revoke_all_sessions(db, user.id)
        clear_account_counters(context, db, user.email, list(Action))
        db.delete(user)
        db.flush()
        # Before the commit, so that no committed deletion is missing from the log.
        context.deletion_log.add_user(user.id)
