from mizan.core.database import Rows
from mizan.core.errors import NotFoundError
from mizan.core.pagination import RowDict, get_row_dicts


def require_row(result: Rows, parameter: str, value: object) -> RowDict:
    """Return the first row, or raise NotFoundError for `parameter`=`value`."""
    rows = get_row_dicts(result)
    if not rows:
        raise NotFoundError(parameter, value)
    return rows[0]
