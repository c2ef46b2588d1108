import asyncio
from operator import attrgetter

import pytest

from tests.support.api_calls import add_portfolio_photo, create_report, create_review, send_message
from tests.support.races import race_on_request
from tests.support.responses import get_error, get_status_codes
from tests.support.rows import get_notification_types


async def get_rating(guest, provider):
    profile = await guest.get_json(f"/providers/{provider.id}")
    return profile["ratingAverage"], profile["ratingCount"]


async def test_hidden_review_leaves_the_list_and_the_average(factory, guest, provider, reviewer):
    await create_review(factory, provider, stars=5)
    review = await create_review(factory, provider, stars=1)

    await reviewer.post_json(f"{await create_report(provider, 'review', review['id'])}/hide")

    assert await get_rating(guest, provider) == (5, 1)
    assert [item["stars"] for item in await guest.get_items(f"/providers/{provider.id}/reviews")] == [5]


async def test_two_reports_on_one_review_hide_it_once(factory, guest, customer, provider, reviewer):
    review = await create_review(factory, provider, stars=1)
    paths = [await create_report(reporter, "review", review["id"]) for reporter in (customer, provider)]

    responses = await asyncio.gather(*(reviewer.post(f"{path}/hide") for path in paths))

    assert get_status_codes(responses) == [200, 409]
    assert await get_rating(guest, provider) == (None, 0)


async def test_hidden_request_leaves_the_inbox(factory, customer, provider, reviewer):
    request = await factory.create_request(customer)

    await reviewer.post_json(f"{await create_report(provider, 'request', request['id'])}/hide")

    assert await provider.get_items("/inbox") == []


async def test_hidden_message_loses_its_text(factory, reviewer):
    job = await factory.create_job()
    message = await send_message(job, job.provider, text="An insult")

    await reviewer.post_json(f"{await create_report(job.customer, 'message', message['id'])}/hide")

    (item,) = await job.customer.get_items(f"{job.path}/messages", providerId=job.provider.id)
    assert (item["text"], item["isHidden"]) == (None, True)


async def test_hiding_a_message_records_an_event_for_its_thread(factory, reviewer):
    job = await factory.create_job()
    message = await send_message(job, job.provider, text="An insult")

    await reviewer.post_json(f"{await create_report(job.customer, 'message', message['id'])}/hide")

    (event,) = await job.customer.get_items(f"{job.path}/events", since=message["sentAt"])
    assert (event["type"], event["status"], event["subjectId"]) == ("message", "hidden", message["id"])


async def test_competing_provider_gets_no_event_for_a_hidden_message(factory, provider, reviewer):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)
    message = await send_message(job, job.provider, text="An insult")

    await reviewer.post_json(f"{await create_report(job.customer, 'message', message['id'])}/hide")

    assert await provider.get_items(f"{job.path}/events", since=message["sentAt"]) == []


async def test_hidden_profile_loses_bio_and_portfolio(customer, provider, reviewer):
    await add_portfolio_photo(provider)

    await reviewer.post_json(f"{await create_report(customer, 'profile', provider.id)}/hide")

    profile = await customer.get_json(f"/providers/{provider.id}")
    assert (profile["bio"], profile["portfolio"]) == ("", [])


async def test_report_on_a_customers_profile_has_no_content(factory, reviewer):
    job = await factory.create_job()

    report_path = await create_report(job.provider, "profile", job.customer.id)

    assert (await reviewer.get_json(report_path))["content"] is None


async def test_customers_profile_cannot_be_hidden(factory, reviewer):
    job = await factory.create_job()
    report_path = await create_report(job.provider, "profile", job.customer.id)

    assert get_error(await reviewer.post(f"{report_path}/hide")) == (409, "action_not_allowed")


@pytest.mark.parametrize(
    ("decision", "status"),
    [("dismiss", "dismissed"), ("hide", "content_hidden"), ("suspend", "user_suspended")],
)
async def test_decision_resolves_the_report(customer, provider, reviewer, decision, status):
    report_path = await create_report(customer, "profile", provider.id)

    report = await reviewer.post_json(f"{report_path}/{decision}", reason="Fraud")

    assert report["status"] == status
    assert await reviewer.get_items("/reviewer/reports") == []


@pytest.mark.parametrize(
    ("decision", "action"),
    [("dismiss", "dismiss_report"), ("hide", "hide_content"), ("suspend", "suspend_user")],
)
async def test_decision_is_written_to_the_audit_log(customer, provider, reviewer, decision, action):
    report_path = await create_report(customer, "profile", provider.id)

    await reviewer.post_json(f"{report_path}/{decision}", reason="Fraud")

    assert [entry["action"] for entry in await reviewer.get_items("/reviewer/audit-log")] == [action]


async def test_second_decision_on_a_report_is_a_conflict(customer, provider, reviewer):
    report_path = await create_report(customer, "profile", provider.id)
    await reviewer.post_json(f"{report_path}/dismiss")

    assert get_error(await reviewer.post(f"{report_path}/hide")) == (409, "report_already_resolved")


async def test_hiding_an_open_request_cancels_it(factory, reviewer):
    job = await factory.create_job("open")

    await reviewer.post_json(f"{await create_report(job.provider, 'request', job.id)}/hide")

    request = await job.customer.get_json(job.path)
    assert (request["status"], request["cancelledBy"], request["allowedActions"]) == (
        "cancelled",
        "reviewer",
        [],
    )


async def test_hiding_an_open_request_notifies_its_customer_and_bidder(factory, database, reviewer):
    job = await factory.create_job("open")

    await reviewer.post_json(f"{await create_report(job.provider, 'request', job.id)}/hide")

    for user in (job.customer, job.provider):
        assert (await get_notification_types(database, user))[-1] == "request_cancelled"


async def test_hiding_an_accepted_request_keeps_the_job(factory, reviewer):
    job = await factory.create_job("accepted")

    await reviewer.post_json(f"{await create_report(job.provider, 'request', job.id)}/hide")

    request = await job.provider.get_json(job.path)
    assert (request["status"], request["description"]) == ("accepted", "")


async def test_suspending_a_reviews_author_hides_the_review(factory, guest, provider, reviewer):
    review = await create_review(factory, provider, stars=1)

    await reviewer.post_json(
        f"{await create_report(provider, 'review', review['id'])}/suspend", reason="Abuse"
    )

    assert await get_rating(guest, provider) == (None, 0)


async def test_suspending_a_messages_author_hides_the_message(factory, reviewer):
    job = await factory.create_job()
    message = await send_message(job, job.provider, text="An insult")

    await reviewer.post_json(
        f"{await create_report(job.customer, 'message', message['id'])}/suspend", reason="Abuse"
    )

    assert (await job.customer.get_items(f"{job.path}/messages"))[0]["isHidden"] is True


async def test_suspending_a_reported_profile_keeps_its_bio(customer, provider, reviewer):
    await reviewer.post_json(
        f"{await create_report(customer, 'profile', provider.id)}/suspend", reason="Fraud"
    )

    assert (await provider.get_json("/me/provider"))["bio"] == "Pipes, taps and water heaters"


async def test_suspension_resolves_every_report_on_the_item(factory, customer, provider, reviewer):
    await create_report(await factory.create_customer(), "profile", provider.id)

    await reviewer.post_json(
        f"{await create_report(customer, 'profile', provider.id)}/suspend", reason="Fraud"
    )

    assert await reviewer.get_items("/reviewer/reports") == []


@pytest.mark.parametrize("reported_index", [0, 1], ids=["lower_request_id", "higher_request_id"])
@pytest.mark.parametrize("status", ["open", "closed"])
async def test_suspension_over_a_message_does_not_deadlock_with_an_account_deletion(
    factory, customer, provider, reviewer, reported_index, status
):
    jobs = [await factory.create_job("open", customer, provider) for _ in range(2)]
    job = sorted(jobs, key=attrgetter("id"))[reported_index]
    message = await send_message(job, provider, text="An insult")
    report_path = await create_report(customer, "message", message["id"])
    if status == "closed":
        await factory.advance_job(job, status)
    suspension = reviewer.post(f"{report_path}/suspend", json={"reason": "Abuse"})

    responses = await race_on_request(factory.database, job, suspension, customer.delete("/me"))

    assert get_status_codes(responses) == [200, 204]
