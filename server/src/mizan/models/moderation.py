from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, UserId


class ReportSubject(StrEnum):
    PROFILE = auto()
    REVIEW = auto()
    REQUEST = auto()
    MESSAGE = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    ABUSE = auto()
    FRAUD = auto()
    INAPPROPRIATE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    CONTENT_HIDDEN = auto()
    USER_SUSPENDED = auto()


class AuditAction(StrEnum):
    APPROVE_PROVIDER = auto()
    REJECT_PROVIDER = auto()
    SUSPEND_USER = auto()
    REINSTATE_USER = auto()
    DISMISS_REPORT = auto()
    HIDE_CONTENT = auto()
    GRANT_REVIEWER = auto()
    REVOKE_REVIEWER = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open",
            "reporter_id",
            "subject_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index("ix_reports_by_status", "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserId]
    reported_user_id: Mapped[UserId]
    subject_type: Mapped[ReportSubject]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    status: Mapped[ReportStatus]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index("ix_audit_entries_by_time", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    # None for an operator's command.
    reviewer_id: Mapped[UserId | None]
    action: Mapped[AuditAction]
    target_user_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[str | None]
    created_at: Mapped[datetime]
