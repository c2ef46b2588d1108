import pytest
from sqlalchemy import event

from tests.support.datasets import READINESS_PATH, create_dataset

MAX_READ_STATEMENTS = 4


@pytest.fixture
def statements(database):
    """The SQL statements that either pool has executed."""
    executed_statements = []

    def record_statement(connection, cursor, statement, *_):
        executed_statements.append(statement)

    engines = [database.read_engine.sync_engine, database.write_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    yield executed_statements
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)


async def count_statements(dataset, statements, path):
    """Return the statement count of each role's successful read of `path`."""
    values = {name: candidates[0] for name, candidates in dataset.values_by_name.items()}
    counts = []
    for client in dataset.client_by_role.values():
        statements.clear()
        if (await client.get(path.format(**values), params={"area": values["area"]})).is_success:
            counts.append(len(statements))
    return counts


async def test_every_read_uses_at_most_4_statements(app, factory, statements):
    dataset = await create_dataset(factory)
    paths = [path for path, operations in app.openapi()["paths"].items() if "get" in operations]
    paths.remove(READINESS_PATH)

    counts_by_path = {path: await count_statements(dataset, statements, path) for path in paths}

    assert [path for path, counts in counts_by_path.items() if not counts] == []
    assert [path for path, counts in counts_by_path.items() if max(counts) > MAX_READ_STATEMENTS] == []
