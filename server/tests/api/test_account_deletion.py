import pytest

from tests.support.api_calls import (
    create_review,
    delete_account,
    get_offer_statuses,
    send_message,
    suspend_provider,
)
from tests.support.races import race_on_request, race_on_user
from tests.support.responses import get_error, get_ids, get_status_codes
from tests.support.rows import get_notification_types

ACTIVE_STATUSES = pytest.mark.parametrize("status", ["accepted", "in_progress", "done"])
PARTIES = pytest.mark.parametrize("party", ["customer", "provider"])


async def test_deletion_revokes_every_session(factory, customer):
    other_device = await factory.sign_in(customer.subject)

    await delete_account(customer)

    assert [(await user.get("/me")).status_code for user in (customer, other_device)] == [401, 401]


@ACTIVE_STATUSES
@PARTIES
async def test_active_job_blocks_deletion(factory, status, party):
    job = await factory.create_job(status)

    assert get_error(await getattr(job, party).delete("/me")) == (409, "active_jobs_exist")


@ACTIVE_STATUSES
@PARTIES
async def test_deletion_status_lists_the_active_job(factory, status, party):
    job = await factory.create_job(status)

    assert get_ids((await getattr(job, party).get_json("/me/deletion"))["blockingJobs"]) == [job.id]


async def test_job_done_for_7_days_blocks_only_its_customer(factory, clock):
    job = await factory.create_job("done")

    clock.advance(days=7)

    assert [(await user.delete("/me")).status_code for user in (job.customer, job.provider)] == [409, 204]


async def test_customer_can_close_the_job_of_a_deleted_provider(factory, clock):
    job = await factory.create_job("done")
    clock.advance(days=7)
    await delete_account(job.provider)

    request = await job.customer.post_json(f"{job.path}/confirm")

    assert (request["status"], request["provider"]["displayName"]) == ("closed", None)


async def test_customers_deletion_cancels_open_requests(factory):
    job = await factory.create_job("open")

    await delete_account(job.customer)

    assert (await job.provider.get_json(job.path))["status"] == "cancelled"


async def test_providers_deletion_withdraws_offers(factory):
    job = await factory.create_job("open")

    await delete_account(job.provider)

    assert await get_offer_statuses(job.customer, job.id) == {job.offer_id: "withdrawn"}


async def test_providers_deletion_declines_direct_requests(factory, database, customer, provider):
    await factory.create_request(customer, mode="direct", targetProviderId=provider.id)

    await delete_account(provider)

    assert await get_notification_types(database, customer) == ["direct_request_declined"]


async def test_deleted_provider_is_in_no_list(provider, guest, reviewer):
    await delete_account(provider)

    assert await guest.get_items("/providers") == []
    assert await reviewer.get_items("/reviewer/providers") == []


async def test_review_of_deleted_customer_stays_without_a_name(factory, customer, provider, guest):
    await create_review(factory, provider, comment="Arrived on time", customer=customer)

    await delete_account(customer)

    (review,) = await guest.get_items(f"/providers/{provider.id}/reviews")
    assert (review["customerFirstName"], review["comment"]) == (None, "Arrived on time")


async def test_chat_keeps_placeholders_and_the_other_partys_text(factory):
    job = await factory.create_job("done")
    await send_message(job, job.customer, text="Thanks")
    await send_message(job, job.provider, text="You are welcome, layla khalil!")
    await factory.advance_job(job, "closed")

    await delete_account(job.customer)

    messages = await job.provider.get_items(f"{job.path}/messages")
    assert {message["text"] for message in messages} == {None, "You are welcome, •••!"}


async def test_user_who_has_not_onboarded_can_delete_and_register_again(factory):
    user = await factory.sign_in()

    await delete_account(user)

    assert (await factory.sign_in(user.subject)).id != user.id


async def test_user_deleted_while_suspended_cannot_register_again(provider, reviewer, guest):
    await suspend_provider(reviewer, provider)
    await delete_account(provider)

    response = await guest.post("/auth/google", json={"idToken": f"dev:{provider.subject}"})

    assert get_error(response) == (403, "account_suspended")


@pytest.mark.parametrize(("actor", "expected_reason"), [("customer", None), ("provider", "Plans changed")])
async def test_customers_deletion_erases_only_their_own_cancel_reason(factory, actor, expected_reason):
    job = await factory.create_job()
    await getattr(job, actor).post_json(f"{job.path}/cancel", reason="Plans changed")

    await delete_account(job.customer)

    assert (await job.provider.get_json(job.path))["cancelReason"] == expected_reason


async def test_chat_with_a_deleted_provider_is_read_only(factory):
    job = await factory.create_job("open")

    await delete_account(job.provider)

    (thread,) = await job.customer.get_items(f"{job.path}/threads")
    assert thread["readOnlyReason"] == "account_deleted"


async def test_notifications_lose_the_name_of_a_deleted_user(factory):
    job = await factory.create_job("closed")

    await delete_account(job.customer)

    assert {item["actorName"] for item in await job.provider.get_items("/notifications")} == {None}


async def test_deletion_behind_an_acceptance_is_refused(factory, database):
    job = await factory.create_job("open")
    acceptance = job.customer.post(f"/offers/{job.offer_id}/accept")

    _, deletion = await race_on_user(database, job.provider, acceptance, job.provider.delete("/me"))

    assert get_error(deletion) == (409, "active_jobs_exist")


async def test_acceptance_behind_a_deletion_creates_no_job(factory, database):
    job = await factory.create_job("open")
    acceptance = job.customer.post(f"/offers/{job.offer_id}/accept")

    _, response = await race_on_user(database, job.provider, job.provider.delete("/me"), acceptance)

    assert get_error(response) == (409, "offer_not_pending")


async def test_both_parties_can_delete_at_once(factory, database):
    job = await factory.create_job("closed")
    await job.customer.put(f"/favourites/{job.provider.id}")
    await factory.create_job("open", job.customer, job.provider)

    responses = await race_on_request(database, job, job.customer.delete("/me"), job.provider.delete("/me"))

    assert get_status_codes(responses) == [204, 204]
