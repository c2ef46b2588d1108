from datetime import datetime
from uuid import UUID

from pydantic import Field

from mizan.models.enums import ServiceField
from mizan.models.notification import NotificationCategory, NotificationType
from mizan.schemas.base import InputSchema, OutputSchema


class NotificationResponse(OutputSchema):
    """providerId names the chat thread that the notification concerns. Account notices have no category."""

    id: UUID
    type: NotificationType
    category: NotificationCategory | None
    request_id: UUID | None
    provider_id: UUID | None
    actor_name: str | None
    field: ServiceField | None
    area_id: str | None
    created_at: datetime
    read_at: datetime | None


class UnreadCount(OutputSchema):
    unread_count: int


class NotificationFilter(InputSchema):
    """Without requestId it selects all of the caller's notifications."""

    request_id: UUID | None = None


class NotificationSettings(OutputSchema):
    """A category that is switched off is still listed, but is neither pushed nor emailed."""

    requests: bool
    offers: bool
    jobs: bool
    messages: bool
    reminders: bool
    email: bool


class NotificationSettingsUpdate(InputSchema):
    """A field that is absent or null keeps its value."""

    requests: bool | None = None
    offers: bool | None = None
    jobs: bool | None = None
    messages: bool | None = None
    reminders: bool | None = None
    email: bool | None = None


class PushTokenInput(InputSchema):
    """null removes the token of the calling session."""

    token: str | None = Field(min_length=1, max_length=512)
