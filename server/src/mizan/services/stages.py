"""The accepted provider's progress through a job."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, ValidationError
from mizan.models.enums import RequestStatus
from mizan.models.notification import NotificationType
from mizan.schemas.request_inputs import StageInput
from mizan.schemas.request_views import RequestAction
from mizan.services.events import change_status
from mizan.services.locks import lock_visible_request
from mizan.services.notifications import notify_customer
from mizan.services.prices import get_first_price, set_first_price
from mizan.services.state_machine import NEXT_STAGE

# Counted from done_at.
FIRST_REMINDER_DELAY = timedelta(hours=24)
SECOND_REMINDER_DELAY = timedelta(hours=72)

STAGE_NOTIFICATIONS = {
    RequestStatus.ON_THE_WAY: NotificationType.PROVIDER_ON_THE_WAY,
    RequestStatus.INSPECTING: NotificationType.INSPECTION_STARTED,
    RequestStatus.IN_PROGRESS: NotificationType.WORK_STARTED,
    RequestStatus.DONE: NotificationType.WORK_DONE,
}


async def require_same_price(session: AsyncSession, request_id: UUID, body: StageInput) -> None:
    if body.price is not None and body.price != (first_price := await get_first_price(session, request_id)):
        raise ConflictError(
            ErrorCode.PRICE_CONFLICT, f"price={body.price} differs from the stored {first_price}"
        )


async def advance_stage(
    session: AsyncSession, request_id: UUID, provider_id: UUID, body: StageInput, now: datetime
) -> None:
    locked = await lock_visible_request(session, request_id, provider_id, now)
    locked.require_accepted_provider()
    request = locked.request
    if body.status is request.status:
        await require_same_price(session, request_id, body)
        return
    if body.status is not NEXT_STAGE.get(request.status):
        raise ConflictError(ErrorCode.INVALID_STAGE, f"status={body.status} does not follow {request.status}")
    locked.require_action(RequestAction.ADVANCE_STAGE, ErrorCode.PRICE_APPROVAL_REQUIRED)

    if body.status is RequestStatus.PRICE_SET:
        change_status(session, request, body.status, now)
        await set_first_price(session, request, body.price, body.reason, now)
        return
    if body.price is not None:
        raise ValidationError("price", f"expected only with status=price_set, got status={body.status}")
    if body.status is RequestStatus.INSPECTING:
        request.arrived_at = now
    if body.status is RequestStatus.DONE:
        request.done_at = now
        request.reminder_at = now + FIRST_REMINDER_DELAY
    change_status(session, request, body.status, now)
    notify_customer(session, request, STAGE_NOTIFICATIONS[body.status], provider_id, now)
