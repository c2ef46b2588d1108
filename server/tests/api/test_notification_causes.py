import asyncio

import pytest

from mizan.models import Notification
from tests.support.api_calls import get_pending_change_id
from tests.support.rows import count_rows, get_notification_types


async def get_last_type(database, user):
    return (await get_notification_types(database, user))[-1]


async def test_customer_is_notified_of_the_offer_and_each_stage(factory, database):
    job = await factory.create_job("closed")

    assert await get_notification_types(database, job.customer) == [
        "offer_received",
        "provider_on_the_way",
        "inspection_started",
        "price_set",
        "work_started",
        "work_done",
    ]


async def test_provider_is_notified_of_match_acceptance_and_closing(factory, database):
    job = await factory.create_job("closed")

    types = await get_notification_types(database, job.provider)
    assert types == ["request_matched", "offer_accepted", "job_closed"]


async def test_competitor_is_notified_of_the_decline_and_nothing_after(factory, database, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)

    await factory.advance_job(job, "closed")

    assert await get_notification_types(database, provider) == ["request_matched", "offer_declined"]


async def test_revision_is_one_notification(factory, database):
    job = await factory.create_job("open")

    await factory.create_offer(job.provider, job.id, replacesOfferId=job.offer_id)

    assert await get_notification_types(database, job.customer) == ["offer_received", "offer_revised"]


@pytest.mark.parametrize(
    ("status", "actor", "path", "body", "notification_type"),
    [
        ("open", "provider", "/offers/{job.offer_id}/withdraw", {}, "offer_withdrawn"),
        ("open", "customer", "/offers/{job.offer_id}/decline", {}, "offer_declined"),
        ("open", "customer", "{job.path}/cancel", {}, "request_cancelled"),
        ("accepted", "customer", "{job.path}/cancel", {"reason": "Fixed"}, "request_cancelled"),
        ("accepted", "provider", "{job.path}/cancel", {"reason": "Ill"}, "request_cancelled"),
        ("accepted", "provider", "{job.path}/delay", {"minutes": 20, "reason": "other"}, "provider_delayed"),
        (
            "price_set",
            "provider",
            "{job.path}/price-changes",
            {"amount": 9, "reason": "Tap"},
            "price_change_proposed",
        ),
        ("done", "customer", "{job.path}/reopen", {"reason": "Still leaking"}, "job_reopened"),
    ],
)
async def test_action_notifies_only_the_other_party(factory, status, actor, path, body, notification_type):
    job = await factory.create_job(status)
    recipient = job.provider if actor == "customer" else job.customer
    notification_count = await count_rows(factory.database, Notification)

    await getattr(job, actor).post_json(path.format(job=job), **body)

    assert await get_last_type(factory.database, recipient) == notification_type
    assert await count_rows(factory.database, Notification) == notification_count + 1


@pytest.mark.parametrize(
    ("decision", "notification_type"),
    [("approve", "price_change_approved"), ("reject", "price_change_rejected")],
)
async def test_price_decision_notifies_the_provider(factory, database, decision, notification_type):
    job = await factory.create_job("price_set", price=350)
    change_id = await get_pending_change_id(job)

    await job.customer.post_json(f"/price-changes/{change_id}/{decision}")

    assert await get_last_type(database, job.provider) == notification_type


async def test_review_notifies_the_provider(factory, database):
    job = await factory.create_job("closed")

    await job.customer.post_json("/reviews", requestId=job.id, stars=5)

    assert await get_last_type(database, job.provider) == "review_received"


async def test_review_reply_notifies_the_customer(factory, database):
    job = await factory.create_job("closed")
    review = await job.customer.post_json("/reviews", requestId=job.id, stars=5)

    await job.provider.put(f"/reviews/{review['id']}/reply", json={"reply": "Thanks"})

    assert await get_last_type(database, job.customer) == "review_replied"


async def test_request_reaches_more_providers_than_one_broadcast_holds(factory, customer, database):
    await asyncio.gather(*(factory.create_provider() for _ in range(105)))

    await factory.create_request(customer)

    assert await count_rows(database, Notification) == 105
