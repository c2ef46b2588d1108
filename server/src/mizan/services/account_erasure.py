"""Removes a user's personal data from every table. The caller has locked the user and their requests."""

import re
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, case, delete, func, or_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mizan.core.contact_masking import MASK
from mizan.models import (
    AuditEntry,
    Block,
    Delivery,
    Favourite,
    HiddenRequest,
    Media,
    Message,
    Notification,
    Offer,
    PriceChange,
    Provider,
    Report,
    Review,
    ServiceRequest,
    User,
)
from mizan.models.enums import ProviderStatus, Role
from mizan.models.moderation import ReportSubject

# The free text that belongs to a request, by the column that holds the request's id.
TEXT_COLUMNS: list[tuple[InstrumentedAttribute[UUID], list[InstrumentedAttribute[Any]]]] = [
    (Message.request_id, [Message.text]),
    (Offer.request_id, [Offer.note]),
    (PriceChange.request_id, [PriceChange.reason]),
    (Review.request_id, [Review.comment, Review.reply]),
    (
        ServiceRequest.id,
        [
            ServiceRequest.description,
            ServiceRequest.cancel_reason,
            ServiceRequest.decline_reason,
            ServiceRequest.reopen_reason,
        ],
    ),
]
PROVIDER_CANCEL_REASON = case((ServiceRequest.cancelled_by == Role.PROVIDER, ServiceRequest.cancel_reason))


def build_identifier_pattern(user: User, requests: Sequence[ServiceRequest]) -> str:
    """Return a PostgreSQL regular expression for the user's name, email, addresses and phone."""
    addresses = {request.address_text for request in requests if request.customer_id == user.id}
    patterns = [re.escape(value) for value in (user.display_name, user.email, *addresses) if value]
    if user.phone is not None:
        patterns.append(r"((\+|00)?97[02][ -]?)?0?" + "[ -]?".join(user.phone.removeprefix("+970")))
    return rf"(?<!\w)({'|'.join(patterns)})(?!\w)"


def build_redactions(user: User, requests: Sequence[ServiceRequest]) -> list[Executable]:
    """Reviews and the other party's text stay, with the user's identifiers masked."""
    pattern = build_identifier_pattern(user, requests)
    request_ids = [request.id for request in requests]
    return [
        update(request_id_column.class_)
        .where(request_id_column.in_(request_ids))
        .values({column: func.regexp_replace(column, pattern, MASK, "gi") for column in columns})
        for request_id_column, columns in TEXT_COLUMNS
    ]


def build_erasures(user_id: UUID, now: datetime) -> list[Executable]:
    is_reported = Report.reported_user_id == user_id
    return [
        update(Media).where(Media.owner_id == user_id).values(delete_at=now),
        update(ServiceRequest)
        .where(ServiceRequest.customer_id == user_id)
        .values(description="", photos=[], address_text=None, lat=None, lng=None)
        .values(cancel_reason=PROVIDER_CANCEL_REASON, reopen_reason=None),
        update(Message).where(Message.sender_id == user_id).values(text=None, photo=None),
        update(Offer).where(Offer.provider_id == user_id).values(note=None),
        update(Review).where(Review.provider_id == user_id).values(reply=None),
        update(Provider)
        .where(Provider.user_id == user_id)
        .values(status=ProviderStatus.REJECTED, available=False, reject_reason=None)
        .values(search_name="", bio="", city_id="", area_ids=[], portfolio=[], identity_photo=None),
        # The user's reviews stay public, so the reports on them stay in the queue.
        delete(Report).where(
            or_(Report.reporter_id == user_id, is_reported & (Report.subject_type != ReportSubject.REVIEW))
        ),
        update(Report).where(is_reported).values(note=None),
        update(AuditEntry).where(AuditEntry.target_user_id == user_id).values(reason=None),
        delete(Favourite).where(or_(Favourite.customer_id == user_id, Favourite.provider_id == user_id)),
        delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id)),
        delete(HiddenRequest).where(HiddenRequest.provider_id == user_id),
        delete(Notification).where(Notification.user_id == user_id),
        delete(Delivery).where(Delivery.user_id == user_id),
        update(User)
        .where(User.id == user_id)
        .values(google_subject=None, email=None, display_name=None, phone=None, city_id=None, area_id=None)
        .values(suspended_at=None, suspension_reason=None, deleted_at=now),
    ]


async def erase_personal_data(
    session: AsyncSession, user: User, requests: Sequence[ServiceRequest], now: datetime
) -> None:
    """`requests` are all those in which the user took part."""
    for statement in (*build_redactions(user, requests), *build_erasures(user.id, now)):
        await session.execute(statement, execution_options={"synchronize_session": False})
