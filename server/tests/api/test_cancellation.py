import pytest

from mizan.models import Provider
from tests.support.api_calls import get_offer_statuses
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import update_row

WORKING_STATUSES = ["accepted", "on_the_way", "inspecting", "price_set", "in_progress"]
ACTORS = ["customer", "provider"]


async def cancel_job(job, actor="customer"):
    return await getattr(job, actor).post(f"{job.path}/cancel", json={"reason": "Plans changed"})


async def test_cancelling_an_open_request_declines_its_offers(factory):
    job = await factory.create_job("open")

    await job.customer.post_json(f"{job.path}/cancel")

    assert await get_offer_statuses(job.customer, job.id) == {job.offer_id: "declined"}


async def test_bidder_cannot_cancel_an_open_request(factory):
    job = await factory.create_job("open")

    assert get_error(await cancel_job(job, "provider")) == (403, "forbidden")


@pytest.mark.parametrize("actor", ACTORS)
@pytest.mark.parametrize("status", WORKING_STATUSES)
async def test_either_party_cancels_until_done(factory, status, actor):
    request = (await cancel_job(await factory.create_job(status), actor)).json()

    assert (request["status"], request["cancelledBy"]) == ("cancelled", actor)


@pytest.mark.parametrize("actor", ACTORS)
@pytest.mark.parametrize("status", ["done", "closed"])
async def test_finished_job_cannot_be_cancelled(factory, status, actor):
    assert get_error(await cancel_job(await factory.create_job(status), actor)) == (409, "action_not_allowed")


@pytest.mark.parametrize("body", [None, {"reason": "  "}])
async def test_cancelling_a_job_requires_a_reason(factory, body):
    job = await factory.create_job()

    assert get_invalid_fields(await job.customer.post(f"{job.path}/cancel", json=body)) == ["reason"]


@pytest.mark.parametrize(
    ("status", "actor", "is_owed"),
    [
        ("on_the_way", "customer", False),
        ("inspecting", "customer", True),
        ("in_progress", "customer", True),
        ("inspecting", "provider", False),
    ],
)
async def test_fee_is_owed_when_the_customer_cancels_after_inspection(factory, status, actor, is_owed):
    response = await cancel_job(await factory.create_job(status), actor)

    assert response.json()["isInspectionFeeOwed"] is is_owed


async def test_no_fee_is_owed_to_a_suspended_provider(factory, database):
    job = await factory.create_job("inspecting")
    await update_row(database, Provider, job.provider.id, status="suspended")

    assert (await cancel_job(job)).json()["isInspectionFeeOwed"] is False


async def test_cancellation_ends_the_pending_price(factory):
    request = (await cancel_job(await factory.create_job("price_set", price=350))).json()

    assert (request["pendingPrice"], request["allowedActions"]) == (None, ["repost"])


async def test_second_cancellation_keeps_the_first_one(factory):
    job = await factory.create_job()
    await cancel_job(job, "provider")

    assert (await cancel_job(job, "customer")).json()["cancelledBy"] == "provider"


async def test_cancelled_job_does_not_advance(factory):
    job = await factory.create_job()
    await cancel_job(job)

    response = await job.provider.post(f"{job.path}/stage", json={"status": "on_the_way"})

    assert get_error(response) == (409, "invalid_stage")
