"""The columns behind response schemas that several statements select."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, case, cast, func, select

from mizan.core.sql import has_value
from mizan.models import Offer, Provider, Review, ServiceRequest, User
from mizan.models.enums import OfferStatus

MIN_JOBS_FOR_RELIABILITY = 5

Columns = dict[str, SQLColumnExpression[Any]]


def map_columns(*columns: Any) -> Columns:
    return {column.key: column for column in columns}


def build_job_percentage(job_count: SQLColumnExpression[int]) -> ColumnElement[int]:
    percent = cast(func.round(job_count * 100 / Provider.jobs_done), Integer)
    return case((Provider.jobs_done >= MIN_JOBS_FOR_RELIABILITY, percent))


# ProviderSummary, from Provider joined to its User.
PROVIDER_SUMMARY_COLUMNS: Columns = {
    "id": Provider.user_id,
    **map_columns(
        User.display_name, Provider.kind, Provider.available, Provider.rating_count, Provider.jobs_done
    ),
    "rating_average": func.nullif(Provider.rating_average, 0),
    "within_estimate_percent": build_job_percentage(Provider.within_estimate_count),
    "on_time_percent": build_job_percentage(Provider.on_time_count),
}

# OfferResponse.
OFFER_COLUMNS: Columns = {
    **map_columns(Offer.id, Offer.request_id, Offer.provider_id, Offer.status, Offer.created_at),
    **map_columns(Offer.inspection_fee, Offer.est_min, Offer.est_max, Offer.arrival_minutes, Offer.note),
    "max_total": Offer.inspection_fee + Offer.est_max,
}

# ReviewResponse.
REVIEW_COLUMNS: Columns = {
    **map_columns(Review.id, Review.request_id, Review.provider_id, Review.created_at),
    **map_columns(Review.stars, Review.comment, Review.reply, Review.is_hidden),
}

# RequestBase.
REQUEST_BASE_COLUMNS: Columns = {
    **map_columns(ServiceRequest.id, ServiceRequest.field, ServiceRequest.area_id, ServiceRequest.mode),
    **map_columns(ServiceRequest.status, ServiceRequest.created_at),
    "description": case((ServiceRequest.is_hidden, ""), else_=ServiceRequest.description),
}

PENDING_OFFER_COUNT = (
    select(func.count())
    .where(Offer.request_id == ServiceRequest.id, has_value(Offer.status, OfferStatus.PENDING))
    .correlate_except(Offer)
    .scalar_subquery()
)
