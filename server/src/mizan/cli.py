import json
from pathlib import Path

import typer

from mizan.core.migrations import migrate_database
from mizan.core.settings import DatabaseSettings
from mizan.main import create_api

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(DatabaseSettings())


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(
        json.dumps(create_api().openapi(), ensure_ascii=False, indent=2) + "\n", encoding="utf-8"
    )
