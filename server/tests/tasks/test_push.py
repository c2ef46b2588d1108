import pytest

from mizan.models import Delivery, Notification, UserSession
from mizan.tasks.timers import run_timers
from tests.support.rows import count_rows


@pytest.fixture(autouse=True)
async def register_token(provider):
    await provider.put("/me/push-token", json={"token": "phone"})


async def test_push_goes_once_to_every_device(factory, customer, provider, sender, advance_time):
    await (await factory.sign_in(provider.subject)).put("/me/push-token", json={"token": "tablet"})
    await factory.create_request(customer)

    await advance_time()

    ((tokens, message),) = sender.pushes
    assert (sorted(tokens), message.title) == (["phone", "tablet"], "طلب جديد في منطقتك")


async def test_muted_category_is_not_pushed(factory, customer, provider, sender, advance_time):
    await provider.patch("/me/notification-settings", json={"requests": False})
    await factory.create_request(customer)

    await advance_time()

    assert sender.pushes == []


async def test_token_moves_to_the_next_user_of_the_phone(factory, customer, sender, advance_time):
    response = await customer.put("/me/push-token", json={"token": "phone"})
    await factory.create_request(customer)

    await advance_time()

    assert (response.status_code, sender.pushes) == (204, [])


async def test_unregistered_token_is_removed(factory, database, customer, sender, advance_time):
    sender.unregistered_tokens = ["phone"]
    await factory.create_request(customer)

    await advance_time()

    assert await count_rows(database, UserSession, UserSession.push_token.is_not(None)) == 0


async def test_no_push_is_stored_without_a_gateway(app, factory, database, customer):
    await factory.create_request(customer)

    await run_timers(app.state.context)

    assert await count_rows(database, Delivery) == 0


async def test_notification_of_a_user_without_a_token_has_no_push_deadline(factory, database, customer):
    await factory.create_provider()

    await factory.create_request(customer)

    assert await count_rows(database, Notification, Notification.push_due_at.is_(None)) == 1


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_ending_the_session_removes_its_token(database, provider, method, path):
    await provider.request(method, path)

    assert await count_rows(database, UserSession, UserSession.push_token.is_not(None)) == 0
