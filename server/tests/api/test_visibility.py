"""The rows of the visibility table that concern requests, offers and prices, over REST."""

import pytest

from tests.support.api_calls import get_pending_change_id
from tests.support.factories import ADDRESS, DESCRIPTION, Job
from tests.support.responses import get_ids

PIN = {"lat": 32.226234, "lng": 35.233567}
ALL_DETAILS = {"address", "pin", "name", "phone"}


@pytest.fixture
async def job(factory, customer, provider):
    request = await factory.create_request(customer, **PIN)
    offer = await factory.create_offer(provider, request["id"], note="A private note")
    return Job(request["id"], offer["id"], customer, provider)


@pytest.fixture
async def competitor(factory, job):
    bidder = await factory.create_provider("Mahmoud Nasser")
    await factory.create_offer(bidder, job.id)
    return bidder


async def read_all_responses(user, job):
    """Return the text of every response that can describe the job."""
    paths = [job.path, f"{job.path}/offers", f"{job.path}/events?limit=50", "/requests", "/inbox", "/offers"]
    return "".join([(await user.get(path)).text for path in [*paths, "/notifications"]])


async def get_visible_customer_details(user, job):
    text = await read_all_responses(user, job)
    details = {"address": ADDRESS, "pin": str(PIN["lat"]), "name": "Khalil", "phone": job.customer.phone}
    return {name for name, value in details.items() if value in text}


async def test_routed_provider_sees_the_description_and_first_name(factory, job):
    request = await (await factory.create_provider()).get_json(job.path)

    assert (request["description"], request["customerFirstName"]) == (DESCRIPTION, "Layla")


@pytest.mark.parametrize(
    ("name", "first_name"), [("عبد الله صالح", "عبد الله"), ("عبدالله صالح", "عبدالله"), ("أمل طه", "أمل")]
)
async def test_compound_first_name_stays_whole(factory, provider, name, first_name):
    await factory.create_request(await factory.create_customer(name))

    assert (await provider.get_items("/inbox"))[0]["customerFirstName"] == first_name


@pytest.mark.parametrize("suffix", ["", "/offers", "/events"])
@pytest.mark.parametrize("create_user", ["create_customer", "create_reviewer"])
async def test_request_does_not_exist_for_an_unrelated_user(factory, job, create_user, suffix):
    user = await getattr(factory, create_user)()

    assert (await user.get(job.path + suffix)).status_code == 404


@pytest.mark.parametrize("action", ["cancel", "convert", "confirm"])
async def test_request_does_not_exist_for_another_customers_write(factory, job, action):
    assert (await (await factory.create_customer()).post(f"{job.path}/{action}")).status_code == 404


async def test_taken_request_does_not_exist_for_a_provider_without_an_offer(factory, job):
    routed_provider = await factory.create_provider()

    await factory.advance_job(job, "accepted")

    assert (await routed_provider.get(job.path)).status_code == 404


async def test_bidder_sees_no_customer_details(job):
    assert await get_visible_customer_details(job.provider, job) == set()


async def test_accepted_provider_sees_the_customer_details(factory, job):
    await factory.advance_job(job, "accepted")

    assert await get_visible_customer_details(job.provider, job) == ALL_DETAILS


async def test_declined_provider_sees_no_customer_details(factory, job, competitor):
    await factory.advance_job(job, "accepted")

    assert await get_visible_customer_details(competitor, job) == set()


async def test_cancellation_hides_the_customer_details(factory, job):
    await factory.advance_job(job, "accepted")

    await job.customer.post_json(f"{job.path}/cancel", reason="Fixed it")

    assert await get_visible_customer_details(job.provider, job) == set()


@pytest.mark.parametrize(("days", "expected"), [(6, ALL_DETAILS), (7, set())])
async def test_customer_details_stay_for_7_days_after_closing(factory, job, clock, days, expected):
    await factory.advance_job(job, "closed")
    clock.advance(days=days)

    assert await get_visible_customer_details(job.provider, job) == expected


async def test_customer_keeps_their_own_details_after_closing(factory, job, clock):
    await factory.advance_job(job, "closed")
    clock.advance(days=30)

    assert await get_visible_customer_details(job.customer, job) == ALL_DETAILS


async def test_customer_sees_no_provider_phone_before_acceptance(job):
    assert job.provider.phone not in await read_all_responses(job.customer, job)


async def test_direct_request_does_not_reveal_the_targets_phone(factory, customer, provider):
    request = await factory.create_request(customer, mode="direct", targetProviderId=provider.id)

    assert provider.phone not in str(request)


async def test_acceptance_reveals_only_the_accepted_providers_phone(factory, job, competitor):
    await factory.advance_job(job, "accepted")

    text = await read_all_responses(job.customer, job)
    assert (job.provider.phone in text, competitor.phone in text) == (True, False)


async def test_customer_sees_every_offer(job, competitor):
    offers = await job.customer.get_items(f"{job.path}/offers")

    assert {offer["providerId"] for offer in offers} == {job.provider.id, competitor.id}


async def test_provider_sees_only_their_own_offer(job, competitor):
    assert get_ids(await job.provider.get_items(f"{job.path}/offers")) == [job.offer_id]


@pytest.mark.parametrize("status", ["accepted", "closed"])
async def test_competitor_learns_nothing_about_the_accepted_provider(factory, job, competitor, status):
    await factory.advance_job(job, status)

    text = await read_all_responses(competitor, job)
    private_values = [job.offer_id, job.provider.id, job.provider.phone, "Samer", "A private note"]
    assert [value for value in private_values if value in text] == []


async def test_competitor_learns_only_that_the_request_was_taken(factory, job, competitor):
    await factory.advance_job(job, "accepted")
    text = await read_all_responses(competitor, job)

    await factory.advance_job(job, "closed")

    assert await read_all_responses(competitor, job) == text


async def test_offer_does_not_exist_for_a_competitors_write(job, competitor):
    assert (await competitor.post(f"/offers/{job.offer_id}/withdraw")).status_code == 404


async def test_offer_does_not_exist_for_another_customers_write(factory, job):
    assert (await (await factory.create_customer()).post(f"/offers/{job.offer_id}/accept")).status_code == 404


async def test_price_change_does_not_exist_for_a_competitor(factory, job, competitor):
    await factory.advance_job(job, "price_set", price=350)
    change_id = await get_pending_change_id(job)

    assert (await competitor.post(f"/price-changes/{change_id}/approve")).status_code == 404


async def test_cancellation_hides_the_full_name_in_the_chat_header(factory, job):
    await factory.advance_job(job, "accepted")
    await job.provider.post_json(f"{job.path}/cancel", reason="Road closed")

    (thread,) = await job.provider.get_items(f"{job.path}/threads")

    assert thread["counterpartName"] == "Layla"


@pytest.mark.parametrize("action", ["cancel", "confirm", "decline", "messages"])
async def test_error_does_not_tell_a_competitor_the_stage(factory, job, competitor, action):
    await factory.advance_job(job, "in_progress")

    response = await competitor.post(
        f"{job.path}/{action}", json={"text": "Hi"} if action == "messages" else {}
    )

    assert response.status_code in (403, 409)
    assert "in_progress" not in response.text
