import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, Text, all_, and_, bindparam, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from mizan.core.database import Executor
from mizan.core.errors import ValidationError
from mizan.core.locations import CITIES, resolve_city_id
from mizan.core.pagination import ROW_LIMIT, PageRequest, RowDict, build_page, format_cursor
from mizan.core.sql import hide_selectivity, label_columns
from mizan.core.text import normalize_search_text
from mizan.models import Provider, User
from mizan.models.enums import ServiceField
from mizan.schemas.base import Page
from mizan.schemas.providers import ProviderCard, ProviderSort
from mizan.services.provider_profiles import CARD_COLUMNS
from mizan.services.visibility import IS_PUBLIC_PROVIDER

CITY_IDS = [city["id"] for city in CITIES]
MAX_INT32 = 2**31 - 1

CursorCount = Annotated[int, Field(ge=0, le=MAX_INT32)]
CursorRating = Annotated[Decimal, Field(ge=0, le=5, decimal_places=1)]

# Spaces are ignored, because compound names are written both ways: عبد الله and عبدالله.
MATCHES_NAME = func.replace(Provider.search_name, " ", "").like(
    all_(bindparam("name_patterns", type_=ARRAY(Text)))
)

MATCHES_FILTER = hide_selectivity(
    and_(
        Provider.fields.contains(bindparam("required_fields")),
        Provider.area_ids.contains(bindparam("required_area_ids")),
        MATCHES_NAME,
    )
)


def build_name_patterns(query: str | None) -> list[str]:
    """Return the parameter of MATCHES_NAME: one LIKE pattern per word, with wildcards escaped."""
    words = normalize_search_text(query or "").split()
    return ["%" + re.sub(r"[\\%_]", r"\\\g<0>", word) + "%" for word in words]


def build_search_statement(*sort_columns: InstrumentedAttribute[Any]) -> Select[Any]:
    """Walk each city's index in page order up to the limit, and join the users of that page only."""
    key = (*sort_columns, Provider.user_id)
    order = [column.desc() for column in key]
    cursor = [bindparam(f"cursor_{index}", type_=column.type) for index, column in enumerate(key)]
    city = func.unnest(bindparam("city_ids", type_=ARRAY(Text))).table_valued("id").render_derived("city")
    city_page = (
        select(Provider.user_id)
        .where(
            IS_PUBLIC_PROVIDER,
            Provider.city_id == city.c.id,
            tuple_(*key) < tuple_(*cursor),
            MATCHES_FILTER,
        )
        .order_by(*order)
        .limit(ROW_LIMIT)
        .correlate(city)
        .lateral("city_page")
    )
    return (
        select(*label_columns(**CARD_COLUMNS))
        .select_from(city)
        .join(city_page, true())
        .join(Provider, Provider.user_id == city_page.c.user_id)
        .join(User, User.id == Provider.user_id)
        .order_by(*order)
        .limit(ROW_LIMIT)
    )


@dataclass(frozen=True)
class SortOrder:
    statement: Select[Any]
    cursor_keys: tuple[str, ...]
    cursor_adapter: TypeAdapter[Any]
    first_cursor: tuple[Any, ...]

    def get_cursor(self, row: RowDict) -> str:
        # An unrated provider has rating_average=None in the response and 0 in the index.
        return format_cursor(*(row[key] or 0 for key in self.cursor_keys))


SORT_ORDERS = {
    ProviderSort.RATING: SortOrder(
        build_search_statement(Provider.rating_average, Provider.rating_count),
        ("rating_average", "rating_count", "id"),
        TypeAdapter(tuple[CursorRating, CursorCount, UUID]),
        (Decimal(5), MAX_INT32, UUID(int=0)),
    ),
    ProviderSort.JOBS: SortOrder(
        build_search_statement(Provider.jobs_done),
        ("jobs_done", "id"),
        TypeAdapter(tuple[CursorCount, UUID]),
        (MAX_INT32, UUID(int=0)),
    ),
}


@dataclass(frozen=True)
class ProviderFilter:
    field: ServiceField | None
    area_id: str | None
    city_id: str | None
    name_query: str | None

    def get_city_ids(self) -> list[str]:
        if self.area_id is not None:
            return [resolve_city_id(self.area_id, self.city_id, "area")]
        if self.city_id is None:
            return CITY_IDS
        if self.city_id not in CITY_IDS:
            raise ValidationError("city", f"{self.city_id!r} is not a city of GET /cities")
        return [self.city_id]

    def get_parameters(self) -> dict[str, Any]:
        name_patterns = build_name_patterns(self.name_query)
        return {
            "city_ids": self.get_city_ids(),
            "required_fields": [self.field] if self.field else [],
            "required_area_ids": [self.area_id] if self.area_id and not name_patterns else [],
            "name_patterns": name_patterns,
        }


async def search_providers(
    executor: Executor, provider_filter: ProviderFilter, sort: ProviderSort, page: PageRequest
) -> Page[ProviderCard]:
    order = SORT_ORDERS[sort]
    cursor = page.parse_cursor(order.cursor_adapter, order.first_cursor)
    parameters = {
        **provider_filter.get_parameters(),
        **{f"cursor_{index}": value for index, value in enumerate(cursor)},
        "row_limit": page.limit + 1,
    }
    result = await executor.execute(order.statement, parameters)
    return Page[ProviderCard].model_validate(build_page(result, page, order.get_cursor))
