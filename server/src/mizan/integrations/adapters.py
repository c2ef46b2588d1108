from dataclasses import dataclass, field

from mizan.core.clock import Clock, SystemClock
from mizan.integrations.google import TokenVerifier
from mizan.integrations.rate_limiter import RateLimiter


@dataclass(frozen=True)
class Adapters:
    """Everything outside the process except PostgreSQL. An entry point passes these to `create_app`."""

    token_verifier: TokenVerifier
    clock: Clock = field(default_factory=SystemClock)
    # Without it no call is rate limited.
    rate_limiter: RateLimiter | None = None
