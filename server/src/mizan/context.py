from dataclasses import dataclass, field

from mizan.core.database import Database
from mizan.core.request_limits import RateLimit
from mizan.core.settings import Settings
from mizan.integrations.adapters import Adapters
from mizan.realtime.connections import ConnectionRegistry
from mizan.services.sessions import Caller, authenticate_token


@dataclass(frozen=True)
class AppContext:
    """What the routes, sockets and timers of one API process share."""

    settings: Settings
    adapters: Adapters
    database: Database
    registry: ConnectionRegistry = field(default_factory=ConnectionRegistry)

    async def authenticate(self, token: str) -> Caller:
        secret = self.settings.session_secret.get_secret_value()
        return await authenticate_token(self.database, token, secret, self.adapters.clock.get_time())

    async def enforce_rate_limit(self, limit: RateLimit, key: str) -> None:
        if self.adapters.rate_limiter is not None:
            await self.adapters.rate_limiter.count_call(limit, key)
