from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.database import Executor
from mizan.core.pagination import PageRequest, build_page, format_cursor, order_newest_first
from mizan.core.sql import VIEWER_ID, label_columns
from mizan.models import Favourite, Provider, User
from mizan.schemas.base import Page
from mizan.schemas.providers import FavouriteProvider
from mizan.services.locks import lock_users, require_existing_account
from mizan.services.provider_profiles import CARD_COLUMNS, get_profile
from mizan.services.visibility import IS_PUBLIC_PROVIDER

FAVOURITE_COLUMNS = CARD_COLUMNS | {
    "is_listed": IS_PUBLIC_PROVIDER,
    "available": and_(IS_PUBLIC_PROVIDER, Provider.available),
    "bio": case((IS_PUBLIC_PROVIDER, Provider.bio), else_=""),
    "added_at": Favourite.added_at,
}

SELECT_FAVOURITES = order_newest_first(
    select(*label_columns(**FAVOURITE_COLUMNS))
    .join_from(Favourite, Provider, Provider.user_id == Favourite.provider_id)
    .join(User, User.id == Provider.user_id)
    .where(Favourite.customer_id == VIEWER_ID),
    Favourite.added_at,
    Favourite.provider_id,
)


async def list_favourites(
    executor: Executor, customer_id: UUID, page: PageRequest
) -> Page[FavouriteProvider]:
    result = await executor.execute(
        SELECT_FAVOURITES, {"viewer_id": customer_id, **page.get_time_parameters()}
    )
    return Page[FavouriteProvider].model_validate(
        build_page(result, page, lambda row: format_cursor(row["added_at"], row["id"]))
    )


async def add_favourite(session: AsyncSession, customer_id: UUID, provider_id: UUID, now: datetime) -> None:
    require_existing_account((await lock_users(session, customer_id, provider_id))[customer_id])
    await get_profile(session, provider_id)
    await session.execute(
        insert(Favourite)
        .values(customer_id=customer_id, provider_id=provider_id, added_at=now)
        .on_conflict_do_nothing()
    )


async def remove_favourite(session: AsyncSession, customer_id: UUID, provider_id: UUID) -> None:
    await session.execute(
        delete(Favourite).where(Favourite.customer_id == customer_id, Favourite.provider_id == provider_id)
    )
