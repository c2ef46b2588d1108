from sqlalchemy import select

from mizan.core.database import Executor
from mizan.core.pagination import PageRequest, build_page, format_cursor, order_newest_first
from mizan.core.queue_pagination import get_queue_parameters, order_oldest_first
from mizan.core.sql import has_value, hide_selectivity, label_columns
from mizan.models import Provider, User
from mizan.models.enums import ProviderStatus, Role
from mizan.schemas.base import Page
from mizan.schemas.moderation import SuspendedCustomer
from mizan.schemas.providers import ProviderAccount
from mizan.services.columns import map_columns
from mizan.services.provider_profiles import SELECT_ACCOUNTS
from mizan.services.provider_search import MATCHES_NAME, build_name_patterns

SELECT_MATCHING_ACCOUNTS = SELECT_ACCOUNTS.where(hide_selectivity(MATCHES_NAME))
SELECT_ACCOUNTS_BY_STATUS = {
    status: order_oldest_first(
        SELECT_MATCHING_ACCOUNTS.where(has_value(Provider.status, status))
        if status
        else SELECT_MATCHING_ACCOUNTS,
        Provider.submitted_at,
        Provider.user_id,
    )
    for status in (None, *ProviderStatus)
}

SELECT_SUSPENDED_CUSTOMERS = order_newest_first(
    select(
        *label_columns(**map_columns(User.id, User.display_name, User.suspension_reason, User.suspended_at))
    ).where(has_value(User.role, Role.CUSTOMER), User.suspended_at.is_not(None)),
    User.suspended_at,
    User.id,
)


async def list_provider_accounts(
    executor: Executor, status: ProviderStatus | None, name_query: str | None, page: PageRequest
) -> Page[ProviderAccount]:
    parameters = {"name_patterns": build_name_patterns(name_query), **get_queue_parameters(page)}
    result = await executor.execute(SELECT_ACCOUNTS_BY_STATUS[status], parameters)
    return Page[ProviderAccount].model_validate(
        build_page(result, page, lambda row: format_cursor(row["submitted_at"], row["id"]))
    )


async def list_suspended_customers(executor: Executor, page: PageRequest) -> Page[SuspendedCustomer]:
    result = await executor.execute(SELECT_SUSPENDED_CUSTOMERS, page.get_time_parameters())
    return Page[SuspendedCustomer].model_validate(
        build_page(result, page, lambda row: format_cursor(row["suspended_at"], row["id"]))
    )
