from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, UserId


class DeliveryChannel(StrEnum):
    EMAIL = auto()
    PUSH = auto()


class Delivery(Base):
    """An email or push that is still to be sent. The worker deletes the row when it has sent it."""

    __tablename__ = "deliveries"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    channel: Mapped[DeliveryChannel]
    notification_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
