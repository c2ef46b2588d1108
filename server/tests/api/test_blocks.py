from uuid import uuid4

from tests.support.api_calls import get_offer_statuses, send_message
from tests.support.factories import build_offer_body, build_request_body
from tests.support.responses import get_error, get_ids, get_invalid_fields
from tests.support.rows import get_notification_types


async def test_customers_block_declines_only_offers_between_the_two(factory, provider):
    job = await factory.create_job("open")
    competing_offer = await factory.create_offer(provider, job.id)
    other_job = await factory.create_job("open", provider=job.provider)

    await job.customer.put(f"/blocks/{job.provider.id}")

    assert await get_offer_statuses(job.customer, job.id) == {
        job.offer_id: "declined",
        competing_offer["id"]: "pending",
    }
    assert await get_offer_statuses(other_job.customer, other_job.id) == {other_job.offer_id: "pending"}


async def test_providers_block_withdraws_their_offer(factory):
    job = await factory.create_job("open")

    await job.provider.put(f"/blocks/{job.customer.id}")

    assert await get_offer_statuses(job.customer, job.id) == {job.offer_id: "withdrawn"}


async def test_block_removes_the_request_from_the_inbox(factory, customer, provider):
    await factory.create_request(customer)

    await customer.put(f"/blocks/{provider.id}")

    assert await provider.get_items("/inbox") == []


async def test_unblocking_returns_the_request_to_the_inbox(factory, customer, provider):
    request = await factory.create_request(customer)
    await customer.put(f"/blocks/{provider.id}")

    await customer.delete(f"/blocks/{provider.id}")

    assert get_ids(await provider.get_items("/inbox")) == [request["id"]]


async def test_customers_block_notifies_the_provider_of_the_declined_offer(factory, database):
    job = await factory.create_job("open")

    await job.customer.put(f"/blocks/{job.provider.id}")

    assert await get_notification_types(database, job.provider) == ["request_matched", "offer_declined"]


async def test_block_ends_chat_before_acceptance(factory):
    job = await factory.create_job("open")

    await job.customer.put(f"/blocks/{job.provider.id}")

    response = await job.provider.post(f"{job.path}/messages", json={"text": "Hello"})
    assert get_error(response) == (409, "thread_read_only")


async def test_block_keeps_the_chat_of_an_accepted_job(factory):
    job = await factory.create_job("accepted")

    await job.customer.put(f"/blocks/{job.provider.id}")

    assert (await send_message(job, job.provider, text="On my way"))["text"] == "On my way"


async def test_repeated_block_succeeds_after_the_request_left_the_inbox(factory, customer, provider):
    await factory.create_request(customer)
    await provider.put(f"/blocks/{customer.id}")

    assert (await provider.put(f"/blocks/{customer.id}")).status_code == 204


async def test_block_list_shows_only_a_customers_first_name(factory, customer, provider):
    await factory.create_request(customer)

    await provider.put(f"/blocks/{customer.id}")

    assert [item["displayName"] for item in await provider.get_items("/blocks")] == ["Layla"]


async def test_blocked_user_does_not_see_the_block(customer, provider):
    await customer.put(f"/blocks/{provider.id}")

    assert await provider.get_items("/blocks") == []


async def test_unrelated_user_cannot_be_blocked(customer, provider, applicant):
    for user_id in (uuid4(), customer.id, applicant.id):
        assert (await provider.put(f"/blocks/{user_id}")).status_code == 404


async def test_user_cannot_block_themselves(provider):
    assert get_invalid_fields(await provider.put(f"/blocks/{provider.id}")) == ["userId"]


async def test_blocked_provider_cannot_offer_again(factory):
    job = await factory.create_job("open")
    await job.customer.put(f"/blocks/{job.provider.id}")

    response = await job.provider.post("/offers", json=build_offer_body(job.id))

    assert get_error(response) == (409, "request_not_open")


async def test_blocked_customer_cannot_send_a_direct_request(factory, customer, provider):
    await factory.create_request(customer)
    await provider.put(f"/blocks/{customer.id}")

    response = await customer.post(
        "/requests", json=build_request_body(mode="direct", targetProviderId=provider.id)
    )

    assert get_error(response) == (409, "provider_unavailable")
