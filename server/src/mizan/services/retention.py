"""Deletes rows past their retention period. Each function deletes one batch and returns its row count."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import Notification, UserSession
from mizan.services.broadcasts import SessionsRevoked
from mizan.services.outbox import get_outbox

NOTIFICATION_RETENTION = timedelta(days=180)
NOTIFICATION_BATCH_SIZE = 1000
SESSION_BATCH_SIZE = 50


async def delete_old_notifications(session: AsyncSession, now: datetime) -> int:
    batch = (
        select(Notification.id)
        .where(Notification.created_at <= now - NOTIFICATION_RETENTION)
        .order_by(Notification.created_at)
        .limit(NOTIFICATION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    notification_ids = (await session.scalars(batch)).all()
    if notification_ids:
        await session.execute(delete(Notification).where(Notification.id.in_(notification_ids)))
    return len(notification_ids)


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> int:
    batch = (
        select(UserSession)
        .where(UserSession.expires_at <= now)
        .limit(SESSION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    expired_sessions = (await session.scalars(batch)).all()
    for user_session in expired_sessions:
        await session.delete(user_session)
        get_outbox(session).broadcasts.append(
            SessionsRevoked(user_id=user_session.user_id, session_id=user_session.id)
        )
    return len(expired_sessions)
