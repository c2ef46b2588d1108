"""The periodic jobs that every API process runs."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.context import AppContext
from mizan.core.metrics import TIMER_FAILURES
from mizan.integrations.media_storage import MediaStorage
from mizan.services import deadlines, retention
from mizan.services.deliveries import enqueue_due_deliveries
from mizan.services.delivery_scheduling import schedule_emails, schedule_pushes
from mizan.services.media_cleanup import delete_due_media

Timer = Callable[[AppContext], Awaitable[None]]
BatchProcessor = Callable[[AsyncSession, datetime], Awaitable[int]]

logger = structlog.get_logger()


async def process_batches(process_batch: BatchProcessor, context: AppContext) -> None:
    """Commit after each batch, so that its row locks are short."""
    row_count = None
    while row_count != 0:
        async with context.database.begin_transaction() as session:
            row_count = await process_batch(session, context.adapters.clock.get_time())


async def process_pushes(context: AppContext) -> None:
    has_gateway = context.adapters.push_gateway is not None
    await process_batches(partial(schedule_pushes, has_gateway=has_gateway), context)


async def process_deliveries(context: AppContext) -> None:
    if (queue := context.adapters.delivery_queue) is not None:
        await process_batches(partial(enqueue_due_deliveries, queue=queue), context)


async def process_media(context: AppContext) -> None:
    storage = MediaStorage(context.settings.media_directory)
    await delete_due_media(context.database, storage, context.adapters.clock.get_time())


async def process_old_notifications(context: AppContext) -> None:
    """One batch per run, so that a backlog does not delay the other timers."""
    async with context.database.begin_transaction() as session:
        await retention.delete_old_notifications(session, context.adapters.clock.get_time())


# In this order, one run takes a deadline all the way to the delivery queue.
TIMERS: dict[str, Timer] = {
    "expiry": partial(process_batches, deadlines.expire_requests),
    "direct_notices": partial(process_batches, deadlines.send_direct_notices),
    "reminders": partial(process_batches, deadlines.send_due_reminders),
    "sessions": partial(process_batches, retention.delete_expired_sessions),
    "pushes": process_pushes,
    "emails": partial(process_batches, schedule_emails),
    "deliveries": process_deliveries,
    "media": process_media,
    "old_notifications": process_old_notifications,
}


async def run_timers(context: AppContext) -> None:
    """One timer at a time, so that they take one pooled connection. A failure stops no other timer."""
    for name, timer in TIMERS.items():
        try:
            await timer(context)
        except Exception as error:
            TIMER_FAILURES.labels(name).inc()
            logger.warning("timer_failed", timer=name, exc_info=error)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_timers,
        "interval",
        args=[context],
        seconds=context.settings.timer_interval_seconds,
        coalesce=True,
        misfire_grace_time=None,
    )
    return scheduler
