from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.core.errors import ConflictError, ErrorCode
from mizan.core.pagination import get_row_dicts
from mizan.core.sql import NOW, VIEWER_ID, has_value, label_columns
from mizan.models import BannedSubject, ServiceRequest, Thread
from mizan.models.enums import RequestStatus
from mizan.schemas.account_deletion import DeletionStatus
from mizan.schemas.request_views import RequestAction
from mizan.services.account_erasure import erase_personal_data
from mizan.services.bulk_requests import lock_requests, withdraw_pending_offer
from mizan.services.cancellation import cancel_request
from mizan.services.columns import REQUEST_BASE_COLUMNS
from mizan.services.locks import lock_users, require_existing_account
from mizan.services.open_requests import decline_request
from mizan.services.request_detail import get_request_view
from mizan.services.sessions import hash_subject, revoke_all_sessions
from mizan.services.state_machine import JOB_STATUSES, WORKING_STATUSES

# How long a job that waits for the customer's confirmation blocks its provider's deletion.
DONE_BLOCKING_PERIOD = timedelta(days=7)

BLOCKS_PROVIDER = or_(
    has_value(ServiceRequest.status, *WORKING_STATUSES), ServiceRequest.done_at > NOW - DONE_BLOCKING_PERIOD
)
SELECT_BLOCKING_JOBS = (
    select(*label_columns(**REQUEST_BASE_COLUMNS))
    .where(
        has_value(ServiceRequest.status, *JOB_STATUSES),
        or_(
            ServiceRequest.customer_id == VIEWER_ID,
            and_(ServiceRequest.provider_id == VIEWER_ID, BLOCKS_PROVIDER),
        ),
    )
    .order_by(ServiceRequest.created_at)
)


async def get_deletion_status(executor: Executor, user_id: UUID, now: datetime) -> DeletionStatus:
    result = await executor.execute(SELECT_BLOCKING_JOBS, {"viewer_id": user_id, "now": now})
    return DeletionStatus.model_validate({"blocking_jobs": get_row_dicts(result)})


async def leave_open_request(
    session: AsyncSession, request: ServiceRequest, user_id: UUID, now: datetime
) -> None:
    if request.customer_id == user_id:
        await cancel_request(session, request.id, user_id, None, now)
        return
    await withdraw_pending_offer(session, request, user_id, now)
    view = await get_request_view(session, request.id, user_id, now)
    if RequestAction.DECLINE_REQUEST in view.allowed_actions:
        await decline_request(session, request.id, user_id, None, now)


async def delete_account(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """The user's photos become due, and `delete_due_media` removes their files after the commit."""
    user = (await lock_users(session, user_id, is_exclusive=True))[user_id]
    require_existing_account(user)
    request_ids = union(
        select(ServiceRequest.id).where(ServiceRequest.customer_id == user_id),
        select(Thread.request_id).where(Thread.provider_id == user_id),
    )
    requests = await lock_requests(session, request_ids)
    job_count = len((await get_deletion_status(session, user_id, now)).blocking_jobs)
    if job_count:
        raise ConflictError(
            ErrorCode.ACTIVE_JOBS_EXIST, f"user_id={user_id} has {job_count} jobs listed by GET /me/deletion"
        )

    for request in requests:
        if request.status is RequestStatus.OPEN:
            await leave_open_request(session, request, user_id, now)
    if user.suspended_at is not None and user.google_subject is not None:
        session.add(BannedSubject(subject_hash=hash_subject(user.google_subject)))
    await erase_personal_data(session, user, requests, now)
    await revoke_all_sessions(session, user_id)
