from uuid import UUID

from fastapi import APIRouter

from mizan.api.dependencies import CurrentCustomer, Now, PageQuery, ReadDatabase, WriteSession
from mizan.schemas.base import Page
from mizan.schemas.providers import FavouriteProvider
from mizan.services import favourites

router = APIRouter(tags=["favourites"])


@router.get("/favourites")
async def list_favourites(
    customer: CurrentCustomer, database: ReadDatabase, page: PageQuery
) -> Page[FavouriteProvider]:
    return await favourites.list_favourites(database, customer.id, page)


@router.put("/favourites/{provider_id}", status_code=204)
async def add_favourite(
    provider_id: UUID, customer: CurrentCustomer, session: WriteSession, now: Now
) -> None:
    await favourites.add_favourite(session, customer.id, provider_id, now)


@router.delete("/favourites/{provider_id}", status_code=204)
async def remove_favourite(provider_id: UUID, customer: CurrentCustomer, session: WriteSession) -> None:
    await favourites.remove_favourite(session, customer.id, provider_id)
