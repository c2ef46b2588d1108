from dataclasses import dataclass, field

from mizan.core.clock import Clock, SystemClock
from mizan.integrations.google import TokenVerifier


@dataclass(frozen=True)
class Adapters:
    """Everything outside the process except PostgreSQL. An entry point passes these to `create_app`."""

    token_verifier: TokenVerifier
    clock: Clock = field(default_factory=SystemClock)
