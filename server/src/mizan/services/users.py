from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.core.errors import ConflictError, ErrorCode, ValidationError
from mizan.core.locations import resolve_city_id
from mizan.core.pagination import get_row_dicts
from mizan.core.sql import label_columns
from mizan.core.text import normalize_search_text
from mizan.models import Provider, ServiceRequest, User
from mizan.models.enums import Role
from mizan.schemas.users import UserResponse, UserUpdate
from mizan.services.attachments import schedule_photo_deletion
from mizan.services.columns import map_columns
from mizan.services.locks import lock_users, require_existing_account
from mizan.services.sessions import IS_ONBOARDED

CAN_CHANGE_ROLE = and_(
    User.role.is_distinct_from(Role.REVIEWER),
    User.suspended_at.is_(None),
    Provider.approved_at.is_(None),
    ~exists().where(ServiceRequest.customer_id == User.id),
)

SELECT_USER = (
    select(
        *label_columns(
            **map_columns(User.id, User.role, User.display_name, User.email, User.phone, User.city_id),
            **map_columns(User.area_id, User.locale, User.suspension_reason, User.created_at),
            is_onboarded=IS_ONBOARDED,
            is_suspended=User.suspended_at.is_not(None),
            can_change_role=CAN_CHANGE_ROLE,
            provider_status=Provider.status,
        )
    )
    .outerjoin_from(User, Provider, Provider.user_id == User.id)
    .where(User.id == bindparam("user_id"))
)


async def get_user(executor: Executor, user_id: UUID) -> UserResponse:
    (row,) = get_row_dicts(await executor.execute(SELECT_USER, {"user_id": user_id}))
    return UserResponse.model_validate(row)


async def change_role(session: AsyncSession, user: User, role: Role, now: datetime) -> None:
    if not (await get_user(session, user.id)).can_change_role:
        raise ConflictError(ErrorCode.ROLE_LOCKED, f"role={user.role} can no longer change")
    user.role = role
    application = await session.get(Provider, user.id)
    if application is not None:
        identity_photos = [application.identity_photo] if application.identity_photo else []
        await schedule_photo_deletion(session, [*application.portfolio, *identity_photos], now)
        await session.delete(application)


async def change_display_name(session: AsyncSession, user: User, display_name: str) -> None:
    provider = await session.get(Provider, user.id)
    if provider is not None:
        if provider.approved_at is not None:
            raise ConflictError(
                ErrorCode.NAME_LOCKED, "displayName of an approved provider stays as reviewed"
            )
        provider.search_name = normalize_search_text(display_name)
    user.display_name = display_name


async def update_user(session: AsyncSession, user_id: UUID, body: UserUpdate, now: datetime) -> None:
    user = (await lock_users(session, user_id, is_exclusive=True))[user_id]
    require_existing_account(user)
    if body.role is not None and body.role != user.role:
        await change_role(session, user, Role(body.role), now)
    if body.display_name is not None and body.display_name != user.display_name:
        await change_display_name(session, user, body.display_name)
    if body.area_id is not None:
        user.city_id = resolve_city_id(body.area_id, body.city_id)
        user.area_id = body.area_id
    elif body.city_id not in (None, user.city_id):
        raise ValidationError("areaId", f"required to change cityId to {body.city_id!r}")
    user.phone = body.phone or user.phone
    user.locale = body.locale or user.locale
    if body.accepts_terms and user.terms_accepted_at is None:
        user.terms_accepted_at = now
