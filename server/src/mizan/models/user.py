from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, UserId
from mizan.models.enums import Locale, Role


class User(Base):
    """A deleted user keeps an emptied row, with display_name=None, for messages and reviews."""

    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_suspended", "suspended_at", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(index=True)
    display_name: Mapped[str | None]
    role: Mapped[Role | None]
    phone: Mapped[str | None]
    city_id: Mapped[str | None]
    area_id: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.AR)
    muted_categories: Mapped[list[str]] = mapped_column(default=list)
    is_email_enabled: Mapped[bool] = mapped_column(default=True)
    last_digest_at: Mapped[datetime | None]
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class UserSession(Base):
    """A session token is valid only while its row exists."""

    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class BannedSubject(Base):
    """The SHA-256 of the Google subject of an account that was deleted while suspended."""

    __tablename__ = "banned_subjects"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
