from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mizan.api.dependencies import CurrentUser, Now, PageQuery, ReadDatabase, WriteSession
from mizan.schemas.base import Page
from mizan.schemas.chat import MessageInput, MessageResponse, ThreadInput, ThreadResponse
from mizan.services import message_history, messages, threads

router = APIRouter(tags=["chat"])


@router.get("/requests/{request_id}/messages")
async def list_messages(
    request_id: UUID,
    user: CurrentUser,
    database: ReadDatabase,
    page: PageQuery,
    provider_id: Annotated[UUID | None, Query(alias="providerId")] = None,
) -> Page[MessageResponse]:
    return await message_history.list_messages(database, request_id, provider_id, user.id, page)


@router.post("/requests/{request_id}/messages")
async def create_message(
    request_id: UUID, body: MessageInput, user: CurrentUser, session: WriteSession, now: Now
) -> MessageResponse:
    return await messages.create_message(session, request_id, body, user.id, now)


@router.post("/requests/{request_id}/messages/read")
async def mark_thread_read(
    request_id: UUID, user: CurrentUser, session: WriteSession, now: Now, body: ThreadInput | None = None
) -> ThreadResponse:
    provider_id = body.provider_id if body else None
    return await messages.mark_thread_read(session, request_id, provider_id, user.id, now)


@router.get("/requests/{request_id}/threads")
async def list_threads(
    request_id: UUID, user: CurrentUser, database: ReadDatabase, now: Now
) -> Page[ThreadResponse]:
    return await threads.list_threads(database, request_id, user.id, now)
