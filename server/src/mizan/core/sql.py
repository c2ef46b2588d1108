"""SQL expression helpers for statements that are built once, as module constants."""

from enum import StrEnum
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Uuid,
    bindparam,
    false,
    func,
    literal_column,
)

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))


def has_value(column: SQLColumnExpression[Any], *members: StrEnum) -> ColumnElement[bool]:
    """Compare with inlined enum values: a generic plan cannot use a partial index for a parameter."""
    return column.in_([literal_column(f"'{member.value}'") for member in members])


def hide_selectivity(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Make `condition` a plain filter, which the planner expects half of the rows to pass.

    When it expects very few, it reads and sorts every candidate instead of walking an index in page order.
    """
    return func.coalesce(condition, false())


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Select a nested object of a response in the statement of its parent."""
    arguments = [item for key, column in columns.items() for item in (literal_column(f"'{key}'"), column)]
    return func.json_build_object(*arguments, type_=JSON)


def label_columns(**columns: SQLColumnExpression[Any]) -> list[ColumnElement[Any]]:
    return [column.label(key) for key, column in columns.items()]
