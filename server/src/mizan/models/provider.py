from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, Computed, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, UserId
from mizan.models.enums import ProviderKind, ProviderStatus

IS_APPROVED = text("status = 'approved'")


class Provider(Base):
    __tablename__ = "providers"
    __table_args__ = (
        CheckConstraint("rating_sum BETWEEN rating_count AND 5 * rating_count", name="rating_sum"),
        Index(
            "ix_providers_by_rating",
            *("city_id", "rating_average", "rating_count", "user_id"),
            postgresql_where=IS_APPROVED,
        ),
        Index("ix_providers_by_jobs", "city_id", "jobs_done", "user_id", postgresql_where=IS_APPROVED),
        Index(
            "ix_providers_routing", "area_ids", "fields", postgresql_using="gin", postgresql_where=IS_APPROVED
        ),
        Index("ix_providers_by_status", "status", "submitted_at", "user_id"),
        Index("ix_providers_by_submission", "submitted_at", "user_id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    kind: Mapped[ProviderKind]
    search_name: Mapped[str]
    fields: Mapped[list[str]]
    city_id: Mapped[str]
    area_ids: Mapped[list[str]]
    bio: Mapped[str]
    portfolio: Mapped[list[str]] = mapped_column(default=list)
    identity_photo: Mapped[str | None]
    status: Mapped[ProviderStatus]
    reject_reason: Mapped[str | None]
    available: Mapped[bool] = mapped_column(default=True)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    # 0 while unrated, which sorts last. PostgreSQL rounds a numeric half up.
    rating_average: Mapped[Decimal] = mapped_column(
        Numeric(2, 1), Computed("round(rating_sum::numeric / greatest(rating_count, 1), 1)", persisted=True)
    )
    jobs_done: Mapped[int] = mapped_column(default=0)
    within_estimate_count: Mapped[int] = mapped_column(default=0)
    on_time_count: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[datetime]
    approved_at: Mapped[datetime | None]


class Favourite(Base):
    __tablename__ = "favourites"

    customer_id: Mapped[UserId] = mapped_column(primary_key=True)
    provider_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    added_at: Mapped[datetime]
