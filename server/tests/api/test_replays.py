"""A write that is sent again, after a lost response or by a double tap, has one effect."""

import asyncio
from uuid import UUID, uuid4

import pytest

from mizan.models import Event, Notification, Offer, PriceChange, ServiceRequest, User
from tests.support.factories import build_offer_body, build_request_body
from tests.support.responses import get_error, get_status_codes
from tests.support.rows import count_rows, get_notification_types, get_provider_row, update_row

SEND_COUNT = 20


async def send_concurrently(user, path, body=None):
    return get_status_codes(await asyncio.gather(*(user.post(path, json=body) for _ in range(SEND_COUNT))))


@pytest.fixture
def row_id():
    return str(uuid4())


async def test_identical_requests_store_one_row_and_notification(customer, provider, database, row_id):
    status_codes = await send_concurrently(customer, "/requests", build_request_body(id=row_id))

    assert set(status_codes) == {200}
    assert [await count_rows(database, model) for model in (ServiceRequest, Event, Notification)] == [1, 1, 1]


async def test_identical_offers_store_one_row_and_notification(factory, customer, provider, database, row_id):
    request = await factory.create_request(customer)

    status_codes = await send_concurrently(provider, "/offers", build_offer_body(request["id"], id=row_id))

    assert (set(status_codes), await count_rows(database, Offer)) == ({200}, 1)
    assert await get_notification_types(database, customer) == ["offer_received"]


async def test_identical_revisions_replace_the_offer_once(factory, database, row_id):
    job = await factory.create_job("open")
    body = build_offer_body(job.id, id=row_id, replacesOfferId=job.offer_id)

    status_codes = await send_concurrently(job.provider, "/offers", body)

    assert (set(status_codes), await count_rows(database, Offer)) == ({200}, 2)


async def test_identical_price_changes_store_one_row(factory, database, row_id):
    job = await factory.create_job("in_progress")
    body = {"id": row_id, "amount": 300, "reason": "Parts"}

    status_codes = await send_concurrently(job.provider, f"{job.path}/price-changes", body)

    assert (set(status_codes), await count_rows(database, PriceChange, PriceChange.amount == 300)) == (
        {200},
        1,
    )


@pytest.mark.parametrize(
    ("status", "actor", "path", "body"),
    [
        ("open", "customer", "/offers/{job.offer_id}/accept", None),
        ("open", "customer", "/offers/{job.offer_id}/decline", None),
        ("open", "provider", "/offers/{job.offer_id}/withdraw", None),
        ("accepted", "provider", "{job.path}/stage", {"status": "on_the_way"}),
        (
            "accepted",
            "provider",
            "{job.path}/delay",
            {"id": str(UUID(int=1)), "minutes": 20, "reason": "other"},
        ),
        ("accepted", "customer", "{job.path}/cancel", {"reason": "Fixed"}),
        ("inspecting", "provider", "{job.path}/stage", {"status": "price_set", "price": 150}),
        ("done", "customer", "{job.path}/reopen", {"reason": "Still leaking"}),
        ("done", "customer", "{job.path}/confirm", None),
    ],
)
async def test_repeated_action_succeeds_with_one_notification(factory, database, status, actor, path, body):
    job = await factory.create_job(status)
    notification_count = await count_rows(database, Notification)

    status_codes = await send_concurrently(getattr(job, actor), path.format(job=job), body)

    assert (set(status_codes), await count_rows(database, Notification)) == ({200}, notification_count + 1)


async def test_repeated_confirmation_counts_one_job(factory, database):
    job = await factory.create_job("done")

    await send_concurrently(job.customer, f"{job.path}/confirm")

    assert (await get_provider_row(database, job.provider)).jobs_done == 1


async def test_repeated_review_counts_one_rating(factory, database):
    job = await factory.create_job("closed")

    status_codes = await send_concurrently(job.customer, "/reviews", {"requestId": job.id, "stars": 5})

    assert status_codes == [200] + [409] * (SEND_COUNT - 1)
    assert (await get_provider_row(database, job.provider)).rating_count == 1


async def test_request_replay_succeeds_after_its_preferred_time(factory, customer, clock, row_id):
    options = {"id": row_id, "preferredAt": "2027-01-10T13:00:00Z"}
    request = await factory.create_request(customer, **options)
    clock.advance(hours=2)

    assert await factory.create_request(customer, **options) == request


async def test_request_replay_succeeds_at_the_open_request_limit(factory, customer):
    requests = [await factory.create_request(customer) for _ in range(10)]

    assert await factory.create_request(customer, id=requests[-1]["id"]) == requests[-1]


async def test_request_replay_succeeds_after_suspension(factory, customer, database, clock, row_id):
    await factory.create_request(customer, id=row_id)
    await update_row(database, User, customer.id, suspended_at=clock.get_time())

    assert (await factory.create_request(customer, id=row_id))["id"] == row_id


async def test_offer_replay_after_acceptance_returns_the_stored_offer(factory):
    job = await factory.create_job("accepted")

    assert (await factory.create_offer(job.provider, job.id, id=job.offer_id))["status"] == "accepted"


async def test_request_id_of_another_customer_is_a_conflict(factory, customer):
    job = await factory.create_job("open")

    response = await customer.post("/requests", json=build_request_body(id=job.id))

    assert get_error(response) == (409, "id_conflict")


async def test_offer_id_of_another_provider_is_a_conflict(factory, provider):
    job = await factory.create_job("open")

    response = await provider.post("/offers", json=build_offer_body(job.id, id=job.offer_id))

    assert get_error(response) == (409, "id_conflict")
