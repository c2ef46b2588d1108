from uuid import UUID

from fastapi import APIRouter

from mizan.api.dependencies import CurrentUser, Now, WriteSession
from mizan.schemas.reviews import ReviewInput, ReviewReplyInput, ReviewResponse, ReviewUpdate
from mizan.services import reviews

router = APIRouter(tags=["reviews"])


@router.post("/reviews")
async def create_review(
    body: ReviewInput, user: CurrentUser, session: WriteSession, now: Now
) -> ReviewResponse:
    return ReviewResponse.model_validate(await reviews.create_review(session, body, user.id, now))


@router.patch("/reviews/{review_id}")
async def update_review(
    review_id: UUID, body: ReviewUpdate, user: CurrentUser, session: WriteSession, now: Now
) -> ReviewResponse:
    return ReviewResponse.model_validate(await reviews.update_review(session, review_id, body, user.id, now))


@router.put("/reviews/{review_id}/reply")
async def reply_to_review(
    review_id: UUID, body: ReviewReplyInput, user: CurrentUser, session: WriteSession, now: Now
) -> ReviewResponse:
    return ReviewResponse.model_validate(
        await reviews.reply_to_review(session, review_id, body.reply, user.id, now)
    )
