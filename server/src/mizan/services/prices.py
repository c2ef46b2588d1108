from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError, ValidationError
from mizan.models import Offer, PriceChange, ServiceRequest
from mizan.models.enums import EventType, PriceChangeStatus
from mizan.models.notification import NotificationType
from mizan.schemas.request_inputs import PriceChangeInput
from mizan.schemas.request_views import RequestAction
from mizan.services.events import get_next_event_time, record_event
from mizan.services.idempotency import require_same_owner
from mizan.services.locks import lock_visible_request
from mizan.services.notifications import notify_accepted_provider, notify_customer

DECISION_NOTIFICATIONS = {
    PriceChangeStatus.APPROVED: NotificationType.PRICE_CHANGE_APPROVED,
    PriceChangeStatus.REJECTED: NotificationType.PRICE_CHANGE_REJECTED,
}


def change_price_status(
    session: AsyncSession,
    request: ServiceRequest,
    change: PriceChange,
    status: PriceChangeStatus,
    now: datetime,
) -> None:
    is_pending = status is PriceChangeStatus.PENDING
    change.status = status
    change.decided_at = None if is_pending else now
    request.pending_price_change_id = change.id if is_pending else None
    if status is PriceChangeStatus.APPROVED:
        request.final_price = change.amount
    record_event(
        session,
        request,
        EventType.PRICE_CHANGE,
        subject_id=change.id,
        provider_id=request.provider_id,
        status=status,
        now=now,
    )


async def supersede_pending_price(session: AsyncSession, request: ServiceRequest, now: datetime) -> None:
    if request.pending_price_change_id is not None:
        change = await session.get_one(PriceChange, request.pending_price_change_id)
        change_price_status(session, request, change, PriceChangeStatus.SUPERSEDED, now)


def add_price(
    session: AsyncSession,
    request: ServiceRequest,
    change: PriceChange,
    status: PriceChangeStatus,
    now: datetime,
) -> None:
    change.request_id = request.id
    change.created_at = get_next_event_time(request, now)
    session.add(change)
    change_price_status(session, request, change, status, now)
    is_pending = status is PriceChangeStatus.PENDING
    notification_type = NotificationType.PRICE_CHANGE_PROPOSED if is_pending else NotificationType.PRICE_SET
    notify_customer(session, request, notification_type, request.provider_id, now)


async def set_first_price(
    session: AsyncSession, request: ServiceRequest, price: Decimal | None, reason: str | None, now: datetime
) -> None:
    if price is None:
        raise ValidationError("price", "required when status=price_set")
    offer = await session.get_one(Offer, request.accepted_offer_id)
    is_within_estimate = offer.includes_price(price)
    if not is_within_estimate and reason is None:
        raise ValidationError(
            "reason", f"required because price={price} is outside {offer.est_min}-{offer.est_max}"
        )
    status = PriceChangeStatus.APPROVED if is_within_estimate else PriceChangeStatus.PENDING
    add_price(session, request, PriceChange(id=uuid4(), amount=price, reason=reason), status, now)


async def get_first_price(session: AsyncSession, request_id: UUID) -> Decimal | None:
    return await session.scalar(
        select(PriceChange.amount)
        .where(PriceChange.request_id == request_id)
        .order_by(PriceChange.created_at)
        .limit(1)
    )


async def propose_price(
    session: AsyncSession, request_id: UUID, provider_id: UUID, body: PriceChangeInput, now: datetime
) -> None:
    locked = await lock_visible_request(session, request_id, provider_id, now)
    locked.require_accepted_provider()
    stored_change = await session.get(PriceChange, body.id)
    if stored_change is not None:
        require_same_owner(body.id, stored_change.request_id, request_id)
        return
    locked.require_action(RequestAction.PROPOSE_PRICE)
    await supersede_pending_price(session, locked.request, now)
    add_price(session, locked.request, PriceChange(**body.model_dump()), PriceChangeStatus.PENDING, now)


async def decide_price(
    session: AsyncSession, change_id: UUID, caller_id: UUID, decision: PriceChangeStatus, now: datetime
) -> UUID:
    """Approve or reject a price change, and return the id of its request."""
    request_id = await session.scalar(
        select(PriceChange.request_id)
        .join(ServiceRequest, ServiceRequest.id == PriceChange.request_id)
        .where(
            PriceChange.id == change_id,
            or_(ServiceRequest.customer_id == caller_id, ServiceRequest.provider_id == caller_id),
        )
    )
    if request_id is None:
        raise NotFoundError("price_change_id", change_id)
    locked = await lock_visible_request(session, request_id, caller_id, now)
    locked.require_customer()
    change = await session.get_one(PriceChange, change_id)
    if change.status is decision:
        return request_id
    if change.status is not PriceChangeStatus.PENDING:
        raise ConflictError(
            ErrorCode.PRICE_CHANGE_NOT_PENDING,
            f"price_change_id={change_id} has status={change.status}, expected pending",
        )
    locked.require_action(RequestAction.DECIDE_PRICE)
    change_price_status(session, locked.request, change, decision, now)
    notify_accepted_provider(session, locked.request, DECISION_NOTIFICATIONS[decision], now)
    return request_id
