from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mizan.api.dependencies import (
    CurrentCustomer,
    CurrentProvider,
    CurrentUser,
    Now,
    PageQuery,
    ReadDatabase,
    WriteSession,
)
from mizan.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MIN_CURSOR_TIME, CursorTime
from mizan.schemas.base import Page
from mizan.schemas.events import EventResponse
from mizan.schemas.request_inputs import CancelInput, DeclineInput, RequestInput
from mizan.schemas.request_views import InboxItem, RequestSummary, RequestView, StatusGroup
from mizan.services import cancellation, event_history, open_requests, request_creation, request_lists
from mizan.services.request_detail import get_request_view

router = APIRouter(tags=["requests"])


@router.post("/requests")
async def create_request(
    body: RequestInput, customer: CurrentCustomer, session: WriteSession, now: Now
) -> RequestView:
    await request_creation.create_request(session, body, customer.id, now)
    return await get_request_view(session, body.id, customer.id, now)


@router.get("/requests")
async def list_requests(
    user: CurrentUser,
    database: ReadDatabase,
    page: PageQuery,
    status_group: Annotated[StatusGroup | None, Query(alias="statusGroup")] = None,
) -> Page[RequestSummary]:
    return await request_lists.list_requests(database, user.id, user.role, status_group, page)


@router.get("/inbox")
async def list_inbox(
    provider: CurrentProvider, database: ReadDatabase, page: PageQuery, now: Now
) -> Page[InboxItem]:
    return await request_lists.list_inbox(database, provider.id, page, now)


@router.get("/requests/{request_id}")
async def get_request(request_id: UUID, user: CurrentUser, database: ReadDatabase, now: Now) -> RequestView:
    return await get_request_view(database, request_id, user.id, now)


@router.get("/requests/{request_id}/events")
async def list_events(
    request_id: UUID,
    user: CurrentUser,
    database: ReadDatabase,
    since: CursorTime | None = None,
    cursor: CursorTime | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Page[EventResponse]:
    start_time = cursor or since or MIN_CURSOR_TIME
    return await event_history.list_events(database, request_id, user.id, start_time, limit)


@router.post("/requests/{request_id}/cancel")
async def cancel_request(
    request_id: UUID, user: CurrentUser, session: WriteSession, now: Now, body: CancelInput | None = None
) -> RequestView:
    await cancellation.cancel_request(session, request_id, user.id, body.reason if body else None, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/requests/{request_id}/convert")
async def convert_request(
    request_id: UUID, user: CurrentUser, session: WriteSession, now: Now
) -> RequestView:
    await open_requests.convert_request(session, request_id, user.id, now)
    return await get_request_view(session, request_id, user.id, now)


@router.post("/requests/{request_id}/decline")
async def decline_request(
    request_id: UUID,
    provider: CurrentProvider,
    session: WriteSession,
    now: Now,
    body: DeclineInput | None = None,
) -> RequestView:
    await open_requests.decline_request(session, request_id, provider.id, body.reason if body else None, now)
    return await get_request_view(session, request_id, provider.id, now)


@router.put("/inbox/hidden/{request_id}", status_code=204)
async def hide_request(request_id: UUID, provider: CurrentProvider, session: WriteSession, now: Now) -> None:
    await open_requests.hide_request(session, request_id, provider.id, now)


@router.delete("/inbox/hidden/{request_id}", status_code=204)
async def unhide_request(request_id: UUID, provider: CurrentProvider, session: WriteSession) -> None:
    await open_requests.unhide_request(session, request_id, provider.id)
