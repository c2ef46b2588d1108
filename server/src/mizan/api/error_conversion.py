"""Gives every exception a status and a code, for HTTP responses and socket frames alike."""

from collections.abc import Mapping, Sequence
from typing import Any

import structlog
from sqlalchemy.exc import DBAPIError

from mizan.core.database import get_sqlstate, is_transient_error
from mizan.core.errors import ApiError, ConflictError, ErrorCode, UnavailableError

UNIQUE_VIOLATION = "23505"

logger = structlog.get_logger()


class InvalidInputError(ApiError):
    status_code = 422


def get_field_name(location: tuple[str | int, ...]) -> str:
    """`location` is like ("body", "photos", 0), or ("body", 17) for malformed JSON, or () for a bad frame."""
    if len(location) > 1 and isinstance(location[1], str):
        return location[1]
    return "body"


def build_validation_error(details: Sequence[Mapping[str, Any]]) -> ApiError:
    field_errors = {get_field_name(detail["loc"]): detail["msg"] for detail in details}
    message = "; ".join(f"{field}: {text}" for field, text in field_errors.items())
    error = InvalidInputError(ErrorCode.VALIDATION_FAILED, message)
    error.field_errors = field_errors
    return error


def convert_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, DBAPIError) and get_sqlstate(error) == UNIQUE_VIOLATION:
        return ConflictError(ErrorCode.ID_CONFLICT, "a concurrent call stored the same unique value")
    if is_transient_error(error):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable; retry the call")
    logger.error("unexpected_error", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error")
