from contextlib import ExitStack
from functools import partial

import httpx2
import pytest
from fastapi.testclient import TestClient

from shoredays.main import create_app
from shoredays.settings import Settings
from tests.support.databases import create_migrated_database, execute_sql
from tests.support.devices import sign_up
from tests.support.mail import MemoryMailSender, run_smtp_server
from tests.support.processes import JWT_SECRET, TIMEOUT_SECONDS, ApiProcess, build_environment


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as database_url:
        yield database_url


@pytest.fixture
def run_sql(database_url):
    return partial(execute_sql, database_url)


@pytest.fixture
def mail_sender():
    return MemoryMailSender()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        deletion_log_directory=tmp_path / "deleted-accounts",
        jwt_secret=JWT_SECRET,
        public_url="https://api.example.com",
        bcrypt_rounds=4,
    )


@pytest.fixture
def create_client(settings, mail_sender, run_sql):
    """Empty the database, and start in-process applications with overridden settings."""
    run_sql("DELETE FROM users; DELETE FROM rate_limit_counters")
    with ExitStack() as stack:

        def create_client(**overrides):
            app = create_app(settings.model_copy(update=overrides), mail_sender)
            return stack.enter_context(TestClient(app))

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def device(client):
    return sign_up(client, "crew@example.com")


@pytest.fixture(scope="session")
def smtp_inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def api_processes(database_url, smtp_inbox, tmp_path_factory):
    """Two processes of the production application on one database."""
    directory = tmp_path_factory.mktemp("api")
    environment = build_environment(database_url, directory, smtp_inbox.port)
    environment |= {"BCRYPT_ROUNDS": "4", "DATABASE_POOL_SIZE": "5"}
    with ApiProcess(environment, directory) as first, ApiProcess(environment, directory) as second:
        yield first, second


@pytest.fixture
def process_clients(api_processes):
    with ExitStack() as stack:
        yield [
            stack.enter_context(httpx2.Client(base_url=process.url, timeout=TIMEOUT_SECONDS))
            for process in api_processes
        ]
