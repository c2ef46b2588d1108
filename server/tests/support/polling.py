import asyncio

TIMEOUT_SECONDS = 45


async def wait_until(condition, interval_seconds=0.05):
    """Poll the async function `condition`, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := await condition()):  # noqa: ASYNC110
            await asyncio.sleep(interval_seconds)
    return result
