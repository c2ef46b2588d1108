"""Sends Delivery rows. A row stays until it is sent, so no outage of broker, worker or vendor loses it."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Database
from mizan.core.sql import NOW
from mizan.integrations.adapters import Senders
from mizan.integrations.delivery_queue import DeliveryQueue
from mizan.integrations.mail import RecipientRejectedError
from mizan.integrations.push import PushGateway, PushMessage
from mizan.models import Delivery, User, UserSession
from mizan.models.delivery import DeliveryChannel
from mizan.services.notification_lists import load_notifications
from mizan.services.notification_policy import ACCOUNT_TYPES
from mizan.services.notification_texts import build_email, build_push

BATCH_SIZE = 100
FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles up to 64 minutes.
MAX_DOUBLINGS = 6
MAX_DELIVERY_AGE = timedelta(days=3)

CLAIM_DUE_DELIVERIES = (
    select(Delivery)
    .where(Delivery.next_attempt_at <= NOW)
    .order_by(Delivery.next_attempt_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)

logger = structlog.get_logger()


async def enqueue_due_deliveries(session: AsyncSession, now: datetime, *, queue: DeliveryQueue) -> int:
    """Return the row count of one batch. If `queue` fails, the rollback leaves the rows due."""
    deliveries = (await session.scalars(CLAIM_DUE_DELIVERIES, {"now": now})).all()
    for delivery in deliveries:
        delivery.next_attempt_at = now + FIRST_RETRY_DELAY * 2 ** min(delivery.attempt_count, MAX_DOUBLINGS)
        delivery.attempt_count += 1
    await queue.enqueue_deliveries([delivery.id for delivery in deliveries])
    return len(deliveries)


async def push_to_devices(
    session: AsyncSession, gateway: PushGateway, user_id: UUID, message: PushMessage
) -> None:
    stored_tokens = await session.scalars(
        select(UserSession.push_token).where(UserSession.user_id == user_id)
    )
    tokens = [token for token in stored_tokens if token is not None]
    if tokens and (unregistered_tokens := await gateway.send_push(tokens, message)):
        await session.execute(
            update(UserSession).where(UserSession.push_token.in_(unregistered_tokens)).values(push_token=None)
        )


async def send_unread_notifications(session: AsyncSession, delivery: Delivery, senders: Senders) -> None:
    stored = (await load_notifications(session, delivery.notification_ids)).values()
    notifications = [item for item in stored if item.read_at is None or item.type in ACCOUNT_TYPES]
    if not notifications:
        return
    user = await session.get_one(User, delivery.user_id)
    if delivery.channel is DeliveryChannel.EMAIL and user.email is not None:
        await senders.email_sender.send_email(
            build_email(delivery.id, user.email, user.locale, notifications)
        )
    if delivery.channel is DeliveryChannel.PUSH and senders.push_gateway is not None:
        await push_to_devices(
            session, senders.push_gateway, user.id, build_push(user.locale, notifications[0])
        )


async def send_delivery(database: Database, senders: Senders, delivery_id: UUID, now: datetime) -> None:
    async with database.begin_transaction() as session:
        # A duplicate task waits for this lock, and then finds no row.
        delivery = await session.get(Delivery, delivery_id, with_for_update=True)
        if delivery is None:
            return
        try:
            await send_unread_notifications(session, delivery, senders)
        except Exception as error:
            will_retry = (
                not isinstance(error, RecipientRejectedError) and now < delivery.created_at + MAX_DELIVERY_AGE
            )
            logger.warning(
                "delivery_failed", delivery_id=str(delivery_id), will_retry=will_retry, exc_info=error
            )
            if will_retry:
                return
        await session.delete(delivery)
