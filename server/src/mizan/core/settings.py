from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only PostgreSQL."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = "postgresql://localhost/mizan"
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
