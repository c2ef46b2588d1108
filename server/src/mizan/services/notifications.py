from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import ServiceRequest
from mizan.models.notification import NotificationType
from mizan.services.notification_policy import get_email_delay
from mizan.services.outbox import NotificationBatch, get_outbox

# A batch is one NOTIFY payload, which holds 7,999 bytes. One recipient takes 81.
RECIPIENTS_PER_BATCH = 90


def notify_users(
    session: AsyncSession,
    user_ids: Sequence[UUID],
    notification_type: NotificationType,
    *,
    request_id: UUID | None = None,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """Add one notification per user to the outbox, which is written in the transaction of their cause."""
    batches = get_outbox(session).notification_batches
    for start_index in range(0, len(user_ids), RECIPIENTS_PER_BATCH):
        batch = NotificationBatch(
            index=len(batches),
            user_ids=user_ids[start_index : start_index + RECIPIENTS_PER_BATCH],
            type=notification_type,
            request_id=request_id,
            actor_id=actor_id,
            created_at=now,
            email_due_at=now + get_email_delay(notification_type),
        )
        batches.append(batch)


def notify_customer(
    session: AsyncSession,
    request: ServiceRequest,
    notification_type: NotificationType,
    provider_id: UUID | None,
    now: datetime,
) -> None:
    """Notify the request's customer of something that `provider_id` did."""
    notify_users(
        session,
        [request.customer_id],
        notification_type,
        request_id=request.id,
        actor_id=provider_id,
        now=now,
    )


def notify_providers(
    session: AsyncSession,
    request: ServiceRequest,
    notification_type: NotificationType,
    provider_ids: Sequence[UUID],
    now: datetime,
) -> None:
    """Notify providers of something that the request's customer did."""
    notify_users(
        session, provider_ids, notification_type, request_id=request.id, actor_id=request.customer_id, now=now
    )


def notify_accepted_provider(
    session: AsyncSession, request: ServiceRequest, notification_type: NotificationType, now: datetime
) -> None:
    assert request.provider_id is not None
    notify_providers(session, request, notification_type, [request.provider_id], now)
