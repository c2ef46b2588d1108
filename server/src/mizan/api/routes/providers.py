from uuid import UUID

from fastapi import APIRouter

from mizan.api.dependencies import PageQuery, ReadDatabase
from mizan.models.enums import ServiceField
from mizan.schemas.base import LocationId, Page, QueryText
from mizan.schemas.providers import ProviderCard, ProviderProfile, ProviderSort, PublicReview
from mizan.services import provider_profiles
from mizan.services.provider_search import ProviderFilter, search_providers

router = APIRouter(tags=["providers"])


@router.get("/providers")
async def list_providers(
    database: ReadDatabase,
    page: PageQuery,
    field: ServiceField | None = None,
    area: LocationId | None = None,
    city: LocationId | None = None,
    sort: ProviderSort = ProviderSort.RATING,
    q: QueryText | None = None,
) -> Page[ProviderCard]:
    """A name search with `q` covers the whole city of `area`."""
    return await search_providers(database, ProviderFilter(field, area, city, q), sort, page)


@router.get("/providers/{provider_id}")
async def get_provider(provider_id: UUID, database: ReadDatabase) -> ProviderProfile:
    return await provider_profiles.get_profile(database, provider_id)


@router.get("/providers/{provider_id}/reviews")
async def list_provider_reviews(
    provider_id: UUID, database: ReadDatabase, page: PageQuery
) -> Page[PublicReview]:
    return await provider_profiles.list_public_reviews(database, provider_id, page)
