"""Concurrent writes. Each call has its own PostgreSQL connection, from the write pool."""

import asyncio
from uuid import UUID

import pytest

from mizan.models import ServiceRequest
from mizan.models.enums import RequestStatus
from mizan.services.cancellation import end_open_request
from mizan.services.locks import lock_request
from tests.support.api_calls import get_offer_statuses, get_pending_change_id
from tests.support.factories import ADDRESS, build_offer_body, build_request_body
from tests.support.races import race_on_request, race_on_user, run_race
from tests.support.responses import get_error, get_status_codes
from tests.support.rows import count_rows, get_provider_row


def accept_offer(job, offer_id=None):
    return job.customer.post(f"/offers/{offer_id or job.offer_id}/accept")


@pytest.fixture
async def job(factory):
    return await factory.create_job("open")


async def test_two_acceptances_give_one_provider_the_address(factory, database, job, provider):
    other_offer = await factory.create_offer(provider, job.id)

    responses = await race_on_request(database, job, accept_offer(job), accept_offer(job, other_offer["id"]))

    assert get_status_codes(responses) == [200, 409]
    assert [ADDRESS in (await user.get(job.path)).text for user in (job.provider, provider)] == [True, False]


async def test_acceptance_behind_a_withdrawal_creates_no_job(database, job):
    withdrawal = job.provider.post(f"/offers/{job.offer_id}/withdraw")

    _, response = await race_on_request(database, job, withdrawal, accept_offer(job))

    assert get_error(response) == (409, "offer_not_pending")


async def test_withdrawal_behind_an_acceptance_keeps_the_job(database, job):
    withdrawal = job.provider.post(f"/offers/{job.offer_id}/withdraw")

    _, response = await race_on_request(database, job, accept_offer(job), withdrawal)

    assert get_error(response) == (409, "offer_not_pending")


async def test_acceptance_behind_a_revision_creates_no_job(database, job):
    revision = job.provider.post("/offers", json=build_offer_body(job.id, replacesOfferId=job.offer_id))

    _, response = await race_on_request(database, job, revision, accept_offer(job))

    assert get_error(response) == (409, "offer_not_pending")


async def test_acceptance_behind_a_cancellation_creates_no_job(database, job):
    _, response = await race_on_request(
        database, job, job.customer.post(f"{job.path}/cancel"), accept_offer(job)
    )

    assert get_error(response) == (409, "offer_not_pending")


async def test_cancellation_behind_an_acceptance_needs_a_reason(database, job):
    _, response = await race_on_request(
        database, job, accept_offer(job), job.customer.post(f"{job.path}/cancel")
    )

    assert get_error(response) == (422, "validation_failed")


async def test_acceptance_behind_expiry_creates_no_job(database, clock, job):
    async def expire_request(session):
        request = await lock_request(session, UUID(job.id))
        await end_open_request(session, request, RequestStatus.EXPIRED, clock.get_time())

    (response,) = await run_race(database, expire_request, accept_offer(job))

    assert get_error(response) == (409, "offer_not_pending")


async def test_offer_behind_an_acceptance_is_not_left_pending(database, job, provider):
    late_offer = provider.post("/offers", json=build_offer_body(job.id))

    await race_on_request(database, job, accept_offer(job), late_offer)

    assert await get_offer_statuses(job.customer, job.id) == {job.offer_id: "accepted"}


async def test_two_offers_of_one_provider_leave_one_pending(database, job, provider):
    calls = [provider.post("/offers", json=build_offer_body(job.id)) for _ in range(2)]

    assert get_status_codes(await race_on_request(database, job, *calls)) == [200, 409]


async def test_approval_behind_a_new_proposal_approves_nothing(factory, database):
    job = await factory.create_job("price_set", price=350)
    change_id = await get_pending_change_id(job)
    proposal = job.provider.post(f"{job.path}/price-changes", json={"amount": 900, "reason": "Parts"})

    await race_on_request(database, job, proposal, job.customer.post(f"/price-changes/{change_id}/approve"))

    request = await job.customer.get_json(job.path)
    assert (request["finalPrice"], request["pendingPrice"]) == (None, 900)


async def test_two_review_edits_leave_a_matching_sum(factory, database):
    job = await factory.create_job("closed")
    review = await job.customer.post_json("/reviews", requestId=job.id, stars=5)
    edits = [job.customer.patch(f"/reviews/{review['id']}", json={"stars": stars}) for stars in (1, 3)]

    await race_on_request(database, job, *edits)

    assert (await get_provider_row(database, job.provider)).rating_sum == 3


async def test_concurrent_confirmations_of_different_jobs_are_all_counted(factory, database, provider):
    jobs = [await factory.create_job("done", provider=provider) for _ in range(4)]

    await asyncio.gather(*(job.customer.post_json(f"{job.path}/confirm") for job in jobs))

    assert (await get_provider_row(database, provider)).jobs_done == 4


async def test_concurrent_requests_respect_the_open_request_limit(customer, database):
    await asyncio.gather(*(customer.post("/requests", json=build_request_body()) for _ in range(15)))

    assert await count_rows(database, ServiceRequest) == 10


async def test_request_behind_a_role_change_is_refused(customer, database):
    _, response = await race_on_user(
        database,
        customer,
        customer.patch("/me", json={"role": "provider"}),
        customer.post("/requests", json=build_request_body()),
    )

    assert get_error(response) == (403, "forbidden")
