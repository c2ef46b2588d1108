from datetime import datetime, timedelta

import pytest

from mizan.models import ServiceRequest
from tests.support.factories import AREA, OTHER_CITY_AREA, UNKNOWN_ID, build_request_body
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import count_rows


async def test_request_opens_in_the_customers_area(factory, customer):
    request = await factory.create_request(customer)

    assert (request["status"], request["cityId"], request["areaId"]) == ("open", "nablus", AREA)


async def test_request_can_have_its_own_area(factory, customer):
    request = await factory.create_request(customer, areaId=OTHER_CITY_AREA)

    assert (request["cityId"], request["areaId"]) == ("jerusalem", OTHER_CITY_AREA)


@pytest.mark.parametrize("description", ["x" * 20, "🔧" * 1000, "'; DROP TABLE requests; -- <b>%s</b>"])
async def test_description_of_20_to_1000_code_points_is_stored_as_typed(factory, customer, description):
    assert (await factory.create_request(customer, description=description))["description"] == description


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"description": "x" * 10}, "description"),
        ({"description": "   " + "x" * 19 + " \n\u00a0"}, "description"),
        ({"description": "\u200f" * 20}, "description"),
        ({"description": "🔧" * 1001}, "description"),
        ({"field": "magic"}, "field"),
        ({"addressText": " "}, "addressText"),
        ({"addressText": "x" * 301}, "addressText"),
        ({"photos": [f"/media/{UNKNOWN_ID}"]}, "photos"),
        ({"photos": [f"/media/{UNKNOWN_ID}"] * 7}, "photos"),
        ({"photos": ["photo.jpg"]}, "photos"),
        ({"lat": 32.2}, "lng"),
        ({"lat": 91, "lng": 35.2}, "lat"),
        ({"areaId": "atlantis"}, "areaId"),
        ({"cityId": "gaza"}, "areaId"),
        ({"mode": "direct"}, "targetProviderId"),
        ({"targetProviderId": UNKNOWN_ID}, "targetProviderId"),
        ({"preferredAt": "2027-01-09T12:00:00Z"}, "preferredAt"),
        ({"preferredAt": "2027-01-11T12:00:00"}, "preferredAt"),
        ({"preferredAt": "9999-12-31T23:59:59-12:00"}, "preferredAt"),
        ({"status": "closed"}, "status"),
    ],
)
async def test_invalid_request_names_its_field_and_is_not_stored(customer, database, overrides, field):
    response = await customer.post("/requests", json=build_request_body(**overrides))

    assert get_invalid_fields(response) == [field]
    assert await count_rows(database, ServiceRequest) == 0


async def test_preferred_time_is_returned_in_utc(factory, customer):
    request = await factory.create_request(customer, preferredAt="2027-01-11T09:30:00+02:00")

    assert request["preferredAt"] == "2027-01-11T07:30:00Z"


async def test_provider_cannot_create_a_request(provider):
    assert get_error(await provider.post("/requests", json=build_request_body())) == (403, "forbidden")


async def test_eleventh_open_request_is_refused(factory, customer):
    for _ in range(10):
        await factory.create_request(customer)

    response = await customer.post("/requests", json=build_request_body())

    assert get_error(response) == (409, "too_many_open_requests")


async def test_cancelled_request_does_not_count_towards_the_limit(factory, customer):
    requests = [await factory.create_request(customer) for _ in range(10)]
    await customer.post_json(f"/requests/{requests[0]['id']}/cancel")

    assert (await factory.create_request(customer))["status"] == "open"


async def test_request_expires_72_hours_after_creation(factory, customer):
    request = await factory.create_request(customer)

    lifetime = datetime.fromisoformat(request["expiresAt"]) - datetime.fromisoformat(request["createdAt"])
    assert lifetime == timedelta(hours=72)
