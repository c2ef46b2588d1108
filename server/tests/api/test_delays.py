from datetime import datetime, timedelta

import pytest

from tests.support.responses import get_error, get_invalid_fields


async def get_arrival_time(job):
    return datetime.fromisoformat((await job.customer.get_json(job.path))["expectedArrivalAt"])


async def test_delay_postpones_the_arrival_time(factory):
    job = await factory.create_job("on_the_way")
    arrival_time = await get_arrival_time(job)

    await job.provider.post_json(f"{job.path}/delay", minutes=30, reason="checkpoint")

    assert await get_arrival_time(job) == arrival_time + timedelta(minutes=30)


async def test_customer_sees_the_delay_reason(factory):
    job = await factory.create_job("on_the_way")

    await job.provider.post_json(f"{job.path}/delay", minutes=30, reason="road_closed")

    assert (await job.customer.get_json(job.path))["delayReason"] == "road_closed"


async def test_delay_of_an_overdue_provider_counts_from_now(factory, clock):
    job = await factory.create_job("on_the_way")
    clock.advance(hours=3)

    await job.provider.post_json(f"{job.path}/delay", minutes=30, reason="traffic")

    assert await get_arrival_time(job) > clock.time + timedelta(minutes=29)


async def test_delay_cannot_be_announced_after_arrival(factory):
    job = await factory.create_job("inspecting")

    response = await job.provider.post(f"{job.path}/delay", json={"minutes": 30, "reason": "traffic"})

    assert get_error(response) == (409, "action_not_allowed")


async def test_edited_delay_replaces_the_one_whose_response_was_lost(factory):
    job = await factory.create_job("on_the_way")
    arrival_time = await get_arrival_time(job)
    body = {"reason": "checkpoint", "previousArrivalAt": arrival_time.isoformat()}
    await job.provider.post_json(f"{job.path}/delay", minutes=60, **body)

    await job.provider.post_json(f"{job.path}/delay", minutes=15, **body)

    assert await get_arrival_time(job) == arrival_time + timedelta(minutes=15)


async def test_second_delay_adds_to_the_first_without_a_previous_arrival_time(factory):
    job = await factory.create_job("on_the_way")
    arrival_time = await get_arrival_time(job)
    await job.provider.post_json(f"{job.path}/delay", minutes=60, reason="checkpoint")

    await job.provider.post_json(f"{job.path}/delay", minutes=15, reason="traffic")

    assert await get_arrival_time(job) == arrival_time + timedelta(minutes=75)


@pytest.mark.parametrize("offset_minutes", [-1, 1])
async def test_previous_arrival_time_before_the_promise_or_after_the_current_one_is_rejected(
    factory, offset_minutes
):
    job = await factory.create_job("on_the_way")
    previous_time = await get_arrival_time(job) + timedelta(minutes=offset_minutes)
    body = {"minutes": 30, "reason": "traffic", "previousArrivalAt": previous_time.isoformat()}

    response = await job.provider.post(f"{job.path}/delay", json=body)

    assert get_invalid_fields(response) == ["previousArrivalAt"]
