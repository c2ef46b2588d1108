import pytest

from tests.support.factories import UNKNOWN_ID
from tests.support.responses import get_ids, get_invalid_fields


@pytest.mark.parametrize("role", ["customer", "provider"])
async def test_status_groups_separate_active_from_history(factory, customer, provider, role):
    active_job = await factory.create_job("done", customer, provider)
    closed_job = await factory.create_job("closed", customer, provider)
    user = getattr(active_job, role)

    assert get_ids(await user.get_items("/requests", statusGroup="active")) == [active_job.id]
    assert get_ids(await user.get_items("/requests", statusGroup="history")) == [closed_job.id]


async def test_list_omits_requests_of_other_customers(factory, customer):
    await factory.create_job()

    assert await customer.get_items("/requests") == []


async def test_pending_offer_is_not_a_job(factory):
    assert await (await factory.create_job("open")).provider.get_items("/requests") == []


async def test_summary_shows_provider_total_and_rating_state(factory):
    job = await factory.create_job("closed", price=150, inspectionFee=50)

    (item,) = await job.customer.get_items("/requests")

    assert (item["counterpartName"], item["totalPrice"], item["isRated"]) == ("Samer Odeh", 200, False)


async def test_summary_counts_only_pending_offers(factory):
    job = await factory.create_job("open")
    await factory.create_offer(job.provider, job.id, replacesOfferId=job.offer_id)

    assert (await job.customer.get_items("/requests"))[0]["offerCount"] == 1


@pytest.mark.parametrize("limit", [1, 2, 4])
async def test_pages_hold_each_request_once_newest_first(factory, customer, limit):
    requests = [await factory.create_request(customer) for _ in range(4)]

    assert get_ids(await customer.get_all_items("/requests", limit=limit)) == get_ids(reversed(requests))


async def test_requests_with_the_same_time_are_not_skipped(factory, customer, clock):
    start_time, requests = clock.time, []
    for _ in range(4):
        clock.time = start_time
        requests.append(await factory.create_request(customer))

    assert sorted(get_ids(await customer.get_all_items("/requests", limit=1))) == sorted(get_ids(requests))


async def test_new_request_does_not_shift_the_next_page(factory, customer):
    oldest_request = await factory.create_request(customer)
    await factory.create_request(customer)
    cursor = (await customer.get_json("/requests", limit=1))["nextCursor"]
    await factory.create_request(customer)

    assert get_ids(await customer.get_items("/requests", cursor=cursor)) == [oldest_request["id"]]


async def test_inbox_pages_merge_open_and_direct_requests(factory, customer, provider):
    direct = {"mode": "direct", "targetProviderId": provider.id}
    requests = [await factory.create_request(customer, **options) for options in [{}, direct, direct, {}, {}]]

    assert get_ids(await provider.get_all_items("/inbox", limit=2)) == get_ids(reversed(requests))


async def test_offer_pages_hold_each_offer_once(factory, customer):
    request = await factory.create_request(customer)
    offers = [await factory.create_offer(await factory.create_provider(), request["id"]) for _ in range(3)]

    items = await customer.get_all_items(f"/requests/{request['id']}/offers", limit=2)

    assert get_ids(items) == get_ids(reversed(offers))


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("limit", 0),
        ("limit", 51),
        ("cursor", "abc"),
        ("cursor", "\x00"),
        ("cursor", f"0001-01-01T00:00:00+14:00_{UNKNOWN_ID}"),
        ("statusGroup", "all"),
    ],
)
async def test_invalid_list_parameter_is_named(customer, parameter, value):
    assert get_invalid_fields(await customer.get("/requests", params={parameter: value})) == [parameter]
