import asyncio

import pytest

from tests.support.responses import get_ids, get_invalid_fields


async def list_events(job, **params):
    return await job.customer.get_items(f"{job.path}/events", **params)


async def test_events_come_oldest_first_with_their_subject(factory):
    job = await factory.create_job("accepted")

    assert [(event["type"], event["status"], event["subjectId"]) for event in await list_events(job)] == [
        ("status", "open", job.id),
        ("offer", "pending", job.offer_id),
        ("offer", "accepted", job.offer_id),
        ("status", "accepted", job.id),
    ]


@pytest.mark.parametrize("clock_shift_minutes", [0, -5])
async def test_since_returns_exactly_the_later_events(factory, clock, clock_shift_minutes):
    job = await factory.create_job("accepted")
    since = (await list_events(job))[-1]["occurredAt"]
    clock.advance(minutes=clock_shift_minutes)

    await factory.advance_job(job, "inspecting")

    assert [event["status"] for event in await list_events(job, since=since)] == ["on_the_way", "inspecting"]


async def test_catch_up_continues_with_the_next_cursor(factory):
    job = await factory.create_job("closed")
    first_page = await job.customer.get_json(f"{job.path}/events", limit=3)

    later_events = await list_events(job, cursor=first_page["nextCursor"])

    assert first_page["items"] + later_events == await list_events(job)


async def test_catch_up_during_concurrent_writes_sees_every_event_once(factory):
    job = await factory.create_job("open")
    bidders = [await factory.create_provider() for _ in range(12)]
    events = await list_events(job)

    writes = asyncio.gather(*(factory.create_offer(bidder, job.id) for bidder in bidders))
    while not writes.done():
        events += await list_events(job, since=events[-1]["occurredAt"], limit=2)
    events += await list_events(job, since=events[-1]["occurredAt"])

    assert len(await writes) + 2 == len(events)
    assert get_ids(events) == get_ids(await list_events(job))


@pytest.mark.parametrize("since", ["yesterday", "2027-01-10T12:00:00", "0001-01-01T00:00:00+14:00"])
async def test_invalid_since_is_named(factory, since):
    job = await factory.create_job("open")

    response = await job.customer.get(f"{job.path}/events", params={"since": since})

    assert get_invalid_fields(response) == ["since"]
