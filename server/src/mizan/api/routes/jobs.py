from uuid import UUID

from fastapi import APIRouter

from mizan.api.dependencies import CurrentUser, Now, WriteSession
from mizan.models.enums import PriceChangeStatus
from mizan.schemas.base import ReasonInput
from mizan.schemas.request_inputs import DelayInput, PriceChangeInput, StageInput
from mizan.schemas.request_views import RequestView
from mizan.services import completion, delays, prices, stages
from mizan.services.request_detail import get_request_view

router = APIRouter(tags=["jobs"])


@router.post("/requests/{request_id}/stage")
async def advance_stage(
    request_id: UUID, body: StageInput, user: CurrentUser, session: WriteSession, now: Now
) -> RequestView:
    await stages.advance_stage(session, request_id, user.id, body, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/requests/{request_id}/delay")
async def announce_delay(
    request_id: UUID, body: DelayInput, user: CurrentUser, session: WriteSession, now: Now
) -> RequestView:
    await delays.announce_delay(session, request_id, user.id, body, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/requests/{request_id}/price-changes")
async def propose_price(
    request_id: UUID, body: PriceChangeInput, user: CurrentUser, session: WriteSession, now: Now
) -> RequestView:
    await prices.propose_price(session, request_id, user.id, body, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/price-changes/{change_id}/approve")
async def approve_price(change_id: UUID, user: CurrentUser, session: WriteSession, now: Now) -> RequestView:
    request_id = await prices.decide_price(session, change_id, user.id, PriceChangeStatus.APPROVED, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/price-changes/{change_id}/reject")
async def reject_price(change_id: UUID, user: CurrentUser, session: WriteSession, now: Now) -> RequestView:
    request_id = await prices.decide_price(session, change_id, user.id, PriceChangeStatus.REJECTED, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/requests/{request_id}/confirm")
async def confirm_job(request_id: UUID, user: CurrentUser, session: WriteSession, now: Now) -> RequestView:
    await completion.confirm_job(session, request_id, user.id, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/requests/{request_id}/reopen")
async def reopen_job(
    request_id: UUID, body: ReasonInput, user: CurrentUser, session: WriteSession, now: Now
) -> RequestView:
    await completion.reopen_job(session, request_id, user.id, body.reason, now)
    return await get_request_view(session, request_id, user.id, now)
