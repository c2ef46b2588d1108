import pytest

from mizan.models import Event
from tests.support.factories import STAGES
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import count_rows


async def test_timeline_lists_every_stage_in_order(factory):
    job = await factory.create_job("closed")

    timeline = (await job.customer.get_json(job.path))["timeline"]

    assert [entry["status"] for entry in timeline] == ["open", *STAGES]


@pytest.mark.parametrize(
    ("status", "target"),
    [
        ("accepted", "inspecting"),
        ("accepted", "done"),
        ("inspecting", "on_the_way"),
        ("inspecting", "in_progress"),
        ("in_progress", "cancelled"),
        ("done", "closed"),
        ("done", "in_progress"),
    ],
)
async def test_only_the_next_stage_is_accepted(factory, status, target):
    job = await factory.create_job(status)

    response = await job.provider.post(f"{job.path}/stage", json={"status": target})

    assert get_error(response) == (409, "invalid_stage")


async def test_customer_cannot_advance_a_stage(factory):
    job = await factory.create_job()

    response = await job.customer.post(f"{job.path}/stage", json={"status": "on_the_way"})

    assert get_error(response) == (403, "forbidden")


async def test_declined_provider_cannot_advance_a_stage(factory, provider):
    job = await factory.create_job("open")
    await factory.create_offer(provider, job.id)
    await factory.advance_job(job, "accepted")

    response = await provider.post(f"{job.path}/stage", json={"status": "on_the_way"})

    assert get_error(response) == (403, "forbidden")


async def test_repeating_the_current_stage_changes_nothing(factory, database):
    job = await factory.create_job("price_set", price=150)
    event_count = await count_rows(database, Event)

    await job.provider.post_json(f"{job.path}/stage", status="price_set", price=150)

    assert await count_rows(database, Event) == event_count


async def test_repeating_price_set_with_another_price_is_a_conflict(factory):
    job = await factory.create_job("price_set", price=150)

    response = await job.provider.post(f"{job.path}/stage", json={"status": "price_set", "price": 160})

    assert get_error(response) == (409, "price_conflict")


async def test_price_set_without_a_price_keeps_the_stage(factory):
    job = await factory.create_job("inspecting")

    response = await job.provider.post(f"{job.path}/stage", json={"status": "price_set"})

    assert get_invalid_fields(response) == ["price"]
    assert (await job.customer.get_json(job.path))["status"] == "inspecting"


async def test_price_with_another_stage_is_rejected(factory):
    job = await factory.create_job("in_progress")

    response = await job.provider.post(f"{job.path}/stage", json={"status": "done", "price": 900})

    assert get_invalid_fields(response) == ["price"]


@pytest.mark.parametrize(
    ("status", "customer_actions", "provider_actions"),
    [
        ("open", {"accept_offer", "decline_offer", "cancel"}, {"revise_offer", "withdraw_offer"}),
        ("accepted", {"cancel"}, {"advance_stage", "announce_delay", "cancel"}),
        ("inspecting", {"cancel"}, {"advance_stage", "cancel"}),
        ("in_progress", {"cancel"}, {"advance_stage", "propose_price", "cancel"}),
        ("done", {"confirm", "reopen"}, set()),
        ("closed", {"review", "rehire"}, set()),
    ],
)
async def test_allowed_actions_follow_status_and_role(factory, status, customer_actions, provider_actions):
    job = await factory.create_job(status)

    assert set((await job.customer.get_json(job.path))["allowedActions"]) == customer_actions
    assert set((await job.provider.get_json(job.path))["allowedActions"]) == provider_actions
