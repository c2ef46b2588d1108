from uuid import UUID

from fastapi import APIRouter

from mizan.api.dependencies import Now, PageQuery, ReadDatabase, SignedInUser, WriteSession
from mizan.schemas.base import Page
from mizan.schemas.notifications import (
    NotificationFilter,
    NotificationResponse,
    NotificationSettings,
    NotificationSettingsUpdate,
    PushTokenInput,
    UnreadCount,
)
from mizan.services import notification_lists, notification_settings, push_tokens

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user: SignedInUser, database: ReadDatabase, page: PageQuery
) -> Page[NotificationResponse]:
    return await notification_lists.list_notifications(database, user.id, page)


@router.get("/notifications/unread-count")
async def get_unread_count(user: SignedInUser, database: ReadDatabase) -> UnreadCount:
    return await notification_lists.count_unread(database, user.id)


@router.post("/notifications/read")
async def mark_notifications_read(
    user: SignedInUser, session: WriteSession, now: Now, body: NotificationFilter | None = None
) -> UnreadCount:
    await notification_lists.mark_all_read(session, user.id, body.request_id if body else None, now)
    return await notification_lists.count_unread(session, user.id)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(
    notification_id: UUID, user: SignedInUser, session: WriteSession, now: Now
) -> UnreadCount:
    await notification_lists.mark_one_read(session, user.id, notification_id, now)
    return await notification_lists.count_unread(session, user.id)


@router.get("/me/notification-settings")
async def get_notification_settings(user: SignedInUser, database: ReadDatabase) -> NotificationSettings:
    return await notification_settings.get_settings(database, user.id)


@router.patch("/me/notification-settings")
async def update_notification_settings(
    body: NotificationSettingsUpdate, user: SignedInUser, session: WriteSession
) -> NotificationSettings:
    return await notification_settings.update_settings(session, user.id, body)


@router.put("/me/push-token", status_code=204)
async def set_push_token(body: PushTokenInput, user: SignedInUser, session: WriteSession) -> None:
    await push_tokens.set_push_token(session, user.session_id, body.token)
