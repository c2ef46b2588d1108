from datetime import datetime
from uuid import UUID

from sqlalchemy import CompoundSelect, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.core.sql import has_value
from mizan.models import Provider, ServiceRequest, User
from mizan.models.enums import ProviderStatus, RequestStatus, Role
from mizan.models.moderation import AuditAction
from mizan.models.notification import NotificationType
from mizan.services.audit_log import StaffContext, record_staff_action
from mizan.services.bulk_requests import (
    lock_requests,
    select_requests_with_pending_offer,
    withdraw_pending_offer,
)
from mizan.services.locks import lock_users
from mizan.services.notifications import notify_customer, notify_users
from mizan.services.state_machine import ACTIVE_STATUSES, JOB_STATUSES


async def lock_target_user(session: AsyncSession, user_id: UUID, role: Role | None = None) -> User:
    """Lock the user of a staff action, who must have `role` if that is given."""
    user = (await lock_users(session, user_id, is_exclusive=True)).get(user_id)
    if user is None or role not in (None, user.role):
        raise NotFoundError("user_id", user_id)
    return user


def select_affected_requests(provider_id: UUID) -> CompoundSelect[UUID]:
    """Select the ids of the requests that the provider's suspension locks."""
    return union(
        select_requests_with_pending_offer(provider_id),
        select(ServiceRequest.id).where(
            ServiceRequest.target_provider_id == provider_id,
            has_value(ServiceRequest.status, RequestStatus.OPEN),
            ServiceRequest.declined_at.is_(None),
        ),
        select(ServiceRequest.id).where(
            ServiceRequest.provider_id == provider_id, has_value(ServiceRequest.status, *JOB_STATUSES)
        ),
    )


async def suspend_provider_work(session: AsyncSession, provider_id: UUID, now: datetime) -> None:
    """Withdraw the pending offers, and notify the customers with a direct request or an active job."""
    is_active = has_value(ServiceRequest.status, *ACTIVE_STATUSES)
    for request in await lock_requests(session, select_affected_requests(provider_id), is_active):
        await withdraw_pending_offer(session, request, provider_id, now)
        if provider_id in (request.provider_id, request.target_provider_id):
            notify_customer(session, request, NotificationType.PROVIDER_SUSPENDED, provider_id, now)


async def suspend_user(session: AsyncSession, user: User, reason: str, staff: StaffContext) -> None:
    """`user` comes from `lock_target_user`. Repeating a suspension changes nothing."""
    if user.deleted_at is not None or user.role is Role.REVIEWER:
        raise ConflictError(ErrorCode.ACTION_NOT_ALLOWED, f"user_id={user.id} is deleted or a reviewer")
    if user.suspended_at is not None:
        return
    user.suspended_at = staff.now
    user.suspension_reason = reason
    provider = await session.get(Provider, user.id)
    if provider is not None:
        await suspend_provider_work(session, user.id, staff.now)
        provider.status = ProviderStatus.SUSPENDED
    record_staff_action(session, staff, AuditAction.SUSPEND_USER, user.id, reason)
    notify_users(session, [user.id], NotificationType.ACCOUNT_SUSPENDED, now=staff.now)


def get_status_before_suspension(provider: Provider) -> ProviderStatus:
    if provider.approved_at is not None:
        return ProviderStatus.APPROVED
    return ProviderStatus.PENDING if provider.reject_reason is None else ProviderStatus.REJECTED


async def reinstate_user(session: AsyncSession, user: User, staff: StaffContext) -> None:
    """`user` comes from `lock_target_user`. Reinstating a user who is not suspended changes nothing."""
    if user.suspended_at is None:
        return
    user.suspended_at = user.suspension_reason = None
    provider = await session.get(Provider, user.id)
    if provider is not None:
        provider.status = get_status_before_suspension(provider)
    record_staff_action(session, staff, AuditAction.REINSTATE_USER, user.id)
    notify_users(session, [user.id], NotificationType.ACCOUNT_REINSTATED, now=staff.now)
