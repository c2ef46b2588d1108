from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from mizan.models import Base


async def test_migrations_match_the_models(database):
    def compare_schema(connection):
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)

    async with database.read_engine.connect() as connection:
        assert await connection.run_sync(compare_schema) == []
