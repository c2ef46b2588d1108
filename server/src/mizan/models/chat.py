from datetime import datetime

from sqlalchemy import Index
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, RequestId, UserId


class Thread(Base):
    """Created by a provider's first offer on a request, or with a direct request."""

    __tablename__ = "threads"

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    provider_id: Mapped[UserId] = mapped_column(primary_key=True)
    customer_read_at: Mapped[datetime | None]
    provider_read_at: Mapped[datetime | None]


class Message(Base):
    """A message with neither text nor photo is the placeholder of a deleted user's message."""

    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_by_thread", "request_id", "provider_id", "sent_at", "id"),
        Index(None, "photo", postgresql_where=sql_text("photo IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId]
    provider_id: Mapped[UserId]
    sender_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str | None]
    photo: Mapped[str | None]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
