import asyncio
import math
import time

import structlog
from limits.aio.storage import RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from mizan.core.request_limits import RateLimit, RateLimitError

STORAGE_TIMEOUT_SECONDS = 0.25
STORAGE_RETRY_SECONDS = 5

logger = structlog.get_logger()


class RateLimiter:
    """Fails open: after a storage failure it allows every call for STORAGE_RETRY_SECONDS."""

    def __init__(self, storage: Storage) -> None:
        self._strategy = FixedWindowRateLimiter(storage)
        self._retry_at = 0.0

    async def count_call(self, limit: RateLimit, key: str) -> None:
        """Raise RateLimitError if `key` has exceeded `limit`."""
        if time.monotonic() < self._retry_at:
            return
        try:
            async with asyncio.timeout(STORAGE_TIMEOUT_SECONDS):
                if await self._strategy.hit(limit.rate, limit.name, key):
                    return
                window = await self._strategy.get_window_stats(limit.rate, limit.name, key)
        except (StorageError, TimeoutError) as error:
            self._retry_at = time.monotonic() + STORAGE_RETRY_SECONDS
            logger.warning("rate_limit_storage_unavailable", error_type=type(error).__name__)
            return
        raise RateLimitError(limit, max(1, math.ceil(window.reset_time - time.time())))


def create_redis_rate_limiter(redis_url: str) -> RateLimiter:
    return RateLimiter(RedisStorage(redis_url, wrap_exceptions=True, implementation="redispy"))
