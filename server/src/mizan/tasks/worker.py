import asyncio
from uuid import UUID

import structlog
from celery import Celery, signals

from mizan.core.clock import SystemClock
from mizan.core.database import Database
from mizan.core.logging import configure_logging
from mizan.core.settings import DatabaseSettings, ProductionSettings
from mizan.integrations.adapters import Senders
from mizan.integrations.delivery_queue import SEND_DELIVERY_TASK, create_celery_app
from mizan.services.deliveries import send_delivery

logger = structlog.get_logger()


async def run_delivery_task(settings: DatabaseSettings, senders: Senders, delivery_id: UUID) -> None:
    """Each task opens its own connection, because a connection belongs to one event loop."""
    database = Database(settings)
    try:
        await send_delivery(database, senders, delivery_id, SystemClock().get_time())
    except Exception as error:
        # The row is still stored, so the timer enqueues it again.
        logger.warning("delivery_task_failed", delivery_id=str(delivery_id), exc_info=error)
    finally:
        await database.close()


def create_worker_app(settings: ProductionSettings, senders: Senders) -> Celery:
    app = create_celery_app(settings.redis_url.get_secret_value())
    # Celery leaves logging alone when this signal has a receiver.
    signals.setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)

    # A plain function: Celery does not await a coroutine.
    @app.task(name=SEND_DELIVERY_TASK)
    def send_delivery_task(delivery_id: str) -> None:
        asyncio.run(run_delivery_task(settings, senders, UUID(delivery_id)))

    return app
