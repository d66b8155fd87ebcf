"""Signals between workers, through PostgreSQL's NOTIFY and one LISTEN connection per worker."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import StrEnum
from itertools import chain
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo
from sqlalchemy import URL, Connection, text

from shoredays.database import CONNECT_ARGUMENTS, render_libpq_url

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5
NOTIFY = text("SELECT pg_notify(:channel, :payload)")


class Channel(StrEnum):
    RECORDS_CHANGED = "records_changed"
    SESSIONS_REVOKED = "sessions_revoked"


def notify_workers(connection: Connection, channel: Channel, user_id: UUID) -> None:
    """PostgreSQL delivers the signal if and when the transaction of `connection` commits."""
    connection.execute(NOTIFY, {"channel": channel.value, "payload": str(user_id)})


class Subscription:
    """The unhandled signals of one socket. Repeats merge, so a slow socket queues nothing."""

    def __init__(self) -> None:
        self._channels: set[Channel] = set()
        self._signalled = asyncio.Event()

    def add_signals(self, channels: Iterable[Channel]) -> None:
        self._channels.update(channels)
        self._signalled.set()

    async def wait_for_signals(self) -> set[Channel]:
        await self._signalled.wait()
        self._signalled.clear()
        channels, self._channels = self._channels, set()
        return channels


class LiveHub:
    def __init__(self, database_url: URL) -> None:
        self._conninfo = make_conninfo(render_libpq_url(database_url), **CONNECT_ARGUMENTS)
        self._subscriptions: dict[str, set[Subscription]] = {}
        self.listening = asyncio.Event()

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions.setdefault(str(user_id), set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[str(user_id)]

    async def run_listener(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                if self.listening.is_set():
                    logger.warning("The LISTEN connection was lost: %s", type(error).__name__)
            self.listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            for channel in Channel:
                await connection.execute(f"LISTEN {channel}")
            # Any signal may have been missed while there was no connection.
            for subscription in chain.from_iterable(self._subscriptions.values()):
                subscription.add_signals(Channel)
            self.listening.set()
            async for notification in connection.notifies():
                for subscription in self._subscriptions.get(notification.payload, ()):
                    subscription.add_signals([Channel(notification.channel)])
