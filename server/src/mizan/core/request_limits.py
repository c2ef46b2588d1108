"""Limits on the size and rate of calls."""

from typing import NamedTuple

from limits import RateLimitItem, RateLimitItemPerMinute

from mizan.core.errors import ApiError, ErrorCode

MAX_JSON_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# The file and the rest of its multipart form.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + MAX_JSON_BYTES
UPLOAD_PATH = "/media"


class RateLimit(NamedTuple):
    name: str
    rate: RateLimitItem


# Per user.
WRITE_LIMIT = RateLimit("writes", RateLimitItemPerMinute(120))
UPLOAD_LIMIT = RateLimit("uploads", RateLimitItemPerMinute(60))
# Per IP address. These are high because a mobile carrier's subscribers share addresses.
IP_LIMIT_BY_PATH = {
    "/auth/google": RateLimit("sign_ins", RateLimitItemPerMinute(600)),
    "/assistant": RateLimit("assistant_calls", RateLimitItemPerMinute(600)),
}


class BodyTooLargeError(ApiError):
    status_code = 413

    def __init__(self, max_bytes: int) -> None:
        super().__init__(ErrorCode.BODY_TOO_LARGE, f"the body exceeds max_bytes={max_bytes}")


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"{limit.name} exceed the limit of {limit.rate}")
        self.headers = {"Retry-After": str(retry_after_seconds)}
