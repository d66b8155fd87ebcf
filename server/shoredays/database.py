"""Database connections and migrations."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, Engine, create_engine, make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
POOL_TIMEOUT_SECONDS = 10

# The timeouts bound every wait, so a lost peer or a held lock fails a request and never hangs it.
CONNECT_ARGUMENTS: dict[str, str] = {
    "connect_timeout": "5",
    "keepalives_idle": "15",
    "keepalives_interval": "5",
    "keepalives_count": "3",
    "tcp_user_timeout": "30000",
    "options": (
        "-c timezone=UTC -c statement_timeout=30s -c idle_in_transaction_session_timeout=30s"
    ),
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def render_libpq_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )


def execute_on_server(database_url: str, statement_template: str) -> None:
    """Run a statement from the `postgres` database, with `{}` naming that of `database_url`."""
    url = parse_database_url(database_url)
    statement = sql.SQL(statement_template).format(sql.Identifier(url.database or ""))
    server_url = render_libpq_url(url.set(database="postgres"))
    with psycopg.connect(server_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement)


def create_database(database_url: str) -> None:
    execute_on_server(database_url, "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
