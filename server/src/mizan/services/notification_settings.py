from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.models import User
from mizan.models.notification import NotificationCategory
from mizan.schemas.notifications import NotificationSettings, NotificationSettingsUpdate
from mizan.services.locks import lock_users


async def get_settings(executor: Executor, user_id: UUID) -> NotificationSettings:
    result = await executor.execute(
        select(User.muted_categories, User.is_email_enabled).where(User.id == user_id)
    )
    muted_categories, is_email_enabled = result.one()
    switches = {category.value: category not in muted_categories for category in NotificationCategory}
    return NotificationSettings(**switches, email=is_email_enabled)


async def update_settings(
    session: AsyncSession, user_id: UUID, body: NotificationSettingsUpdate
) -> NotificationSettings:
    user = (await lock_users(session, user_id, is_exclusive=True))[user_id]
    switches = (await get_settings(session, user_id)).model_dump() | body.model_dump(exclude_none=True)
    user.muted_categories = [category for category in NotificationCategory if not switches[category]]
    user.is_email_enabled = switches["email"]
    return NotificationSettings(**switches)
