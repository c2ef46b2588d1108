import json
from pathlib import Path

import pytest

from mizan.models import Provider
from tests.support.factories import AREA, build_request_body
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import count_rows

PHONE_CASES = json.loads((Path(__file__).parents[1] / "data/phone_cases.json").read_bytes())
ONBOARDING = {"role": "customer", "phone": "0599123456", "areaId": AREA, "acceptsTerms": True}


async def test_onboarding_completes_with_role_phone_area_and_terms(factory):
    user = await factory.sign_in()

    profile = (await user.patch("/me", json=ONBOARDING)).json()

    assert (profile["isOnboarded"], profile["cityId"]) == (True, "nablus")


@pytest.mark.parametrize("missing_field", ONBOARDING)
async def test_incomplete_onboarding_blocks_requests(factory, missing_field):
    user = await factory.sign_in()
    await user.patch("/me", json=ONBOARDING | {missing_field: None})

    response = await user.post("/requests", json=build_request_body())

    assert get_error(response) == (403, "onboarding_required")


@pytest.mark.parametrize("case", [case for case in PHONE_CASES if case["expected"]])
async def test_typed_mobile_number_is_stored_in_e164(customer, case):
    response = await customer.patch("/me", json={"phone": case["input"]})

    assert response.json()["phone"] == case["expected"]


@pytest.mark.parametrize("case", [case for case in PHONE_CASES if not case["expected"]])
async def test_number_that_is_not_a_palestinian_mobile_is_rejected(customer, case):
    assert get_invalid_fields(await customer.patch("/me", json={"phone": case["input"]})) == ["phone"]


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"role": "reviewer"}, "role"),
        ({"acceptsTerms": False}, "acceptsTerms"),
        ({"areaId": "atlantis"}, "areaId"),
        ({"areaId": AREA, "cityId": "gaza"}, "areaId"),
        ({"cityId": "gaza"}, "areaId"),
        ({"locale": "fr"}, "locale"),
        ({"displayName": "   "}, "displayName"),
        ({"displayName": "\u200f \u200e"}, "displayName"),
        ({"displayName": "x" * 61}, "displayName"),
    ],
)
async def test_invalid_update_names_its_field_and_changes_nothing(customer, body, field):
    profile = await customer.get_json("/me")

    response = await customer.patch("/me", json={"displayName": "Another Name"} | body)

    assert get_invalid_fields(response) == [field]
    assert await customer.get_json("/me") == profile


@pytest.mark.parametrize(
    ("typed_name", "stored_name"),
    [
        ("  ليلى \n  خليل ", "ليلى خليل"),
        ("<script>alert(1)</script>", "<script>alert(1)</script>"),
        ("Layla 0599123456", "Layla •••"),
    ],
)
async def test_name_is_stored_as_one_line_of_text_without_contacts(customer, typed_name, stored_name):
    response = await customer.patch("/me", json={"displayName": typed_name})

    assert response.json()["displayName"] == stored_name


async def test_update_keeps_absent_fields(customer):
    profile = await customer.get_json("/me")

    response = await customer.patch("/me", json={"locale": "en"})

    assert response.json() == profile | {"locale": "en"}


async def test_role_change_applies_to_the_next_call(customer):
    await customer.patch("/me", json={"role": "provider"})

    assert (await customer.get("/inbox")).status_code == 200


async def test_role_is_locked_by_a_request(factory, customer):
    await factory.create_request(customer)

    assert get_error(await customer.patch("/me", json={"role": "provider"})) == (409, "role_locked")


async def test_role_is_locked_by_approval(provider):
    assert get_error(await provider.patch("/me", json={"role": "customer"})) == (409, "role_locked")


async def test_reviewer_cannot_change_role(factory):
    reviewer = await factory.create_reviewer()

    assert get_error(await reviewer.patch("/me", json={"role": "customer"})) == (409, "role_locked")


async def test_applicant_who_becomes_a_customer_leaves_no_application(factory, database):
    applicant = await factory.create_provider(status="pending", approved_at=None)

    await applicant.patch("/me", json={"role": "customer"})

    assert await count_rows(database, Provider) == 0


async def test_approved_provider_cannot_change_name(provider):
    assert get_error(await provider.patch("/me", json={"displayName": "Other"})) == (409, "name_locked")


async def test_approved_provider_can_resend_the_same_name_with_a_new_phone(provider):
    response = await provider.patch("/me", json={"displayName": "Samer Odeh", "phone": "0569123456"})

    assert response.json()["phone"] == "+970569123456"
