from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.sql import NOW, hide_selectivity
from mizan.models import HiddenRequest, Provider, ServiceRequest
from mizan.models.notification import NotificationType
from mizan.services.notifications import notify_providers
from mizan.services.visibility import IS_ROUTED

REQUEST_LIFETIME = timedelta(hours=72)

# As an index condition it would scan ix_requests_expiry, which holds the open requests of every city.
IS_UNEXPIRED = hide_selectivity(ServiceRequest.expires_at > NOW)

IS_HIDDEN_BY_PROVIDER = (
    exists()
    .where(HiddenRequest.provider_id == Provider.user_id, HiddenRequest.request_id == ServiceRequest.id)
    .correlate_except(HiddenRequest)
)

SELECT_ROUTED_PROVIDERS = (
    select(Provider.user_id)
    .join(ServiceRequest, IS_ROUTED)
    .where(ServiceRequest.id == bindparam("request_id"), ~IS_HIDDEN_BY_PROVIDER)
)


async def notify_routed_providers(session: AsyncSession, request: ServiceRequest, now: datetime) -> None:
    provider_ids = (await session.scalars(SELECT_ROUTED_PROVIDERS, {"request_id": request.id})).all()
    await notify_providers(session, request, NotificationType.REQUEST_MATCHED, provider_ids, now)
    request.notified_count = len(provider_ids)
