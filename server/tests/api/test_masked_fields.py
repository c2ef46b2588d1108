from tests.support.api_calls import create_review, put_application
from tests.support.factories import get_json

TEXT = "Call ٠٥٩٩ ١٢٣ ٤٥٦, 1500-2000 on 10/1/2027"
MASKED_TEXT = "Call •••, 1500-2000 on 10/1/2027"


async def test_display_name_is_masked(customer):
    assert get_json(await customer.patch("/me", json={"displayName": TEXT}))["displayName"] == MASKED_TEXT


async def test_application_name_and_bio_are_masked(applicant):
    account = get_json(await put_application(applicant, displayName=TEXT, bio=TEXT))

    assert (account["displayName"], account["bio"]) == (MASKED_TEXT, MASKED_TEXT)


async def test_edited_bio_is_masked(provider):
    assert get_json(await provider.patch("/me/provider", json={"bio": TEXT}))["bio"] == MASKED_TEXT


async def test_description_is_masked(factory, customer):
    assert (await factory.create_request(customer, description=TEXT))["description"] == MASKED_TEXT


async def test_offer_note_is_masked(factory, customer, provider):
    request = await factory.create_request(customer)

    assert (await factory.create_offer(provider, request["id"], note=TEXT))["note"] == MASKED_TEXT


async def test_decline_reason_is_masked(factory, customer, provider):
    request = await factory.create_request(customer, mode="direct", targetProviderId=provider.id)

    await provider.post_json(f"/requests/{request['id']}/decline", reason=TEXT)

    assert (await customer.get_json(f"/requests/{request['id']}"))["declineReason"] == MASKED_TEXT


async def test_review_comment_is_masked(factory, provider):
    assert (await create_review(factory, provider, comment=TEXT))["comment"] == MASKED_TEXT


async def test_edited_review_comment_is_masked(factory, customer, provider):
    review = await create_review(factory, provider, customer=customer)

    assert (
        get_json(await customer.patch(f"/reviews/{review['id']}", json={"comment": TEXT}))["comment"]
        == MASKED_TEXT
    )


async def test_review_reply_is_masked(factory, provider):
    review = await create_review(factory, provider)

    assert (
        get_json(await provider.put(f"/reviews/{review['id']}/reply", json={"reply": TEXT}))["reply"]
        == MASKED_TEXT
    )
