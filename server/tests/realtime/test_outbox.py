from uuid import UUID, uuid4

import pytest

from mizan.models import Notification
from mizan.models.notification import NotificationType
from mizan.services.notifications import notify_users
from tests.support.rows import count_rows


@pytest.mark.parametrize("recipient_index", [0, 89, 90, 499])
async def test_fan_out_to_500_users_reaches_each_socket(connect, database, provider, clock, recipient_index):
    socket = await connect(provider)
    user_ids = [uuid4() for _ in range(500)]
    user_ids[recipient_index] = UUID(provider.id)

    async with database.begin_transaction() as session:
        notify_users(session, user_ids, NotificationType.REQUEST_MATCHED, now=clock.get_time())

    assert (await socket.receive_frame("notification"))["notification"]["type"] == "request_matched"


async def test_notification_is_visible_to_the_next_statement_of_its_transaction(database, clock):
    async with database.begin_transaction() as session:
        notify_users(session, [uuid4()], NotificationType.REQUEST_MATCHED, now=clock.get_time())

        assert await count_rows(session, Notification) == 1


async def test_rolled_back_transaction_stores_no_notification(database, clock):
    async with database.begin_transaction() as session:
        notify_users(session, [uuid4()], NotificationType.REQUEST_MATCHED, now=clock.get_time())
        await session.rollback()

    assert await count_rows(database, Notification) == 0
