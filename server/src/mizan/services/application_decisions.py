from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.models import Provider
from mizan.models.enums import ProviderStatus
from mizan.models.moderation import AuditAction
from mizan.models.notification import NotificationType
from mizan.services.attachments import schedule_photo_deletion
from mizan.services.audit_log import StaffContext, record_staff_action
from mizan.services.locks import lock_users
from mizan.services.notifications import notify_users

IDENTITY_PHOTO_RETENTION = timedelta(days=30)


async def begin_decision(session: AsyncSession, provider_id: UUID, staff: StaffContext) -> Provider:
    """Lock a pending application and start the retention period of its identity photo."""
    await lock_users(session, provider_id, is_exclusive=True)
    provider = await session.get(Provider, provider_id)
    if provider is None:
        raise NotFoundError("provider_id", provider_id)
    if provider.status is not ProviderStatus.PENDING:
        raise ConflictError(
            ErrorCode.APPLICATION_ALREADY_DECIDED,
            f"provider_id={provider_id} has status={provider.status}, expected pending",
        )
    if provider.identity_photo is not None:
        await schedule_photo_deletion(
            session, [provider.identity_photo], staff.now + IDENTITY_PHOTO_RETENTION
        )
    return provider


async def approve_application(session: AsyncSession, provider_id: UUID, staff: StaffContext) -> None:
    provider = await begin_decision(session, provider_id, staff)
    provider.status = ProviderStatus.APPROVED
    provider.approved_at = staff.now
    record_staff_action(session, staff, AuditAction.APPROVE_PROVIDER, provider_id)
    notify_users(session, [provider_id], NotificationType.APPLICATION_APPROVED, now=staff.now)


async def reject_application(
    session: AsyncSession, provider_id: UUID, reason: str, staff: StaffContext
) -> None:
    provider = await begin_decision(session, provider_id, staff)
    provider.status = ProviderStatus.REJECTED
    provider.reject_reason = reason
    record_staff_action(session, staff, AuditAction.REJECT_PROVIDER, provider_id, reason)
    notify_users(session, [provider_id], NotificationType.APPLICATION_REJECTED, now=staff.now)
