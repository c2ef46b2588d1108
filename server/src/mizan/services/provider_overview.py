from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, bindparam, func, select, true

from mizan.core.clock import LOCAL_TIME_ZONE
from mizan.core.database import Executor
from mizan.core.sql import VIEWER_ID, has_value, label_columns
from mizan.models import Offer, Provider, ServiceRequest
from mizan.models.enums import OfferStatus
from mizan.schemas.providers import ProviderOverview
from mizan.services.columns import PROVIDER_SUMMARY_COLUMNS
from mizan.services.rows import require_row

MONTH_JOBS = (
    select(
        func.coalesce(func.sum(ServiceRequest.final_price + Offer.inspection_fee), 0).label("month_total"),
        func.count().label("month_job_count"),
    )
    .join_from(ServiceRequest, Offer, Offer.id == ServiceRequest.accepted_offer_id)
    .where(
        ServiceRequest.provider_id == VIEWER_ID,
        ServiceRequest.closed_at >= bindparam("month_start", type_=DateTime(timezone=True)),
    )
    .subquery("month_jobs")
)

COUNT_PENDING_OFFERS = select(func.count()).where(
    Offer.provider_id == VIEWER_ID, has_value(Offer.status, OfferStatus.PENDING)
)

SELECT_OVERVIEW = (
    select(
        MONTH_JOBS,
        Provider.rating_count,
        Provider.jobs_done,
        *label_columns(
            rating_average=PROVIDER_SUMMARY_COLUMNS["rating_average"],
            pending_offer_count=COUNT_PENDING_OFFERS.scalar_subquery(),
        ),
    )
    .join_from(Provider, MONTH_JOBS, true())
    .where(Provider.user_id == VIEWER_ID)
)


async def get_overview(executor: Executor, provider_id: UUID, now: datetime) -> ProviderOverview:
    month_start = now.astimezone(LOCAL_TIME_ZONE).replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    result = await executor.execute(SELECT_OVERVIEW, {"viewer_id": provider_id, "month_start": month_start})
    return ProviderOverview.model_validate(require_row(result, "provider_id", provider_id))
