"""The customer's answer to a job that is done: confirm it, or return it as not fixed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import Offer, Provider, ServiceRequest
from mizan.models.enums import RequestStatus
from mizan.models.notification import NotificationType
from mizan.schemas.request_views import RequestAction
from mizan.services.events import change_status
from mizan.services.locks import lock_visible_request
from mizan.services.notifications import notify_accepted_provider

ARRIVAL_TOLERANCE = timedelta(minutes=15)


async def count_closed_job(session: AsyncSession, request: ServiceRequest) -> None:
    assert request.final_price is not None and request.arrived_at and request.promised_arrival_at
    offer = await session.get_one(Offer, request.accepted_offer_id)
    is_on_time = request.arrived_at <= request.promised_arrival_at + ARRIVAL_TOLERANCE
    await session.execute(
        update(Provider)
        .where(Provider.user_id == request.provider_id)
        .values(
            jobs_done=Provider.jobs_done + 1,
            within_estimate_count=Provider.within_estimate_count
            + int(offer.includes_price(request.final_price)),
            on_time_count=Provider.on_time_count + int(is_on_time),
        )
    )


async def confirm_job(session: AsyncSession, request_id: UUID, customer_id: UUID, now: datetime) -> None:
    locked = await lock_visible_request(session, request_id, customer_id, now)
    locked.require_customer()
    request = locked.request
    if request.status is RequestStatus.CLOSED:
        return
    locked.require_action(RequestAction.CONFIRM)
    request.closed_at = now
    request.reminder_at = None
    change_status(session, request, RequestStatus.CLOSED, now)
    await count_closed_job(session, request)
    notify_accepted_provider(session, request, NotificationType.JOB_CLOSED, now)


async def reopen_job(
    session: AsyncSession, request_id: UUID, customer_id: UUID, reason: str, now: datetime
) -> None:
    locked = await lock_visible_request(session, request_id, customer_id, now)
    locked.require_customer()
    request = locked.request
    if request.status is RequestStatus.IN_PROGRESS and request.reopen_reason == reason:
        return
    locked.require_action(RequestAction.REOPEN)
    request.reopen_reason = reason
    request.reminder_at = None
    change_status(session, request, RequestStatus.IN_PROGRESS, now)
    notify_accepted_provider(session, request, NotificationType.JOB_REOPENED, now)
