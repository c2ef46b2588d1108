import asyncio
import json
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from httpx import ASGITransport

from mizan.core.migrations import build_alembic_config, migrate_database
from mizan.integrations.adapters import Adapters
from mizan.main import create_app
from mizan.models import Base
from mizan_dev.fakes import FakeTokenVerifier
from tests.support.databases import create_temporary_database
from tests.support.factories import Factory

ROWS_0001 = (Path(__file__).parent / "data/database_0001.sql").read_text(encoding="utf-8")
SELECT_TABLE_NAMES = """
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'
"""


@pytest.fixture
async def settings(shared_app):
    """The settings of a database of this test alone."""
    async with create_temporary_database() as url:
        yield shared_app.state.context.settings.model_copy(update={"database_url": url})


@pytest.fixture
async def connection_0001(settings):
    """A connection to that database, which is at migration 0001 and holds ROWS_0001."""
    await asyncio.to_thread(command.upgrade, build_alembic_config(settings), "0001")
    connection = await asyncpg.connect(settings.database_url)
    await connection.execute(ROWS_0001)
    yield connection
    await connection.close()


@pytest.fixture
async def upgraded_factory(settings, connection_0001, clock):
    await asyncio.to_thread(migrate_database, settings)
    app = create_app(settings, Adapters(FakeTokenVerifier(), clock))
    yield Factory(ASGITransport(app), app.state.context.database, clock)
    await app.state.context.database.close()


async def read_rows_by_table(connection):
    rows_by_table = {}
    for (table_name,) in await connection.fetch(SELECT_TABLE_NAMES):
        records = await connection.fetch(f"SELECT to_jsonb({table_name}) FROM {table_name} ORDER BY 1")
        rows_by_table[table_name] = [json.loads(row) for (row,) in records]
    return rows_by_table


async def test_migrations_match_the_models(database):
    def compare_schema(connection):
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)

    async with database.read_engine.connect() as connection:
        assert await connection.run_sync(compare_schema) == []


async def test_upgrade_from_0001_keeps_every_row(settings, connection_0001):
    rows_by_table = await read_rows_by_table(connection_0001)

    await asyncio.to_thread(migrate_database, settings)

    assert await read_rows_by_table(connection_0001) == rows_by_table


async def test_job_stored_under_0001_opens_after_the_upgrade(upgraded_factory):
    customer = await upgraded_factory.sign_in("layla")
    (summary,) = await customer.get_items("/requests")

    request = await customer.get_json(f"/requests/{summary['id']}")

    assert (request["status"], request["totalPrice"], request["review"]["stars"]) == ("closed", 200, 4)
