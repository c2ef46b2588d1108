import pytest

from tests.support.api_calls import add_portfolio_photo, create_report, send_message, suspend_provider
from tests.support.factories import OTHER_AREA
from tests.support.photos import get_read_statuses, list_media_files, upload_photo


async def create_request_with_photo(factory, customer, **overrides):
    path = await upload_photo(customer, "request")
    return await factory.create_request(customer, photos=[path], **overrides), path


async def send_photo(job):
    return await send_message(job, job.customer, photo=await upload_photo(job.customer, "message"))


@pytest.mark.parametrize("purpose", ["request", "message", "portfolio", "identity"])
async def test_unattached_upload_is_for_its_owner_only(provider, customer, reviewer, guest, purpose):
    path = await upload_photo(provider, purpose)

    assert await get_read_statuses(path, provider, customer, reviewer, guest) == [200, 404, 404, 404]


async def test_request_photo_is_for_the_customer_and_routed_providers(factory, customer, provider):
    _, path = await create_request_with_photo(factory, customer)

    assert await get_read_statuses(path, customer, provider) == [200, 200]


async def test_request_photo_is_not_found_for_anyone_else(factory, customer, provider, reviewer, guest):
    _, path = await create_request_with_photo(factory, customer)
    others = [
        await factory.create_provider(areas=[OTHER_AREA]),
        await factory.create_customer(),
        reviewer,
        guest,
    ]

    assert await get_read_statuses(path, *others) == [404] * 4


async def test_after_acceptance_only_providers_with_an_offer_read_the_photo(factory, customer):
    accepted_provider, declined_provider, routed_provider = [
        await factory.create_provider() for _ in range(3)
    ]
    request, path = await create_request_with_photo(factory, customer)
    await factory.create_offer(declined_provider, request["id"])
    offer = await factory.create_offer(accepted_provider, request["id"])

    await customer.post_json(f"/offers/{offer['id']}/accept")

    assert await get_read_statuses(path, accepted_provider, declined_provider, routed_provider) == [
        200,
        200,
        404,
    ]


async def test_direct_request_photo_is_for_its_target_only(factory, customer, provider):
    other_provider = await factory.create_provider()
    _, path = await create_request_with_photo(factory, customer, mode="direct", targetProviderId=provider.id)

    assert await get_read_statuses(path, provider, other_provider) == [200, 404]


async def test_reposted_request_makes_its_photo_readable_again(factory, customer, provider):
    request, path = await create_request_with_photo(factory, customer)
    await customer.post_json(f"/requests/{request['id']}/cancel")
    assert await get_read_statuses(path, provider) == [404]

    await factory.create_request(customer, photos=[path])

    assert await get_read_statuses(path, provider) == [200]


async def test_reviewer_reads_only_the_reported_requests_photo(factory, customer, provider, reviewer):
    request, path = await create_request_with_photo(factory, customer)
    _, unreported_path = await create_request_with_photo(factory, customer)

    await create_report(provider, "request", request["id"])

    assert await get_read_statuses(path, reviewer) == [200]
    assert await get_read_statuses(unreported_path, reviewer) == [404]


async def test_reported_photo_stays_private_to_other_users(factory, customer, provider, guest):
    request, path = await create_request_with_photo(factory, customer)

    await create_report(provider, "request", request["id"])

    assert await get_read_statuses(path, await factory.create_customer(), guest) == [404, 404]


async def test_hidden_requests_photo_is_not_served(factory, customer, provider, reviewer):
    request, path = await create_request_with_photo(factory, customer)
    await factory.create_offer(provider, request["id"])

    await reviewer.post_json(f"{await create_report(provider, 'request', request['id'])}/hide")

    assert await get_read_statuses(path, customer, provider, reviewer) == [404] * 3


async def test_chat_photo_is_for_the_two_parties_only(factory, provider, reviewer, guest):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)

    path = (await send_photo(job))["photo"]

    assert await get_read_statuses(path, job.customer, job.provider) == [200, 200]
    assert await get_read_statuses(path, provider, reviewer, guest) == [404] * 3


async def test_reviewer_reads_a_chat_photo_while_its_report_is_open(factory, reviewer):
    job = await factory.create_job()
    message = await send_photo(job)

    report_path = await create_report(job.provider, "message", message["id"])
    assert await get_read_statuses(message["photo"], reviewer) == [200]

    await reviewer.post_json(f"{report_path}/dismiss")
    assert await get_read_statuses(message["photo"], reviewer) == [404]


async def test_hidden_messages_photo_is_not_served(factory, reviewer):
    job = await factory.create_job()
    message = await send_photo(job)

    await reviewer.post_json(f"{await create_report(job.provider, 'message', message['id'])}/hide")

    assert await get_read_statuses(message["photo"], job.customer, job.provider) == [404, 404]


async def test_guest_reads_a_portfolio_photo(provider, guest):
    response = await guest.get(await add_portfolio_photo(provider))

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_portfolio_photo_may_enter_shared_caches(provider, guest):
    response = await guest.get(await add_portfolio_photo(provider))

    assert response.headers["cache-control"].startswith("public, max-age=")


async def test_applicants_portfolio_is_for_owner_and_reviewers(applicant, reviewer, customer, guest):
    path = await add_portfolio_photo(applicant)

    assert await get_read_statuses(path, applicant, reviewer, customer, guest) == [200, 200, 404, 404]


async def test_suspended_providers_portfolio_is_not_public(provider, reviewer, guest):
    path = await add_portfolio_photo(provider)

    await suspend_provider(reviewer, provider)

    assert await get_read_statuses(path, guest) == [404]


async def test_identity_photo_of_approved_provider_is_for_owner_and_reviewers(
    applicant, reviewer, customer, guest
):
    path = (await reviewer.post_json(f"/reviewer/providers/{applicant.id}/approve"))["identityPhoto"]

    assert await get_read_statuses(path, applicant, reviewer, customer, guest) == [200, 200, 404, 404]


@pytest.mark.parametrize(("purpose", "directive"), [("identity", "no-store"), ("request", "private")])
async def test_private_photo_stays_out_of_shared_caches(provider, purpose, directive):
    response = await provider.get(await upload_photo(provider, purpose))

    assert response.headers["cache-control"].startswith(directive)


async def test_photo_past_its_deadline_is_not_served_before_cleanup(customer, clock):
    path = await upload_photo(customer)

    clock.advance(days=7)

    assert await get_read_statuses(path, customer) == [404]


async def test_missing_file_is_not_found(app, customer):
    path = await upload_photo(customer)
    for file_path in list_media_files(app):
        file_path.unlink()

    assert await get_read_statuses(path, customer) == [404]
