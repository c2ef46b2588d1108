from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import NOW, hide_selectivity
from mizan.models import HiddenRequest, Provider, ServiceRequest
from mizan.models.notification import NotificationType
from mizan.services.notifications import notify_providers
from mizan.services.visibility import is_available_to, serves_area_and_field

REQUEST_LIFETIME = timedelta(hours=72)

# As an index condition it would scan ix_requests_expiry, which holds the open requests of every city.
IS_UNEXPIRED = hide_selectivity(ServiceRequest.expires_at > NOW)


def is_hidden_by_provider(request_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return (
        exists()
        .where(HiddenRequest.provider_id == Provider.user_id, HiddenRequest.request_id == request_id)
        .correlate_except(HiddenRequest)
    )


# IS_ROUTED for the values of an open request, which may not be inserted yet.
SELECT_ROUTED_PROVIDERS = select(Provider.user_id).where(
    is_available_to(bindparam("customer_id", type_=Uuid), bindparam("city_id", type_=Text)),
    serves_area_and_field(bindparam("area_id", type_=Text), bindparam("field", type_=Text)),
    ~is_hidden_by_provider(bindparam("request_id", type_=Uuid)),
)


async def notify_routed_providers(session: AsyncSession, request: ServiceRequest, now: datetime) -> None:
    parameters = {
        "request_id": request.id,
        "customer_id": request.customer_id,
        "city_id": request.city_id,
        "area_id": request.area_id,
        "field": request.field,
    }
    provider_ids = (await session.scalars(SELECT_ROUTED_PROVIDERS, parameters)).all()
    notify_providers(session, request, NotificationType.REQUEST_MATCHED, provider_ids, now)
    request.notified_count = len(provider_ids)
