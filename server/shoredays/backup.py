"""Backup and restore: `python -m shoredays.backup --help`."""

import argparse
import os
import subprocess
import sys
from pathlib import Path

import psycopg
from pydantic import ValidationError
from sqlalchemy import ARRAY, NullPool, Uuid, any_, create_engine, delete, literal

from shoredays.accounts.deletion_log import DeletionLog
from shoredays.database import (
    create_database,
    drop_database,
    migrate_database,
    parse_database_url,
    render_libpq_url,
)
from shoredays.models.accounts import MailedCode, PushToken, RateLimitCounter, User, UserSession
from shoredays.settings import StorageSettings

# Without its session a device signs in again, pulls everything and uploads what the server lacks.
TRANSIENT_MODELS = (PushToken, UserSession, MailedCode, RateLimitCounter)


def run_postgresql_tool(database_url: str, *command: str) -> None:
    url = parse_database_url(database_url)
    # In the environment, because other users can read a process's arguments.
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    url_without_password = render_libpq_url(url._replace(password=None))
    subprocess.run([*command, f"--dbname={url_without_password}"], env=environment, check=True)


def create_backup(settings: StorageSettings, backup_path: Path) -> None:
    """Write a consistent snapshot. A failed run leaves an earlier `backup_path` intact."""
    partial_path = backup_path.with_name(f"{backup_path.name}.partial")
    partial_path.touch(mode=0o600)
    try:
        run_postgresql_tool(
            settings.database_url,
            "pg_dump",
            "--format=custom",
            f"--file={partial_path}",
            *(f"--exclude-table-data={model.__tablename__}" for model in TRANSIENT_MODELS),
        )
        partial_path.replace(backup_path)
    finally:
        partial_path.unlink(missing_ok=True)


def finalize_restore(settings: StorageSettings) -> int:
    """Migrate, revoke every session and repeat the logged deletions. Return their count."""
    deleted_user_ids = DeletionLog(settings.deletion_log_directory).list_user_ids()
    migrate_database(settings.database_url)
    engine = create_engine(parse_database_url(settings.database_url), poolclass=NullPool)
    with engine.begin() as connection:
        for model in TRANSIENT_MODELS:
            connection.execute(delete(model))
        is_deleted = User.id == any_(literal(deleted_user_ids, ARRAY(Uuid)))
        return connection.execute(delete(User).where(is_deleted)).rowcount


def restore_backup(settings: StorageSettings, backup_path: Path) -> int:
    """Restore into a new database, which is dropped again if any step fails."""
    create_database(settings.database_url)
    try:
        run_postgresql_tool(
            settings.database_url,
            "pg_restore",
            "--no-owner",
            "--no-privileges",
            "--single-transaction",
            str(backup_path.resolve()),
        )
        return finalize_restore(settings)
    except BaseException:
        drop_database(settings.database_url)
        raise


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Back up or restore the DATABASE_URL database.")
    commands = parser.add_subparsers(dest="command", required=True)
    create_parser = commands.add_parser("create", help="write a backup")
    create_parser.add_argument("backup_path", type=Path)
    restore_parser = commands.add_parser("restore", help="create the database from a backup")
    restore_parser.add_argument("backup_path", type=Path)
    commands.add_parser("finalize", help="complete a restore that another tool made")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    try:
        settings = StorageSettings()
        if arguments.command == "create":
            create_backup(settings, arguments.backup_path)
            return
        if arguments.command == "restore":
            deleted_count = restore_backup(settings, arguments.backup_path)
        else:
            deleted_count = finalize_restore(settings)
    except psycopg.errors.DuplicateDatabase:
        sys.exit("The database in DATABASE_URL exists. Restore into a new database name.")
    except (ValidationError, OSError, psycopg.Error, subprocess.CalledProcessError) as error:
        sys.exit(f"{arguments.command} failed: {error}")
    print(f"Revoked every session. Accounts deleted again: {deleted_count}.")


if __name__ == "__main__":
    main()
