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
from structlog.dev import ConsoleRenderer

from mizan.core.database import describe_connection_error
from mizan.core.http_server import create_http_server
from mizan.core.logging import configure_logging
from mizan.core.migrations import migrate_database
from mizan.core.settings import DatabaseSettings, Settings
from mizan.integrations.adapters import Adapters, Senders
from mizan.integrations.rate_limiter import RateLimiter
from mizan.main import create_app
from mizan_dev.databases import create_database, drop_database
from mizan_dev.fakes import FakeEmailSender, FakePushGateway, FakeTokenVerifier, InProcessDeliveryQueue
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


def create_adapters(settings: Settings) -> Adapters:
    senders = Senders(FakeEmailSender(), FakePushGateway())
    return Adapters(
        token_verifier=FakeTokenVerifier(),
        rate_limiter=RateLimiter(MemoryStorage()),
        delivery_queue=InProcessDeliveryQueue(settings, senders),
        push_gateway=senders.push_gateway,
    )


async def prepare_database(settings: Settings, should_reset: bool) -> None:
    try:
        if should_reset:
            await drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        await create_database(settings.database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(describe_connection_error(settings, error))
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
    # No log line per request, because Expo writes to the same terminal.
    configure_logging("warning", ConsoleRenderer())
    typer.echo(f"The API is starting on http://localhost:{port}")
    create_http_server(create_app(settings, create_adapters(settings)), "0.0.0.0", port).run()


if __name__ == "__main__":
    typer.run(run_server)
