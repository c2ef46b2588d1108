"""Row locks. Take them in this order: users by id, requests by id, then provider counters."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError, UnauthorizedError
from mizan.models import ServiceRequest, User
from mizan.schemas.request_views import BidderRequest, ParticipantRequest, RequestAction
from mizan.services.request_detail import get_request_view

SELECT_USERS = (
    select(User)
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    .order_by(User.id)
    .execution_options(populate_existing=True)
)
LOCK_USERS_SHARED = SELECT_USERS.with_for_update(read=True)
LOCK_USERS_EXCLUSIVE = SELECT_USERS.with_for_update(key_share=True)
LOCK_REQUEST = (
    select(ServiceRequest)
    .where(ServiceRequest.id == bindparam("request_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class LockedRequest:
    """A locked request, with the caller's view of it at the time of locking."""

    request: ServiceRequest
    view: ParticipantRequest | BidderRequest
    caller_id: UUID

    def require_customer(self) -> None:
        if self.caller_id != self.request.customer_id:
            raise ForbiddenError(
                ErrorCode.FORBIDDEN, f"the caller is not the customer of request_id={self.view.id}"
            )

    def require_accepted_provider(self) -> None:
        if self.caller_id != self.request.provider_id:
            raise ForbiddenError(
                ErrorCode.FORBIDDEN, f"the caller is not the accepted provider of request_id={self.view.id}"
            )

    def require_action(self, action: RequestAction, code: ErrorCode = ErrorCode.ACTION_NOT_ALLOWED) -> None:
        if action not in self.view.allowed_actions:
            raise ConflictError(
                code,
                f"action={action} is not allowed on request_id={self.view.id} with status={self.view.status}",
            )


async def lock_users(session: AsyncSession, *user_ids: UUID, is_exclusive: bool = False) -> dict[UUID, User]:
    """FOR SHARE blocks suspension and deletion, which take the exclusive FOR NO KEY UPDATE."""
    statement = LOCK_USERS_EXCLUSIVE if is_exclusive else LOCK_USERS_SHARED
    return {user.id: user for user in await session.scalars(statement, {"user_ids": user_ids})}


def require_existing_account(user: User) -> None:
    """The account can be deleted between authentication and the lock."""
    if user.deleted_at is not None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, f"user_id={user.id} is deleted")


def require_active_account(user: User) -> None:
    require_existing_account(user)
    if user.suspended_at is not None:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, f"user_id={user.id} is suspended")


async def lock_request(session: AsyncSession, request_id: UUID) -> ServiceRequest:
    request = await session.scalar(LOCK_REQUEST, {"request_id": request_id})
    if request is None:
        raise NotFoundError("request_id", request_id)
    return request


async def lock_visible_request(
    session: AsyncSession, request_id: UUID, caller_id: UUID, now: datetime
) -> LockedRequest:
    request = await lock_request(session, request_id)
    # A second statement, because its snapshot must include what the previous lock holder committed.
    view = await get_request_view(session, request_id, caller_id, now)
    return LockedRequest(request, view, caller_id)
