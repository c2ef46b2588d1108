import asyncio

import pytest

from mizan.integrations.adapters import Senders
from mizan.services.deliveries import send_delivery
from mizan.tasks.timers import TIMERS


class FakeSender:
    """Records emails and pushes, or raises `error`."""

    def __init__(self):
        self.emails = []
        self.pushes = []
        self.unregistered_tokens = []
        self.error = None

    async def send_email(self, email):
        if self.error:
            raise self.error
        self.emails.append(email)

    async def send_push(self, tokens, message):
        self.pushes.append((tokens, message))
        return self.unregistered_tokens

    def get_emails(self, user):
        return [email for email in self.emails if email.recipient == f"{user.subject}@example.com"]


class FakeQueue:
    def __init__(self):
        self.delivery_ids = []

    async def enqueue_deliveries(self, delivery_ids):
        self.delivery_ids += delivery_ids


@pytest.fixture
def sender():
    return FakeSender()


@pytest.fixture
def advance_time(app, database, clock, sender, replace_adapters):
    """Moves the clock, then runs each timer and each delivery twice at once, as two processes would."""
    queue = FakeQueue()
    replace_adapters(delivery_queue=queue, push_gateway=sender)

    async def advance_and_run(**duration):
        clock.advance(**duration)
        for timer in TIMERS.values():
            await asyncio.gather(timer(app.state.context), timer(app.state.context))
        while queue.delivery_ids:
            arguments = (database, Senders(sender, sender), queue.delivery_ids.pop(0), clock.get_time())
            await asyncio.gather(send_delivery(*arguments), send_delivery(*arguments))

    return advance_and_run
