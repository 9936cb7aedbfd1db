"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Port = Annotated[int, Field(ge=0, le=65535)]


class EnvironmentSettings(BaseSettings):
    # Validation errors are printed at start-up and must not contain the other settings' values.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    photo_directory: Path
    host: str = "127.0.0.1"
    port: Port = 8000
    worker_count: int = Field(default=1, ge=1)
    # Comma-separated addresses or networks whose X-Forwarded-For header names the client.
    trusted_proxies: str = "127.0.0.1,::1"


class SmtpSettings(EnvironmentSettings):
    mail_from: str
    smtp_host: str
    smtp_port: Port
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")


class ProductionSettings(Settings, SmtpSettings):
    """Every setting of the production entry, so that one error names all missing ones."""
