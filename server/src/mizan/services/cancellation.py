from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ValidationError
from mizan.models import Provider, ServiceRequest
from mizan.models.enums import ProviderStatus, RequestStatus, Role
from mizan.models.notification import NotificationType
from mizan.schemas.request_views import RequestAction
from mizan.services.events import change_status
from mizan.services.locks import lock_visible_request
from mizan.services.notifications import notify_accepted_provider, notify_customer, notify_providers
from mizan.services.offer_status import decline_offers, get_pending_offers
from mizan.services.prices import supersede_pending_price

END_NOTIFICATIONS = {
    RequestStatus.CANCELLED: NotificationType.REQUEST_CANCELLED,
    RequestStatus.EXPIRED: NotificationType.REQUEST_EXPIRED,
}


async def end_open_request(
    session: AsyncSession, request: ServiceRequest, status: RequestStatus, now: datetime
) -> None:
    """Cancel or expire a locked open request, and notify the providers who were waiting on it."""
    offers = await get_pending_offers(session, request.id)
    provider_ids = set(decline_offers(session, request, offers, now))
    if request.target_provider_id is not None and request.declined_at is None:
        provider_ids.add(request.target_provider_id)
    change_status(session, request, status, now)
    notify_providers(session, request, END_NOTIFICATIONS[status], list(provider_ids), now)


async def cancel_job(session: AsyncSession, request: ServiceRequest, now: datetime) -> None:
    await supersede_pending_price(session, request, now)
    change_status(session, request, RequestStatus.CANCELLED, now)
    if request.cancelled_by is Role.PROVIDER:
        notify_customer(session, request, NotificationType.REQUEST_CANCELLED, request.provider_id, now)
        return
    provider = await session.get_one(Provider, request.provider_id)
    request.is_inspection_fee_owed = (
        request.arrived_at is not None and provider.status is not ProviderStatus.SUSPENDED
    )
    notify_accepted_provider(session, request, NotificationType.REQUEST_CANCELLED, now)


async def cancel_request(
    session: AsyncSession, request_id: UUID, caller_id: UUID, reason: str | None, now: datetime
) -> None:
    locked = await lock_visible_request(session, request_id, caller_id, now)
    request = locked.request
    is_customer = caller_id == request.customer_id
    if not is_customer:
        locked.require_accepted_provider()
    if request.status is RequestStatus.CANCELLED:
        return
    locked.require_action(RequestAction.CANCEL)
    is_open = request.status is RequestStatus.OPEN
    if reason is None and not is_open:
        raise ValidationError("reason", f"required to cancel a request with status={request.status}")

    request.cancelled_by = Role.CUSTOMER if is_customer else Role.PROVIDER
    request.cancel_reason = reason
    if is_open:
        await end_open_request(session, request, RequestStatus.CANCELLED, now)
    else:
        await cancel_job(session, request, now)
