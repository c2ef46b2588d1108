import asyncio

import pytest
from limits.aio.storage import MemoryStorage

from mizan.core.request_limits import IP_LIMIT_BY_PATH, UPLOAD_LIMIT, WRITE_LIMIT
from mizan.integrations.rate_limiter import RateLimiter
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


class UnresponsiveStorage(MemoryStorage):
    call_count = 0

    async def incr(self, *arguments, **options):
        self.call_count += 1
        await asyncio.Event().wait()


@pytest.mark.parametrize(("path", "size"), [("/requests", 64 * 1024 + 1), ("/media", 11 * 1024 * 1024)])
async def test_oversized_body_is_refused_before_authentication(guest, path, size):
    assert get_error(await guest.post(path, content=b" " * size)) == (413, "body_too_large")


async def test_body_at_the_limit_is_accepted(customer):
    response = await customer.patch("/me", content=b"{}".ljust(64 * 1024), headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_oversized_chunked_body_is_refused(guest):
    async def generate_chunks():
        for _ in range(65):
            yield b" " * 1024

    response = await guest.post("/requests", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_write_over_the_limit_gets_429_with_retry_after(customer, exhaust_rate_limit):
    await exhaust_rate_limit(WRITE_LIMIT, customer.id)

    response = await customer.patch("/me", json={})

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_write_limit_leaves_reads_and_other_users(customer, provider, exhaust_rate_limit):
    await exhaust_rate_limit(WRITE_LIMIT, customer.id)

    responses = [await customer.get("/me"), await provider.patch("/me", json={})]

    assert [response.status_code for response in responses] == [200, 200]


async def test_uploads_have_their_own_limit(customer, exhaust_rate_limit):
    await exhaust_rate_limit(UPLOAD_LIMIT, customer.id)

    responses = [await customer.post("/media"), await customer.patch("/me", json={})]

    assert [response.status_code for response in responses] == [429, 200]


@pytest.mark.parametrize("path", ["/auth/google", "/assistant"])
async def test_public_write_is_limited_per_address(guest, exhaust_rate_limit, path):
    await exhaust_rate_limit(IP_LIMIT_BY_PATH[path], "127.0.0.1")

    assert get_error(await guest.post(path, json={})) == (429, "rate_limited")


async def test_unresponsive_storage_is_skipped_after_one_timeout(customer, replace_adapters):
    storage = UnresponsiveStorage()
    replace_adapters(rate_limiter=RateLimiter(storage))

    responses = [await customer.patch("/me", json={}) for _ in range(2)]

    assert ([response.status_code for response in responses], storage.call_count) == ([200, 200], 1)
