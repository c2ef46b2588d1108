import asyncio
from collections.abc import Sequence
from functools import partial
from uuid import UUID

import structlog

from mizan.core.errors import ErrorCode, UnauthorizedError
from mizan.core.settings import DatabaseSettings
from mizan.integrations.adapters import Senders
from mizan.integrations.google import GoogleIdentity
from mizan.integrations.mail import Email
from mizan.integrations.push import PushMessage
from mizan.tasks.worker import run_delivery_task

TOKEN_PREFIX = "dev:"

logger = structlog.get_logger()


class FakeTokenVerifier:
    """Accepts the ID token dev:<subject> for any subject."""

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        subject = id_token.removeprefix(TOKEN_PREFIX)
        if not id_token.startswith(TOKEN_PREFIX) or not 0 < len(subject) <= 255:
            raise UnauthorizedError(ErrorCode.INVALID_ID_TOKEN, f"idToken is not {TOKEN_PREFIX}<subject>")
        return GoogleIdentity(subject=subject, email=f"{subject}@example.com", name=subject)


class FakeEmailSender:
    async def send_email(self, email: Email) -> None:
        logger.warning("fake_email", recipient=email.recipient, subject=email.subject)


class FakePushGateway:
    async def send_push(self, tokens: Sequence[str], message: PushMessage) -> Sequence[str]:
        logger.warning("fake_push", tokens=tokens, title=message.title, body=message.body)
        return []


class InProcessDeliveryQueue:
    """Runs the worker's task function in this process, so that development needs no Redis."""

    def __init__(self, settings: DatabaseSettings, senders: Senders) -> None:
        self._run_task = partial(run_delivery_task, settings, senders)
        self._concurrency = asyncio.Semaphore(1)
        self._tasks: set[asyncio.Task[None]] = set()

    async def enqueue_deliveries(self, delivery_ids: Sequence[UUID]) -> None:
        # Not awaited: the task waits for the row lock that the caller holds.
        for delivery_id in delivery_ids:
            task = asyncio.create_task(self._send_delivery(delivery_id))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)

    async def _send_delivery(self, delivery_id: UUID) -> None:
        async with self._concurrency:
            await self._run_task(delivery_id)
