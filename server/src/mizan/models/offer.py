from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped

from mizan.models.base import Base, PrimaryKey, RequestId, UserId
from mizan.models.enums import OfferStatus, PriceChangeStatus

IS_PENDING = text("status = 'pending'")


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("inspection_fee >= 0 AND est_min BETWEEN 0 AND est_max", name="amounts"),
        Index("uq_offers_pending", "request_id", "provider_id", unique=True, postgresql_where=IS_PENDING),
        Index("uq_offers_accepted", "request_id", unique=True, postgresql_where=text("status = 'accepted'")),
        Index("ix_offers_by_request", "request_id", "created_at", "id"),
        Index("ix_offers_by_provider", "provider_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId]
    provider_id: Mapped[UserId]
    inspection_fee: Mapped[Decimal]
    est_min: Mapped[Decimal]
    est_max: Mapped[Decimal]
    arrival_minutes: Mapped[int]
    note: Mapped[str | None]
    status: Mapped[OfferStatus]
    is_replaced: Mapped[bool]
    created_at: Mapped[datetime]

    def includes_price(self, price: Decimal) -> bool:
        return self.est_min <= price <= self.est_max


class PriceChange(Base):
    """Every price of a job. A first price within the estimate is stored as already approved."""

    __tablename__ = "price_changes"
    __table_args__ = (
        Index("uq_price_changes_pending", "request_id", unique=True, postgresql_where=IS_PENDING),
        Index("ix_price_changes_by_request", "request_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId]
    amount: Mapped[Decimal]
    reason: Mapped[str | None]
    status: Mapped[PriceChangeStatus]
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
