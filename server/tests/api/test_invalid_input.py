"""Values that JSON can carry and PostgreSQL cannot store. json.dumps escapes them, as a client would."""

import json

import pytest

from mizan.models import Offer, ServiceRequest
from tests.support.factories import DESCRIPTION, build_offer_body, build_request_body
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import count_rows

UNSTORABLE_TEXTS = pytest.mark.parametrize("text", ["\x00", "\ud83d"], ids=["nul", "lone_surrogate"])
NON_FINITE_NUMBERS = pytest.mark.parametrize("number", [float("nan"), float("inf"), 10**400])


async def send_json(user, method, path, body):
    content = body if isinstance(body, bytes) else json.dumps(body)
    return await user.request(method, path, content=content, headers={"Content-Type": "application/json"})


@UNSTORABLE_TEXTS
@pytest.mark.parametrize("field", ["description", "addressText", "areaId"])
async def test_unstorable_text_in_a_request_is_rejected(customer, database, field, text):
    body = build_request_body(**{field: DESCRIPTION + text})

    assert get_invalid_fields(await send_json(customer, "POST", "/requests", body)) == [field]
    assert await count_rows(database, ServiceRequest) == 0


@UNSTORABLE_TEXTS
async def test_unstorable_text_in_a_name_is_rejected(customer, text):
    response = await send_json(customer, "PATCH", "/me", {"displayName": f"Layla{text}"})

    assert get_invalid_fields(response) == ["displayName"]


@UNSTORABLE_TEXTS
async def test_unstorable_text_in_a_key_is_rejected(customer, text):
    assert get_error(await send_json(customer, "PATCH", "/me", {text: 1})) == (422, "validation_failed")


@NON_FINITE_NUMBERS
async def test_non_finite_coordinate_is_rejected(customer, number):
    response = await send_json(customer, "POST", "/requests", build_request_body(lat=number, lng=35.2))

    assert get_invalid_fields(response) == ["lat"]


@NON_FINITE_NUMBERS
@pytest.mark.parametrize("field", ["inspectionFee", "estMin", "estMax", "arrivalMinutes"])
async def test_non_finite_number_in_an_offer_is_rejected(
    factory, customer, provider, database, field, number
):
    body = build_offer_body((await factory.create_request(customer))["id"], **{field: number})

    assert get_invalid_fields(await send_json(provider, "POST", "/offers", body)) == [field]
    assert await count_rows(database, Offer) == 0


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"null", b'{"field": "\xff"}'])
async def test_body_that_is_not_a_json_object_is_a_coded_client_error(customer, content):
    response = await send_json(customer, "POST", "/requests", content)

    assert (response.is_client_error, response.json()["code"]) == (True, "validation_failed")
