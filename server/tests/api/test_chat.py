import asyncio
from uuid import uuid4

import pytest

from mizan.models import Provider
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import get_notification_types, update_row


async def post_message(user, job, **body):
    return await user.post(f"{job.path}/messages", json={"providerId": job.provider.id, "text": "Hi"} | body)


async def get_thread(user, job):
    (thread,) = await user.get_items(f"{job.path}/threads")
    return thread


async def test_history_pages_newest_first(factory):
    job = await factory.create_job()
    for text in "123":
        await post_message(job.customer, job, text=text)

    first_page = await job.provider.get_json(f"{job.path}/messages", limit=2)
    second_page = await job.provider.get_items(f"{job.path}/messages", cursor=first_page["nextCursor"])

    assert [message["text"] for message in first_page["items"] + second_page] == ["3", "2", "1"]


async def test_order_survives_a_server_clock_that_moves_back(factory, clock):
    job = await factory.create_job()
    await post_message(job.customer, job, text="first")
    clock.advance(minutes=-5)

    await post_message(job.provider, job, text="second")

    assert [item["text"] for item in await job.customer.get_items(f"{job.path}/messages")] == [
        "second",
        "first",
    ]


async def test_twenty_identical_sends_store_one_message_event_and_notification(factory, database):
    job = await factory.create_job()
    message_id = str(uuid4())

    responses = await asyncio.gather(*(post_message(job.customer, job, id=message_id) for _ in range(20)))

    (message,) = await job.provider.get_items(f"{job.path}/messages")
    assert [response.json() for response in responses] == [message] * 20
    assert [event["type"] for event in await job.provider.get_items(f"{job.path}/events")].count(
        "message"
    ) == 1
    assert (await get_notification_types(database, job.provider)).count("message_received") == 1


async def test_replay_succeeds_after_the_thread_became_read_only(factory):
    job = await factory.create_job("done")
    message = (await post_message(job.provider, job)).json()
    await factory.advance_job(job, "closed")

    assert (await post_message(job.provider, job, id=message["id"])).json() == message


async def test_id_of_another_senders_message_is_a_conflict(factory):
    job = await factory.create_job()
    message = (await post_message(job.provider, job)).json()

    assert get_error(await post_message(job.customer, job, id=message["id"])) == (409, "id_conflict")


@pytest.mark.parametrize("text", [None, "   ", "a" * 2001, "a\x00"])
async def test_invalid_text_is_rejected(factory, text):
    job = await factory.create_job()

    assert get_invalid_fields(await post_message(job.customer, job, text=text)) == ["text"]


async def test_photo_that_the_sender_did_not_upload_is_rejected(factory):
    job = await factory.create_job()

    assert get_invalid_fields(await post_message(job.customer, job, photo=f"/media/{uuid4()}")) == ["photo"]


@pytest.mark.parametrize(("status", "expected"), [("open", "Call •••"), ("accepted", "Call ٠٥٩٩ ١٢٣ ٤٥٦")])
async def test_contacts_are_masked_until_acceptance(factory, status, expected):
    job = await factory.create_job(status)

    response = await post_message(job.provider, job, text="Call ٠٥٩٩ ١٢٣ ٤٥٦")

    assert response.json()["text"] == expected


@pytest.mark.parametrize(("status", "masks_contacts"), [("open", True), ("accepted", False)])
async def test_thread_states_whether_it_masks_contacts(factory, status, masks_contacts):
    job = await factory.create_job(status)

    assert (await get_thread(job.provider, job))["masksContacts"] is masks_contacts


async def test_provider_without_an_offer_has_no_thread(factory, customer, provider):
    request = await factory.create_request(customer)

    response = await provider.post(f"/requests/{request['id']}/messages", json={"text": "Hi"})

    assert get_error(response) == (404, "not_found")


async def test_direct_request_opens_its_thread_at_once(factory, customer, provider):
    request = await factory.create_request(customer, mode="direct", targetProviderId=provider.id)

    message = await customer.post_json(f"/requests/{request['id']}/messages", text="Hi")

    assert message["providerId"] == provider.id


async def test_customer_of_an_open_request_must_name_the_provider(factory):
    job = await factory.create_job("open")

    assert get_invalid_fields(await post_message(job.customer, job, providerId=None)) == ["providerId"]


async def test_competing_provider_cannot_reach_another_thread(factory, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)

    responses = [
        await provider.get(f"{job.path}/messages", params={"providerId": job.provider.id}),
        await provider.post(f"{job.path}/messages/read", json={"providerId": job.provider.id}),
        await post_message(provider, job),
    ]

    assert [response.status_code for response in responses] == [404] * 3


async def test_provider_lists_only_their_own_thread(factory, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)

    assert (await get_thread(provider, job))["providerId"] == provider.id


async def test_competing_provider_is_not_told_that_the_job_closed(factory, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)

    await factory.advance_job(job, "closed")

    assert (await get_thread(provider, job))["readOnlyReason"] == "other_offer_accepted"


@pytest.mark.parametrize(("status", "expected"), [("open", "Layla"), ("accepted", "Layla Khalil")])
async def test_provider_sees_the_full_name_only_after_acceptance(factory, status, expected):
    job = await factory.create_job(status)

    assert (await get_thread(job.provider, job))["counterpartName"] == expected


async def test_cancelled_request_is_read_only(factory):
    job = await factory.create_job("open")
    await job.customer.post_json(f"{job.path}/cancel")

    assert get_error(await post_message(job.provider, job)) == (409, "thread_read_only")
    assert (await get_thread(job.provider, job))["readOnlyReason"] == "cancelled"


@pytest.mark.parametrize(("status", "expected"), [("open", "blocked"), ("accepted", None)])
async def test_block_ends_chat_apart_from_an_accepted_job(factory, status, expected):
    job = await factory.create_job(status)

    await job.customer.put(f"/blocks/{job.provider.id}")

    assert (await get_thread(job.provider, job))["readOnlyReason"] == expected


@pytest.mark.parametrize(("status", "expected"), [("open", "provider_suspended"), ("accepted", None)])
async def test_suspension_ends_chat_apart_from_an_accepted_job(factory, database, status, expected):
    job = await factory.create_job(status)

    await update_row(database, Provider, job.provider.id, status="suspended")

    assert (await get_thread(job.provider, job))["readOnlyReason"] == expected


async def test_unread_count_covers_the_counterparts_messages_since_the_last_read(factory):
    job = await factory.create_job()
    await post_message(job.provider, job)
    await job.customer.post_json(f"{job.path}/messages/read")

    for sender in (job.provider, job.customer, job.provider):
        await post_message(sender, job)

    assert (await get_thread(job.customer, job))["unreadCount"] == 2


async def test_reading_gives_the_sender_one_receipt(factory):
    job = await factory.create_job()
    message = (await post_message(job.provider, job)).json()

    for _ in range(2):
        await job.customer.post_json(f"{job.path}/messages/read")

    (receipt,) = await job.provider.get_items(f"{job.path}/events", since=message["sentAt"])
    assert (receipt["type"], receipt["subjectId"]) == ("read", job.customer.id)
    assert (await get_thread(job.provider, job))["counterpartReadAt"] == receipt["occurredAt"]


async def test_reading_a_thread_reads_only_its_message_notifications(factory, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)
    await post_message(job.provider, job)
    await post_message(provider, job, providerId=provider.id)

    await job.customer.post_json(f"{job.path}/messages/read", providerId=provider.id)

    notifications = await job.customer.get_items("/notifications")
    assert [(item["type"], item["providerId"]) for item in notifications if item["readAt"]] == [
        ("message_received", provider.id)
    ]
