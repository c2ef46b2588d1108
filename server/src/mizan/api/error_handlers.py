import json

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from mizan.api.error_conversion import build_validation_error
from mizan.core.errors import ApiError, ErrorCode

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> Response:
    # json.dumps escapes a lone surrogate in an unknown field's name, which UTF-8 cannot encode.
    body = json.dumps({"code": error.code, "message": error.message, "fieldErrors": error.field_errors})
    return Response(body, error.status_code, error.headers, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    """Any other exception reaches ObservabilityMiddleware, which also answers with a code."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return build_error_response(build_validation_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, http_error: HTTPException) -> Response:
        code = CODE_BY_HTTP_STATUS.get(http_error.status_code, ErrorCode.VALIDATION_FAILED)
        error = ApiError(code, http_error.detail)
        error.status_code = http_error.status_code
        error.headers = dict(http_error.headers or {})
        return build_error_response(error)
