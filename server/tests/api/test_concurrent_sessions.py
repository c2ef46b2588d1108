"""Calls that arrive together share one session lookup."""

import asyncio


async def test_concurrent_calls_each_get_their_own_user(customer, provider):
    users = [customer, provider, customer]

    accounts = await asyncio.gather(*(user.get_json("/me") for user in users))

    assert [account["id"] for account in accounts] == [user.id for user in users]


async def test_revoked_token_fails_alone_among_concurrent_calls(customer, provider):
    await customer.post("/auth/sign-out")

    responses = await asyncio.gather(customer.get("/me"), provider.get("/me"))

    assert [response.status_code for response in responses] == [401, 200]
