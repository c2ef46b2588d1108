from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.models import Offer, ServiceRequest
from mizan.models.enums import OfferStatus, RequestStatus
from mizan.models.notification import NotificationType
from mizan.schemas.request_views import RequestAction
from mizan.services.events import change_status
from mizan.services.locks import LockedRequest, lock_users, lock_visible_request
from mizan.services.notifications import notify_customer, notify_providers
from mizan.services.offer_status import change_offer_status, decline_offers, get_pending_offers
from mizan.services.visibility import is_party_to

SELECT_VISIBLE_OFFER = (
    select(Offer)
    .join(ServiceRequest, ServiceRequest.id == Offer.request_id)
    .where(Offer.id == bindparam("offer_id"), is_party_to(Offer.provider_id))
)


async def lock_offer(
    session: AsyncSession, offer_id: UUID, caller_id: UUID, now: datetime
) -> tuple[Offer, LockedRequest]:
    offer = await session.scalar(SELECT_VISIBLE_OFFER, {"offer_id": offer_id, "viewer_id": caller_id})
    if offer is None:
        raise NotFoundError("offer_id", offer_id)
    await lock_users(session, caller_id, offer.provider_id)
    locked = await lock_visible_request(session, offer.request_id, caller_id, now)
    await session.refresh(offer)
    return offer, locked


def require_pending(offer: Offer) -> None:
    if offer.status is not OfferStatus.PENDING:
        raise ConflictError(
            ErrorCode.OFFER_NOT_PENDING, f"offer_id={offer.id} has status={offer.status}, expected pending"
        )


async def accept_offer(session: AsyncSession, offer_id: UUID, customer_id: UUID, now: datetime) -> UUID:
    """Return the id of the offer's request."""
    offer, locked = await lock_offer(session, offer_id, customer_id, now)
    request = locked.request
    if offer.status is OfferStatus.ACCEPTED:
        return request.id
    require_pending(offer)
    locked.require_action(RequestAction.ACCEPT_OFFER, ErrorCode.REQUEST_NOT_OPEN)

    # Read before the changes, so that all of them are written in one flush.
    competing_offers = [item for item in await get_pending_offers(session, request.id) if item is not offer]
    arrival_at = max(now + timedelta(minutes=offer.arrival_minutes), request.preferred_at or now)
    request.provider_id = offer.provider_id
    request.accepted_offer_id = offer.id
    request.promised_arrival_at = request.expected_arrival_at = arrival_at
    change_offer_status(session, request, offer, OfferStatus.ACCEPTED, now)
    declined_provider_ids = decline_offers(session, request, competing_offers, now)
    change_status(session, request, RequestStatus.ACCEPTED, now)
    notify_providers(session, request, NotificationType.OFFER_ACCEPTED, [offer.provider_id], now)
    notify_providers(session, request, NotificationType.OFFER_DECLINED, declined_provider_ids, now)
    return request.id


async def decline_offer(session: AsyncSession, offer_id: UUID, customer_id: UUID, now: datetime) -> None:
    offer, locked = await lock_offer(session, offer_id, customer_id, now)
    if offer.status is OfferStatus.DECLINED:
        return
    require_pending(offer)
    locked.require_action(RequestAction.DECLINE_OFFER, ErrorCode.REQUEST_NOT_OPEN)
    change_offer_status(session, locked.request, offer, OfferStatus.DECLINED, now)
    notify_providers(session, locked.request, NotificationType.OFFER_DECLINED, [offer.provider_id], now)


async def withdraw_offer(session: AsyncSession, offer_id: UUID, provider_id: UUID, now: datetime) -> None:
    offer, locked = await lock_offer(session, offer_id, provider_id, now)
    if offer.status is OfferStatus.WITHDRAWN:
        return
    require_pending(offer)
    locked.require_action(RequestAction.WITHDRAW_OFFER)
    change_offer_status(session, locked.request, offer, OfferStatus.WITHDRAWN, now)
    notify_customer(session, locked.request, NotificationType.OFFER_WITHDRAWN, provider_id, now)
