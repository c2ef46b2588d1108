"""The one statement that reads a request for its viewer."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, bindparam, case, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from mizan.core.sql import VIEWER_ID, build_json_object, has_value, label_columns
from mizan.models import Event, Offer, PriceChange, Provider, Review, ServiceRequest, User
from mizan.models.enums import EventType
from mizan.services.columns import (
    OFFER_COLUMNS,
    PENDING_OFFER_COUNT,
    PROVIDER_SUMMARY_COLUMNS,
    REQUEST_BASE_COLUMNS,
    REVIEW_COLUMNS,
    map_columns,
)
from mizan.services.visibility import CAN_SEE_REQUEST, HAS_THREAD, get_first_name, is_blocked_between

Customer = aliased(User, name="customer")

# The provider whose offer and status the row describes: the viewer, or the accepted or target provider.
PROVIDER_ID = case(
    (ServiceRequest.customer_id != VIEWER_ID, VIEWER_ID),
    else_=func.coalesce(ServiceRequest.provider_id, ServiceRequest.target_provider_id),
)

# A provider's latest offer is the accepted one, once they hold the job.
LATEST_OFFER = (
    select(build_json_object(**OFFER_COLUMNS).label("json"), Offer.inspection_fee)
    .where(Offer.request_id == ServiceRequest.id, Offer.provider_id == PROVIDER_ID)
    .order_by(Offer.created_at.desc())
    .limit(1)
    .lateral("latest_offer")
)

PROVIDER = (
    select(build_json_object(**PROVIDER_SUMMARY_COLUMNS, phone=User.phone).label("json"), Provider.status)
    .join_from(Provider, User, User.id == Provider.user_id)
    .where(Provider.user_id == PROVIDER_ID)
    .lateral("provider")
)


def aggregate_rows(
    item: ColumnElement[Any], order: Any, *conditions: ColumnElement[bool]
) -> ColumnElement[Any]:
    items = func.json_agg(aggregate_order_by(item, order))
    return (
        select(func.coalesce(items, func.json_build_array(), type_=JSON)).where(*conditions).scalar_subquery()
    )


TIMELINE = aggregate_rows(
    build_json_object(status=Event.status, occurred_at=Event.occurred_at),
    Event.occurred_at,
    Event.request_id == ServiceRequest.id,
    has_value(Event.type, EventType.STATUS),
)

PRICE_CHANGES = aggregate_rows(
    build_json_object(
        **map_columns(PriceChange.id, PriceChange.amount, PriceChange.reason, PriceChange.status),
        **map_columns(PriceChange.created_at, PriceChange.decided_at),
        total_price=PriceChange.amount + LATEST_OFFER.c.inspection_fee,
    ),
    PriceChange.created_at,
    PriceChange.request_id == ServiceRequest.id,
)

PENDING_PRICE = select(PriceChange.amount).where(PriceChange.id == ServiceRequest.pending_price_change_id)

SELECT_REQUEST_DETAIL = (
    select(
        *label_columns(
            **map_columns(*ServiceRequest.__table__.columns) | REQUEST_BASE_COLUMNS,
            customer=build_json_object(display_name=Customer.display_name, phone=Customer.phone),
            customer_first_name=get_first_name(Customer.display_name),
            is_customer_suspended=Customer.suspended_at.is_not(None),
            provider=PROVIDER.c.json,
            provider_status=PROVIDER.c.status,
            is_blocked=is_blocked_between(ServiceRequest.customer_id, PROVIDER_ID),
            has_thread=HAS_THREAD,
            offer=LATEST_OFFER.c.json,
            offer_count=PENDING_OFFER_COUNT,
            total_price=ServiceRequest.final_price + LATEST_OFFER.c.inspection_fee,
            pending_price=PENDING_PRICE.scalar_subquery(),
            price_changes=PRICE_CHANGES,
            timeline=TIMELINE,
            review=case((Review.id.is_not(None), build_json_object(**REVIEW_COLUMNS))),
            reviewed_at=Review.created_at,
        )
    )
    .select_from(ServiceRequest)
    .join(Customer, Customer.id == ServiceRequest.customer_id)
    .outerjoin(Review, Review.request_id == ServiceRequest.id)
    .outerjoin(LATEST_OFFER, true())
    .outerjoin(PROVIDER, true())
    .where(ServiceRequest.id == bindparam("request_id"), CAN_SEE_REQUEST)
)
