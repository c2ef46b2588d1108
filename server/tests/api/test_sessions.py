import asyncio

import pytest

from mizan.models import User
from tests.support.responses import get_error
from tests.support.rows import count_rows


async def test_first_sign_in_creates_a_user_who_is_not_onboarded(guest):
    user = (await guest.post_json("/auth/google", idToken="dev:layla"))["user"]

    assert (user["role"], user["isOnboarded"], user["locale"]) == (None, False, "ar")


async def test_same_subject_signs_in_to_the_same_account(factory, customer):
    assert (await factory.sign_in(customer.subject)).id == customer.id


async def test_second_sign_in_keeps_the_edited_name(factory, customer):
    second_device = await factory.sign_in(customer.subject)

    assert (await second_device.get_json("/me"))["displayName"] == "Layla Khalil"


async def test_concurrent_first_sign_ins_create_one_user(factory, database):
    await asyncio.gather(*(factory.sign_in("layla") for _ in range(10)))

    assert await count_rows(database, User) == 1


async def test_invalid_id_token_is_rejected(guest):
    response = await guest.post("/auth/google", json={"idToken": "not a token"})

    assert get_error(response) == (401, "invalid_id_token")


@pytest.mark.parametrize("authorization", [b"", b"Bearer", b"Bearer a.b.c", b"Basic abc", b"Bearer \xff"])
async def test_call_without_a_valid_bearer_token_is_unauthorized(guest, authorization):
    response = await guest.get("/me", headers={b"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


async def test_token_with_another_signature_is_unauthorized(guest, customer, provider):
    token = f"{customer.token.rpartition('.')[0]}.{provider.token.rpartition('.')[2]}"

    response = await guest.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


@pytest.mark.parametrize(("days", "status_code"), [(89, 200), (90, 401)])
async def test_session_lasts_90_days(customer, clock, days, status_code):
    clock.advance(days=days)

    assert (await customer.get("/me")).status_code == status_code


async def test_sign_out_revokes_the_token(customer):
    await customer.post("/auth/sign-out")

    assert (await customer.get("/me")).status_code == 401


async def test_sign_out_keeps_the_sessions_of_other_devices(factory, customer):
    second_device = await factory.sign_in(customer.subject)

    await customer.post("/auth/sign-out")

    assert (await second_device.get("/me")).status_code == 200
