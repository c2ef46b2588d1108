from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode
from mizan.models import Offer, Thread
from mizan.models.enums import OfferStatus
from mizan.models.notification import NotificationType
from mizan.schemas.offers import OfferInput
from mizan.schemas.request_views import RequestAction
from mizan.services.events import get_next_event_time
from mizan.services.idempotency import require_same_owner
from mizan.services.locks import lock_users, lock_visible_request, require_active_account
from mizan.services.notifications import notify_customer
from mizan.services.offer_status import change_offer_status, get_pending_offers
from mizan.services.visibility import require_visible_request


def require_replacement_of(pending_offer: Offer | None, replaces_offer_id: UUID | None) -> None:
    if pending_offer is not None and replaces_offer_id is None:
        raise ConflictError(
            ErrorCode.OFFER_ALREADY_PENDING,
            f"offer_id={pending_offer.id} is pending; pass it as replacesOfferId",
        )
    if replaces_offer_id is not None and (pending_offer is None or pending_offer.id != replaces_offer_id):
        raise ConflictError(
            ErrorCode.OFFER_NOT_PENDING,
            f"replacesOfferId={replaces_offer_id} is not the caller's pending offer",
        )


async def create_offer(session: AsyncSession, body: OfferInput, provider_id: UUID, now: datetime) -> None:
    customer_id = await require_visible_request(session, body.request_id, provider_id)
    users = await lock_users(session, provider_id, customer_id)
    locked = await lock_visible_request(session, body.request_id, provider_id, now)
    stored_offer = await session.get(Offer, body.id)
    if stored_offer is not None:
        require_same_owner(body.id, stored_offer.provider_id, provider_id)
        return

    require_active_account(users[provider_id])
    request = locked.request
    pending_offer = next(iter(await get_pending_offers(session, request.id, provider_id)), None)
    action = RequestAction.REVISE_OFFER if pending_offer else RequestAction.SEND_OFFER
    locked.require_action(action, ErrorCode.REQUEST_NOT_OPEN)
    require_replacement_of(pending_offer, body.replaces_offer_id)
    if pending_offer is not None:
        pending_offer.is_replaced = True
        change_offer_status(session, request, pending_offer, OfferStatus.WITHDRAWN, now)

    await session.execute(
        insert(Thread).values(request_id=request.id, provider_id=provider_id).on_conflict_do_nothing()
    )
    offer = Offer(
        **body.model_dump(exclude={"replaces_offer_id"}),
        provider_id=provider_id,
        is_replaced=False,
        created_at=get_next_event_time(request, now),
    )
    session.add(offer)
    request.direct_notice_at = None
    change_offer_status(session, request, offer, OfferStatus.PENDING, now)
    notification_type = NotificationType.OFFER_REVISED if pending_offer else NotificationType.OFFER_RECEIVED
    notify_customer(session, request, notification_type, provider_id, now)
