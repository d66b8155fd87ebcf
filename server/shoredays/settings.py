"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DATABASE_URL_PREFIXES = ("postgresql://", "postgresql+psycopg://")


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        if not database_url.startswith(DATABASE_URL_PREFIXES):
            raise ValueError(f"DATABASE_URL must start with {' or '.join(DATABASE_URL_PREFIXES)}")
        return database_url


class StorageSettings(DatabaseSettings):
    deletion_log_directory: Path = Field(
        default_factory=lambda: Path.home() / ".local/state/shoredays/deleted-accounts"
    )


class Settings(StorageSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    database_pool_size: PositiveInt = 10
    password_hash_concurrency: PositiveInt = 1
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    login_limit_per_account: PositiveInt = 20
    login_limit_per_client: PositiveInt = 1000
    mail_limit_per_account: PositiveInt = 10
    mail_limit_per_client: PositiveInt = 500


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_from: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
