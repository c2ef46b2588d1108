from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ValidationError
from mizan.models import Event, ServiceRequest
from mizan.models.enums import EventType
from mizan.models.notification import NotificationType
from mizan.schemas.request_inputs import DelayInput
from mizan.schemas.request_views import RequestAction
from mizan.services.events import record_event
from mizan.services.locks import lock_visible_request
from mizan.services.notifications import notify_customer


def compute_arrival_time(request: ServiceRequest, body: DelayInput, now: datetime) -> datetime:
    """With previous_arrival_at, a delay that is edited and sent again replaces the stored attempt."""
    assert request.promised_arrival_at and request.expected_arrival_at
    previous_time = body.previous_arrival_at or request.expected_arrival_at
    if not request.promised_arrival_at <= previous_time <= request.expected_arrival_at:
        raise ValidationError(
            "previousArrivalAt",
            f"expected {request.promised_arrival_at} to {request.expected_arrival_at}, got {previous_time}",
        )
    return max(previous_time, now) + timedelta(minutes=body.minutes)


async def announce_delay(
    session: AsyncSession, request_id: UUID, provider_id: UUID, body: DelayInput, now: datetime
) -> None:
    locked = await lock_visible_request(session, request_id, provider_id, now)
    locked.require_accepted_provider()
    is_stored = exists().where(
        Event.request_id == request_id, Event.type == EventType.DELAY, Event.subject_id == body.id
    )
    if await session.scalar(select(is_stored)):
        return
    locked.require_action(RequestAction.ANNOUNCE_DELAY)
    request = locked.request
    request.expected_arrival_at = compute_arrival_time(request, body, now)
    request.delay_reason = body.reason
    record_event(session, request, EventType.DELAY, subject_id=body.id, provider_id=provider_id, now=now)
    notify_customer(session, request, NotificationType.PROVIDER_DELAYED, provider_id, now)
