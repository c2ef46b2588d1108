from contextlib import contextmanager

from sqlalchemy import event

from tests.support.moderation import add_portfolio_photo, create_report, create_review, suspend_customer

MAX_STATEMENT_COUNT = 4


@contextmanager
def record_statements(database):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engines = [database.read_engine.sync_engine, database.write_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", record_statement)


async def test_each_read_uses_at_most_4_statements(factory, database, guest, customer, provider, reviewer):
    for _ in range(MAX_STATEMENT_COUNT + 1):
        job = await factory.create_job()
        await customer.put(f"/favourites/{job.provider.id}")
        await customer.put(f"/blocks/{job.provider.id}")
        await suspend_customer(reviewer, job)
        await create_report(provider, "review", (await create_review(factory, provider))["id"])
    profile_path = f"/providers/{provider.id}"
    reviewer_paths = ["/providers", profile_path, "/reports", "/suspended-customers", "/audit-log"]
    paths_by_user = {
        guest: ["/providers", profile_path, f"{profile_path}/reviews"],
        customer: ["/favourites", "/blocks", "/me/deletion", await add_portfolio_photo(provider)],
        provider: ["/me/provider", "/me/provider/overview"],
        reviewer: [f"/reviewer{path}" for path in reviewer_paths],
    }

    for user, paths in paths_by_user.items():
        for path in paths:
            with record_statements(database) as statements:
                response = await user.get(path)

            assert response.status_code == 200, path
            assert 1 <= len(statements) <= MAX_STATEMENT_COUNT, path
