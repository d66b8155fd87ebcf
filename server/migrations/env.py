"""Alembic's entry point. It needs only `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from shoredays.database import parse_database_url
from shoredays.models import Base
from shoredays.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

# Not the API's engine, whose statement timeout would cancel a long migration.
with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
