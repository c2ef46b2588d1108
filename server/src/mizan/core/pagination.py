from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

import pydantic
from sqlalchemy import DateTime, Integer, Select, SQLColumnExpression, Uuid, bindparam, tuple_

from mizan.core.database import Rows
from mizan.core.errors import ValidationError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
CURSOR_SEPARATOR = "_"

ROW_LIMIT = bindparam("row_limit", type_=Integer)
BOUND_CURSOR = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)

MIN_CURSOR_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_CURSOR_TIME = datetime(9000, 1, 1, tzinfo=UTC)
# The bounds keep the conversion to UTC within the range of datetime.
CursorTime = Annotated[pydantic.AwareDatetime, pydantic.Field(ge=MIN_CURSOR_TIME, le=MAX_CURSOR_TIME)]
TimeCursor = pydantic.TypeAdapter(tuple[CursorTime, UUID])
FIRST_TIME_CURSOR = (MAX_CURSOR_TIME, UUID(int=0))

RowDict = dict[str, Any]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE

    def parse_cursor(
        self, adapter: pydantic.TypeAdapter[Any], first_page_values: Sequence[Any]
    ) -> Sequence[Any]:
        if self.cursor is None:
            return first_page_values
        try:
            values: Sequence[Any] = adapter.validate_python(self.cursor.split(CURSOR_SEPARATOR))
        except pydantic.ValidationError:
            raise ValidationError("cursor", "expected the nextCursor of the previous page") from None
        return values

    def get_time_parameters(self, first_cursor: Sequence[Any] = FIRST_TIME_CURSOR) -> dict[str, Any]:
        """Return the bound parameters of a statement that uses BOUND_CURSOR and ROW_LIMIT."""
        cursor_time, cursor_id = self.parse_cursor(TimeCursor, first_cursor)
        return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_limit": self.limit + 1}


def order_newest_first(
    statement: Select[Any], time_column: SQLColumnExpression[Any], id_column: SQLColumnExpression[Any]
) -> Select[Any]:
    return (
        statement.where(tuple_(time_column, id_column) < BOUND_CURSOR)
        .order_by(time_column.desc(), id_column.desc())
        .limit(ROW_LIMIT)
    )


def format_timestamp(value: datetime) -> str:
    """Format in UTC with a Z suffix, since a plus sign would need escaping in a query string."""
    return value.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


def format_cursor(*values: object) -> str:
    return CURSOR_SEPARATOR.join(
        format_timestamp(value) if isinstance(value, datetime) else str(value) for value in values
    )


def get_creation_cursor(row: RowDict) -> str:
    return format_cursor(row["created_at"], row["id"])


def get_row_dicts(result: Rows) -> list[RowDict]:
    keys = tuple(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def build_page(
    result: Rows, page: PageRequest, get_cursor: Callable[[RowDict], str] = get_creation_cursor
) -> RowDict:
    """Build the input of a `Page` schema. `result` holds one extra row if another page follows."""
    rows = get_row_dicts(result)
    items = rows[: page.limit]
    return {"items": items, "next_cursor": get_cursor(items[-1]) if len(rows) > page.limit else None}
