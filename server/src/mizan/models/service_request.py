from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, RequestId, UserId
from mizan.models.enums import DelayReason, RequestMode, RequestStatus, Role, ServiceField

IS_OPEN = text("status = 'open'")


class ServiceRequest(Base):
    __tablename__ = "requests"
    __table_args__ = (
        CheckConstraint("(mode = 'direct') = (target_provider_id IS NOT NULL)", name="direct_target"),
        CheckConstraint("(provider_id IS NULL) = (accepted_offer_id IS NULL)", name="accepted_provider"),
        CheckConstraint(
            "status NOT IN ('in_progress', 'done', 'closed') OR final_price IS NOT NULL", name="final_price"
        ),
        Index("ix_requests_by_customer", "customer_id", "created_at", "id"),
        Index("ix_requests_by_provider", "provider_id", "created_at", "id"),
        Index("ix_requests_open_by_city", "city_id", "created_at", "id", postgresql_where=IS_OPEN),
        Index(
            "ix_requests_open_by_target", "target_provider_id", "created_at", "id", postgresql_where=IS_OPEN
        ),
        Index("ix_requests_expiry", "expires_at", postgresql_where=IS_OPEN),
        Index(None, "direct_notice_at", postgresql_where=text("direct_notice_at IS NOT NULL")),
        Index(None, "reminder_at", postgresql_where=text("reminder_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[UserId]
    field: Mapped[ServiceField]
    description: Mapped[str]
    photos: Mapped[list[str]]
    address_text: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    city_id: Mapped[str]
    area_id: Mapped[str]
    preferred_at: Mapped[datetime | None]
    mode: Mapped[RequestMode]
    target_provider_id: Mapped[UserId | None]
    status: Mapped[RequestStatus]
    notified_count: Mapped[int] = mapped_column(default=0)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    declined_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]

    provider_id: Mapped[UserId | None]
    accepted_offer_id: Mapped[UUID | None]
    final_price: Mapped[Decimal | None]
    pending_price_change_id: Mapped[UUID | None]
    # A delay moves expected_arrival_at. The reliability record measures against promised_arrival_at.
    promised_arrival_at: Mapped[datetime | None]
    expected_arrival_at: Mapped[datetime | None]
    delay_reason: Mapped[DelayReason | None]
    arrived_at: Mapped[datetime | None]
    done_at: Mapped[datetime | None]
    reopen_reason: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    cancelled_by: Mapped[Role | None]
    cancel_reason: Mapped[str | None]
    is_inspection_fee_owed: Mapped[bool] = mapped_column(default=False)

    expires_at: Mapped[datetime]
    direct_notice_at: Mapped[datetime | None]
    reminder_at: Mapped[datetime | None]
    last_event_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class HiddenRequest(Base):
    """A request that a provider removed from their inbox."""

    __tablename__ = "hidden_requests"

    provider_id: Mapped[UserId] = mapped_column(primary_key=True)
    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
