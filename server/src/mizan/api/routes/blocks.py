from uuid import UUID

from fastapi import APIRouter

from mizan.api.dependencies import CurrentUser, Now, PageQuery, ReadDatabase, WriteSession
from mizan.schemas.base import Page
from mizan.schemas.moderation import BlockedUser
from mizan.services import blocks

router = APIRouter(tags=["reports and blocks"])


@router.get("/blocks")
async def list_blocked_users(user: CurrentUser, database: ReadDatabase, page: PageQuery) -> Page[BlockedUser]:
    return await blocks.list_blocked_users(database, user.id, page)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: WriteSession, now: Now) -> None:
    await blocks.block_user(session, user.id, user_id, now)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: WriteSession) -> None:
    await blocks.unblock_user(session, user.id, user_id)
