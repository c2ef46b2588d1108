from uuid import UUID

from sqlalchemy import bindparam, select

from mizan.core.database import Executor
from mizan.core.pagination import format_timestamp
from mizan.models import Event, ServiceRequest
from mizan.services.visibility import CAN_SEE_EVENT

SELECT_LAST_EVENT_TIME = (
    select(Event.occurred_at)
    .join(ServiceRequest, ServiceRequest.id == Event.request_id)
    .where(Event.request_id == bindparam("request_id"), CAN_SEE_EVENT)
    .order_by(Event.occurred_at.desc())
    .limit(1)
)


async def get_last_event_time(executor: Executor, request_id: UUID, viewer_id: UUID) -> str | None:
    """The request's own last_event_at would reveal when a competing provider last acted."""
    result = await executor.execute(
        SELECT_LAST_EVENT_TIME, {"request_id": request_id, "viewer_id": viewer_id}
    )
    occurred_at = result.scalar()
    return format_timestamp(occurred_at) if occurred_at else None
