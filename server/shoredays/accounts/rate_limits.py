"""Fixed-window rate limits, shared between workers through one table."""

import math
from collections.abc import Iterable
from datetime import timedelta
from enum import StrEnum
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.models.accounts import RateLimitCounter
from shoredays.schemas.errors import ErrorCode

WINDOW = timedelta(hours=1)


class Action(StrEnum):
    LOGIN = "login"
    MAIL = "mail"


def get_client_network(client_host: str) -> str:
    """Group IPv6 addresses by /64, because one client can use its whole subnet."""
    try:
        address = IPv6Address(client_host)
    except ValueError:
        return client_host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def compute_account_key(context: AppContext, action: Action, email: str) -> bytes:
    return context.signer.compute_hash("account-limit", action, email)


def count_request(context: AppContext, key: bytes, limit: int) -> None:
    """Commit the count on its own, so that it stays when the request fails."""
    statement = insert(RateLimitCounter).values(
        key=key, request_count=1, expires_at=func.now() + WINDOW
    )
    is_current = RateLimitCounter.expires_at > func.now()
    upsert = statement.on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": case((is_current, RateLimitCounter.request_count + 1), else_=1),
            "expires_at": case(
                (is_current, RateLimitCounter.expires_at), else_=statement.excluded.expires_at
            ),
        },
    ).returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    with context.engine.begin() as connection:
        request_count, expires_at, now = connection.execute(upsert).one()
    if request_count > limit:
        raise RequestError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {limit} requests an hour is exceeded",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


def enforce_rate_limit(
    context: AppContext, action: Action, client_host: str, email: str | None = None
) -> None:
    """Count `action` for the client, then for `email` whether or not it has an account."""
    settings = context.settings
    client_limit, account_limit = {
        Action.LOGIN: (settings.login_limit_per_client, settings.login_limit_per_account),
        Action.MAIL: (settings.mail_limit_per_client, settings.mail_limit_per_account),
    }[action]
    client_network = get_client_network(client_host)
    client_key = context.signer.compute_hash("client-limit", action, client_network)
    count_request(context, client_key, client_limit)
    if email is not None:
        count_request(context, compute_account_key(context, action, email), account_limit)


def clear_account_counters(
    context: AppContext, db: Session, email: str, actions: Iterable[Action]
) -> None:
    keys = [compute_account_key(context, action, email) for action in actions]
    db.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(keys)))
