"""Push tokens: at most one for each session, removed with it."""

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from shoredays.accounts.sessions import create_revocation_error, get_session_user
from shoredays.context import AppContext
from shoredays.models.accounts import PushToken, UserSession
from shoredays.security import SessionClaims


def save_push_token(context: AppContext, claims: SessionClaims, token: str, platform: str) -> None:
    """A token identifies an installation, so it moves to the session that registered it last."""
    values = {"session_id": claims.session_id, "platform": platform, "updated_at": func.now()}
    with context.orm.begin() as db:
        if db.get(UserSession, claims.session_id, with_for_update=True) is None:
            raise create_revocation_error(context, claims)
        db.execute(delete(PushToken).where(PushToken.session_id == claims.session_id))
        db.execute(
            insert(PushToken)
            .values(token=token, **values)
            .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
        )


def delete_push_token(context: AppContext, claims: SessionClaims, token: str) -> None:
    with context.orm.begin() as db:
        user = get_session_user(context, db, claims)
        db.execute(
            delete(PushToken).where(
                PushToken.token == token,
                PushToken.session_id == UserSession.id,
                UserSession.user_id == user.id,
            )
        )
