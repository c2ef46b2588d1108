from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.core.pagination import PageRequest, build_page, order_newest_first
from mizan.core.sql import label_columns
from mizan.models import AuditEntry, User
from mizan.models.moderation import AuditAction
from mizan.schemas.base import Page
from mizan.schemas.moderation import AuditEntryResponse
from mizan.services.columns import map_columns

SELECT_AUDIT_ENTRIES = order_newest_first(
    select(
        *label_columns(
            **map_columns(*AuditEntry.__table__.columns),
            reviewer_name=select(User.display_name)
            .where(User.id == AuditEntry.reviewer_id)
            .scalar_subquery(),
            target_name=select(User.display_name)
            .where(User.id == AuditEntry.target_user_id)
            .scalar_subquery(),
        )
    ),
    AuditEntry.created_at,
    AuditEntry.id,
)


@dataclass(frozen=True)
class StaffContext:
    """Who takes a staff action, and when. reviewer_id=None stands for an operator's command."""

    reviewer_id: UUID | None
    now: datetime


def record_staff_action(
    session: AsyncSession,
    staff: StaffContext,
    action: AuditAction,
    target_user_id: UUID,
    reason: str | None = None,
) -> None:
    session.add(
        AuditEntry(
            reviewer_id=staff.reviewer_id,
            action=action,
            target_user_id=target_user_id,
            reason=reason,
            created_at=staff.now,
        )
    )


async def list_audit_entries(executor: Executor, page: PageRequest) -> Page[AuditEntryResponse]:
    result = await executor.execute(SELECT_AUDIT_ENTRIES, page.get_time_parameters())
    return Page[AuditEntryResponse].model_validate(build_page(result, page))
