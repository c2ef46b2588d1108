from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, bindparam, select

from mizan.core.database import Executor
from mizan.core.pagination import ROW_LIMIT, RowDict, format_timestamp, get_row_dicts
from mizan.models import Event, ServiceRequest
from mizan.schemas.base import Page
from mizan.schemas.events import EventResponse
from mizan.services.visibility import CAN_SEE_EVENT, require_visible_request

SELECT_EVENTS = (
    select(Event.__table__)
    .join(ServiceRequest, ServiceRequest.id == Event.request_id)
    .where(
        Event.request_id == bindparam("request_id"),
        Event.occurred_at > bindparam("since", type_=DateTime(timezone=True)),
        CAN_SEE_EVENT,
    )
    .order_by(Event.occurred_at)
    .limit(ROW_LIMIT)
)


def convert_event_row(row: RowDict) -> EventResponse:
    return EventResponse.model_validate(row | {"occurred_at": format_timestamp(row["occurred_at"])})


async def list_events(
    executor: Executor, request_id: UUID, viewer_id: UUID, since: datetime, limit: int
) -> Page[EventResponse]:
    """Return the events after `since`, oldest first. nextCursor is the `since` of the next page."""
    await require_visible_request(executor, request_id, viewer_id)
    parameters = {"request_id": request_id, "viewer_id": viewer_id, "since": since, "row_limit": limit + 1}
    rows = get_row_dicts(await executor.execute(SELECT_EVENTS, parameters))
    events = [convert_event_row(row) for row in rows[:limit]]
    return Page(items=events, next_cursor=events[-1].occurred_at if len(rows) > limit else None)
