"""Clients that behave as the app does: they retry writes, reconnect and catch up."""

import asyncio
from contextlib import suppress
from itertools import cycle

import httpx
from websockets.exceptions import WebSocketException

from mizan.models.enums import EventType
from tests.faults.processes import HOST
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.sockets import open_socket

EVENT_TYPES = [event_type.value for event_type in EventType]


class RetryingTransport(httpx.AsyncHTTPTransport):
    """Alternates between the API processes, and repeats a call after a network error, 429 or 503."""

    def __init__(self, apis):
        super().__init__()
        self.ports = cycle(api.port for api in apis)

    async def handle_async_request(self, request):
        request.extensions["timeout"] = httpx.Timeout(TIMEOUT_SECONDS).as_dict()
        await request.aread()

        async def send_once():
            request.url = request.url.copy_with(host=HOST, port=next(self.ports))
            with suppress(httpx.TransportError):
                response = await super(RetryingTransport, self).handle_async_request(request)
                await response.aread()
                return None if response.status_code in (429, 503) else response

        return await wait_until(send_once)


class EventSubscriber:
    """Collects a request's events from the socket, and fetches by `since` only after a join."""

    def __init__(self, apis, user, request_id):
        self.ports = cycle(api.port for api in apis)
        self.user = user
        self.request_id = request_id
        self.events = []

    def add_event(self, event):
        if not self.events or event["occurredAt"] > self.events[-1]["occurredAt"]:
            self.events.append(event)

    async def catch_up(self):
        while True:
            query = {"since": self.events[-1]["occurredAt"]} if self.events else {}
            page = await self.user.get_json(f"/requests/{self.request_id}/events", **query)
            self.events += page["items"]
            if page["nextCursor"] is None:
                return

    async def receive_events(self):
        async with open_socket(next(self.ports), self.user.token) as socket:
            if (await socket.join_request(self.request_id))["type"] == "joined":
                await self.catch_up()
                while True:
                    self.add_event((await socket.receive_frame(*EVENT_TYPES))["event"])

    async def run(self):
        while True:
            with suppress(OSError, WebSocketException):
                await self.receive_events()
            await asyncio.sleep(0.1)
