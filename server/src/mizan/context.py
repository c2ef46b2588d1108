from dataclasses import dataclass, field
from functools import cached_property
from uuid import UUID

from aiodataloader import DataLoader

from mizan.core.database import Database
from mizan.core.errors import ErrorCode, UnauthorizedError
from mizan.core.request_limits import RateLimit
from mizan.core.settings import Settings
from mizan.integrations.adapters import Adapters
from mizan.realtime.connections import ConnectionRegistry
from mizan.services.sessions import Caller, TokenClaims, decode_session_token, load_callers


@dataclass(frozen=True)
class AppContext:
    """What the routes, sockets and timers of one API process share."""

    settings: Settings
    adapters: Adapters
    database: Database
    registry: ConnectionRegistry = field(default_factory=ConnectionRegistry)

    @cached_property
    def caller_loader(self) -> DataLoader[UUID, Caller | None]:
        """Reads the sessions of the calls that arrive together in one statement, and caches none."""

        async def load_batch(session_ids: list[UUID]) -> list[Caller | None]:
            return await load_callers(self.database, session_ids, self.adapters.clock.get_time())

        return DataLoader(load_batch, cache=False)

    def decode_token(self, token: str) -> TokenClaims:
        return decode_session_token(token, self.settings.session_secret.get_secret_value())

    async def authenticate(self, token: str) -> Caller:
        session_id = self.decode_token(token).session_id
        caller = await self.caller_loader.load(session_id)
        if caller is None:
            raise UnauthorizedError(ErrorCode.UNAUTHORIZED, f"session_id={session_id} is expired or revoked")
        return caller

    async def enforce_rate_limit(self, limit: RateLimit, key: str) -> None:
        if self.adapters.rate_limiter is not None:
            await self.adapters.rate_limiter.count_call(limit, key)
