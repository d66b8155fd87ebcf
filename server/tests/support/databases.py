"""Temporary databases on the server of `DATABASE_URL`."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import uuid4

import psycopg
from pydantic_settings import SettingsConfigDict

from shoredays.database import (
    create_database,
    drop_database,
    migrate_database,
    parse_database_url,
    render_libpq_url,
)
from shoredays.settings import DatabaseSettings


class ServerSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=Path(__file__).parents[3] / ".env", extra="ignore")

    database_url: str = "postgresql://postgres:postgres@127.0.0.1:5432/postgres"


SERVER_URL = parse_database_url(ServerSettings().database_url)


@contextmanager
def reserve_database_url() -> Iterator[str]:
    """Yield the URL of a database that does not exist yet, and drop it afterwards."""
    name = f"shoredays_test_{os.getpid()}_{uuid4().hex[:8]}"
    database_url = render_libpq_url(SERVER_URL.set(database=name))
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with reserve_database_url() as database_url:
        create_database(database_url)
        migrate_database(database_url)
        yield database_url


def execute_sql(database_url: str, statement: str, *parameters: object) -> list[Any]:
    """Run `statement` and return the first column of its rows, if it has any."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters or None)
        return [row[0] for row in cursor] if cursor.description else []


def terminate_connections(database_url: str) -> None:
    execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE pid <> pg_backend_pid()"
        " AND datname = current_database() AND backend_type = 'client backend'",
    )
