import pytest

from tests.support.api_calls import get_pending_change_id
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import get_provider_row


async def close_late_job(factory, provider, minutes_after_acceptance):
    job = await factory.create_job("on_the_way", provider=provider, arrivalMinutes=45)
    factory.clock.advance(minutes=minutes_after_acceptance)
    await factory.advance_job(job, "closed")


async def get_summary_on_an_offer(factory, provider):
    job = await factory.create_job("open", provider=provider)
    (offer,) = await job.customer.get_items(f"{job.path}/offers")
    return offer["provider"]


async def test_provider_cannot_confirm(factory):
    job = await factory.create_job("done")

    assert get_error(await job.provider.post(f"{job.path}/confirm")) == (403, "forbidden")


async def test_unfinished_job_cannot_be_confirmed(factory):
    job = await factory.create_job("in_progress")

    assert get_error(await job.customer.post(f"{job.path}/confirm")) == (409, "action_not_allowed")


async def test_job_can_be_confirmed_weeks_later(factory, clock):
    job = await factory.create_job("done")
    clock.advance(days=60)

    assert (await job.customer.post_json(f"{job.path}/confirm"))["status"] == "closed"


@pytest.mark.parametrize(("status", "jobs_done"), [("done", 0), ("closed", 1)])
async def test_jobs_done_increases_at_closing(factory, database, status, jobs_done):
    job = await factory.create_job(status)

    assert (await get_provider_row(database, job.provider)).jobs_done == jobs_done


async def test_reopened_job_returns_to_in_progress_at_the_same_price(factory):
    job = await factory.create_job("done", price=150)

    await job.customer.post_json(f"{job.path}/reopen", reason="Still leaking")

    request = await job.provider.get_json(job.path)
    assert (request["status"], request["finalPrice"]) == ("in_progress", 150)
    assert request["reopenReason"] == "Still leaking"


async def test_reopened_job_takes_no_price_change(factory):
    job = await factory.create_job("done")
    await job.customer.post_json(f"{job.path}/reopen", reason="Still leaking")

    response = await job.provider.post(f"{job.path}/price-changes", json={"amount": 300, "reason": "Return"})

    assert get_error(response) == (409, "action_not_allowed")


async def test_reopened_job_counts_once(factory, database):
    job = await factory.create_job("done")
    await job.customer.post_json(f"{job.path}/reopen", reason="Still leaking")

    await factory.advance_job(job, "closed")

    assert (await get_provider_row(database, job.provider)).jobs_done == 1


async def test_reopening_requires_a_reason(factory):
    job = await factory.create_job("done")

    response = await job.customer.post(f"{job.path}/reopen", json={"reason": " "})

    assert get_invalid_fields(response) == ["reason"]


@pytest.mark.parametrize(
    ("status", "days", "status_code"), [("done", 6, 200), ("done", 7, 409), ("closed", 0, 409)]
)
async def test_job_reopens_only_within_7_days_of_done(factory, clock, status, days, status_code):
    job = await factory.create_job(status)
    clock.advance(days=days)

    response = await job.customer.post(f"{job.path}/reopen", json={"reason": "Still leaking"})

    assert response.status_code == status_code


@pytest.mark.parametrize(("minutes", "on_time_count"), [(59, 1), (61, 0)])
async def test_arrival_within_15_minutes_of_the_promise_is_on_time(factory, provider, minutes, on_time_count):
    await close_late_job(factory, provider, minutes)

    assert (await get_provider_row(factory.database, provider)).on_time_count == on_time_count


async def test_announced_delay_does_not_make_a_late_arrival_on_time(factory, database, clock):
    job = await factory.create_job("on_the_way", arrivalMinutes=45)
    await job.provider.post_json(f"{job.path}/delay", minutes=120, reason="previous_job")
    clock.advance(minutes=120)

    await factory.advance_job(job, "closed")

    assert (await get_provider_row(database, job.provider)).on_time_count == 0


async def test_approved_price_above_the_estimate_is_not_within_it(factory, database):
    job = await factory.create_job("price_set", price=350)
    change_id = await get_pending_change_id(job)
    await job.customer.post_json(f"/price-changes/{change_id}/approve")

    await factory.advance_job(job, "closed")

    assert (await get_provider_row(database, job.provider)).within_estimate_count == 0


async def test_reliability_record_is_absent_below_5_jobs(factory):
    provider = await factory.create_provider(jobs_done=4, within_estimate_count=4, on_time_count=4)

    summary = await get_summary_on_an_offer(factory, provider)

    assert (summary["withinEstimatePercent"], summary["onTimePercent"]) == (None, None)


async def test_reliability_record_is_a_rounded_share_of_closed_jobs(factory):
    provider = await factory.create_provider(jobs_done=5, within_estimate_count=5, on_time_count=4)
    await close_late_job(factory, provider, minutes_after_acceptance=90)

    summary = await get_summary_on_an_offer(factory, provider)

    assert (summary["withinEstimatePercent"], summary["onTimePercent"]) == (100, 67)
