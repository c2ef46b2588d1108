"""A provider's own writes. Each changes media rows before the provider row, as media cleanup does."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError, ValidationError
from mizan.core.locations import resolve_city_id
from mizan.core.text import normalize_search_text
from mizan.models import Provider, User
from mizan.models.enums import MediaPurpose, ProviderStatus, Role
from mizan.schemas.providers import ApplicationInput, ProviderUpdate
from mizan.services.attachments import attach_photos, schedule_photo_deletion
from mizan.services.locks import lock_users, require_active_account


async def lock_active_provider_user(session: AsyncSession, user_id: UUID) -> User:
    user = (await lock_users(session, user_id, is_exclusive=True))[user_id]
    require_active_account(user)
    if user.role is not Role.PROVIDER:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"the caller has role={user.role}, expected provider")
    return user


def remove_duplicates(values: Sequence[str]) -> list[str]:
    return list(dict.fromkeys(values))


def set_areas(provider: Provider, area_ids: Sequence[str], city_id: str | None) -> None:
    for area_id in area_ids:
        city_id = resolve_city_id(area_id, city_id, "areaIds")
        provider.city_id = city_id
    provider.area_ids = remove_duplicates(area_ids)


async def replace_portfolio(
    session: AsyncSession, provider: Provider, paths: Sequence[str], now: datetime
) -> None:
    await attach_photos(session, paths, provider.user_id, MediaPurpose.PORTFOLIO, "portfolio")
    await schedule_photo_deletion(session, [path for path in provider.portfolio if path not in paths], now)
    provider.portfolio = list(paths)


async def submit_application(
    session: AsyncSession, user_id: UUID, body: ApplicationInput, now: datetime
) -> None:
    """Apply, replace a pending application, or resubmit a rejected one."""
    user = await lock_active_provider_user(session, user_id)
    provider = await session.get(Provider, user_id) or Provider(user_id=user_id, portfolio=[])
    if provider.approved_at is not None:
        raise ConflictError(ErrorCode.APPLICATION_ALREADY_DECIDED, f"provider_id={user_id} is approved")

    await attach_photos(session, [body.identity_photo], user_id, MediaPurpose.IDENTITY, "identityPhoto")
    if provider.identity_photo is not None and provider.identity_photo != body.identity_photo:
        await schedule_photo_deletion(session, [provider.identity_photo], now)
    await replace_portfolio(session, provider, body.portfolio, now)

    set_areas(provider, body.area_ids, body.city_id)
    user.display_name = body.display_name
    provider.search_name = normalize_search_text(body.display_name)
    provider.kind = body.kind
    provider.fields = remove_duplicates(body.fields)
    provider.bio = body.bio
    provider.identity_photo = body.identity_photo
    if provider.status is not ProviderStatus.PENDING:
        provider.status = ProviderStatus.PENDING
        provider.reject_reason = None
        provider.submitted_at = now
    session.add(provider)


async def update_provider(session: AsyncSession, user_id: UUID, body: ProviderUpdate, now: datetime) -> None:
    await lock_active_provider_user(session, user_id)
    provider = await session.get(Provider, user_id)
    if provider is None:
        raise NotFoundError("provider_id", user_id)
    if body.portfolio is not None:
        await replace_portfolio(session, provider, body.portfolio, now)
    if body.area_ids is not None:
        set_areas(provider, body.area_ids, body.city_id)
    elif body.city_id not in (None, provider.city_id):
        raise ValidationError("areaIds", f"required to change cityId to {body.city_id!r}")
    if body.fields is not None:
        provider.fields = remove_duplicates(body.fields)
    if body.bio is not None:
        provider.bio = body.bio
    if body.available is not None:
        provider.available = body.available
