from uuid import UUID

import pytest

from mizan.models import Block, Provider
from tests.support.factories import AREA, OTHER_AREA
from tests.support.responses import get_error, get_ids
from tests.support.rows import get_notification_types, update_row

UNMATCHED_PROVIDERS = pytest.mark.parametrize(
    "options",
    [
        {"areas": [OTHER_AREA]},
        {"fields": ["electric"]},
        {"available": False},
        {"status": "pending"},
        {"status": "rejected"},
        {"status": "suspended"},
    ],
    ids=str,
)


async def test_open_request_reaches_a_provider_of_its_field_and_area(factory, customer):
    provider = await factory.create_provider(fields=["electric", "plumbing"], areas=[OTHER_AREA, AREA])

    request = await factory.create_request(customer)

    assert get_ids(await provider.get_items("/inbox")) == [request["id"]]


@UNMATCHED_PROVIDERS
async def test_open_request_does_not_reach_an_unmatched_provider(factory, customer, database, options):
    provider = await factory.create_provider(**options)

    request = await factory.create_request(customer)

    assert await provider.get_items("/inbox") == []
    assert await get_notification_types(database, provider) == []
    assert (await provider.get(f"/requests/{request['id']}")).status_code == 404


@pytest.mark.parametrize("provider_count", [0, 3])
async def test_customer_sees_how_many_providers_were_notified(factory, customer, provider_count):
    for _ in range(provider_count):
        await factory.create_provider()

    assert (await factory.create_request(customer))["notifiedCount"] == provider_count


async def test_provider_who_becomes_available_sees_earlier_requests(factory, customer, database):
    provider = await factory.create_provider(available=False)
    request = await factory.create_request(customer)

    await update_row(database, Provider, provider.id, available=True)

    assert get_ids(await provider.get_items("/inbox")) == [request["id"]]


@pytest.mark.parametrize("is_customer_blocker", [True, False])
async def test_block_in_either_direction_ends_routing(
    factory, customer, provider, clock, is_customer_blocker
):
    blocker, blocked = (customer, provider) if is_customer_blocker else (provider, customer)
    async with factory.database.begin_transaction() as session:
        session.add(Block(blocker_id=UUID(blocker.id), blocked_id=UUID(blocked.id), created_at=clock.time))

    await factory.create_request(customer)

    assert await provider.get_items("/inbox") == []


async def test_accepted_request_leaves_the_inbox(factory, provider):
    await factory.create_job("accepted")

    assert await provider.get_items("/inbox") == []


async def test_request_past_its_expiry_time_leaves_the_inbox(factory, customer, provider, clock):
    await factory.create_request(customer)

    clock.advance(hours=72)

    assert await provider.get_items("/inbox") == []


async def test_inbox_item_shows_the_status_of_the_own_offer(factory, provider):
    job = await factory.create_job("open")

    (bidder_item,), (other_item,) = await job.provider.get_items("/inbox"), await provider.get_items("/inbox")

    assert (bidder_item["offerStatus"], other_item["offerStatus"]) == ("pending", None)


async def test_hidden_request_leaves_only_that_providers_inbox(factory, customer, provider):
    competitor = await factory.create_provider()
    request = await factory.create_request(customer)

    await provider.put(f"/inbox/hidden/{request['id']}")

    assert await provider.get_items("/inbox") == []
    assert get_ids(await competitor.get_items("/inbox")) == [request["id"]]


async def test_unhidden_request_returns_to_the_inbox(factory, customer, provider):
    request = await factory.create_request(customer)
    await provider.put(f"/inbox/hidden/{request['id']}")

    await provider.delete(f"/inbox/hidden/{request['id']}")

    assert get_ids(await provider.get_items("/inbox")) == [request["id"]]


async def test_request_with_an_own_pending_offer_cannot_be_hidden(factory):
    job = await factory.create_job("open")

    assert get_error(await job.provider.put(f"/inbox/hidden/{job.id}")) == (409, "action_not_allowed")
