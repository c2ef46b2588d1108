import asyncio

import pytest


@pytest.fixture
async def run_coroutine():
    """Hypothesis is synchronous, so it runs in a thread and calls the app on the event loop through this."""
    loop = asyncio.get_running_loop()
    return lambda coroutine: asyncio.run_coroutine_threadsafe(coroutine, loop).result()
