"""Hides a reported item. The caller has locked the item's author."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode
from mizan.models import Message, Provider, Review
from mizan.models.enums import EventType, MessageStatus, RequestStatus, Role
from mizan.models.moderation import ReportSubject
from mizan.models.notification import NotificationType
from mizan.services.cancellation import end_open_request
from mizan.services.events import record_event
from mizan.services.locks import lock_request
from mizan.services.notifications import notify_customer
from mizan.services.provider_applications import replace_portfolio
from mizan.services.reviews import adjust_rating, record_review_event


async def hide_reported_profile(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    provider = await session.get(Provider, user_id)
    if provider is None:
        raise ConflictError(
            ErrorCode.ACTION_NOT_ALLOWED, f"user_id={user_id} has no bio or portfolio to hide"
        )
    await replace_portfolio(session, provider, [], now)
    provider.bio = ""


async def hide_reported_review(session: AsyncSession, review_id: UUID, now: datetime) -> None:
    review = await session.get_one(Review, review_id)
    request = await lock_request(session, review.request_id)
    await session.refresh(review)
    if not review.is_hidden:
        review.is_hidden = True
        await adjust_rating(session, review.provider_id, sum_delta=-review.stars, count_delta=-1)
        record_review_event(session, request, review, now)


async def hide_reported_request(session: AsyncSession, request_id: UUID, now: datetime) -> None:
    request = await lock_request(session, request_id)
    request.is_hidden = True
    request.updated_at = now
    # A hidden request takes no offers, so its customer and bidders would otherwise wait for the expiry.
    if request.status is RequestStatus.OPEN:
        request.cancelled_by = Role.REVIEWER
        await end_open_request(session, request, RequestStatus.CANCELLED, now)
        notify_customer(session, request, NotificationType.REQUEST_CANCELLED, None, now)


async def hide_reported_message(session: AsyncSession, message_id: UUID, now: datetime) -> None:
    message = await session.get_one(Message, message_id)
    request = await lock_request(session, message.request_id)
    message.is_hidden = True
    record_event(
        session,
        request,
        EventType.MESSAGE,
        subject_id=message.id,
        provider_id=message.provider_id,
        status=MessageStatus.HIDDEN,
        now=now,
    )


HIDE_BY_SUBJECT = {
    ReportSubject.PROFILE: hide_reported_profile,
    ReportSubject.REVIEW: hide_reported_review,
    ReportSubject.REQUEST: hide_reported_request,
    ReportSubject.MESSAGE: hide_reported_message,
}
