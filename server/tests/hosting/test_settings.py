import pytest
from pydantic import ValidationError

from shoredays.main import create_app
from tests.support.processes import build_environment

REQUIRED_NAMES = ["DATABASE_URL", "JWT_SECRET", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM"]


@pytest.fixture(autouse=True)
def environment(database_url, tmp_path, monkeypatch):
    for name, value in build_environment(database_url, tmp_path, smtp_port=25).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_server_does_not_start_without_a_required_setting(name, monkeypatch):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"), [("JWT_SECRET", "hunter2"), ("DATABASE_URL", "mysql://root:hunter2@db/x")]
)
def test_invalid_secret_is_refused_without_printing_it(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        create_app()

    assert "hunter2" not in str(error.value)


def test_database_url_can_name_the_driver(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url.replace("://", "+psycopg://"))

    assert create_app().state.context.engine.driver == "psycopg"
