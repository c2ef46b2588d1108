"""The development server: the real API, with fakes for everything outside PostgreSQL."""

import asyncio
import shutil
import sys
from pathlib import Path
from typing import Annotated

import asyncpg
import typer
from limits.aio.storage import MemoryStorage
from sqlalchemy import make_url

from mizan.core.http_server import create_http_server
from mizan.core.migrations import migrate_database
from mizan.core.settings import DatabaseSettings, Settings
from mizan.integrations.adapters import Adapters
from mizan.integrations.rate_limiter import RateLimiter
from mizan.main import create_app
from mizan_dev.databases import create_database, drop_database
from mizan_dev.fakes import FakeTokenVerifier
from mizan_dev.seed import seed_database

DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data"


def build_settings() -> Settings:
    database_name = make_url(DatabaseSettings().database_url).database
    if not database_name:
        sys.exit("DATABASE_URL has no database name; expected postgresql://HOST/NAME.")
    return Settings(
        session_secret="the session secret of the development server",
        google_client_ids=["development"],
        media_directory=DATA_DIRECTORY / database_name,
        operator_name="Mizan",
        support_email="support@example.com",
        cors_origins=["*"],
    )


async def prepare_database(settings: Settings, should_reset: bool) -> None:
    try:
        if should_reset:
            await drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        await create_database(settings.database_url)
    except (OSError, asyncpg.PostgresError) as error:
        address = make_url(settings.database_url).set(query={}).render_as_string(hide_password=True)
        sys.exit(f"Cannot use PostgreSQL at {address} ({error}). Start it, or set DATABASE_URL.")
    await asyncio.to_thread(migrate_database, settings)
    await seed_database(settings)


def run_server(
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    should_reset: Annotated[
        bool, typer.Option("--reset", help="Drop the database and its media first.")
    ] = False,
) -> None:
    settings = build_settings()
    asyncio.run(prepare_database(settings, should_reset))
    adapters = Adapters(FakeTokenVerifier(), rate_limiter=RateLimiter(MemoryStorage()))
    create_http_server(create_app(settings, adapters), "0.0.0.0", port).run()


if __name__ == "__main__":
    typer.run(run_server)
