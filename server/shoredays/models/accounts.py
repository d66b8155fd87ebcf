"""Users, their sessions and the other authentication tables."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from shoredays.models.base import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    # No record of this user has a later `changed_at`.
    last_changed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    record_count: Mapped[int] = mapped_column(default=0)


class UserSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The number of the newest refresh token.
    generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PushToken(Base):
    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserSession.id, ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class MailedCode(Base):
    __tablename__ = "mailed_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    purpose: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, so that the table holds no e-mail or IP address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
