import asyncio

import pytest

from tests.support.api_calls import (
    add_portfolio_photo,
    build_application_body,
    put_application,
    suspend_provider,
)
from tests.support.factories import AREA, OTHER_AREA, OTHER_CITY_AREA, get_json
from tests.support.photos import get_read_statuses, get_stored_paths, list_media_files, upload_photo
from tests.support.responses import get_error, get_ids, get_invalid_fields, get_status_codes


@pytest.fixture
async def new_provider(factory):
    return await factory.create_user("provider", "Rami")


async def reject_application(reviewer, applicant):
    return await reviewer.post_json(f"/reviewer/providers/{applicant.id}/reject", reason="Blurred ID photo")


async def test_own_profile_is_not_found_before_applying(new_provider):
    assert (await new_provider.get("/me/provider")).status_code == 404


async def test_new_application_is_pending(applicant):
    assert (await applicant.get_json("/me"))["providerStatus"] == "pending"


async def test_application_sets_the_display_name(applicant):
    assert (await applicant.get_json("/me"))["displayName"] == "Rami Hamdan"


async def test_concurrent_identical_applications_all_succeed(new_provider):
    body = await build_application_body(new_provider)

    responses = await asyncio.gather(*(new_provider.put("/me/provider", json=body) for _ in range(3)))

    assert get_status_codes(responses) == [200, 200, 200]


async def test_customer_cannot_apply(customer):
    assert get_error(await put_application(customer)) == (403, "forbidden")


@pytest.mark.parametrize(
    "overrides",
    [
        {"fields": []},
        {"areaIds": []},
        {"areaIds": ["atlantis"]},
        {"areaIds": [AREA, OTHER_CITY_AREA], "cityId": None},
        {"bio": "a" * 1001},
        {"displayName": "  "},
        {"portfolio": [f"/media/00000000-0000-0000-0000-{index:012}" for index in range(31)]},
    ],
)
async def test_invalid_application_names_its_field(new_provider, overrides):
    assert get_invalid_fields(await put_application(new_provider, **overrides)) == [next(iter(overrides))]


async def test_duplicate_fields_and_areas_are_stored_once(new_provider):
    account = get_json(await put_application(new_provider, fields=["hvac", "hvac"], areaIds=[AREA, AREA]))

    assert (account["fields"], account["areaIds"]) == (["hvac"], [AREA])


async def test_identity_photo_of_another_user_is_refused(new_provider, provider):
    response = await put_application(new_provider, identityPhoto=await upload_photo(provider, "identity"))

    assert get_invalid_fields(response) == ["identityPhoto"]


@pytest.mark.parametrize(("is_own", "purpose"), [(False, "portfolio"), (True, "identity")])
async def test_portfolio_takes_only_own_portfolio_uploads(provider, new_provider, is_own, purpose):
    path = await upload_photo(provider if is_own else new_provider, purpose)

    response = await provider.patch("/me/provider", json={"portfolio": [path]})

    assert get_invalid_fields(response) == ["portfolio"]


async def test_rejected_applicant_sees_the_reason(applicant, reviewer):
    await reject_application(reviewer, applicant)

    account = await applicant.get_json("/me/provider")

    assert (account["status"], account["rejectReason"]) == ("rejected", "Blurred ID photo")


async def test_resubmission_is_pending_without_the_reason(applicant, reviewer):
    await reject_application(reviewer, applicant)

    account = get_json(await put_application(applicant))

    assert (account["status"], account["rejectReason"]) == ("pending", None)


async def test_replaced_identity_photo_is_deleted(app, applicant, run_media_cleanup):
    account = get_json(await put_application(applicant))

    await run_media_cleanup()

    assert get_stored_paths(app) == {account["identityPhoto"]}


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (30, False)])
async def test_identity_photo_is_deleted_30_days_after_the_decision(
    app, applicant, reviewer, clock, run_media_cleanup, days, is_kept
):
    await reviewer.post_json(f"/reviewer/providers/{applicant.id}/approve")

    clock.advance(days=days)
    await run_media_cleanup()

    assert bool((await applicant.get_json("/me/provider"))["identityPhoto"]) is is_kept
    assert bool(list_media_files(app)) is is_kept


async def test_resubmitted_identity_photo_is_kept(applicant, reviewer, clock, run_media_cleanup):
    path = (await reject_application(reviewer, applicant))["identityPhoto"]
    await put_application(applicant, identityPhoto=path)

    clock.advance(days=31)
    await run_media_cleanup()

    assert await get_read_statuses(path, reviewer) == [200]


async def test_approved_provider_cannot_apply_again(provider):
    assert get_error(await put_application(provider)) == (409, "application_already_decided")


async def test_approved_provider_cannot_edit_the_name(provider):
    response = await provider.patch("/me/provider", json={"displayName": "X"})

    assert get_invalid_fields(response) == ["displayName"]


async def test_edit_takes_effect_without_review(provider, guest):
    await provider.patch("/me/provider", json={"fields": ["hvac"], "areaIds": [OTHER_AREA]})

    assert get_ids(await guest.get_items("/providers", field="hvac", area=OTHER_AREA)) == [provider.id]


async def test_edit_keeps_absent_fields(provider):
    account = await provider.get_json("/me/provider")

    response = await provider.patch("/me/provider", json={"available": False})

    assert response.json() == account | {"available": False}


async def test_changing_city_requires_areas(provider):
    response = await provider.patch("/me/provider", json={"cityId": "jerusalem"})

    assert get_invalid_fields(response) == ["areaIds"]


async def test_removed_portfolio_photo_is_deleted(app, provider, run_media_cleanup):
    await add_portfolio_photo(provider)

    await provider.patch("/me/provider", json={"portfolio": []})
    await run_media_cleanup()

    assert list_media_files(app) == []


async def test_suspended_applicant_cannot_resubmit(applicant, reviewer):
    await suspend_provider(reviewer, applicant)

    assert get_error(await put_application(applicant)) == (403, "account_suspended")


async def test_portfolio_holds_30_photos(provider):
    paths = [await upload_photo(provider, "portfolio") for _ in range(30)]

    assert get_json(await provider.patch("/me/provider", json={"portfolio": paths}))["portfolio"] == paths
