import pytest


async def set_price(job, price, reason="Corroded pipe"):
    return await job.provider.post(
        f"{job.path}/stage", json={"status": "price_set", "price": price, "reason": reason}
    )


async def get_pending_change_id(job):
    return (await job.customer.get_json(job.path))["pendingPriceChangeId"]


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

    assert response.status_code == 422
    assert "reason" in response.json()["fieldErrors"]


async def test_pending_price_blocks_in_progress(factory):
    job = await factory.create_job("price_set", price=350)

    response = await job.provider.post(f"{job.path}/stage", json={"status": "in_progress"})

    assert (response.status_code, response.json()["code"]) == (409, "price_approval_required")


async def test_approval_sets_final_price_and_total(factory):
    job = await factory.create_job("price_set", price=350, inspectionFee=50)

    request = await job.customer.post_json(f"/price-changes/{await get_pending_change_id(job)}/approve")

    assert (request["finalPrice"], request["totalPrice"], request["pendingPrice"]) == (350, 400, None)


async def test_superseded_price_cannot_be_approved(factory):
    job = await factory.create_job("price_set", price=350)
    superseded_id = await get_pending_change_id(job)
    await job.provider.post_json(f"{job.path}/price-changes", amount=300, reason="Cheaper part")

    response = await job.customer.post(f"/price-changes/{superseded_id}/approve")

    assert (response.status_code, response.json()["code"]) == (409, "price_change_not_pending")
