"""The API calls that several test modules make."""

from tests.support.factories import AREA, get_json
from tests.support.photos import upload_photo


async def build_application_body(applicant, **overrides):
    return {
        "kind": "craftsperson",
        "displayName": "Rami Hamdan",
        "fields": ["plumbing"],
        "cityId": "nablus",
        "areaIds": [AREA],
        "bio": "Taps, tanks and water heaters",
        "identityPhoto": overrides.get("identityPhoto") or await upload_photo(applicant, "identity"),
    } | overrides


async def put_application(applicant, **overrides):
    return await applicant.put("/me/provider", json=await build_application_body(applicant, **overrides))


async def create_applicant(factory, **overrides):
    applicant = await factory.create_user("provider", "Rami")
    get_json(await put_application(applicant, **overrides))
    return applicant


async def add_portfolio_photo(provider):
    path = await upload_photo(provider, "portfolio")
    get_json(await provider.patch("/me/provider", json={"portfolio": [path]}))
    return path


async def suspend_provider(reviewer, provider, reason="Repeated no-shows"):
    return await reviewer.post_json(f"/reviewer/providers/{provider.id}/suspend", reason=reason)


async def create_review(factory, provider, stars=5, comment="Arrived on time", customer=None):
    job = await factory.create_job("closed", customer=customer, provider=provider)
    return await job.customer.post_json("/reviews", requestId=job.id, stars=stars, comment=comment)


async def send_message(job, sender, **content):
    return await sender.post_json(f"{job.path}/messages", providerId=job.provider.id, **content)


async def post_report(reporter, subject_type, subject_id, **overrides):
    body = {"subjectType": subject_type, "subjectId": subject_id, "reason": "abuse"}
    return await reporter.post("/reports", json=body | overrides)


async def create_report(reporter, subject_type, subject_id, **overrides):
    """Return the reviewer's path of the new report."""
    report = get_json(await post_report(reporter, subject_type, subject_id, **overrides))
    return f"/reviewer/reports/{report['id']}"


async def suspend_customer(reviewer, job, reason="Abusive messages"):
    report_path = await create_report(job.provider, "profile", job.customer.id)
    return await reviewer.post_json(f"{report_path}/suspend", reason=reason)


async def delete_account(user):
    response = await user.delete("/me")
    assert response.status_code == 204, response.text


async def get_offer_statuses(customer, request_id):
    """Return the status of each offer on the request, by offer id."""
    return {
        offer["id"]: offer["status"] for offer in await customer.get_items(f"/requests/{request_id}/offers")
    }


async def get_pending_change_id(job):
    return (await job.customer.get_json(job.path))["pendingPriceChangeId"]
