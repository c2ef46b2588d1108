import asyncio
import gc
import json
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Annotated, TypeVar

import pydantic
import typer
from prometheus_client import start_http_server
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.clock import SystemClock
from mizan.core.database import Database, describe_connection_error
from mizan.core.errors import ApiError
from mizan.core.http_server import create_http_server
from mizan.core.logging import configure_logging
from mizan.core.migrations import migrate_database
from mizan.core.settings import DatabaseSettings, ProductionSettings
from mizan.integrations.adapters import create_production_adapters, create_production_senders
from mizan.main import create_api, create_app
from mizan.services import operator_commands
from mizan.tasks.worker import create_worker_app

GC_ALLOCATION_THRESHOLD = 20_000

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
AccountCommand = Callable[[AsyncSession, str, datetime], Awaitable[None]]

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line per environment variable that is missing or invalid."""
    try:
        return settings_class()
    except pydantic.ValidationError as error:
        sys.exit("\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()))


@contextmanager
def exit_on_error(settings: DatabaseSettings) -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        sys.exit(error.message)
    except (OSError, DBAPIError) as error:
        sys.exit(describe_connection_error(settings, error))


async def commit_account_command(settings: DatabaseSettings, command: AccountCommand, email: str) -> None:
    database = Database(settings)
    try:
        async with database.begin_transaction() as session:
            await command(session, email, SystemClock().get_time())
    finally:
        await database.close()


def run_account_command(command: AccountCommand, email: str) -> None:
    settings = load_settings(DatabaseSettings)
    with exit_on_error(settings):
        asyncio.run(commit_account_command(settings, command, email))


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    settings = load_settings(DatabaseSettings)
    with exit_on_error(settings):
        migrate_database(settings)


@app.command("serve")
def serve_api() -> None:
    """Run one API process, with its sockets and timers, at HOST and PORT."""
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    if settings.metrics_port is not None:
        start_http_server(settings.metrics_port, settings.metrics_host)
    api = create_app(settings, create_production_adapters(settings))
    # Exclude start-up objects from garbage collection, and collect less often than a call allocates.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    create_http_server(api, settings.host, settings.port).run()


@app.command()
def run_worker(concurrency: Annotated[int, typer.Option(min=1, help="Deliveries sent at once.")] = 4) -> None:
    """Run the Celery worker that sends email and push."""
    settings = load_settings(ProductionSettings)
    worker_app = create_worker_app(settings, create_production_senders(settings))
    worker_app.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={concurrency}"])


@app.command()
def grant_reviewer(email: str) -> None:
    """Give the reviewer role to the account that signed in with EMAIL."""
    run_account_command(operator_commands.grant_reviewer, email)
    typer.echo(f"{email} is a reviewer.")


@app.command()
def revoke_reviewer(email: str) -> None:
    """Take the reviewer role from the account that signed in with EMAIL."""
    run_account_command(operator_commands.revoke_reviewer, email)
    typer.echo(f"{email} is no longer a reviewer.")


@app.command()
def delete_account(
    email: str, is_confirmed: Annotated[bool, typer.Option("--yes", help="Skip the confirmation.")] = False
) -> None:
    """Delete the account that signed in with EMAIL, as its user can in the app."""
    if not is_confirmed:
        typer.confirm(f"Erase the account of {email}? This cannot be undone", abort=True)
    run_account_command(operator_commands.delete_account_by_email, email)
    typer.echo(f"The account of {email} is deleted.")


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(
        json.dumps(create_api().openapi(), ensure_ascii=False, indent=2) + "\n", encoding="utf-8"
    )
