"""Keyset pagination, oldest first, for the queues that reviewers work through."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, tuple_

from mizan.core.pagination import BOUND_CURSOR, MIN_CURSOR_TIME, ROW_LIMIT, PageRequest

FIRST_QUEUE_CURSOR = (MIN_CURSOR_TIME, UUID(int=0))


def order_oldest_first(
    statement: Select[Any], time_column: SQLColumnExpression[Any], id_column: SQLColumnExpression[Any]
) -> Select[Any]:
    return (
        statement.where(tuple_(time_column, id_column) > BOUND_CURSOR)
        .order_by(time_column, id_column)
        .limit(ROW_LIMIT)
    )


def get_queue_parameters(page: PageRequest) -> dict[str, Any]:
    return page.get_time_parameters(FIRST_QUEUE_CURSOR)
