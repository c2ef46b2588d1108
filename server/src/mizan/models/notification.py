from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey


class NotificationType(StrEnum):
    REQUEST_MATCHED = auto()
    DIRECT_REQUEST_RECEIVED = auto()
    DIRECT_REQUEST_DECLINED = auto()
    DIRECT_REQUEST_UNANSWERED = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_EXPIRED = auto()
    OFFER_RECEIVED = auto()
    OFFER_REVISED = auto()
    OFFER_WITHDRAWN = auto()
    OFFER_ACCEPTED = auto()
    OFFER_DECLINED = auto()
    PROVIDER_ON_THE_WAY = auto()
    PROVIDER_DELAYED = auto()
    INSPECTION_STARTED = auto()
    PRICE_SET = auto()
    WORK_STARTED = auto()
    WORK_DONE = auto()
    JOB_REOPENED = auto()
    JOB_CLOSED = auto()
    PRICE_CHANGE_PROPOSED = auto()
    PRICE_CHANGE_APPROVED = auto()
    PRICE_CHANGE_REJECTED = auto()
    CONFIRMATION_REMINDER = auto()
    MESSAGE_RECEIVED = auto()
    REVIEW_RECEIVED = auto()
    REVIEW_REPLIED = auto()
    PROVIDER_SUSPENDED = auto()
    APPLICATION_APPROVED = auto()
    APPLICATION_REJECTED = auto()
    ACCOUNT_SUSPENDED = auto()
    ACCOUNT_REINSTATED = auto()


class NotificationCategory(StrEnum):
    REQUESTS = auto()
    OFFERS = auto()
    JOBS = auto()
    MESSAGES = auto()
    REMINDERS = auto()


class Notification(Base):
    """Stores ids only. It has no foreign keys, which would add a lookup per recipient of a fan-out."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_by_user", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "request_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID]
    type: Mapped[NotificationType]
    request_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
    # Each deadline is cleared when a timer has processed it.
    email_due_at: Mapped[datetime | None]
    push_due_at: Mapped[datetime | None]
