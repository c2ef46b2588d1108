from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from mizan.models.base import Base, PrimaryKey, RequestId
from mizan.models.enums import EventType


class Event(Base):
    """One change to a request. It stores ids and enum values, never names or text."""

    __tablename__ = "events"
    __table_args__ = (UniqueConstraint("request_id", "occurred_at"),)

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId]
    type: Mapped[EventType]
    subject_id: Mapped[UUID]
    # The subject's new status, for the types that have one.
    status: Mapped[str | None]
    # The one provider who may see the event, or None for every provider who sees the request.
    provider_id: Mapped[UUID | None]
    occurred_at: Mapped[datetime]
