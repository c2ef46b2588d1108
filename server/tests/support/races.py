import asyncio
from uuid import UUID

from sqlalchemy import text

from mizan.services.locks import lock_request, lock_users
from tests.support.polling import wait_until

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(database, connection_count):
    async def has_blocked_connections():
        return (await database.execute(COUNT_BLOCKED_CONNECTIONS)).scalar_one() >= connection_count

    await wait_until(has_blocked_connections, interval_seconds=0)


async def run_race(database, lock, *calls):
    """Start each call while `lock` is held, so that all overlap and obtain the lock in the given order."""
    tasks = []
    async with database.begin_transaction() as session:
        await lock(session)
        for call in calls:
            tasks.append(asyncio.create_task(call))
            await wait_until_blocked(database, len(tasks))
    return await asyncio.gather(*tasks)


async def race_on_request(database, job, *calls):
    return await run_race(database, lambda session: lock_request(session, UUID(job.id)), *calls)


async def race_on_user(database, user, *calls):
    return await run_race(
        database, lambda session: lock_users(session, UUID(user.id), is_exclusive=True), *calls
    )
