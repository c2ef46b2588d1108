from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def require_redis_scheme(url: SecretStr) -> SecretStr:
    if not url.get_secret_value().startswith(("redis://", "rediss://")):
        raise ValueError("expected a URL that starts with redis:// or rediss://")
    return url


Port = Annotated[int, Field(ge=1, le=65535)]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only PostgreSQL."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(default="postgresql://localhost/mizan", pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    session_secret: SecretStr = Field(min_length=32)
    google_client_ids: CommaSeparated = Field(min_length=1)
    media_directory: Path
    operator_name: str
    support_email: str
    minimum_app_version: str = Field(default="1.0.0", pattern=r"^\d+\.\d+\.\d+$")
    cors_origins: CommaSeparated = []
    timer_interval_seconds: float = Field(default=5, gt=0)
    log_level: Literal["info", "warning", "error"] = "info"


class ProductionSettings(Settings):
    """The settings of `mizan serve` and `mizan run-worker`."""

    host: str = "127.0.0.1"
    port: Port = 8000
    metrics_host: str = "127.0.0.1"
    metrics_port: Port | None = None
    redis_url: Annotated[SecretStr, AfterValidator(require_redis_scheme)]
    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: str = Field(pattern=r"^[^@\r\n]+@[^@\s]+$")
