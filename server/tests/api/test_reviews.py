import pytest

from mizan.models import User
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import get_provider_row, update_row


@pytest.fixture
async def job(factory):
    return await factory.create_job("closed")


@pytest.fixture
async def review_path(job):
    review = await job.customer.post_json("/reviews", requestId=job.id, stars=5, comment="Tidy work")
    return f"/reviews/{review['id']}"


async def send_review(user, job, **overrides):
    return await user.post("/reviews", json={"requestId": job.id, "stars": 4} | overrides)


async def get_rating_counters(database, job):
    row = await get_provider_row(database, job.provider)
    return row.rating_sum, row.rating_count


async def test_review_adds_to_the_rating(database, job):
    await send_review(job.customer, job, stars=4)

    assert await get_rating_counters(database, job) == (4, 1)


async def test_unrated_provider_has_no_average(job):
    assert (await job.customer.get_json(job.path))["provider"]["ratingAverage"] is None


async def test_average_of_17_stars_over_4_ratings_rounds_up(factory):
    provider = await factory.create_provider(rating_sum=13, rating_count=3)
    job = await factory.create_job("closed", provider=provider)

    await send_review(job.customer, job, stars=4)

    assert (await job.customer.get_json(job.path))["provider"]["ratingAverage"] == 4.3


async def test_second_review_is_refused_and_not_counted(database, job, review_path):
    assert get_error(await send_review(job.customer, job)) == (409, "already_reviewed")
    assert await get_rating_counters(database, job) == (5, 1)


@pytest.mark.parametrize("status", ["open", "in_progress", "done"])
async def test_only_a_closed_request_can_be_reviewed(factory, status):
    job = await factory.create_job(status)

    assert get_error(await send_review(job.customer, job)) == (409, "action_not_allowed")


async def test_unrated_job_can_be_rated_weeks_later(job, clock):
    clock.advance(days=60)

    assert (await send_review(job.customer, job)).json()["stars"] == 4


async def test_provider_cannot_review_their_own_job(job):
    assert get_error(await send_review(job.provider, job)) == (403, "forbidden")


async def test_suspended_customer_cannot_review(database, clock, job):
    await update_row(database, User, job.customer.id, suspended_at=clock.get_time())

    assert get_error(await send_review(job.customer, job)) == (403, "account_suspended")


@pytest.mark.parametrize(
    ("field", "value"), [("stars", 0), ("stars", 6), ("stars", 4.5), ("stars", True), ("comment", "x" * 501)]
)
async def test_invalid_review_names_its_field(job, field, value):
    assert get_invalid_fields(await send_review(job.customer, job, **{field: value})) == [field]


async def test_edit_adjusts_the_sum_and_not_the_count(database, job, review_path):
    await job.customer.patch(review_path, json={"stars": 2})

    assert await get_rating_counters(database, job) == (2, 1)


@pytest.mark.parametrize(("body", "comment"), [({"stars": 3}, "Tidy work"), ({"comment": ""}, None)])
async def test_edit_changes_the_comment_only_when_it_is_sent(job, review_path, body, comment):
    assert (await job.customer.patch(review_path, json=body)).json()["comment"] == comment


@pytest.mark.parametrize(("days", "expected"), [(6, (200, None)), (7, (409, "review_locked"))])
async def test_review_is_editable_for_7_days(job, clock, review_path, days, expected):
    clock.advance(days=days)

    assert get_error(await job.customer.patch(review_path, json={"stars": 1})) == expected


async def test_provider_cannot_edit_a_review(job, review_path):
    assert get_error(await job.provider.patch(review_path, json={"stars": 5})) == (403, "forbidden")


async def test_another_customer_cannot_edit_a_review(customer, review_path):
    assert (await customer.patch(review_path, json={"stars": 1})).status_code == 404


async def test_customer_sees_the_reply(job, review_path):
    await job.provider.put(f"{review_path}/reply", json={"reply": "Thanks"})

    assert (await job.customer.get_json(job.path))["review"]["reply"] == "Thanks"


async def test_review_takes_one_reply(job, review_path):
    await job.provider.put(f"{review_path}/reply", json={"reply": "Thanks"})

    response = await job.provider.put(f"{review_path}/reply", json={"reply": "Thanks again"})

    assert get_error(response) == (409, "already_replied")


async def test_customer_cannot_reply(job, review_path):
    response = await job.customer.put(f"{review_path}/reply", json={"reply": "Thanks"})

    assert get_error(response) == (403, "forbidden")
