from datetime import datetime, timedelta

import pytest

from mizan.models import Offer
from tests.support.api_calls import get_offer_statuses
from tests.support.factories import build_offer_body
from tests.support.responses import get_error, get_ids, get_invalid_fields
from tests.support.rows import count_rows


@pytest.fixture
async def request_id(factory, customer):
    return (await factory.create_request(customer))["id"]


@pytest.fixture
async def job(factory):
    return await factory.create_job("open")


async def test_highest_total_is_the_fee_plus_the_maximum_estimate(factory, provider, request_id):
    offer = await factory.create_offer(provider, request_id, inspectionFee=0.1, estMin=0, estMax=0.2)

    assert offer["maxTotal"] == 0.3


@pytest.mark.parametrize(
    "terms",
    [
        {"inspectionFee": 0, "estMin": 0, "estMax": 0, "arrivalMinutes": 15},
        {"inspectionFee": 500, "estMin": 50_000, "estMax": 50_000, "arrivalMinutes": 2880},
    ],
)
async def test_terms_at_their_limits_are_stored(factory, provider, request_id, terms):
    assert terms.items() <= (await factory.create_offer(provider, request_id, **terms)).items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("inspectionFee", -5),
        ("inspectionFee", 500.01),
        ("inspectionFee", "50"),
        ("inspectionFee", True),
        ("inspectionFee", None),
        ("estMin", 1.234),
        ("estMax", 99),
        ("estMax", 50_000.01),
        ("arrivalMinutes", 14),
        ("arrivalMinutes", 2881),
        ("arrivalMinutes", 30.5),
        ("note", "x" * 501),
    ],
)
async def test_invalid_offer_names_its_field_and_is_not_stored(provider, database, request_id, field, value):
    response = await provider.post("/offers", json=build_offer_body(request_id, **{field: value}))

    assert get_invalid_fields(response) == [field]
    assert await count_rows(database, Offer) == 0


async def test_provider_outside_the_routing_cannot_offer(factory, request_id):
    electrician = await factory.create_provider(fields=["electric"])

    assert (await electrician.post("/offers", json=build_offer_body(request_id))).status_code == 404


async def test_second_pending_offer_is_refused(job):
    response = await job.provider.post("/offers", json=build_offer_body(job.id))

    assert get_error(response) == (409, "offer_already_pending")


async def test_revision_withdraws_the_old_offer(factory, job):
    revision = await factory.create_offer(job.provider, job.id, estMax=180, replacesOfferId=job.offer_id)

    statuses = await get_offer_statuses(job.customer, job.id)
    assert statuses == {job.offer_id: "withdrawn", revision["id"]: "pending"}


async def test_replaced_terms_cannot_be_accepted(factory, job):
    await factory.create_offer(job.provider, job.id, estMax=400, replacesOfferId=job.offer_id)

    assert get_error(await job.customer.post(f"/offers/{job.offer_id}/accept")) == (409, "offer_not_pending")


async def test_competitors_offer_cannot_be_replaced(job, provider):
    response = await provider.post("/offers", json=build_offer_body(job.id, replacesOfferId=job.offer_id))

    assert get_error(response) == (409, "offer_not_pending")


async def test_sent_offers_omit_replaced_ones(factory, job):
    revision = await factory.create_offer(job.provider, job.id, replacesOfferId=job.offer_id)

    assert get_ids(await job.provider.get_items("/offers")) == [revision["id"]]


async def test_withdrawn_offer_cannot_be_accepted(job):
    await job.provider.post_json(f"/offers/{job.offer_id}/withdraw")

    assert get_error(await job.customer.post(f"/offers/{job.offer_id}/accept")) == (409, "offer_not_pending")


async def test_provider_can_offer_again_after_withdrawing(factory, job):
    await job.provider.post_json(f"/offers/{job.offer_id}/withdraw")

    assert (await factory.create_offer(job.provider, job.id))["status"] == "pending"


async def test_accepted_offer_cannot_be_withdrawn(factory, job):
    await factory.advance_job(job, "accepted")

    response = await job.provider.post(f"/offers/{job.offer_id}/withdraw")

    assert get_error(response) == (409, "offer_not_pending")


async def test_declining_one_offer_keeps_the_others_pending(factory, job, provider):
    other_offer = await factory.create_offer(provider, job.id)

    await job.customer.post_json(f"/offers/{job.offer_id}/decline")

    statuses = await get_offer_statuses(job.customer, job.id)
    assert statuses == {job.offer_id: "declined", other_offer["id"]: "pending"}


async def test_acceptance_declines_the_other_offers(factory, job, provider):
    other_offer = await factory.create_offer(provider, job.id)

    await factory.advance_job(job, "accepted")

    statuses = await get_offer_statuses(job.customer, job.id)
    assert statuses == {job.offer_id: "accepted", other_offer["id"]: "declined"}


async def test_accepted_request_takes_no_further_offer(factory, job, provider):
    await factory.create_offer(provider, job.id)
    await factory.advance_job(job, "accepted")

    response = await provider.post("/offers", json=build_offer_body(job.id))

    assert get_error(response) == (409, "request_not_open")


async def test_provider_cannot_accept_their_own_offer(job):
    assert get_error(await job.provider.post(f"/offers/{job.offer_id}/accept")) == (403, "forbidden")


async def test_acceptance_checks_the_expiry_time_itself(job, clock):
    clock.advance(hours=72)

    assert get_error(await job.customer.post(f"/offers/{job.offer_id}/accept")) == (409, "request_not_open")


async def test_arrival_time_counts_from_acceptance(job, clock):
    clock.advance(hours=3)

    request = await job.customer.post_json(f"/offers/{job.offer_id}/accept")

    accepted_at = datetime.fromisoformat(request["timeline"][-1]["occurredAt"])
    arrival_time = datetime.fromisoformat(request["expectedArrivalAt"]) - accepted_at
    assert round(arrival_time / timedelta(minutes=1)) == 45


async def test_later_preferred_time_becomes_the_arrival_time(factory, customer, provider):
    request = await factory.create_request(customer, preferredAt="2027-01-12T08:00:00Z")
    offer = await factory.create_offer(provider, request["id"])

    accepted_request = await customer.post_json(f"/offers/{offer['id']}/accept")

    assert accepted_request["expectedArrivalAt"] == "2027-01-12T08:00:00Z"
