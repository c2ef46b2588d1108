"""Status changes of offers. The caller holds the lock on their request."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import has_value
from mizan.models import Offer, ServiceRequest
from mizan.models.enums import EventType, OfferStatus
from mizan.services.events import record_event


def change_offer_status(
    session: AsyncSession, request: ServiceRequest, offer: Offer, status: OfferStatus, now: datetime
) -> None:
    offer.status = status
    record_event(
        session,
        request,
        EventType.OFFER,
        subject_id=offer.id,
        provider_id=offer.provider_id,
        status=status,
        now=now,
    )


async def get_pending_offers(
    session: AsyncSession, request_id: UUID, provider_id: UUID | None = None
) -> Sequence[Offer]:
    statement = select(Offer).where(
        Offer.request_id == request_id, has_value(Offer.status, OfferStatus.PENDING)
    )
    if provider_id is not None:
        statement = statement.where(Offer.provider_id == provider_id)
    return (await session.scalars(statement)).all()


def decline_offers(
    session: AsyncSession, request: ServiceRequest, offers: Sequence[Offer], now: datetime
) -> list[UUID]:
    """Return the ids of the offers' providers."""
    for offer in offers:
        change_offer_status(session, request, offer, OfferStatus.DECLINED, now)
    return [offer.provider_id for offer in offers]
