"""A small dataset with rows for every route, for tests that walk the whole OpenAPI document."""

from dataclasses import dataclass

from tests.support.factories import AREA, UserClient
from tests.support.photos import upload_photo

# Answers 503 here, because the tests run the app without its broadcast listener.
READINESS_PATH = "/health/ready"


@dataclass
class Dataset:
    client_by_role: dict[str, UserClient]
    # Existing values for a parameter or property, by its name in the OpenAPI document.
    values_by_name: dict[str, list[str]]


async def create_dataset(factory):
    customer, provider = await factory.create_customer(), await factory.create_provider()
    applicant = await factory.create_provider(status="pending", approved_at=None)
    jobs = [
        await factory.create_job(status, customer, provider)
        for status in ("open", "accepted", "in_progress", "done", "closed", "closed")
    ]
    open_job, _, running_job, _, reviewed_job, _ = jobs
    photo_path = await upload_photo(customer, "request")
    direct_request = await factory.create_request(
        customer, mode="direct", targetProviderId=provider.id, photos=[photo_path]
    )
    proposal = await provider.post_json(f"{running_job.path}/price-changes", amount=300, reason="Parts")
    review = await customer.post_json("/reviews", requestId=reviewed_job.id, stars=4, comment="Tidy work")
    report = await provider.post_json("/reports", subjectType="review", subjectId=review["id"], reason="spam")
    for sender in (customer, provider):
        await sender.post_json(f"{open_job.path}/messages", providerId=provider.id, text="Hello")
    await customer.put(f"/favourites/{provider.id}")
    await customer.put(f"/blocks/{(await factory.create_provider()).id}")

    request_ids = [*(job.id for job in jobs), direct_request["id"]]
    client_by_role = {
        "guest": factory.create_guest(),
        "new_user": await factory.sign_in(),
        "customer": customer,
        "provider": provider,
        "reviewer": await factory.create_reviewer(),
    }
    values_by_name = {
        "request_id": request_ids,
        "requestId": request_ids,
        "offer_id": [job.offer_id for job in jobs],
        "change_id": [proposal["pendingPriceChangeId"]],
        "review_id": [review["id"]],
        "report_id": [report["id"]],
        "provider_id": [provider.id, applicant.id],
        "providerId": [provider.id],
        "customer_id": [customer.id],
        "user_id": [provider.id, customer.id],
        "subjectId": [provider.id, review["id"], open_job.id],
        "notification_id": [(await customer.get_items("/notifications"))[0]["id"]],
        "media_id": [photo_path.removeprefix("/media/")],
        "areaId": [AREA],
        "area": [AREA],
        "cityId": ["nablus"],
        "city": ["nablus"],
    }
    return Dataset(client_by_role, values_by_name)
