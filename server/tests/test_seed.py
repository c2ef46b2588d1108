import asyncio
from itertools import pairwise, product

import pytest
from httpx import ASGITransport
from sqlalchemy import or_, select

from mizan.core.clock import SystemClock
from mizan.core.locations import CITY_ID_BY_AREA_ID
from mizan.core.migrations import migrate_database
from mizan.integrations.adapters import Adapters
from mizan.main import create_app
from mizan.models import Event, Notification, Provider, User
from mizan.models.enums import RequestStatus, ServiceField
from mizan_dev.fakes import FakeTokenVerifier
from mizan_dev.seed import seed_database
from tests.support.databases import create_temporary_database
from tests.support.factories import AREA, Factory
from tests.support.recounts import find_miscounted_providers
from tests.support.rows import count_rows


@pytest.fixture(scope="module")
async def settings(shared_app, tmp_path_factory):
    """The settings of a seeded database, which the tests of this module only read."""
    async with create_temporary_database() as url:
        seeded_settings = shared_app.state.context.settings.model_copy(
            update={"database_url": url, "media_directory": tmp_path_factory.mktemp("seed")}
        )
        await asyncio.to_thread(migrate_database, seeded_settings)
        await seed_database(seeded_settings)
        yield seeded_settings


@pytest.fixture
async def app(settings):
    seeded_app = create_app(settings, Adapters(FakeTokenVerifier()))
    yield seeded_app
    await seeded_app.state.context.database.close()


@pytest.fixture
def factory(app, database):
    return Factory(ASGITransport(app), database, SystemClock())


async def test_counters_equal_a_recount(database):
    assert await find_miscounted_providers(database) == []


async def test_every_area_is_served_in_every_field(database):
    rows = await database.execute(
        select(Provider.area_ids, Provider.fields).where(Provider.status == "approved", Provider.available)
    )

    served_pairs = {pair for area_ids, fields in rows for pair in product(area_ids, fields)}
    assert served_pairs == set(product(CITY_ID_BY_AREA_ID, ServiceField))


async def test_plumbers_include_an_unrated_and_an_unavailable_one(guest):
    plumbers = await guest.get_items("/providers", field="plumbing", area=AREA)

    assert [plumber["ratingAverage"] for plumber in plumbers].count(None) == 1
    assert [plumber["available"] for plumber in plumbers].count(False) == 1


async def test_plumber_account_has_a_high_average_below_5(factory):
    overview = await (await factory.sign_in("samer")).get_json("/me/provider/overview")

    assert overview["ratingAverage"] in (4.8, 4.9)


@pytest.mark.parametrize("key", ["comment", "customerFirstName"])
async def test_consecutive_reviews_differ(factory, key):
    provider = await factory.sign_in("samer")

    reviews = await provider.get_all_items(f"/providers/{provider.id}/reviews")

    assert [
        first[key] for first, second in pairwise(reviews) if first[key] and first[key] == second[key]
    ] == []


async def test_customer_has_a_request_in_every_status(factory):
    requests = await (await factory.sign_in("layla")).get_items("/requests")

    assert {request["status"] for request in requests} == set(RequestStatus)


async def test_provider_has_a_job_in_every_stage(factory):
    jobs = await (await factory.sign_in("samer")).get_items("/requests", statusGroup="active")

    stages = {"accepted", "on_the_way", "inspecting", "price_set", "in_progress", "done"}
    assert {job["status"] for job in jobs} == stages


async def test_reviewer_has_applications_with_identity_photos(factory):
    reviewer = await factory.sign_in("reviewer")

    applications = await reviewer.get_items("/reviewer/providers", status="pending")

    assert [(await reviewer.get(item["identityPhoto"])).status_code for item in applications] == [200] * 3


async def test_reviewer_has_open_reports(factory):
    assert len(await (await factory.sign_in("reviewer")).get_items("/reviewer/reports")) == 2


async def test_no_event_is_in_the_future(database):
    assert await count_rows(database, Event, Event.occurred_at > SystemClock().get_time()) == 0


async def test_no_notification_awaits_delivery(database):
    is_due = or_(Notification.email_due_at.is_not(None), Notification.push_due_at.is_not(None))

    assert await count_rows(database, Notification, is_due) == 0


async def test_second_run_adds_nothing(settings, database):
    user_count = await count_rows(database, User)

    await seed_database(settings)

    assert await count_rows(database, User) == user_count
