"""Each write with its optional properties absent and with all of them sent, and each optional filter."""

from datetime import datetime, timedelta, timezone
from itertools import combinations
from uuid import uuid4

import pytest

from tests.support.api_calls import build_application_body
from tests.support.factories import AREA, build_offer_body, build_request_body, get_json
from tests.support.photos import upload_photo
from tests.support.responses import get_ids

PROVIDER_FILTERS = {"field": "plumbing", "area": AREA, "city": "nablus", "q": "samer", "sort": "jobs"}


def assert_response_contains(response, body):
    assert body.items() <= get_json(response).items()


async def test_profile_returns_every_property_that_was_sent(factory):
    user = await factory.sign_in()
    body = {"role": "customer", "displayName": "Layla", "phone": "+970599123456", "locale": "en"}
    body |= {"cityId": "nablus", "areaId": AREA}

    assert_response_contains(await user.patch("/me", json=body | {"acceptsTerms": True}), body)


async def test_application_needs_no_city_bio_or_portfolio(factory):
    user = await factory.create_user("provider", "Rami")
    body = await build_application_body(user)
    del body["cityId"], body["bio"]

    response = await user.put("/me/provider", json=body)

    assert_response_contains(response, {"cityId": "nablus", "bio": "", "portfolio": []})


async def test_application_returns_every_property_that_was_sent(factory):
    user = await factory.create_user("provider", "Rami")
    body = await build_application_body(user, kind="shop", portfolio=[await upload_photo(user, "portfolio")])

    assert_response_contains(await user.put("/me/provider", json=body), body | {"id": user.id})


async def test_request_returns_every_property_that_was_sent(customer, provider):
    body = build_request_body(
        id=str(uuid4()),
        photos=[await upload_photo(customer) for _ in range(6)],
        lat=32.22,
        lng=35.23,
        cityId="nablus",
        areaId=AREA,
        preferredAt="2027-01-11T08:00:00Z",
        mode="direct",
        targetProviderId=provider.id,
    )

    assert_response_contains(await customer.post("/requests", json=body), body)


async def test_request_takes_null_for_an_optional_value(customer):
    nulls = dict.fromkeys(["lat", "lng", "cityId", "areaId", "preferredAt", "targetProviderId"])

    response = await customer.post("/requests", json=build_request_body(**nulls))

    assert_response_contains(response, {"mode": "open", "areaId": AREA})


async def test_offer_returns_every_property_that_was_sent(factory, customer, provider):
    request = await factory.create_request(customer)
    body = build_offer_body(request["id"], id=str(uuid4()), note="Parts included")

    assert_response_contains(await provider.post("/offers", json=body | {"replacesOfferId": None}), body)


async def test_message_returns_every_property_that_was_sent(factory):
    job = await factory.create_job("open")
    photo = await upload_photo(job.customer, "message")
    body = {"id": str(uuid4()), "providerId": job.provider.id, "text": "The tap", "photo": photo}

    assert_response_contains(await job.customer.post(f"{job.path}/messages", json=body), body)


@pytest.mark.parametrize("role", ["customer", "provider"])
async def test_chat_of_an_accepted_job_needs_no_provider_id(factory, role):
    job = await factory.create_job()
    user = getattr(job, role)

    message = await user.post_json(f"{job.path}/messages", text="Hello")

    assert await user.get_items(f"{job.path}/messages") == [message]


async def test_provider_list_takes_any_subset_of_its_filters(guest, provider):
    for filter_count in range(len(PROVIDER_FILTERS) + 1):
        for filters in combinations(PROVIDER_FILTERS.items(), filter_count):
            assert get_ids(await guest.get_items("/providers", **dict(filters))) == [provider.id], filters


async def test_since_takes_any_utc_offset(factory):
    job = await factory.create_job()
    first_event, *later_events = await job.customer.get_items(f"{job.path}/events")
    since = datetime.fromisoformat(first_event["occurredAt"]).astimezone(timezone(timedelta(hours=2)))

    assert await job.customer.get_items(f"{job.path}/events", since=since.isoformat()) == later_events


async def test_large_response_is_compressed(guest):
    response = await guest.get("/cities", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
