"""Creates and drops databases for development, tests and benchmarks."""

import asyncpg
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    name = make_url(database_url).database or ""
    return '"' + name.replace('"', '""') + '"'


async def execute_maintenance_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"), timeout=5)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists."""
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        await execute_maintenance_statement(
            database_url, f"CREATE DATABASE {quote_database_name(database_url)}"
        )
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    statement = f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)"
    await execute_maintenance_statement(database_url, statement)
