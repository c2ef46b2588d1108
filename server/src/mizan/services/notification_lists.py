"""Reads stored notifications. Names are joined here, so a deleted user's name is gone at once."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, case, exists, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.core.errors import NotFoundError
from mizan.core.pagination import PageRequest, RowDict, build_page, get_row_dicts, order_newest_first
from mizan.core.sql import VIEWER_ID, label_columns
from mizan.models import Notification, ServiceRequest, User
from mizan.schemas.base import Page
from mizan.schemas.notifications import NotificationResponse, UnreadCount
from mizan.services.columns import map_columns
from mizan.services.notification_policy import get_category
from mizan.services.visibility import get_first_name

IS_FOR_CUSTOMER = Notification.user_id == ServiceRequest.customer_id
IS_FOR_PROVIDER = Notification.user_id != ServiceRequest.customer_id

SELECT_NOTIFICATIONS = (
    select(
        *label_columns(
            **map_columns(Notification.id, Notification.type, Notification.request_id),
            **map_columns(Notification.created_at, Notification.read_at),
            **map_columns(ServiceRequest.field, ServiceRequest.area_id),
            provider_id=case(
                (IS_FOR_CUSTOMER, Notification.actor_id), (IS_FOR_PROVIDER, Notification.user_id)
            ),
            actor_name=case(
                (IS_FOR_CUSTOMER, User.display_name), (IS_FOR_PROVIDER, get_first_name(User.display_name))
            ),
        )
    )
    .outerjoin_from(Notification, ServiceRequest, ServiceRequest.id == Notification.request_id)
    .outerjoin(User, User.id == Notification.actor_id)
)
SELECT_NOTIFICATIONS_BY_ID = SELECT_NOTIFICATIONS.where(
    Notification.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
).order_by(Notification.created_at)
SELECT_USER_NOTIFICATIONS = order_newest_first(
    SELECT_NOTIFICATIONS.where(Notification.user_id == VIEWER_ID), Notification.created_at, Notification.id
)
COUNT_UNREAD = select(func.count()).where(Notification.user_id == VIEWER_ID, Notification.read_at.is_(None))


def build_notification(row: RowDict) -> NotificationResponse:
    return NotificationResponse.model_validate(row | {"category": get_category(row["type"])})


async def list_notifications(
    executor: Executor, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    result = await executor.execute(
        SELECT_USER_NOTIFICATIONS, {"viewer_id": user_id, **page.get_time_parameters()}
    )
    rows = build_page(result, page)
    return Page(items=[build_notification(row) for row in rows["items"]], next_cursor=rows["next_cursor"])


async def load_notifications(
    executor: Executor, notification_ids: Sequence[UUID]
) -> dict[UUID, NotificationResponse]:
    """Load by id, oldest first, each as its own recipient may see it."""
    if not notification_ids:
        return {}
    rows = get_row_dicts(await executor.execute(SELECT_NOTIFICATIONS_BY_ID, {"ids": notification_ids}))
    return {row["id"]: build_notification(row) for row in rows}


async def count_unread(executor: Executor, user_id: UUID) -> UnreadCount:
    result = await executor.execute(COUNT_UNREAD, {"viewer_id": user_id})
    return UnreadCount(unread_count=result.scalar_one())


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool], now: datetime
) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=now)
        .execution_options(synchronize_session=False)
    )


async def mark_all_read(session: AsyncSession, user_id: UUID, request_id: UUID | None, now: datetime) -> None:
    conditions = [] if request_id is None else [Notification.request_id == request_id]
    await mark_notifications_read(session, user_id, *conditions, now=now)


async def mark_one_read(session: AsyncSession, user_id: UUID, notification_id: UUID, now: datetime) -> None:
    has_id = Notification.id == notification_id
    if not await session.scalar(select(exists().where(has_id, Notification.user_id == user_id))):
        raise NotFoundError("notification_id", notification_id)
    await mark_notifications_read(session, user_id, has_id, now=now)
