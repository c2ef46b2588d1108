"""Changes to whom an open request reaches: declining, converting and hiding."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import HiddenRequest, Message, Offer, Thread
from mizan.models.enums import EventType, RequestMode, RequestStatus
from mizan.models.notification import NotificationType
from mizan.schemas.request_views import RequestAction
from mizan.services.events import change_status, record_event
from mizan.services.locks import lock_visible_request
from mizan.services.notifications import notify_customer
from mizan.services.routing import REQUEST_LIFETIME, notify_routed_providers


async def remove_from_inbox(session: AsyncSession, request_id: UUID, provider_id: UUID) -> None:
    await session.execute(
        insert(HiddenRequest).values(provider_id=provider_id, request_id=request_id).on_conflict_do_nothing()
    )


async def hide_request(session: AsyncSession, request_id: UUID, provider_id: UUID, now: datetime) -> None:
    locked = await lock_visible_request(session, request_id, provider_id, now)
    locked.require_action(RequestAction.HIDE_REQUEST)
    await remove_from_inbox(session, request_id, provider_id)


async def unhide_request(session: AsyncSession, request_id: UUID, provider_id: UUID) -> None:
    await session.execute(
        delete(HiddenRequest).where(
            HiddenRequest.provider_id == provider_id, HiddenRequest.request_id == request_id
        )
    )


async def decline_request(
    session: AsyncSession, request_id: UUID, provider_id: UUID, reason: str | None, now: datetime
) -> None:
    locked = await lock_visible_request(session, request_id, provider_id, now)
    request = locked.request
    if request.declined_at is not None:
        return
    locked.require_action(RequestAction.DECLINE_REQUEST)
    request.declined_at = now
    request.decline_reason = reason
    request.direct_notice_at = None
    await remove_from_inbox(session, request_id, provider_id)
    record_event(session, request, EventType.DECLINE, subject_id=request.id, provider_id=provider_id, now=now)
    notify_customer(session, request, NotificationType.DIRECT_REQUEST_DECLINED, provider_id, now)


async def delete_unused_thread(session: AsyncSession, request_id: UUID) -> None:
    """The former target keeps access to the request only if the two have exchanged something."""
    await session.execute(
        delete(Thread).where(
            Thread.request_id == request_id,
            ~exists().where(Offer.request_id == request_id),
            ~exists().where(Message.request_id == request_id),
        )
    )


async def convert_request(session: AsyncSession, request_id: UUID, customer_id: UUID, now: datetime) -> None:
    """Open a direct request to every matching provider, and restart its lifetime."""
    locked = await lock_visible_request(session, request_id, customer_id, now)
    locked.require_customer()
    request = locked.request
    if request.status is RequestStatus.OPEN and request.mode is RequestMode.OPEN:
        return
    locked.require_action(RequestAction.CONVERT)
    request.mode = RequestMode.OPEN
    request.target_provider_id = request.declined_at = request.decline_reason = None
    request.expires_at = now + REQUEST_LIFETIME
    await delete_unused_thread(session, request_id)
    change_status(session, request, RequestStatus.OPEN, now)
    await notify_routed_providers(session, request, now)
