import asyncio
from contextlib import AsyncExitStack, suppress

import pytest

from mizan.core.http_server import create_http_server
from mizan.realtime.listener import run_listener
from tests.support.polling import wait_until
from tests.support.sockets import open_socket


@pytest.fixture
async def port(app):
    """Serves the app on a free loopback port, with the listener and without the timers."""
    context = app.state.context
    server = create_http_server(app, "127.0.0.1", 0)
    server.config.lifespan = "off"
    listener = asyncio.create_task(run_listener(context.database, context.registry))
    serving = asyncio.create_task(server.serve())

    async def is_ready():
        return server.started and context.registry.is_listening

    await wait_until(is_ready)
    yield server.servers[0].sockets[0].getsockname()[1]
    server.should_exit = True
    await serving
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener


@pytest.fixture
async def connect(port):
    """Opens a user's socket, joined to the given requests."""
    async with AsyncExitStack() as stack:

        async def connect_user(user, *request_ids):
            socket = await stack.enter_async_context(open_socket(port, user.token))
            for request_id in request_ids:
                assert (await socket.join_request(request_id))["type"] == "joined"
            return socket

        yield connect_user
