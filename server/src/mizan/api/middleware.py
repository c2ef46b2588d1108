"""Pure ASGI middleware, since BaseHTTPMiddleware costs a fifth of the throughput."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mizan.api.error_conversion import convert_error
from mizan.api.error_handlers import build_error_response
from mizan.context import AppContext
from mizan.core.metrics import HTTP_DURATION
from mizan.core.request_limits import (
    IP_LIMIT_BY_PATH,
    MAX_JSON_BYTES,
    MAX_UPLOAD_BODY_BYTES,
    UPLOAD_PATH,
    BodyTooLargeError,
)

logger = structlog.get_logger()


def record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    """Record the route's template, because a path or query can hold ids and search text."""
    route = scope["route"].path if "route" in scope else "unmatched"
    HTTP_DURATION.labels(scope["method"], route, status_code).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    logger.info("request", method=scope["method"], route=route, status=status_code, duration_ms=duration_ms)


class ObservabilityMiddleware:
    """Gives each request an id, a log line, a metric and, after an exception, a coded response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        request_id = uuid4().hex
        status_code = 0

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        tokens = structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            if status_code:
                raise
            await build_error_response(convert_error(error))(scope, receive, send_with_request_id)
        finally:
            record_request(scope, status_code, time.perf_counter() - start_time)
            structlog.contextvars.reset_contextvars(**tokens)


def limit_streamed_body(receive: Receive, max_bytes: int) -> Receive:
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            # FastAPI turns any other exception that interrupts parsing into a 400.
            raise HTTPException(413, BodyTooLargeError(max_bytes).message)
        return message

    return receive_within_limit


class RequestLimitMiddleware:
    """Applies the limits that precede parsing and authentication: body size, and rate per IP address."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return
        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"] == UPLOAD_PATH else MAX_JSON_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            raise BodyTooLargeError(max_bytes)
        if limit := IP_LIMIT_BY_PATH.get(scope["path"]):
            context: AppContext = scope["app"].state.context
            await context.enforce_rate_limit(limit, scope["client"][0])
        await self.app(scope, limit_streamed_body(receive, max_bytes), send)
