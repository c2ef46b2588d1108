from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import UserSession


async def set_push_token(session: AsyncSession, session_id: UUID, token: str | None) -> None:
    """A token identifies a phone, so it moves to the session that registered it last."""
    if token is not None:
        await session.execute(
            update(UserSession).where(UserSession.push_token == token).values(push_token=None)
        )
    await session.execute(update(UserSession).where(UserSession.id == session_id).values(push_token=token))
