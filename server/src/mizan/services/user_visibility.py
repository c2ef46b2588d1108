"""Which users are visible to a viewer, who can therefore report or block them."""

from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select

from mizan.core.database import Executor
from mizan.core.errors import NotFoundError
from mizan.core.sql import VIEWER_ID
from mizan.models import Block, Provider, ServiceRequest, Thread, User
from mizan.services.visibility import CAN_SEE_REQUEST, IS_PUBLIC_PROVIDER

CAN_SEE_USER = or_(
    exists().where(Provider.user_id == User.id, IS_PUBLIC_PROVIDER),
    exists().where(ServiceRequest.customer_id == User.id, CAN_SEE_REQUEST),
    exists().where(
        ServiceRequest.customer_id == VIEWER_ID,
        Thread.request_id == ServiceRequest.id,
        Thread.provider_id == User.id,
    ),
    exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id),
)

SELECT_VISIBLE_USER = select(User.id).where(
    User.id == bindparam("subject_id"), User.deleted_at.is_(None), CAN_SEE_USER
)


async def require_visible_user(executor: Executor, user_id: UUID, viewer_id: UUID) -> None:
    result = await executor.execute(SELECT_VISIBLE_USER, {"subject_id": user_id, "viewer_id": viewer_id})
    if result.scalar() is None:
        raise NotFoundError("user_id", user_id)
