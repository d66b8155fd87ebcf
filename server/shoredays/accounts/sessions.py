"""Creation, verification, rotation and revocation of sessions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.models.accounts import User, UserSession
from shoredays.schemas.accounts import TokenResponse
from shoredays.schemas.errors import ErrorCode
from shoredays.security import RefreshClaims, SessionClaims
from shoredays.sync.live import Channel, notify_workers

SESSION_LIFETIME = timedelta(days=180)

# Selects the `users` row of the session in the `session_id` parameter, unless it is revoked.
IS_SESSION_USER = User.id == (
    select(UserSession.user_id).where(UserSession.id == bindparam("session_id")).scalar_subquery()
)


def create_revocation_error(
    context: AppContext, claims: SessionClaims, code: ErrorCode = ErrorCode.INVALID_TOKEN
) -> RequestError:
    """Return the error for a validly signed token whose session is no longer usable.

    A missing `users` row is no proof of deletion, because a restored backup also lacks the
    accounts that were created after it.
    """
    if claims.user_id in context.deletion_log:
        return RequestError(ErrorCode.ACCOUNT_DELETED, "The account was deleted")
    return RequestError(code, "The session is expired or revoked")


def get_session_user(
    context: AppContext, db: Session, claims: SessionClaims, *, lock: bool = False
) -> User:
    query = select(User).where(IS_SESSION_USER)
    user = db.scalar(query.with_for_update() if lock else query, {"session_id": claims.session_id})
    if user is None:
        raise create_revocation_error(context, claims)
    return user


def build_token_response(context: AppContext, user: User, session: UserSession) -> TokenResponse:
    claims = RefreshClaims(user.id, session.id, session.generation)
    return TokenResponse(
        access_token=context.signer.encode_access_token(claims),
        refresh_token=context.signer.encode_refresh_token(claims),
        user_id=user.id,
        email=user.email,
        email_confirmed=user.email_confirmed,
        password_removed=False,
    )


def create_session(context: AppContext, db: Session, user: User) -> TokenResponse:
    session = UserSession(user_id=user.id, expires_at=func.now() + SESSION_LIFETIME)
    db.add(session)
    db.flush()
    return build_token_response(context, user, session)


def refresh_session(context: AppContext, refresh_token: str) -> TokenResponse:
    """Return the successor of `refresh_token`, again and again until the successor is used."""
    claims = context.signer.decode_refresh_token(refresh_token)
    with context.orm.begin() as db:
        session = db.scalar(
            select(UserSession)
            .where(
                UserSession.id == claims.session_id,
                UserSession.generation.in_([claims.generation, claims.generation + 1]),
                UserSession.expires_at > func.now(),
            )
            .with_for_update()
        )
        if session is None:
            raise create_revocation_error(context, claims, ErrorCode.SESSION_EXPIRED)
        session.generation = claims.generation + 1
        session.expires_at = func.now() + SESSION_LIFETIME
        # A deletion that failed to commit leaves its entry, which a restore would act on.
        context.deletion_log.discard_user(claims.user_id)
        return build_token_response(context, db.get_one(User, claims.user_id), session)


def revoke_session(context: AppContext, refresh_token: str) -> None:
    claims = context.signer.decode_refresh_token(refresh_token)
    with context.engine.begin() as connection:
        connection.execute(delete(UserSession).where(UserSession.id == claims.session_id))
        notify_workers(connection, Channel.SESSIONS_REVOKED, claims.user_id)


def revoke_all_sessions(db: Session, user_id: UUID) -> None:
    db.execute(delete(UserSession).where(UserSession.user_id == user_id))
    notify_workers(db.connection(), Channel.SESSIONS_REVOKED, user_id)
