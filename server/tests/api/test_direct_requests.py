from datetime import datetime, timedelta

import pytest

from mizan.models import Provider
from tests.support.factories import OTHER_AREA, build_offer_body, build_request_body
from tests.support.responses import get_error, get_ids
from tests.support.rows import get_notification_types, update_row


@pytest.fixture
async def request_id(factory, customer, provider):
    return (await factory.create_request(customer, mode="direct", targetProviderId=provider.id))["id"]


@pytest.fixture
def path(request_id):
    return f"/requests/{request_id}"


async def test_direct_request_reaches_its_target(provider, database, request_id):
    assert get_ids(await provider.get_items("/inbox")) == [request_id]
    assert await get_notification_types(database, provider) == ["direct_request_received"]


async def test_direct_request_does_not_reach_another_matching_provider(factory, path):
    competitor = await factory.create_provider()

    assert await competitor.get_items("/inbox") == []
    assert (await competitor.get(path)).status_code == 404


async def test_direct_request_reaches_a_provider_of_another_area(factory, customer):
    target = await factory.create_provider(areas=[OTHER_AREA])

    request = await factory.create_request(customer, mode="direct", targetProviderId=target.id)

    assert get_ids(await target.get_items("/inbox")) == [request["id"]]


@pytest.mark.parametrize(
    "options",
    [{"available": False}, {"fields": ["electric"]}, {"status": "pending"}, {"status": "suspended"}],
)
async def test_target_must_be_approved_available_and_in_the_field(factory, customer, options):
    target = await factory.create_provider(**options)

    response = await customer.post(
        "/requests", json=build_request_body(mode="direct", targetProviderId=target.id)
    )

    assert get_error(response) == (409, "provider_unavailable")


async def test_target_who_becomes_unavailable_can_still_offer(factory, provider, database, request_id):
    await update_row(database, Provider, provider.id, available=False)

    assert (await factory.create_offer(provider, request_id))["status"] == "pending"


async def test_repeated_decline_notifies_the_customer_once(customer, provider, database, path):
    await provider.post_json(f"{path}/decline")
    await provider.post_json(f"{path}/decline")

    assert await get_notification_types(database, customer) == ["direct_request_declined"]


async def test_declined_request_leaves_the_inbox(provider, path):
    await provider.post_json(f"{path}/decline")

    assert await provider.get_items("/inbox") == []


async def test_declined_request_takes_no_offer(provider, request_id, path):
    await provider.post_json(f"{path}/decline")

    response = await provider.post("/offers", json=build_offer_body(request_id))

    assert get_error(response) == (409, "request_not_open")


async def test_open_request_cannot_be_declined(factory, customer, provider):
    request = await factory.create_request(customer)

    assert get_error(await provider.post(f"/requests/{request['id']}/decline")) == (409, "action_not_allowed")


async def test_repeated_conversion_notifies_matching_providers_once(factory, customer, database, path):
    competitor = await factory.create_provider()

    await customer.post_json(f"{path}/convert")
    await customer.post_json(f"{path}/convert")

    assert await get_notification_types(database, competitor) == ["request_matched"]


async def test_conversion_restarts_the_72_hours(customer, clock, path):
    clock.advance(hours=30)

    request = await customer.post_json(f"{path}/convert")

    assert datetime.fromisoformat(request["expiresAt"]) == clock.time + timedelta(hours=72)


async def test_conversion_skips_the_provider_who_declined(customer, provider, path):
    await provider.post_json(f"{path}/decline")

    request = await customer.post_json(f"{path}/convert")

    assert (request["notifiedCount"], await provider.get_items("/inbox")) == (0, [])


async def test_conversion_keeps_the_targets_offer(factory, customer, provider, request_id, path):
    offer = await factory.create_offer(provider, request_id)
    await customer.post_json(f"{path}/convert")

    assert (await customer.post_json(f"/offers/{offer['id']}/accept"))["status"] == "accepted"


async def test_conversion_ends_access_of_an_unmatched_target_who_never_replied(factory, customer):
    target = await factory.create_provider(areas=[OTHER_AREA])
    request = await factory.create_request(customer, mode="direct", targetProviderId=target.id)

    await customer.post_json(f"/requests/{request['id']}/convert")

    assert (await target.get(f"/requests/{request['id']}")).status_code == 404


async def test_provider_cannot_convert(provider, path):
    assert get_error(await provider.post(f"{path}/convert")) == (403, "forbidden")


async def test_cancellation_notifies_the_target(customer, provider, database, path):
    await customer.post_json(f"{path}/cancel")

    assert (await get_notification_types(database, provider))[-1] == "request_cancelled"
