import pytest

from mizan.models.enums import ProviderStatus
from tests.support.api_calls import create_review, suspend_provider
from tests.support.factories import AREA


async def test_profile_shows_bio_fields_and_areas(guest, provider):
    profile = await guest.get_json(f"/providers/{provider.id}")

    assert profile["bio"] == "Pipes, taps and water heaters"
    assert (profile["fields"], profile["areaIds"]) == (["plumbing"], [AREA])


@pytest.mark.parametrize("path", ["/providers", "/providers/{id}", "/favourites"])
async def test_no_contact_details_even_for_the_providers_customer(factory, path):
    provider = await factory.create_provider(identity_photo="/media/identity")
    job = await factory.create_job(provider=provider)
    await job.customer.put(f"/favourites/{provider.id}")

    text = (await job.customer.get(path.format(id=provider.id))).text

    assert provider.id in text
    assert not any(value in text for value in (provider.phone[-9:], provider.subject, "/media/identity"))


@pytest.mark.parametrize(
    "status", [ProviderStatus.PENDING, ProviderStatus.REJECTED, ProviderStatus.SUSPENDED]
)
async def test_unapproved_provider_has_no_profile(factory, guest, status):
    provider = await factory.create_provider(status=status)

    assert (await guest.get(f"/providers/{provider.id}")).status_code == 404


async def test_reviews_come_newest_first(factory, guest, provider):
    await create_review(factory, provider, comment="First")
    await create_review(factory, provider, comment="Second")

    reviews = await guest.get_items(f"/providers/{provider.id}/reviews")

    assert [review["comment"] for review in reviews] == ["Second", "First"]


async def test_public_review_has_first_name_field_and_reply_only(factory, guest, provider):
    review = await create_review(factory, provider, stars=4)
    await provider.put(f"/reviews/{review['id']}/reply", json={"reply": "Thank you"})

    assert await guest.get_items(f"/providers/{provider.id}/reviews") == [
        {
            "id": review["id"],
            "customerFirstName": "Layla",
            "field": "plumbing",
            "stars": 4,
            "comment": "Arrived on time",
            "reply": "Thank you",
            "createdAt": review["createdAt"],
        }
    ]


async def test_unrated_provider_has_an_empty_review_list(guest, provider):
    assert await guest.get_items(f"/providers/{provider.id}/reviews") == []


async def test_reviews_of_suspended_provider_are_not_found(factory, guest, provider, reviewer):
    await create_review(factory, provider)
    await suspend_provider(reviewer, provider)

    assert (await guest.get(f"/providers/{provider.id}/reviews")).status_code == 404


@pytest.mark.parametrize("path", ["/providers", "/providers/{id}"])
async def test_reliability_record_is_public(factory, guest, path):
    provider = await factory.create_provider(jobs_done=5, within_estimate_count=4, on_time_count=3)

    body = await guest.get_json(path.format(id=provider.id))

    (summary,) = body.get("items", [body])
    assert (summary["withinEstimatePercent"], summary["onTimePercent"]) == (80, 60)
