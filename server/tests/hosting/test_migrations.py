from io import StringIO

from alembic import command
from alembic.config import Config

from shoredays.database import ALEMBIC_CONFIG_PATH, create_alembic_config
from tests.support.databases import create_migrated_database, execute_sql


def test_migrations_match_the_models(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    output = StringIO()

    command.check(Config(ALEMBIC_CONFIG_PATH, stdout=output))

    assert output.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table():
    with create_migrated_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        assert execute_sql(
            database_url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        ) == ["alembic_version"]
