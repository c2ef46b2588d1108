from fastapi import APIRouter

from mizan.api.dependencies import Now, ReadDatabase, SignedInUser, WriteSession
from mizan.schemas.users import UserResponse, UserUpdate
from mizan.services import users

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_me(user: SignedInUser, database: ReadDatabase) -> UserResponse:
    return await users.get_user(database, user.id)


@router.patch("/me")
async def update_me(body: UserUpdate, user: SignedInUser, session: WriteSession, now: Now) -> UserResponse:
    await users.update_user(session, user.id, body, now)
    return await users.get_user(session, user.id)
