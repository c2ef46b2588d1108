from mizan.models import ServiceRequest
from mizan.services import deadlines
from mizan.tasks.timers import run_timers
from tests.support.api_calls import get_offer_statuses
from tests.support.rows import count_rows, get_notification_types


async def count_notifications(database, user, notification_type):
    return (await get_notification_types(database, user)).count(notification_type)


async def test_request_stays_open_before_72_hours(factory, advance_time):
    job = await factory.create_job("open")

    await advance_time(hours=71, minutes=59)

    assert (await job.customer.get_json(job.path))["status"] == "open"


async def test_request_expires_at_72_hours(factory, advance_time):
    job = await factory.create_job("open")

    await advance_time(hours=72)

    assert (await job.customer.get_json(job.path))["status"] == "expired"


async def test_expiry_declines_the_pending_offer(factory, advance_time):
    job = await factory.create_job("open")

    await advance_time(hours=72)

    assert await get_offer_statuses(job.customer, job.id) == {job.offer_id: "declined"}


async def test_expiry_notifies_customer_and_bidder_once(factory, database, advance_time):
    job = await factory.create_job("open")

    await advance_time(hours=72)
    await advance_time(hours=1)

    assert await count_notifications(database, job.customer, "request_expired") == 1
    assert await count_notifications(database, job.provider, "request_expired") == 1


async def test_accepted_job_does_not_expire(factory, advance_time):
    job = await factory.create_job()

    await advance_time(hours=73)

    assert (await job.customer.get_json(job.path))["status"] == "accepted"


async def test_one_run_clears_a_backlog_of_several_batches(app, factory, customer, clock, monkeypatch):
    monkeypatch.setattr(deadlines, "CLAIM_EXPIRED_REQUESTS", deadlines.CLAIM_EXPIRED_REQUESTS.limit(2))
    for _ in range(5):
        await factory.create_request(customer)
    clock.advance(hours=72)

    await run_timers(app.state.context)

    assert await count_rows(factory.database, ServiceRequest, ServiceRequest.status == "expired") == 5


async def test_second_claimer_skips_rows_that_the_first_has_locked(factory, database, clock):
    await factory.create_job("done")
    clock.advance(hours=24)

    async with database.begin_transaction() as first, database.begin_transaction() as second:
        counts = [
            await deadlines.send_due_reminders(session, clock.get_time()) for session in (first, second)
        ]

    assert counts == [1, 0]


async def test_unanswered_direct_request_notifies_once_at_24_hours(factory, customer, provider, advance_time):
    await factory.create_request(customer, mode="direct", targetProviderId=provider.id)
    counts = []

    for hours in (23, 1, 24):
        await advance_time(hours=hours)
        counts.append(await count_notifications(factory.database, customer, "direct_request_unanswered"))

    assert counts == [0, 1, 1]


async def test_providers_message_counts_as_an_answer(factory, database, customer, provider, advance_time):
    request = await factory.create_request(customer, mode="direct", targetProviderId=provider.id)
    await provider.post_json(f"/requests/{request['id']}/messages", text="Which floor?")

    await advance_time(hours=24)

    assert await count_notifications(database, customer, "direct_request_unanswered") == 0


async def test_reminders_are_sent_at_24_and_72_hours(factory, database, advance_time):
    job = await factory.create_job("done")
    counts = []

    for hours in (23, 1, 47, 1, 500):
        await advance_time(hours=hours)
        counts.append(await count_notifications(database, job.customer, "confirmation_reminder"))

    assert counts == [0, 1, 1, 2, 2]


async def test_unconfirmed_job_is_never_closed(factory, advance_time):
    job = await factory.create_job("done")

    await advance_time(days=60)

    assert (await job.customer.get_json(job.path))["status"] == "done"


async def test_closed_job_gets_no_reminder(factory, database, advance_time):
    job = await factory.create_job("closed")

    await advance_time(hours=24)

    assert await count_notifications(database, job.customer, "confirmation_reminder") == 0
