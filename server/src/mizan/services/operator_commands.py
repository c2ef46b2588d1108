"""The operator's commands on an account, which its email address identifies."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.models import User
from mizan.models.enums import Role
from mizan.models.moderation import AuditAction
from mizan.services.account_deletion import delete_account
from mizan.services.audit_log import StaffContext, record_staff_action
from mizan.services.locks import lock_users
from mizan.services.users import change_role


async def lock_user_by_email(session: AsyncSession, email: str) -> User:
    statement = select(User.id).where(func.lower(User.email) == email.strip().lower())
    user_ids = (await session.scalars(statement)).all()
    if not user_ids:
        raise NotFoundError("email", email)
    if len(user_ids) > 1:
        raise ConflictError(
            ErrorCode.ACTION_NOT_ALLOWED, f"email={email} matches {len(user_ids)} accounts, expected 1"
        )
    return (await lock_users(session, *user_ids, is_exclusive=True))[user_ids[0]]


async def grant_reviewer(session: AsyncSession, email: str, now: datetime) -> None:
    """The account must have signed in, and be one whose role can still change."""
    user = await lock_user_by_email(session, email)
    if user.role is not Role.REVIEWER:
        await change_role(session, user, Role.REVIEWER, now)
        record_staff_action(session, StaffContext(None, now), AuditAction.GRANT_REVIEWER, user.id)


async def revoke_reviewer(session: AsyncSession, email: str, now: datetime) -> None:
    """The account becomes a customer."""
    user = await lock_user_by_email(session, email)
    if user.role is not Role.REVIEWER:
        raise ConflictError(
            ErrorCode.ACTION_NOT_ALLOWED, f"email={email} has role={user.role}, expected reviewer"
        )
    user.role = Role.CUSTOMER
    record_staff_action(session, StaffContext(None, now), AuditAction.REVOKE_REVIEWER, user.id)


async def delete_account_by_email(session: AsyncSession, email: str, now: datetime) -> None:
    """The media timer of an API process removes the account's files."""
    await delete_account(session, (await lock_user_by_email(session, email)).id, now)
