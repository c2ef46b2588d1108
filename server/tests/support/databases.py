from contextlib import asynccontextmanager
from uuid import uuid4

from mizan.core.settings import DatabaseSettings
from mizan_dev.databases import create_database, drop_database, replace_database_name


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of an empty database beside the one at DATABASE_URL."""
    url = replace_database_name(DatabaseSettings().database_url, f"mizan_test_{uuid4().hex}")
    await create_database(url)
    try:
        yield url
    finally:
        await drop_database(url)
