from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, RequestId, UserId


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index("ix_reviews_by_provider", "provider_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId] = mapped_column(unique=True)
    provider_id: Mapped[UserId]
    customer_id: Mapped[UserId]
    stars: Mapped[int]
    comment: Mapped[str | None]
    reply: Mapped[str | None]
    # A hidden review is not counted in the provider's rating_sum or rating_count.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
