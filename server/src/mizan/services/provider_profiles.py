"""Reads of one provider: the public profile and reviews, and the private account."""

from uuid import UUID

from sqlalchemy import bindparam, select

from mizan.core.database import Executor
from mizan.core.pagination import PageRequest, build_page, order_newest_first
from mizan.core.sql import label_columns
from mizan.models import Provider, Review, ServiceRequest, User
from mizan.schemas.base import Page
from mizan.schemas.providers import ProviderAccount, ProviderProfile, PublicReview
from mizan.services.columns import PROVIDER_SUMMARY_COLUMNS, map_columns
from mizan.services.rows import require_row
from mizan.services.visibility import IS_PUBLIC_PROVIDER, get_first_name

CARD_COLUMNS = PROVIDER_SUMMARY_COLUMNS | map_columns(Provider.bio, Provider.fields)
PROFILE_COLUMNS = CARD_COLUMNS | map_columns(
    Provider.city_id, Provider.area_ids, Provider.portfolio, Provider.approved_at
)
ACCOUNT_COLUMNS = {
    **PROFILE_COLUMNS,
    **map_columns(Provider.status, Provider.reject_reason, Provider.identity_photo, Provider.submitted_at),
    **map_columns(User.phone, User.suspension_reason),
}

IS_REQUESTED_PROVIDER = Provider.user_id == bindparam("provider_id")

SELECT_PROFILE = (
    select(*label_columns(**PROFILE_COLUMNS))
    .join_from(Provider, User, User.id == Provider.user_id)
    .where(IS_REQUESTED_PROVIDER, IS_PUBLIC_PROVIDER)
)

SELECT_ACCOUNTS = (
    select(*label_columns(**ACCOUNT_COLUMNS))
    .join_from(Provider, User, User.id == Provider.user_id)
    .where(User.deleted_at.is_(None))
)
SELECT_ACCOUNT = SELECT_ACCOUNTS.where(IS_REQUESTED_PROVIDER)

SELECT_PUBLIC_REVIEWS = order_newest_first(
    select(
        *label_columns(
            **map_columns(Review.id, Review.stars, Review.comment, Review.reply, Review.created_at),
            customer_first_name=get_first_name(User.display_name),
            field=ServiceRequest.field,
        )
    )
    .join_from(Review, Provider, Provider.user_id == Review.provider_id)
    .join(User, User.id == Review.customer_id)
    .join(ServiceRequest, ServiceRequest.id == Review.request_id)
    .where(IS_REQUESTED_PROVIDER, IS_PUBLIC_PROVIDER, ~Review.is_hidden),
    Review.created_at,
    Review.id,
)


async def get_profile(executor: Executor, provider_id: UUID) -> ProviderProfile:
    result = await executor.execute(SELECT_PROFILE, {"provider_id": provider_id})
    return ProviderProfile.model_validate(require_row(result, "provider_id", provider_id))


async def get_account(executor: Executor, provider_id: UUID) -> ProviderAccount:
    result = await executor.execute(SELECT_ACCOUNT, {"provider_id": provider_id})
    return ProviderAccount.model_validate(require_row(result, "provider_id", provider_id))


async def list_public_reviews(executor: Executor, provider_id: UUID, page: PageRequest) -> Page[PublicReview]:
    parameters = {"provider_id": provider_id, **page.get_time_parameters()}
    result = await executor.execute(SELECT_PUBLIC_REVIEWS, parameters)
    reviews = Page[PublicReview].model_validate(build_page(result, page))
    # A visible review implies a public profile, so only an empty page needs the check.
    if not reviews.items:
        await get_profile(executor, provider_id)
    return reviews
