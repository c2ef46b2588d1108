import asyncio
from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from celery import Celery

SEND_DELIVERY_TASK = "mizan.send_delivery"
BROKER_TIMEOUT_SECONDS = 5


class DeliveryQueue(Protocol):
    async def enqueue_deliveries(self, delivery_ids: Sequence[UUID]) -> None:
        """Have a worker call `send_delivery` for each id. An id may be enqueued more than once."""
        ...


def create_celery_app(redis_url: str) -> Celery:
    app = Celery("mizan", broker=redis_url, set_as_current=False)
    app.conf.update(
        task_default_queue="mizan",
        task_ignore_result=True,
        # The Delivery row is the retry mechanism, so publishing fails at once while Redis is down.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_enable_remote_control=False,
    )
    return app


class CeleryDeliveryQueue:
    def __init__(self, redis_url: str) -> None:
        self._app = create_celery_app(redis_url)

    async def enqueue_deliveries(self, delivery_ids: Sequence[UUID]) -> None:
        for delivery_id in delivery_ids:
            await asyncio.to_thread(self._app.send_task, SEND_DELIVERY_TASK, [str(delivery_id)])
