from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import NOW
from mizan.models import Base, Notification, ServiceRequest
from mizan.models.notification import NotificationType
from mizan.services.broadcasts import NotificationsCreated, queue_broadcasts
from mizan.services.delivery_scheduling import has_push_token
from mizan.services.notification_policy import get_email_delay

# A NOTIFY payload holds 7,999 bytes, and one recipient takes 78.
RECIPIENTS_PER_BROADCAST = 100

RECIPIENT_ID = func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))).column_valued("recipient_id")

NOTIFICATION_VALUES = {
    Notification.id: func.gen_random_uuid(),
    Notification.user_id: RECIPIENT_ID,
    Notification.type: bindparam("notification_type", type_=Notification.type.type),
    Notification.request_id: bindparam("cause_request_id", type_=Uuid),
    Notification.actor_id: bindparam("cause_actor_id", type_=Uuid),
    Notification.created_at: NOW,
    # Without a push token there is no deadline, which saves the timer a rewrite of the row.
    Notification.push_due_at: case((has_push_token(RECIPIENT_ID), NOW)),
    Notification.email_due_at: bindparam("email_time", type_=Notification.email_due_at.type),
}
# On the table, because the ORM copies an INSERT of a model, and derives its cache key, at each execution.
TABLE = Base.metadata.tables[Notification.__tablename__]
INSERT_NOTIFICATIONS = (
    insert(TABLE)
    .from_select([column.key for column in NOTIFICATION_VALUES], select(*NOTIFICATION_VALUES.values()))
    .returning(TABLE.c.user_id, TABLE.c.id)
)


async def notify_users(
    session: AsyncSession,
    user_ids: Sequence[UUID],
    notification_type: NotificationType,
    *,
    request_id: UUID | None = None,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """Store one notification per user, in the transaction of its cause."""
    if not user_ids:
        return
    result = await session.execute(
        INSERT_NOTIFICATIONS,
        {
            "user_ids": user_ids,
            "notification_type": notification_type,
            "cause_request_id": request_id,
            "cause_actor_id": actor_id,
            "now": now,
            "email_time": now + get_email_delay(notification_type),
        },
    )
    pairs = result.all()
    broadcasts = [
        NotificationsCreated(notification_id_by_user_id=dict(pairs[index : index + RECIPIENTS_PER_BROADCAST]))
        for index in range(0, len(pairs), RECIPIENTS_PER_BROADCAST)
    ]
    queue_broadcasts(session, *broadcasts)


async def notify_customer(
    session: AsyncSession,
    request: ServiceRequest,
    notification_type: NotificationType,
    provider_id: UUID | None,
    now: datetime,
) -> None:
    """Notify the request's customer of something that `provider_id` did."""
    await notify_users(
        session,
        [request.customer_id],
        notification_type,
        request_id=request.id,
        actor_id=provider_id,
        now=now,
    )


async def notify_providers(
    session: AsyncSession,
    request: ServiceRequest,
    notification_type: NotificationType,
    provider_ids: Sequence[UUID],
    now: datetime,
) -> None:
    """Notify providers of something that the request's customer did."""
    await notify_users(
        session, provider_ids, notification_type, request_id=request.id, actor_id=request.customer_id, now=now
    )


async def notify_accepted_provider(
    session: AsyncSession, request: ServiceRequest, notification_type: NotificationType, now: datetime
) -> None:
    assert request.provider_id is not None
    await notify_providers(session, request, notification_type, [request.provider_id], now)
