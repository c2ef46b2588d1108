"""Acts on rows whose deadline has passed. Each function claims one batch and returns its row count.

SKIP LOCKED lets every API process run them at once: a row goes to one process, which clears its deadline.
"""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import NOW, has_value
from mizan.models import ServiceRequest
from mizan.models.enums import RequestStatus
from mizan.models.notification import NotificationType
from mizan.services.cancellation import end_open_request
from mizan.services.notifications import notify_customer
from mizan.services.stages import SECOND_REMINDER_DELAY

BATCH_SIZE = 50


def build_claim_statement(*conditions: ColumnElement[bool]) -> Select[ServiceRequest]:
    return (
        select(ServiceRequest)
        .where(*conditions)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )


CLAIM_EXPIRED_REQUESTS = build_claim_statement(
    has_value(ServiceRequest.status, RequestStatus.OPEN), ServiceRequest.expires_at <= NOW
)
CLAIM_UNANSWERED_REQUESTS = build_claim_statement(ServiceRequest.direct_notice_at <= NOW)
CLAIM_UNCONFIRMED_JOBS = build_claim_statement(ServiceRequest.reminder_at <= NOW)


async def expire_requests(session: AsyncSession, now: datetime) -> int:
    requests = (await session.scalars(CLAIM_EXPIRED_REQUESTS, {"now": now})).all()
    for request in requests:
        await end_open_request(session, request, RequestStatus.EXPIRED, now)
        notify_customer(session, request, NotificationType.REQUEST_EXPIRED, None, now)
    return len(requests)


async def send_direct_notices(session: AsyncSession, now: datetime) -> int:
    requests = (await session.scalars(CLAIM_UNANSWERED_REQUESTS, {"now": now})).all()
    for request in requests:
        request.direct_notice_at = None
        notify_customer(
            session, request, NotificationType.DIRECT_REQUEST_UNANSWERED, request.target_provider_id, now
        )
    return len(requests)


async def send_due_reminders(session: AsyncSession, now: datetime) -> int:
    requests = (await session.scalars(CLAIM_UNCONFIRMED_JOBS, {"now": now})).all()
    for request in requests:
        assert request.done_at is not None
        second_reminder_at = request.done_at + SECOND_REMINDER_DELAY
        request.reminder_at = second_reminder_at if now < second_reminder_at else None
        notify_customer(session, request, NotificationType.CONFIRMATION_REMINDER, request.provider_id, now)
    return len(requests)
