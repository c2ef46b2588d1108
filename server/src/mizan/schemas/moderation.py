from datetime import datetime
from uuid import UUID

from pydantic import Field

from mizan.models.enums import Role
from mizan.models.moderation import AuditAction, ReportReason, ReportStatus, ReportSubject
from mizan.schemas.base import InputSchema, OptionalNote, OutputSchema


class ReportInput(InputSchema):
    """For subjectType=profile, subjectId is a user's id."""

    subject_type: ReportSubject
    subject_id: UUID
    reason: ReportReason
    note: OptionalNote = None


class ReportResponse(OutputSchema):
    id: UUID
    subject_type: ReportSubject
    subject_id: UUID
    reason: ReportReason
    note: str | None
    status: ReportStatus
    created_at: datetime


class ReportedUser(OutputSchema):
    id: UUID
    display_name: str | None
    role: Role | None
    is_suspended: bool


class ReportedContent(OutputSchema):
    """text is the bio, comment, description or message. stars and reply belong to a review."""

    text: str | None = None
    photos: list[str] = Field(default=[])
    stars: int | None = None
    reply: str | None = None


class QueuedReport(ReportResponse):
    """content is null for a resolved report, and for a customer's profile, which has nothing to hide."""

    reported_user: ReportedUser
    content: ReportedContent | None


class BlockedUser(OutputSchema):
    """displayName is a provider's name or a customer's first name."""

    id: UUID
    display_name: str | None
    created_at: datetime


class SuspendedCustomer(OutputSchema):
    id: UUID
    display_name: str | None
    suspension_reason: str | None
    suspended_at: datetime


class AuditEntryResponse(OutputSchema):
    """reviewerId is null for an operator's command. A name is null for a deleted user."""

    id: UUID
    action: AuditAction
    reviewer_id: UUID | None
    reviewer_name: str | None
    target_user_id: UUID
    target_name: str | None
    reason: str | None
    created_at: datetime
