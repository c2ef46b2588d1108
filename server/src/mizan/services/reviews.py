from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.models import Provider, Review, ServiceRequest
from mizan.models.enums import EventType
from mizan.models.notification import NotificationType
from mizan.schemas.request_views import RequestAction
from mizan.schemas.reviews import ReviewInput, ReviewUpdate
from mizan.services.events import record_event
from mizan.services.locks import LockedRequest, lock_users, lock_visible_request, require_active_account
from mizan.services.notifications import notify_accepted_provider, notify_customer


async def adjust_rating(session: AsyncSession, provider_id: UUID, sum_delta: int, count_delta: int) -> None:
    await session.execute(
        update(Provider)
        .where(Provider.user_id == provider_id)
        .values(rating_sum=Provider.rating_sum + sum_delta, rating_count=Provider.rating_count + count_delta)
    )


def record_review_event(
    session: AsyncSession, request: ServiceRequest, review: Review, now: datetime
) -> None:
    record_event(
        session, request, EventType.REVIEW, subject_id=review.id, provider_id=review.provider_id, now=now
    )


async def lock_review(
    session: AsyncSession, review_id: UUID, caller_id: UUID, now: datetime
) -> tuple[Review, LockedRequest]:
    request_id = await session.scalar(
        select(Review.request_id).where(
            Review.id == review_id, or_(Review.customer_id == caller_id, Review.provider_id == caller_id)
        )
    )
    if request_id is None:
        raise NotFoundError("review_id", review_id)
    locked = await lock_visible_request(session, request_id, caller_id, now)
    return await session.get_one(Review, review_id), locked


async def create_review(session: AsyncSession, body: ReviewInput, customer_id: UUID, now: datetime) -> Review:
    require_active_account((await lock_users(session, customer_id))[customer_id])
    locked = await lock_visible_request(session, body.request_id, customer_id, now)
    locked.require_customer()
    if await session.scalar(select(Review.id).where(Review.request_id == body.request_id)):
        raise ConflictError(ErrorCode.ALREADY_REVIEWED, f"requestId={body.request_id} already has a review")
    locked.require_action(RequestAction.REVIEW)

    request = locked.request
    review = Review(
        **body.model_dump(),
        id=uuid4(),
        provider_id=request.provider_id,
        customer_id=customer_id,
        created_at=now,
    )
    session.add(review)
    await adjust_rating(session, review.provider_id, sum_delta=review.stars, count_delta=1)
    record_review_event(session, request, review, now)
    notify_accepted_provider(session, request, NotificationType.REVIEW_RECEIVED, now)
    return review


async def update_review(
    session: AsyncSession, review_id: UUID, body: ReviewUpdate, customer_id: UUID, now: datetime
) -> Review:
    review, locked = await lock_review(session, review_id, customer_id, now)
    locked.require_customer()
    locked.require_action(RequestAction.EDIT_REVIEW, ErrorCode.REVIEW_LOCKED)
    if body.stars is not None:
        await adjust_rating(session, review.provider_id, sum_delta=body.stars - review.stars, count_delta=0)
        review.stars = body.stars
    if "comment" in body.model_fields_set:
        review.comment = body.comment
    record_review_event(session, locked.request, review, now)
    return review


async def reply_to_review(
    session: AsyncSession, review_id: UUID, reply: str, provider_id: UUID, now: datetime
) -> Review:
    review, locked = await lock_review(session, review_id, provider_id, now)
    locked.require_accepted_provider()
    if review.reply == reply:
        return review
    locked.require_action(RequestAction.REPLY_TO_REVIEW, ErrorCode.ALREADY_REPLIED)
    review.reply = reply
    record_review_event(session, locked.request, review, now)
    notify_customer(session, locked.request, NotificationType.REVIEW_REPLIED, provider_id, now)
    return review
