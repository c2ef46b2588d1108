"""Keyset pagination, oldest first, for the queues that reviewers work through."""

from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Select, SQLColumnExpression, Uuid, bindparam, tuple_

from mizan.core.pagination import MIN_CURSOR_TIME, ROW_LIMIT, PageRequest, TimeCursor

FIRST_QUEUE_CURSOR = (MIN_CURSOR_TIME, UUID(int=0))


def order_oldest_first(
    statement: Select[Any], time_column: SQLColumnExpression[Any], id_column: SQLColumnExpression[Any]
) -> Select[Any]:
    cursor = tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )
    return (
        statement.where(tuple_(time_column, id_column) > cursor)
        .order_by(time_column, id_column)
        .limit(ROW_LIMIT)
    )


def get_queue_parameters(page: PageRequest) -> dict[str, Any]:
    cursor_time, cursor_id = page.parse_cursor(TimeCursor, FIRST_QUEUE_CURSOR)
    return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_limit": page.limit + 1}
