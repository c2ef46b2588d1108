from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, ForbiddenError, ValidationError
from mizan.core.locations import resolve_city_id
from mizan.core.sql import has_value
from mizan.models import Provider, ServiceRequest, Thread, User
from mizan.models.enums import EventType, MediaPurpose, RequestMode, RequestStatus, Role
from mizan.models.notification import NotificationType
from mizan.schemas.request_inputs import RequestInput
from mizan.services.attachments import attach_photos
from mizan.services.events import record_event
from mizan.services.idempotency import require_same_owner
from mizan.services.locks import lock_users, require_active_account
from mizan.services.notifications import notify_providers
from mizan.services.routing import IS_UNEXPIRED, REQUEST_LIFETIME, notify_routed_providers
from mizan.services.visibility import IS_PUBLIC_PROVIDER, is_blocked_between

MAX_OPEN_REQUESTS = 10
DIRECT_NOTICE_DELAY = timedelta(hours=24)
MAX_PREFERRED_TIME_AHEAD = timedelta(days=365)

STORED_CUSTOMER_ID = select(ServiceRequest.customer_id).where(ServiceRequest.id == bindparam("request_id"))
OPEN_REQUEST_COUNT = select(func.count()).where(
    ServiceRequest.customer_id == bindparam("customer_id"),
    has_value(ServiceRequest.status, RequestStatus.OPEN),
    IS_UNEXPIRED,
)
SELECT_PRECONDITIONS = select(STORED_CUSTOMER_ID.scalar_subquery(), OPEN_REQUEST_COUNT.scalar_subquery())


def validate_input(body: RequestInput, now: datetime) -> None:
    if (body.mode is RequestMode.DIRECT) != (body.target_provider_id is not None):
        raise ValidationError("targetProviderId", "expected exactly when mode=direct")
    if (body.lat is None) != (body.lng is None):
        raise ValidationError("lat" if body.lat is None else "lng", "lat and lng are expected together")
    if body.preferred_at is not None and not now < body.preferred_at < now + MAX_PREFERRED_TIME_AHEAD:
        raise ValidationError("preferredAt", f"expected a time within the next year, got {body.preferred_at}")


def require_customer_role(user: User) -> None:
    """The role can change between authentication and the lock, until the first request exists."""
    if user.role is not Role.CUSTOMER:
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"user_id={user.id} has role={user.role}, expected customer"
        )


async def require_available_target(session: AsyncSession, body: RequestInput, customer_id: UUID) -> None:
    provider_id = await session.scalar(
        select(Provider.user_id).where(
            Provider.user_id == body.target_provider_id,
            IS_PUBLIC_PROVIDER,
            Provider.available,
            Provider.fields.contains([body.field]),
            ~is_blocked_between(Provider.user_id, literal(customer_id)),
        )
    )
    if provider_id is None:
        raise ConflictError(
            ErrorCode.PROVIDER_UNAVAILABLE,
            f"targetProviderId={body.target_provider_id} takes no requests in field={body.field}",
        )


def require_open_request_quota(customer_id: UUID, open_request_count: int) -> None:
    if open_request_count >= MAX_OPEN_REQUESTS:
        raise ConflictError(
            ErrorCode.TOO_MANY_OPEN_REQUESTS,
            f"customer_id={customer_id} has open_request_count={open_request_count}, the maximum",
        )


def build_request(body: RequestInput, customer: User, now: datetime) -> ServiceRequest:
    area_id = body.area_id or customer.area_id or ""
    return ServiceRequest(
        **body.model_dump(exclude={"city_id", "area_id"}),
        customer_id=customer.id,
        city_id=resolve_city_id(area_id, body.city_id),
        area_id=area_id,
        status=RequestStatus.OPEN,
        expires_at=now + REQUEST_LIFETIME,
        created_at=now,
        updated_at=now,
    )


async def add_direct_request(
    session: AsyncSession, request: ServiceRequest, target_id: UUID, now: datetime
) -> None:
    request.notified_count = 1
    request.direct_notice_at = now + DIRECT_NOTICE_DELAY
    session.add(request)
    await session.flush()
    session.add(Thread(request_id=request.id, provider_id=target_id))
    notify_providers(session, request, NotificationType.DIRECT_REQUEST_RECEIVED, [target_id], now)


async def create_request(session: AsyncSession, body: RequestInput, customer_id: UUID, now: datetime) -> None:
    target_id = body.target_provider_id
    # Exclusive, so that a customer's concurrent sends see each other in the replay and quota checks.
    users = await lock_users(session, customer_id, target_id or customer_id, is_exclusive=True)
    parameters = {"request_id": body.id, "customer_id": customer_id, "now": now}
    stored_customer_id, open_request_count = (await session.execute(SELECT_PRECONDITIONS, parameters)).one()
    if stored_customer_id is not None:
        require_same_owner(body.id, stored_customer_id, customer_id)
        return

    require_active_account(users[customer_id])
    require_customer_role(users[customer_id])
    validate_input(body, now)
    request = build_request(body, users[customer_id], now)
    require_open_request_quota(customer_id, open_request_count)
    if target_id is not None:
        await require_available_target(session, body, customer_id)
    await attach_photos(session, body.photos, customer_id, MediaPurpose.REQUEST, "photos")

    if target_id is None:
        # Routing comes first, so that the request is inserted with its notified_count.
        await notify_routed_providers(session, request, now)
        session.add(request)
    else:
        await add_direct_request(session, request, target_id, now)
    record_event(
        session,
        request,
        EventType.STATUS,
        subject_id=request.id,
        provider_id=None,
        status=request.status,
        now=now,
    )
