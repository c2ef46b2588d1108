import pytest

from tests.support.api_calls import get_offer_statuses, suspend_customer, suspend_provider
from tests.support.factories import build_offer_body, build_request_body
from tests.support.races import race_on_user
from tests.support.responses import get_error, get_ids
from tests.support.rows import get_notification_types


def post_suspension(reviewer, provider):
    return reviewer.post(f"/reviewer/providers/{provider.id}/suspend", json={"reason": "Fraud"})


async def test_suspended_provider_sees_the_reason(provider, reviewer):
    await suspend_provider(reviewer, provider, "Fraud")

    user = await provider.get_json("/me")

    assert (user["isSuspended"], user["providerStatus"], user["suspensionReason"]) == (
        True,
        "suspended",
        "Fraud",
    )


async def test_suspension_withdraws_only_that_providers_offers(factory, reviewer, provider):
    job = await factory.create_job("open")
    other_offer = await factory.create_offer(provider, job.id)

    await suspend_provider(reviewer, job.provider)

    assert await get_offer_statuses(job.customer, job.id) == {
        job.offer_id: "withdrawn",
        other_offer["id"]: "pending",
    }


async def test_suspension_notifies_customer_with_direct_request(
    factory, database, customer, provider, reviewer
):
    await factory.create_request(customer, mode="direct", targetProviderId=provider.id)

    await suspend_provider(reviewer, provider)

    assert await get_notification_types(database, customer) == ["provider_suspended"]


@pytest.mark.parametrize(("status", "is_notified"), [("accepted", True), ("done", True), ("closed", False)])
async def test_suspension_notifies_customer_with_active_job(factory, database, reviewer, status, is_notified):
    job = await factory.create_job(status)

    await suspend_provider(reviewer, job.provider)

    assert ("provider_suspended" in await get_notification_types(database, job.customer)) is is_notified


async def test_suspended_provider_keeps_an_accepted_job(factory, reviewer):
    job = await factory.create_job("accepted")
    await suspend_provider(reviewer, job.provider)

    await factory.advance_job(job, "done")

    assert (await job.customer.get_json(job.path))["status"] == "done"


async def test_repeated_suspension_has_one_effect(database, provider, reviewer):
    await suspend_provider(reviewer, provider)
    await suspend_provider(reviewer, provider)

    assert await get_notification_types(database, provider) == ["account_suspended"]


async def test_reinstated_provider_is_listed_again(provider, reviewer, guest):
    await suspend_provider(reviewer, provider)

    await reviewer.post_json(f"/reviewer/providers/{provider.id}/reinstate")

    assert get_ids(await guest.get_items("/providers")) == [provider.id]


async def test_reinstatement_does_not_approve_an_applicant(applicant, reviewer):
    await suspend_provider(reviewer, applicant)

    assert (await reviewer.post_json(f"/reviewer/providers/{applicant.id}/reinstate"))["status"] == "pending"


async def test_acceptance_that_follows_a_concurrent_suspension_fails(factory, database, reviewer):
    job = await factory.create_job("open")
    accept_call = job.customer.post(f"/offers/{job.offer_id}/accept")

    _, acceptance = await race_on_user(
        database, job.provider, post_suspension(reviewer, job.provider), accept_call
    )

    assert get_error(acceptance) == (409, "offer_not_pending")
    assert (await job.customer.get_json(job.path))["status"] == "open"


async def test_suspension_that_follows_a_concurrent_acceptance_keeps_the_job(factory, database, reviewer):
    job = await factory.create_job("open")
    accept_call = job.customer.post(f"/offers/{job.offer_id}/accept")

    await race_on_user(database, job.provider, accept_call, post_suspension(reviewer, job.provider))

    assert await get_offer_statuses(job.customer, job.id) == {job.offer_id: "accepted"}
    assert "provider_suspended" in await get_notification_types(database, job.customer)


async def test_offer_sent_during_suspension_is_not_left_pending(
    factory, database, customer, provider, reviewer
):
    request = await factory.create_request(customer)
    offer_call = provider.post("/offers", json=build_offer_body(request["id"]))

    await race_on_user(database, provider, offer_call, post_suspension(reviewer, provider))

    assert list((await get_offer_statuses(customer, request["id"])).values()) == ["withdrawn"]


async def test_suspended_customer_cannot_create_requests(factory, reviewer):
    job = await factory.create_job()

    await suspend_customer(reviewer, job)

    response = await job.customer.post("/requests", json=build_request_body())

    assert get_error(response) == (403, "account_suspended")


async def test_suspended_customers_list_has_no_providers_or_active_customers(factory, reviewer, customer):
    job = await factory.create_job()
    await suspend_customer(reviewer, job, "Threats")
    await suspend_provider(reviewer, job.provider)

    (item,) = await reviewer.get_items("/reviewer/suspended-customers")

    assert (item["id"], item["suspensionReason"]) == (job.customer.id, "Threats")


async def test_reinstated_customer_can_create_requests(factory, reviewer):
    job = await factory.create_job()
    await suspend_customer(reviewer, job)

    await reviewer.post(f"/reviewer/customers/{job.customer.id}/reinstate")

    assert (await factory.create_request(job.customer))["status"] == "open"


async def test_suspended_customer_can_close_an_accepted_job(factory, reviewer):
    job = await factory.create_job("done")
    await suspend_customer(reviewer, job)

    assert (await job.customer.post_json(f"{job.path}/confirm"))["status"] == "closed"


async def test_suspended_provider_cannot_offer_on_a_direct_request(factory, customer, provider, reviewer):
    request = await factory.create_request(customer, mode="direct", targetProviderId=provider.id)
    await suspend_provider(reviewer, provider)

    response = await provider.post("/offers", json=build_offer_body(request["id"]))

    assert get_error(response) == (403, "account_suspended")
