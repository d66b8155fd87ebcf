"""Removal of expired rows, so that no table grows without bound."""

import asyncio
import logging

from anyio import to_thread
from sqlalchemy import Engine, delete, func, select, tuple_
from sqlalchemy.exc import SQLAlchemyError

from shoredays.models.accounts import MailedCode, RateLimitCounter, UserSession

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 600
BATCH_SIZE = 10_000


def delete_expired_rows(engine: Engine) -> None:
    """Skip locked rows, so that workers wait neither for each other nor for a request."""
    for model in (MailedCode, RateLimitCounter, UserSession):
        primary_key = model.__table__.primary_key
        expired_keys = (
            select(*primary_key)
            .where(model.expires_at <= func.now())
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        statement = delete(model).where(tuple_(*primary_key).in_(expired_keys))
        deleted_count = BATCH_SIZE
        while deleted_count >= BATCH_SIZE:
            with engine.begin() as connection:
                deleted_count = connection.execute(statement).rowcount


async def run_cleanup_loop(engine: Engine) -> None:
    while True:
        try:
            await to_thread.run_sync(delete_expired_rows, engine)
        except SQLAlchemyError as error:
            logger.warning("Deleting expired rows failed: %s", type(error).__name__)
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)
