from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select, union_all

from mizan.core.database import Executor
from mizan.core.pagination import ROW_LIMIT, PageRequest, build_page, order_newest_first
from mizan.core.sql import VIEWER_ID, has_value, hide_selectivity, label_columns
from mizan.models import Offer, Provider, Review, ServiceRequest, User
from mizan.models.enums import RequestStatus, Role
from mizan.schemas.base import Page
from mizan.schemas.request_views import InboxItem, RequestSummary, StatusGroup
from mizan.services.columns import PENDING_OFFER_COUNT, REQUEST_BASE_COLUMNS
from mizan.services.routing import IS_UNEXPIRED, is_hidden_by_provider
from mizan.services.state_machine import ACTIVE_STATUSES, FINAL_STATUSES
from mizan.services.visibility import (
    IS_OPEN_TO_PROVIDER,
    IS_PUBLIC_PROVIDER,
    MATCHES_AREA_AND_FIELD,
    get_first_name,
    is_blocked_between,
)

STATUSES_BY_GROUP = {
    StatusGroup.ACTIVE: ACTIVE_STATUSES,
    StatusGroup.HISTORY: FINAL_STATUSES,
    None: tuple(RequestStatus),
}

CUSTOMER_FIRST_NAME = select(get_first_name(User.display_name)).where(User.id == ServiceRequest.customer_id)
PROVIDER_NAME = select(User.display_name).where(
    User.id == func.coalesce(ServiceRequest.provider_id, ServiceRequest.target_provider_id)
)
INSPECTION_FEE = select(Offer.inspection_fee).where(Offer.id == ServiceRequest.accepted_offer_id)
OWN_OFFER_STATUS = (
    select(Offer.status)
    .where(Offer.request_id == ServiceRequest.id, Offer.provider_id == VIEWER_ID)
    .order_by(Offer.created_at.desc())
    .limit(1)
)


def build_summary_statement(role: Role, group: StatusGroup | None) -> Select[Any]:
    is_customer = role is Role.CUSTOMER
    owner_id = ServiceRequest.customer_id if is_customer else ServiceRequest.provider_id
    statement = select(
        *label_columns(
            **REQUEST_BASE_COLUMNS,
            counterpart_name=(PROVIDER_NAME if is_customer else CUSTOMER_FIRST_NAME).scalar_subquery(),
            offer_count=PENDING_OFFER_COUNT,
            total_price=ServiceRequest.final_price + INSPECTION_FEE.scalar_subquery(),
            has_pending_price=ServiceRequest.pending_price_change_id.is_not(None),
            is_rated=select(Review.id)
            .where(Review.request_id == ServiceRequest.id)
            .scalar_subquery()
            .is_not(None),
            expected_arrival_at=ServiceRequest.expected_arrival_at,
        )
    ).where(owner_id == VIEWER_ID, has_value(ServiceRequest.status, *STATUSES_BY_GROUP[group]))
    return order_newest_first(statement, ServiceRequest.created_at, ServiceRequest.id)


SELECT_SUMMARIES = {
    (role, group): build_summary_statement(role, group)
    for role in (Role.CUSTOMER, Role.PROVIDER)
    for group in STATUSES_BY_GROUP
}

IS_DIRECT_TO_PROVIDER = and_(
    has_value(ServiceRequest.status, RequestStatus.OPEN),
    ServiceRequest.target_provider_id == Provider.user_id,
    ServiceRequest.declined_at.is_(None),
    ~ServiceRequest.is_hidden,
    IS_PUBLIC_PROVIDER,
    ~is_blocked_between(Provider.user_id, ServiceRequest.customer_id),
)


def select_inbox_ids(reaches_provider: ColumnElement[bool]) -> Select[Any]:
    """The lateral join makes PostgreSQL walk an index in page order and stop at the limit."""
    ids = order_newest_first(
        select(ServiceRequest.id)
        .where(reaches_provider, IS_UNEXPIRED, ~is_hidden_by_provider(ServiceRequest.id))
        .correlate(Provider),
        ServiceRequest.created_at,
        ServiceRequest.id,
    ).lateral()
    return select(ids.c.id).join_from(Provider, ids, Provider.user_id == VIEWER_ID)


INBOX_IDS = union_all(
    select_inbox_ids(IS_OPEN_TO_PROVIDER & hide_selectivity(MATCHES_AREA_AND_FIELD)),
    select_inbox_ids(IS_DIRECT_TO_PROVIDER),
).subquery("inbox")

SELECT_INBOX = (
    select(
        *label_columns(
            **REQUEST_BASE_COLUMNS,
            customer_first_name=CUSTOMER_FIRST_NAME.scalar_subquery(),
            photo_count=func.cardinality(ServiceRequest.photos),
            preferred_at=ServiceRequest.preferred_at,
            offer_status=OWN_OFFER_STATUS.scalar_subquery(),
        )
    )
    .join_from(INBOX_IDS, ServiceRequest, ServiceRequest.id == INBOX_IDS.c.id)
    .order_by(ServiceRequest.created_at.desc(), ServiceRequest.id.desc())
    .limit(ROW_LIMIT)
)


async def list_requests(
    executor: Executor, viewer_id: UUID, role: Role | None, group: StatusGroup | None, page: PageRequest
) -> Page[RequestSummary]:
    """Return a provider's jobs, or anyone else's own requests."""
    statement = SELECT_SUMMARIES[Role.PROVIDER if role is Role.PROVIDER else Role.CUSTOMER, group]
    result = await executor.execute(statement, {"viewer_id": viewer_id, **page.get_time_parameters()})
    return Page[RequestSummary].model_validate(build_page(result, page))


async def list_inbox(
    executor: Executor, provider_id: UUID, page: PageRequest, now: datetime
) -> Page[InboxItem]:
    result = await executor.execute(
        SELECT_INBOX, {"viewer_id": provider_id, "now": now, **page.get_time_parameters()}
    )
    return Page[InboxItem].model_validate(build_page(result, page))
