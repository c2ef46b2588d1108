import pytest

from mizan.models import Event, Notification, UserSession
from mizan.services import retention
from mizan.tasks.timers import run_timers
from tests.support.photos import list_media_files, upload_photo
from tests.support.rows import count_rows, get_notification_types


@pytest.mark.parametrize(("days", "expected_types"), [(179, ["request_matched"]), (180, [])])
async def test_notification_is_deleted_after_180_days(
    factory, customer, provider, advance_time, days, expected_types
):
    await factory.create_request(customer)

    await advance_time(days=days)

    assert await get_notification_types(factory.database, provider) == expected_types


async def test_events_outlive_their_notifications(factory, database, advance_time):
    await factory.create_job("closed")
    event_count = await count_rows(database, Event)

    await advance_time(days=180)

    assert [await count_rows(database, model) for model in (Notification, Event)] == [0, event_count]


async def test_one_run_deletes_only_one_batch_of_notifications(app, factory, database, clock, monkeypatch):
    monkeypatch.setattr(retention, "NOTIFICATION_BATCH_SIZE", 2)
    await factory.create_job("closed")
    notification_count = await count_rows(database, Notification)
    clock.advance(days=180)

    await run_timers(app.state.context)

    assert await count_rows(database, Notification) == notification_count - 2


async def test_only_expired_sessions_are_deleted(factory, database, clock, customer, advance_time):
    clock.advance(days=1)
    await factory.sign_in(customer.subject)

    await advance_time(days=89)

    assert await count_rows(database, UserSession) == 1


async def test_timers_delete_an_upload_unattached_for_7_days(app, customer, advance_time):
    await upload_photo(customer)

    await advance_time(days=7)

    assert list_media_files(app) == []
