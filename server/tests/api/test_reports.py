import asyncio

import pytest

from tests.support.assertions import get_error, get_invalid_fields, get_status_codes
from tests.support.factories import ADDRESS, DESCRIPTION
from tests.support.moderation import (
    add_portfolio_photo,
    create_report,
    create_review,
    post_report,
    send_message,
)


async def get_rating(guest, provider):
    profile = await guest.get_json(f"/providers/{provider.id}")
    return profile["ratingAverage"], profile["ratingCount"]


async def test_concurrent_identical_reports_store_one(customer, provider, reviewer):
    responses = await asyncio.gather(*(post_report(customer, "profile", provider.id) for _ in range(4)))

    assert get_status_codes(responses) == [200] * 4
    assert len(await reviewer.get_items("/reviewer/reports")) == 1


async def test_own_item_cannot_be_reported(factory, customer):
    request = await factory.create_request(customer)

    assert get_invalid_fields(await post_report(customer, "request", request["id"])) == ["subjectId"]


async def test_unrelated_user_cannot_report_a_request_or_its_customer(factory, customer):
    job = await factory.create_job()

    assert (await post_report(customer, "request", job.id)).status_code == 404
    assert (await post_report(customer, "profile", job.customer.id)).status_code == 404


async def test_competing_provider_cannot_report_a_message(factory, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)
    message = await send_message(job, job.customer, text="Hello")

    assert (await post_report(provider, "message", message["id"])).status_code == 404


async def test_queue_shows_only_the_reported_message(factory, reviewer):
    job = await factory.create_job()
    await send_message(job, job.customer, text="Private context")
    message = await send_message(job, job.provider, text="An insult")
    await create_report(job.customer, "message", message["id"], note="Rude")

    (report,) = await reviewer.get_items("/reviewer/reports")

    assert report["content"] == {"text": "An insult", "photos": [], "stars": None, "reply": None}
    assert (report["reportedUser"]["id"], report["note"]) == (job.provider.id, "Rude")


async def test_queue_shows_a_request_without_contact_details(factory, reviewer):
    job = await factory.create_job()
    await create_report(job.provider, "request", job.id)

    text = (await reviewer.get("/reviewer/reports")).text

    assert DESCRIPTION in text
    assert ADDRESS not in text and job.customer.phone not in text


async def test_report_does_not_open_the_request_to_the_reviewer(factory, reviewer):
    job = await factory.create_job()
    await create_report(job.provider, "request", job.id)

    assert (await reviewer.get(job.path)).status_code == 404


async def test_queue_shows_a_reviews_stars_and_comment(factory, provider, reviewer):
    review = await create_review(factory, provider, stars=1, comment="An insult")
    await create_report(provider, "review", review["id"])

    (report,) = await reviewer.get_items("/reviewer/reports")

    assert (report["content"]["stars"], report["content"]["text"]) == (1, "An insult")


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


async def test_hidden_profile_loses_bio_and_portfolio(customer, provider, reviewer):
    await add_portfolio_photo(provider)

    await reviewer.post_json(f"{await create_report(customer, 'profile', provider.id)}/hide")

    profile = await customer.get_json(f"/providers/{provider.id}")
    assert (profile["bio"], profile["portfolio"]) == ("", [])


async def test_customer_profile_has_no_content_to_hide(factory, reviewer):
    job = await factory.create_job()
    report_path = await create_report(job.provider, "profile", job.customer.id)

    assert (await reviewer.get_items("/reviewer/reports"))[0]["content"] is None
    assert get_error(await reviewer.post(f"{report_path}/hide")) == (409, "action_not_allowed")


@pytest.mark.parametrize(
    ("decision", "status", "audit_action"),
    [
        ("dismiss", "dismissed", "dismiss_report"),
        ("hide", "content_hidden", "hide_content"),
        ("suspend", "user_suspended", "suspend_user"),
    ],
)
async def test_decision_resolves_the_report_and_is_audited(
    customer, provider, reviewer, decision, status, audit_action
):
    report_path = await create_report(customer, "profile", provider.id)

    report = await reviewer.post_json(f"{report_path}/{decision}", reason="Fraud")

    assert report["status"] == status
    assert await reviewer.get_items("/reviewer/reports") == []
    assert [entry["action"] for entry in await reviewer.get_items("/reviewer/audit-log")] == [audit_action]


async def test_second_decision_on_a_report_is_a_conflict(customer, provider, reviewer):
    report_path = await create_report(customer, "profile", provider.id)
    await reviewer.post_json(f"{report_path}/dismiss")

    assert get_error(await reviewer.post(f"{report_path}/hide")) == (409, "report_already_resolved")
