"""The API for development, with a stand-in mail sender and a demo login.

poetry -C server run python ../dev/server/main.py [--port 8000]
"""

import argparse
import shutil
import signal
import socket
import sys
import tempfile
from contextlib import suppress
from pathlib import Path
from types import FrameType

import psutil
import psycopg
import uvicorn
from demo_account import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict
from terminal_mail import TerminalMailSender

from shoredays.database import create_database, drop_database, migrate_database, parse_database_url
from shoredays.main import create_app
from shoredays.settings import DatabaseSettings, Settings

ALL_INTERFACES = "0.0.0.0"
DOTENV_CONFIG = SettingsConfigDict(env_file=Path(__file__).parents[2] / ".env", extra="ignore")


class DevDatabaseSettings(DatabaseSettings):
    model_config = DOTENV_CONFIG

    database_url: str = "postgresql://postgres:postgres@127.0.0.1:5432/shoredays_dev"


class DevSettings(Settings):
    model_config = DOTENV_CONFIG

    jwt_secret: SecretStr = SecretStr("shoredays-development-only-jwt-secret")


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Stop gracefully on every signal.

        Ctrl-C arrives from both the terminal and `npm run dev`, and by default a second SIGINT
        cancels the shutdown with a traceback.
        """
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Run the API for development.")
    parser.add_argument("--host", default=ALL_INTERFACES)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--mail-directory", type=Path, help="also write each mail here as JSON")
    return parser.parse_args()


def get_public_host(host: str) -> str:
    """Return an address by which a phone on the same network can open mailed links."""
    if host != ALL_INTERFACES:
        return host
    network_addresses = (
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET and not address.address.startswith("127.")
    )
    return next(network_addresses, "localhost")


def load_settings(host: str, port: int) -> Settings:
    try:
        database_url = DevDatabaseSettings().database_url
        database_name = parse_database_url(database_url).database
        return DevSettings(
            database_url=database_url,
            public_url=HttpUrl(f"http://{get_public_host(host)}:{port}"),
            deletion_log_directory=Path(tempfile.gettempdir(), f"{database_name}-deleted-accounts"),
        )
    except ValidationError as error:
        sys.exit(str(error))


def prepare_database(settings: Settings, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.deletion_log_directory, ignore_errors=True)
        with suppress(psycopg.errors.DuplicateDatabase):
            create_database(settings.database_url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The role in DATABASE_URL needs the CREATEDB privilege.")
    except psycopg.OperationalError as error:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        sys.exit(
            f"Cannot connect to PostgreSQL at {url}: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL in the environment or in .env."
        )
    migrate_database(settings.database_url)


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings(arguments.host, arguments.port)
    prepare_database(settings, reset=arguments.reset)

    app = create_app(settings, TerminalMailSender(arguments.mail_directory))
    # The browser preview is served from another origin. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    seed_demo_account(app.state.context)

    print(f"API: {settings.public_url}\nDemo login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)
    config = uvicorn.Config(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
    # uvicorn restores this handler when it stops, so a late SIGINT cannot interrupt the exit.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    DevServer(config).run()


if __name__ == "__main__":
    main()
