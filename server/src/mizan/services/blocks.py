from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.core.errors import ValidationError
from mizan.core.pagination import PageRequest, build_page, order_newest_first
from mizan.core.sql import VIEWER_ID, has_value, label_columns
from mizan.models import Block, ServiceRequest, User
from mizan.models.enums import Role
from mizan.models.notification import NotificationType
from mizan.schemas.base import Page
from mizan.schemas.moderation import BlockedUser
from mizan.services.bulk_requests import (
    lock_requests,
    select_requests_with_pending_offer,
    withdraw_pending_offer,
)
from mizan.services.locks import lock_users, require_existing_account
from mizan.services.notifications import notify_providers
from mizan.services.offer_status import decline_offers, get_pending_offers
from mizan.services.user_visibility import require_visible_user
from mizan.services.visibility import get_first_name

PUBLIC_NAME = case(
    (has_value(User.role, Role.PROVIDER), User.display_name), else_=get_first_name(User.display_name)
)

SELECT_BLOCKED_USERS = order_newest_first(
    select(*label_columns(id=User.id, display_name=PUBLIC_NAME, created_at=Block.created_at))
    .join_from(Block, User, User.id == Block.blocked_id)
    .where(Block.blocker_id == VIEWER_ID),
    Block.created_at,
    Block.blocked_id,
)


async def list_blocked_users(executor: Executor, user_id: UUID, page: PageRequest) -> Page[BlockedUser]:
    result = await executor.execute(
        SELECT_BLOCKED_USERS, {"viewer_id": user_id, **page.get_time_parameters()}
    )
    return Page[BlockedUser].model_validate(build_page(result, page))


async def lock_requests_with_pending_offer(
    session: AsyncSession, customer_id: UUID, provider_id: UUID
) -> Sequence[ServiceRequest]:
    request_ids = select_requests_with_pending_offer(provider_id)
    return await lock_requests(session, request_ids, ServiceRequest.customer_id == customer_id)


async def decline_offers_between(
    session: AsyncSession, customer_id: UUID, provider_id: UUID, now: datetime
) -> None:
    for request in await lock_requests_with_pending_offer(session, customer_id, provider_id):
        offers = await get_pending_offers(session, request.id, provider_id)
        provider_ids = decline_offers(session, request, offers, now)
        notify_providers(session, request, NotificationType.OFFER_DECLINED, provider_ids, now)


async def withdraw_offers_between(
    session: AsyncSession, customer_id: UUID, provider_id: UUID, now: datetime
) -> None:
    for request in await lock_requests_with_pending_offer(session, customer_id, provider_id):
        await withdraw_pending_offer(session, request, provider_id, now)


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime) -> None:
    if blocked_id == blocker_id:
        raise ValidationError("userId", "expected a user other than the caller")
    # Exclusive, so that no offer between the two is sent or accepted until the block commits.
    blocker = (await lock_users(session, blocker_id, blocked_id, is_exclusive=True))[blocker_id]
    require_existing_account(blocker)
    await require_visible_user(session, blocked_id, blocker_id)
    await session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )
    if blocker.role is Role.PROVIDER:
        await withdraw_offers_between(session, customer_id=blocked_id, provider_id=blocker_id, now=now)
    else:
        await decline_offers_between(session, customer_id=blocker_id, provider_id=blocked_id, now=now)


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id))
