import json
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from mizan.core.errors import ApiError, ErrorCode

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    field_errors: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> Response:
    # json.dumps escapes a lone surrogate in an unknown field's name, which UTF-8 cannot encode.
    body = json.dumps({"code": code, "message": message, "fieldErrors": field_errors or {}})
    return Response(body, status_code, headers, media_type="application/json")


def get_field_name(location: tuple[str | int, ...]) -> str:
    """`location` is like ("body", "photos", 0), or ("body", 17) for malformed JSON."""
    return str(location[1] if len(location) > 1 and isinstance(location[1], str) else location[0])


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(
            error.status_code, error.code, error.message, error.field_errors, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = {get_field_name(item["loc"]): item["msg"] for item in error.errors()}
        message = "; ".join(f"{field}: {text}" for field, text in field_errors.items())
        return build_error_response(422, ErrorCode.VALIDATION_FAILED, message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "unexpected server error")
