from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.pagination import format_timestamp
from mizan.models import ServiceRequest
from mizan.models.enums import EventType, RequestStatus
from mizan.schemas.events import EventResponse
from mizan.services.broadcasts import EventRecorded
from mizan.services.outbox import get_outbox

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)


def get_next_event_time(request: ServiceRequest, now: datetime) -> datetime:
    """The request lock makes this strictly increasing in commit order, so `since` misses nothing."""
    return now if request.last_event_at is None else max(now, request.last_event_at + TIMESTAMP_RESOLUTION)


def record_event(
    session: AsyncSession,
    request: ServiceRequest,
    event_type: EventType,
    *,
    subject_id: UUID,
    provider_id: UUID | None,
    status: StrEnum | None = None,
    now: datetime,
) -> None:
    """Add an event for the customer and `provider_id` (None: every provider). `request` is locked."""
    occurred_at = get_next_event_time(request, now)
    request.last_event_at = request.updated_at = occurred_at
    event = EventResponse(
        id=uuid4(),
        request_id=request.id,
        type=event_type,
        subject_id=subject_id,
        status=status,
        provider_id=provider_id,
        occurred_at=format_timestamp(occurred_at),
    )
    outbox = get_outbox(session)
    outbox.events.append(event)
    outbox.broadcasts.append(EventRecorded(customer_id=request.customer_id, event=event))


def change_status(
    session: AsyncSession, request: ServiceRequest, status: RequestStatus, now: datetime
) -> None:
    request.status = status
    request.direct_notice_at = None
    # Competing providers learn that the request was taken, and nothing after that.
    provider_id = None if status is RequestStatus.ACCEPTED else request.provider_id
    record_event(
        session,
        request,
        EventType.STATUS,
        subject_id=request.id,
        provider_id=provider_id,
        status=status,
        now=now,
    )
