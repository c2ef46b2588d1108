"""Chat threads as their two parties see them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, and_, bindparam, case, func, select
from sqlalchemy.orm import aliased

from mizan.core.database import Executor
from mizan.core.errors import NotFoundError, ValidationError
from mizan.core.pagination import RowDict, get_row_dicts
from mizan.core.sql import VIEWER_ID, label_columns
from mizan.models import Message, Provider, ServiceRequest, Thread, User
from mizan.models.enums import ProviderStatus
from mizan.schemas.base import Page
from mizan.schemas.chat import ReadOnlyReason, ThreadResponse
from mizan.services.columns import map_columns
from mizan.services.state_machine import FINAL_STATUSES
from mizan.services.visibility import (
    can_provider_see_contact,
    get_first_name,
    is_blocked_between,
    is_party_to,
    require_visible_request,
)

Counterpart = aliased(User, name="counterpart")

IS_CUSTOMER = ServiceRequest.customer_id == VIEWER_ID
IS_VISIBLE_THREAD = and_(Thread.request_id == bindparam("request_id"), is_party_to(Thread.provider_id))
COUNTERPART_ID = case((IS_CUSTOMER, Thread.provider_id), else_=ServiceRequest.customer_id)
OWN_READ_AT = case((IS_CUSTOMER, Thread.customer_read_at), else_=Thread.provider_read_at)

UNREAD_COUNT = (
    select(func.count())
    .where(
        Message.request_id == Thread.request_id,
        Message.provider_id == Thread.provider_id,
        Message.sent_at > func.coalesce(OWN_READ_AT, func.to_timestamp(0)),
        Message.sender_id != VIEWER_ID,
    )
    .correlate_except(Message)
    .scalar_subquery()
)

SELECT_THREADS = (
    select(
        *label_columns(
            **map_columns(Thread.request_id, Thread.provider_id),
            **map_columns(ServiceRequest.status, ServiceRequest.closed_at),
            accepted_provider_id=ServiceRequest.provider_id,
            provider_status=Provider.status,
            is_customer=IS_CUSTOMER,
            is_blocked=is_blocked_between(ServiceRequest.customer_id, Thread.provider_id),
            counterpart_id=Counterpart.id,
            counterpart_full_name=Counterpart.display_name,
            counterpart_first_name=get_first_name(Counterpart.display_name),
            counterpart_deleted_at=Counterpart.deleted_at,
            counterpart_read_at=case((IS_CUSTOMER, Thread.provider_read_at), else_=Thread.customer_read_at),
            unread_count=UNREAD_COUNT,
        )
    )
    .join_from(Thread, ServiceRequest, ServiceRequest.id == Thread.request_id)
    .join(Counterpart, Counterpart.id == COUNTERPART_ID)
    .outerjoin(Provider, Provider.user_id == Thread.provider_id)
    .where(IS_VISIBLE_THREAD)
    .order_by(Thread.provider_id)
)

DEFAULT_PROVIDER_ID = case(
    (IS_CUSTOMER, func.coalesce(ServiceRequest.provider_id, ServiceRequest.target_provider_id)),
    else_=VIEWER_ID,
)
HAS_PROVIDER_ID = Thread.provider_id == func.coalesce(
    bindparam("provider_id", type_=Uuid), DEFAULT_PROVIDER_ID
)
SELECT_THREAD = SELECT_THREADS.where(HAS_PROVIDER_ID)
SELECT_THREAD_PROVIDER_ID = (
    select(Thread.provider_id)
    .join(ServiceRequest, ServiceRequest.id == Thread.request_id)
    .where(IS_VISIBLE_THREAD, HAS_PROVIDER_ID)
)


def get_read_only_reason(row: RowDict) -> ReadOnlyReason | None:
    # First, because a competing provider learns nothing of the request after its acceptance.
    if row["accepted_provider_id"] not in (None, row["provider_id"]):
        return ReadOnlyReason.OTHER_OFFER_ACCEPTED
    if row["status"] in FINAL_STATUSES:
        return ReadOnlyReason(row["status"])
    if row["counterpart_deleted_at"] is not None:
        return ReadOnlyReason.ACCOUNT_DELETED
    # Neither a block nor a suspension ends the chat of an accepted job.
    if row["accepted_provider_id"] is not None:
        return None
    if row["is_blocked"]:
        return ReadOnlyReason.BLOCKED
    if row["provider_status"] is ProviderStatus.SUSPENDED:
        return ReadOnlyReason.PROVIDER_SUSPENDED
    return None


def build_thread(row: RowDict, now: datetime) -> ThreadResponse:
    is_accepted = row["accepted_provider_id"] == row["provider_id"]
    shows_full_name = row["is_customer"] or (
        is_accepted and can_provider_see_contact(row["status"], row["closed_at"], now)
    )
    values = {
        "counterpart_name": row["counterpart_full_name" if shows_full_name else "counterpart_first_name"],
        "read_only_reason": get_read_only_reason(row),
        "masks_contacts": not is_accepted,
    }
    return ThreadResponse.model_validate(row | values)


async def list_threads(
    executor: Executor, request_id: UUID, viewer_id: UUID, now: datetime
) -> Page[ThreadResponse]:
    await require_visible_request(executor, request_id, viewer_id)
    result = await executor.execute(SELECT_THREADS, {"request_id": request_id, "viewer_id": viewer_id})
    return Page(items=[build_thread(row, now) for row in get_row_dicts(result)], next_cursor=None)


async def require_thread_row(
    executor: Executor, statement: Select[Any], request_id: UUID, provider_id: UUID | None, viewer_id: UUID
) -> RowDict:
    """provider_id=None selects the default that ThreadInput describes."""
    parameters = {"request_id": request_id, "provider_id": provider_id, "viewer_id": viewer_id}
    if rows := get_row_dicts(await executor.execute(statement, parameters)):
        return rows[0]
    customer_id = await require_visible_request(executor, request_id, viewer_id)
    if provider_id is None and viewer_id == customer_id:
        raise ValidationError("providerId", f"required while request_id={request_id} has no provider")
    raise NotFoundError("provider_id", provider_id or viewer_id)


async def require_visible_thread(
    executor: Executor, request_id: UUID, provider_id: UUID | None, viewer_id: UUID
) -> None:
    await require_thread_row(executor, SELECT_THREAD_PROVIDER_ID, request_id, provider_id, viewer_id)


async def get_thread(
    executor: Executor, request_id: UUID, provider_id: UUID | None, viewer_id: UUID, now: datetime
) -> ThreadResponse:
    return build_thread(
        await require_thread_row(executor, SELECT_THREAD, request_id, provider_id, viewer_id), now
    )
