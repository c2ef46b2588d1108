from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from mizan.schemas.notifications import NotificationResponse


@dataclass(frozen=True)
class PushMessage:
    """`title` and `body` are in the recipient's language. `notification` is the data that a tap opens."""

    title: str
    body: str
    notification: NotificationResponse


class PushGateway(Protocol):
    async def send_push(self, tokens: Sequence[str], message: PushMessage) -> Sequence[str]:
        """Return the tokens that the vendor reports as unregistered. Raise to have the push retried."""
        ...
