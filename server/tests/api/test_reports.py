import asyncio

from tests.support.api_calls import create_report, create_review, post_report, send_message
from tests.support.factories import ADDRESS, DESCRIPTION, UNKNOWN_ID
from tests.support.responses import get_invalid_fields, get_status_codes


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


async def test_open_report_reads_as_it_does_in_the_queue(customer, provider, reviewer):
    report_path = await create_report(customer, "profile", provider.id)

    assert [await reviewer.get_json(report_path)] == await reviewer.get_items("/reviewer/reports")


async def test_resolved_report_shows_its_decision_without_the_item(factory, reviewer):
    job = await factory.create_job()
    message = await send_message(job, job.provider, text="A private message")
    report_path = await create_report(job.customer, "message", message["id"])
    await reviewer.post_json(f"{report_path}/dismiss")

    report = await reviewer.get_json(report_path)

    assert (report["status"], report["content"]) == ("dismissed", None)


async def test_unknown_report_is_not_found(reviewer):
    assert (await reviewer.get(f"/reviewer/reports/{UNKNOWN_ID}")).status_code == 404


async def test_reporter_cannot_read_the_report(customer, provider):
    report_path = await create_report(customer, "profile", provider.id)

    assert (await customer.get(report_path)).status_code == 403
