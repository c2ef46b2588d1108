from dataclasses import dataclass, field

import requests

from mizan.core.clock import Clock, SystemClock
from mizan.core.settings import ProductionSettings
from mizan.integrations.delivery_queue import CeleryDeliveryQueue, DeliveryQueue
from mizan.integrations.google import GoogleTokenVerifier, TokenVerifier
from mizan.integrations.mail import EmailSender, SmtpEmailSender
from mizan.integrations.push import PushGateway
from mizan.integrations.rate_limiter import RateLimiter, create_redis_rate_limiter


@dataclass(frozen=True)
class Senders:
    email_sender: EmailSender
    push_gateway: PushGateway | None = None


@dataclass(frozen=True)
class Adapters:
    """Everything outside the process except PostgreSQL. An entry point passes these to `create_app`."""

    token_verifier: TokenVerifier
    clock: Clock = field(default_factory=SystemClock)
    # Without it no call is rate limited.
    rate_limiter: RateLimiter | None = None
    # Without it deliveries stay in their table.
    delivery_queue: DeliveryQueue | None = None
    # Without it no push delivery is stored.
    push_gateway: PushGateway | None = None


def create_production_senders(settings: ProductionSettings) -> Senders:
    """To add a push vendor, pass its PushGateway here."""
    return Senders(SmtpEmailSender(settings))


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    redis_url = settings.redis_url.get_secret_value()
    return Adapters(
        token_verifier=GoogleTokenVerifier(settings.google_client_ids, requests.Session()),
        rate_limiter=create_redis_rate_limiter(redis_url),
        delivery_queue=CeleryDeliveryQueue(redis_url),
        push_gateway=create_production_senders(settings).push_gateway,
    )
