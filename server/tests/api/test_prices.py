import pytest

from tests.support.api_calls import get_pending_change_id
from tests.support.responses import get_error, get_invalid_fields


async def set_price(job, price, reason="Corroded pipe"):
    return await job.provider.post(
        f"{job.path}/stage", json={"status": "price_set", "price": price, "reason": reason}
    )


async def propose_price(job, amount):
    request = await job.provider.post_json(f"{job.path}/price-changes", amount=amount, reason="Second leak")
    return f"/price-changes/{request['pendingPriceChangeId']}"


@pytest.mark.parametrize("price", [100, 150.5, 200])
async def test_price_within_estimate_becomes_final_price(factory, price):
    job = await factory.create_job("inspecting", estMin=100, estMax=200)

    response = await set_price(job, price, reason=None)

    assert response.json()["finalPrice"] == price


@pytest.mark.parametrize("price", [99.99, 350])
async def test_price_outside_estimate_is_held_as_pending(factory, price):
    job = await factory.create_job("inspecting", estMin=100, estMax=200)

    request = (await set_price(job, price)).json()

    assert (request["finalPrice"], request["pendingPrice"]) == (None, price)


async def test_price_outside_estimate_requires_reason(factory):
    job = await factory.create_job("inspecting", estMin=100, estMax=200)

    response = await set_price(job, 350, reason=None)

    assert get_invalid_fields(response) == ["reason"]


async def test_pending_price_blocks_in_progress(factory):
    job = await factory.create_job("price_set", price=350)

    response = await job.provider.post(f"{job.path}/stage", json={"status": "in_progress"})

    assert get_error(response) == (409, "price_approval_required")


async def test_approval_sets_final_price_and_total(factory):
    job = await factory.create_job("price_set", price=350, inspectionFee=50)

    request = await job.customer.post_json(f"/price-changes/{await get_pending_change_id(job)}/approve")

    assert (request["finalPrice"], request["totalPrice"], request["pendingPrice"]) == (350, 400, None)


async def test_superseded_price_cannot_be_approved(factory):
    job = await factory.create_job("price_set", price=350)
    superseded_id = await get_pending_change_id(job)
    await job.provider.post_json(f"{job.path}/price-changes", amount=300, reason="Cheaper part")

    response = await job.customer.post(f"/price-changes/{superseded_id}/approve")

    assert get_error(response) == (409, "price_change_not_pending")


async def test_later_price_needs_approval_even_within_the_estimate(factory):
    job = await factory.create_job("in_progress", price=150)

    await propose_price(job, 160)

    request = await job.customer.get_json(job.path)
    assert (request["finalPrice"], request["pendingPrice"]) == (150, 160)


async def test_pending_price_blocks_done(factory):
    job = await factory.create_job("in_progress")
    await propose_price(job, 300)

    response = await job.provider.post(f"{job.path}/stage", json={"status": "done"})

    assert get_error(response) == (409, "price_approval_required")


async def test_rejection_keeps_the_earlier_final_price(factory):
    job = await factory.create_job("in_progress", price=150)

    request = await job.customer.post_json(f"{await propose_price(job, 300)}/reject")

    assert (request["finalPrice"], request["pendingPrice"]) == (150, None)


async def test_rejected_first_price_still_blocks_in_progress(factory):
    job = await factory.create_job("price_set", price=350)
    await job.customer.post_json(f"/price-changes/{await get_pending_change_id(job)}/reject")

    response = await job.provider.post(f"{job.path}/stage", json={"status": "in_progress"})

    assert get_error(response) == (409, "price_approval_required")


async def test_work_starts_after_a_second_proposal_is_approved(factory):
    job = await factory.create_job("price_set", price=350)
    await job.customer.post_json(f"/price-changes/{await get_pending_change_id(job)}/reject")
    await job.customer.post_json(f"{await propose_price(job, 280)}/approve")

    request = await job.provider.post_json(f"{job.path}/stage", status="in_progress")

    assert (request["status"], request["finalPrice"]) == ("in_progress", 280)


async def test_repeated_approval_does_not_restore_an_older_price(factory):
    job = await factory.create_job("in_progress")
    first_change_path = await propose_price(job, 300)
    await job.customer.post_json(f"{first_change_path}/approve")
    await job.customer.post_json(f"{await propose_price(job, 250)}/approve")

    assert (await job.customer.post_json(f"{first_change_path}/approve"))["finalPrice"] == 250


async def test_rejected_price_cannot_be_approved(factory):
    job = await factory.create_job("in_progress")
    change_path = await propose_price(job, 300)
    await job.customer.post_json(f"{change_path}/reject")

    assert get_error(await job.customer.post(f"{change_path}/approve")) == (409, "price_change_not_pending")


async def test_provider_cannot_approve_a_price(factory):
    job = await factory.create_job("in_progress")

    response = await job.provider.post(f"{await propose_price(job, 300)}/approve")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("status", ["inspecting", "done", "closed"])
async def test_price_changes_only_between_price_set_and_done(factory, status):
    job = await factory.create_job(status)

    response = await job.provider.post(f"{job.path}/price-changes", json={"amount": 300, "reason": "Parts"})

    assert get_error(response) == (409, "action_not_allowed")


async def test_price_history_has_each_price_with_its_total(factory):
    job = await factory.create_job("in_progress", price=150, inspectionFee=50)

    request = await job.customer.post_json(f"{await propose_price(job, 220.5)}/approve")

    history = [(change["totalPrice"], change["status"]) for change in request["priceChanges"]]
    assert history == [(200, "approved"), (270.5, "approved")]
