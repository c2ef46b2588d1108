from fastapi import APIRouter

from mizan.api.dependencies import CurrentProvider, Now, ReadDatabase, WriteSession
from mizan.schemas.providers import ApplicationInput, ProviderAccount, ProviderOverview, ProviderUpdate
from mizan.services import provider_applications
from mizan.services.provider_overview import get_overview
from mizan.services.provider_profiles import get_account

router = APIRouter(tags=["provider account"])


@router.get("/me/provider")
async def get_own_provider(provider: CurrentProvider, database: ReadDatabase) -> ProviderAccount:
    """404 until the caller has applied."""
    return await get_account(database, provider.id)


@router.put("/me/provider")
async def submit_application(
    body: ApplicationInput, provider: CurrentProvider, session: WriteSession, now: Now
) -> ProviderAccount:
    await provider_applications.submit_application(session, provider.id, body, now)
    return await get_account(session, provider.id)


@router.patch("/me/provider")
async def update_own_provider(
    body: ProviderUpdate, provider: CurrentProvider, session: WriteSession, now: Now
) -> ProviderAccount:
    await provider_applications.update_provider(session, provider.id, body, now)
    return await get_account(session, provider.id)


@router.get("/me/provider/overview")
async def get_provider_overview(
    provider: CurrentProvider, database: ReadDatabase, now: Now
) -> ProviderOverview:
    return await get_overview(database, provider.id, now)
