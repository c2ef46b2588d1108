import asyncio
from dataclasses import replace

import pytest
from httpx import ASGITransport
from hypothesis import settings as hypothesis_settings
from limits.aio.storage import MemoryStorage
from sqlalchemy import text

from mizan.core.migrations import migrate_database
from mizan.core.settings import DatabaseSettings, Settings
from mizan.integrations.adapters import Adapters
from mizan.integrations.rate_limiter import RateLimiter
from mizan.main import create_app
from mizan.models import Base
from mizan_dev.fakes import FakeTokenVerifier
from tests.support.clock import FakeClock
from tests.support.databases import create_temporary_database
from tests.support.factories import Factory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

DELETE_ALL_ROWS = text(
    "DO $$ BEGIN "
    + " ".join(f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables))
    + " END $$"
)


@pytest.fixture(scope="session")
async def database_url():
    """A database of this test process alone, built by the migrations."""
    async with create_temporary_database() as url:
        await asyncio.to_thread(migrate_database, DatabaseSettings(database_url=url))
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        database_pool_size=5,
        session_secret="a session secret for tests, 32+ bytes",
        google_client_ids=["test-client"],
        media_directory=tmp_path_factory.mktemp("media"),
        operator_name="Test Operator",
        support_email="support@example.com",
    )
    app = create_app(settings, Adapters(FakeTokenVerifier()))
    yield app
    await app.state.context.database.close()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def app(shared_app, clock, tmp_path):
    """The app with empty tables, an empty media directory and a new clock."""
    context = shared_app.state.context
    await context.database.execute(DELETE_ALL_ROWS)
    shared_app.state.context = replace(
        context,
        settings=context.settings.model_copy(update={"media_directory": tmp_path / "media"}),
        adapters=replace(context.adapters, clock=clock),
    )
    yield shared_app
    shared_app.state.context = context


@pytest.fixture
def database(app):
    return app.state.context.database


@pytest.fixture
def factory(app, database, clock):
    return Factory(ASGITransport(app), database, clock)


@pytest.fixture
def guest(factory):
    return factory.create_guest()


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


@pytest.fixture
async def provider(factory):
    return await factory.create_provider()


@pytest.fixture
async def reviewer(factory):
    return await factory.create_reviewer()


@pytest.fixture
def replace_adapters(app):
    """Replaces the named adapters until the end of the test."""

    def replace_in_context(**adapters):
        context = app.state.context
        app.state.context = replace(context, adapters=replace(context.adapters, **adapters))

    return replace_in_context


@pytest.fixture
def exhaust_rate_limit(replace_adapters):
    """Turns rate limiting on, and counts as many calls for `key` as `limit` allows."""

    async def count_allowed_calls(limit, key):
        rate_limiter = RateLimiter(MemoryStorage())
        replace_adapters(rate_limiter=rate_limiter)
        for _ in range(limit.rate.amount):
            await rate_limiter.count_call(limit, key)

    return count_allowed_calls
