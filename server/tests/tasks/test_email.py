from uuid import UUID

import pytest

from mizan.integrations.mail import RecipientRejectedError
from mizan.models import Delivery
from mizan.models.enums import Locale, ServiceField
from mizan.models.notification import NotificationType
from mizan.services.notification_texts import TRANSLATIONS
from mizan.services.notifications import notify_users
from mizan.tasks.timers import run_timers
from tests.support.rows import count_rows


class FailingQueue:
    async def enqueue_deliveries(self, delivery_ids):
        raise ConnectionError


@pytest.mark.parametrize("locale", Locale)
def test_every_type_and_field_is_translated(locale):
    translation = TRANSLATIONS[locale]

    assert (set(translation.titles), set(translation.fields)) == (set(NotificationType), set(ServiceField))


async def test_acceptance_is_emailed_after_two_minutes(factory, sender, advance_time):
    job = await factory.create_job()
    await advance_time(seconds=110)
    assert sender.emails == []

    await advance_time(seconds=10)

    assert [email.subject for email in sender.get_emails(job.provider)] == ["ميزان: قُبل عرضك"]


async def test_email_uses_the_recipients_language_and_local_time(factory, sender, advance_time):
    customer = await factory.create_customer(locale="en")
    await factory.create_job("open", customer=customer)

    await advance_time(minutes=10)

    (email,) = sender.get_emails(customer)
    assert email.text.startswith("New offer on your request\nPlumbing · Samer Odeh\n10 January, 2:00 PM")


async def test_other_notifications_share_one_digest(factory, customer, provider, sender, advance_time):
    for _ in range(3):
        await factory.create_request(customer)

    await advance_time(minutes=10)

    (email,) = sender.get_emails(provider)
    assert email.text.count("طلب جديد في منطقتك") == 3


async def test_second_digest_waits_for_an_hour(factory, customer, provider, sender, advance_time):
    await factory.create_request(customer)
    await advance_time(minutes=10)
    await factory.create_request(customer)
    counts = []

    for minutes in (59, 1):
        await advance_time(minutes=minutes)
        counts.append(len(sender.get_emails(provider)))

    assert counts == [1, 2]


async def test_read_notification_is_not_emailed(factory, customer, provider, sender, advance_time):
    await factory.create_request(customer)
    await provider.post_json("/notifications/read")

    await advance_time(minutes=10)

    assert sender.emails == []


@pytest.mark.parametrize("switch", ["email", "requests"])
async def test_switch_stops_the_email(factory, customer, provider, sender, advance_time, switch):
    await provider.patch("/me/notification-settings", json={switch: False})
    await factory.create_request(customer)

    await advance_time(minutes=10)

    assert sender.emails == []


async def test_suspension_is_emailed_even_if_read_and_switched_off(
    database, clock, provider, sender, advance_time
):
    await provider.patch("/me/notification-settings", json={"email": False})
    async with database.begin_transaction() as session:
        notify_users(session, [UUID(provider.id)], NotificationType.ACCOUNT_SUSPENDED, now=clock.time)
    await provider.post_json("/notifications/read")

    await advance_time()

    assert [email.subject for email in sender.emails] == ["ميزان: أُوقف حسابك"]


async def test_markup_in_a_name_stays_text(factory, sender, advance_time):
    job = await factory.create_job("open", provider=await factory.create_provider("<script>x</script>"))

    await advance_time(minutes=10)

    (email,) = sender.get_emails(job.customer)
    assert "<bdi>&lt;script&gt;x&lt;/script&gt;</bdi>" in email.html


async def test_provider_is_emailed_only_the_first_name(factory, customer, provider, sender, advance_time):
    await factory.create_request(customer)

    await advance_time(minutes=10)

    (email,) = sender.get_emails(provider)
    assert "Layla" in email.html
    assert "Khalil" not in email.html + email.text


async def test_failed_email_is_retried(factory, customer, provider, sender, advance_time):
    await factory.create_request(customer)
    sender.error = ConnectionError()
    await advance_time(minutes=10)
    sender.error = None

    await advance_time(minutes=1)

    assert len(sender.get_emails(provider)) == 1


@pytest.mark.parametrize(("error", "days"), [(RecipientRejectedError(), 0), (ConnectionError(), 3)])
async def test_undeliverable_email_is_dropped(factory, customer, provider, sender, advance_time, error, days):
    await factory.create_request(customer)
    sender.error = error

    await advance_time(minutes=10)
    await advance_time(days=days)

    assert await count_rows(factory.database, Delivery) == 0


async def test_delivery_stays_due_while_the_queue_fails(app, factory, customer, provider, replace_adapters):
    replace_adapters(delivery_queue=FailingQueue())
    await factory.create_request(customer)
    factory.clock.advance(minutes=10)

    await run_timers(app.state.context)

    assert await count_rows(factory.database, Delivery, Delivery.next_attempt_at <= factory.clock.time) == 1


async def test_account_deletion_removes_a_pending_delivery(factory, customer, provider, sender, advance_time):
    await factory.create_request(customer)
    sender.error = ConnectionError()
    await advance_time(minutes=10)
    assert await count_rows(factory.database, Delivery) == 1

    await provider.delete("/me")

    assert await count_rows(factory.database, Delivery) == 0
