"""Turns due notifications into Delivery rows. Each function claims one batch and returns its row count."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import NOW
from mizan.models import Delivery, Notification, User, UserSession
from mizan.models.delivery import DeliveryChannel
from mizan.services.notification_policy import ACCOUNT_TYPES, URGENT_TYPES, is_muted

DIGEST_INTERVAL = timedelta(hours=1)
EMAIL_BATCH_SIZE = 100
PUSH_BATCH_SIZE = 500


def has_push_token(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return exists().where(UserSession.user_id == user_id, UserSession.push_token.is_not(None))


IS_EMAIL_DUE = Notification.email_due_at <= NOW

# Users are claimed before their notifications, so that two processes cannot each send half a digest.
CLAIM_EMAIL_RECIPIENTS = (
    select(User)
    .where(User.id.in_(select(Notification.user_id).where(IS_EMAIL_DUE).limit(EMAIL_BATCH_SIZE)))
    .with_for_update(key_share=True, skip_locked=True)
)
CLAIM_DUE_EMAILS = (
    select(Notification)
    .where(Notification.user_id.in_(bindparam("user_ids", expanding=True)), IS_EMAIL_DUE)
    .with_for_update(skip_locked=True)
)

DUE_PUSHES = (
    select(Notification.id)
    .where(Notification.push_due_at <= NOW)
    .limit(PUSH_BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte("due_pushes")
)
CLAIM_DUE_PUSHES = (
    update(Notification)
    .where(Notification.id == DUE_PUSHES.c.id)
    .values(push_due_at=None)
    .returning(Notification.id, Notification.user_id, Notification.type)
    .execution_options(dml_strategy="core_only")
)
SELECT_PUSH_RECIPIENTS = select(User).where(
    User.id.in_(bindparam("user_ids", expanding=True)),
    has_push_token(User.id),
)


def add_delivery(
    session: AsyncSession, user: User, channel: DeliveryChannel, notification_ids: list[UUID], now: datetime
) -> None:
    session.add(
        Delivery(
            user_id=user.id,
            channel=channel,
            notification_ids=notification_ids,
            next_attempt_at=now,
            created_at=now,
        )
    )


def should_email(user: User, notification: Notification) -> bool:
    if user.email is None:
        return False
    if notification.type in ACCOUNT_TYPES:
        return True
    return (
        user.is_email_enabled
        and notification.read_at is None
        and not is_muted(notification.type, user.muted_categories)
    )


def schedule_digest(
    session: AsyncSession, user: User, notifications: Sequence[Notification], now: datetime
) -> None:
    if user.last_digest_at is not None and now < user.last_digest_at + DIGEST_INTERVAL:
        for notification in notifications:
            notification.email_due_at = user.last_digest_at + DIGEST_INTERVAL
        return
    user.last_digest_at = now
    add_delivery(session, user, DeliveryChannel.EMAIL, [item.id for item in notifications], now)


async def schedule_emails(session: AsyncSession, now: datetime) -> int:
    users = {user.id: user for user in await session.scalars(CLAIM_EMAIL_RECIPIENTS, {"now": now})}
    if not users:
        return 0
    notifications = (await session.scalars(CLAIM_DUE_EMAILS, {"user_ids": list(users), "now": now})).all()
    digests: defaultdict[User, list[Notification]] = defaultdict(list)
    for notification in notifications:
        notification.email_due_at = None
        user = users[notification.user_id]
        if not should_email(user, notification):
            continue
        if notification.type in ACCOUNT_TYPES | URGENT_TYPES:
            add_delivery(session, user, DeliveryChannel.EMAIL, [notification.id], now)
        else:
            digests[user].append(notification)
    for user, digest in digests.items():
        schedule_digest(session, user, digest, now)
    return len(notifications)


async def schedule_pushes(session: AsyncSession, now: datetime, *, has_gateway: bool) -> int:
    rows = (await session.execute(CLAIM_DUE_PUSHES, {"now": now})).all()
    if rows and has_gateway:
        recipients = await session.scalars(
            SELECT_PUSH_RECIPIENTS, {"user_ids": [row.user_id for row in rows]}
        )
        users = {user.id: user for user in recipients}
        for notification_id, user_id, notification_type in rows:
            if user_id in users and not is_muted(notification_type, users[user_id].muted_categories):
                add_delivery(session, users[user_id], DeliveryChannel.PUSH, [notification_id], now)
    return len(rows)
