from alembic import command
from alembic.config import Config

from mizan.core.settings import DatabaseSettings


def build_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "mizan:migrations")
    return config


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(build_alembic_config(settings), "head")
