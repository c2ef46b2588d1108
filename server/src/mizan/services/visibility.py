"""Who may see what. Each condition is part of a query and reads the viewer from `viewer_id`."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, case, exists, func, or_, select
from sqlalchemy.dialects.postgresql import array

from mizan.core.database import Executor
from mizan.core.errors import NotFoundError
from mizan.core.sql import VIEWER_ID, has_value
from mizan.models import Block, Event, Provider, ServiceRequest, Thread
from mizan.models.enums import ProviderStatus, RequestMode, RequestStatus
from mizan.schemas.events import EventResponse

CONTACT_RETENTION = timedelta(days=7)


def is_blocked_between(
    first_user_id: SQLColumnExpression[Any], second_user_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            or_(
                and_(Block.blocker_id == first_user_id, Block.blocked_id == second_user_id),
                and_(Block.blocker_id == second_user_id, Block.blocked_id == first_user_id),
            )
        )
        .correlate_except(Block)
    )


def get_first_name(display_name: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    """Compound Arabic names such as عبد الله and أبو أحمد keep their second word."""
    return func.substring(display_name, r"^(?:(?:عبد|[أا]بو|[أا]م|Abu|Abd|Um)\s+)?\S+")


IS_PUBLIC_PROVIDER = has_value(Provider.status, ProviderStatus.APPROVED)


def is_available_to(
    customer_id: SQLColumnExpression[UUID], city_id: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    return and_(
        IS_PUBLIC_PROVIDER,
        Provider.available,
        Provider.city_id == city_id,
        ~is_blocked_between(Provider.user_id, customer_id),
    )


def serves_area_and_field(
    area_id: SQLColumnExpression[str], field: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    return and_(
        Provider.area_ids.contains(array([func.text(area_id)])),
        Provider.fields.contains(array([func.text(field)])),
    )


IS_OPEN_TO_PROVIDER = and_(
    has_value(ServiceRequest.status, RequestStatus.OPEN),
    has_value(ServiceRequest.mode, RequestMode.OPEN),
    ~ServiceRequest.is_hidden,
    is_available_to(ServiceRequest.customer_id, ServiceRequest.city_id),
)
MATCHES_AREA_AND_FIELD = serves_area_and_field(ServiceRequest.area_id, ServiceRequest.field)
# Joins a ServiceRequest to each Provider to whom it is routed.
IS_ROUTED = and_(IS_OPEN_TO_PROVIDER, MATCHES_AREA_AND_FIELD)

HAS_THREAD = (
    exists()
    .where(Thread.request_id == ServiceRequest.id, Thread.provider_id == VIEWER_ID)
    .correlate_except(Thread)
)

CAN_SEE_REQUEST = or_(
    ServiceRequest.customer_id == VIEWER_ID,
    HAS_THREAD,
    exists().where(Provider.user_id == VIEWER_ID, IS_ROUTED).correlate_except(Provider),
)

# The status of a request, except that it stays `accepted` for a provider who does not hold the job.
VISIBLE_STATUS = case(
    (
        and_(ServiceRequest.customer_id != VIEWER_ID, ServiceRequest.provider_id != VIEWER_ID),
        RequestStatus.ACCEPTED.value,
    ),
    else_=ServiceRequest.status,
)

SELECT_VISIBLE_REQUEST = select(ServiceRequest.customer_id).where(
    ServiceRequest.id == bindparam("request_id"), CAN_SEE_REQUEST
)


def is_party_to(provider_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """An offer or a thread belongs to the request's customer and that one provider."""
    return or_(ServiceRequest.customer_id == VIEWER_ID, provider_id == VIEWER_ID)


CAN_SEE_EVENT = or_(Event.provider_id.is_(None), is_party_to(Event.provider_id))


def is_event_recipient(event: EventResponse, customer_id: UUID, viewer_id: UUID) -> bool:
    """CAN_SEE_EVENT for a live event, whose viewer has passed `require_visible_request`."""
    return event.provider_id is None or viewer_id in (customer_id, event.provider_id)


def can_provider_see_contact(status: RequestStatus, closed_at: datetime | None, now: datetime) -> bool:
    """Whether the accepted provider still sees the customer's address, pin, full name and phone."""
    if status is RequestStatus.CANCELLED:
        return False
    return closed_at is None or now < closed_at + CONTACT_RETENTION


async def require_visible_request(executor: Executor, request_id: UUID, viewer_id: UUID) -> UUID:
    """Return the request's customer id, or raise NotFoundError."""
    result = await executor.execute(
        SELECT_VISIBLE_REQUEST, {"request_id": request_id, "viewer_id": viewer_id}
    )
    customer_id: UUID | None = result.scalar()
    if customer_id is None:
        raise NotFoundError("request_id", request_id)
    return customer_id
