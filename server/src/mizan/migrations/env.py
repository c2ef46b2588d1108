import asyncio

from alembic import context
from sqlalchemy import Connection, text

from mizan.core.database import create_engine
from mizan.core.settings import DatabaseSettings
from mizan.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Two machines that deploy at once migrate one after the other.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('mizan_migrations'))"))
        context.run_migrations()


async def connect_and_migrate() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_engine(settings, "READ COMMITTED")
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
