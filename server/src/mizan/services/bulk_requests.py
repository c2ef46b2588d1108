"""Helpers for a change to an account that affects several requests. The caller has locked the user."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import has_value
from mizan.models import Offer, ServiceRequest
from mizan.models.enums import OfferStatus
from mizan.models.notification import NotificationType
from mizan.services.notifications import notify_customer
from mizan.services.offer_status import change_offer_status, get_pending_offers


async def lock_requests(
    session: AsyncSession, request_ids: Select[Any] | CompoundSelect[Any], *conditions: ColumnElement[bool]
) -> Sequence[ServiceRequest]:
    """One statement takes every lock, in id order, so that two such changes cannot deadlock."""
    requests = await session.scalars(
        select(ServiceRequest)
        .where(ServiceRequest.id.in_(request_ids), *conditions)
        .order_by(ServiceRequest.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return requests.all()


def select_requests_with_pending_offer(provider_id: UUID) -> Select[UUID]:
    return select(Offer.request_id).where(
        Offer.provider_id == provider_id, has_value(Offer.status, OfferStatus.PENDING)
    )


async def withdraw_pending_offer(
    session: AsyncSession, request: ServiceRequest, provider_id: UUID, now: datetime
) -> None:
    for offer in await get_pending_offers(session, request.id, provider_id):
        change_offer_status(session, request, offer, OfferStatus.WITHDRAWN, now)
        notify_customer(session, request, NotificationType.OFFER_WITHDRAWN, provider_id, now)
