import json
from uuid import UUID

from sqlalchemy import func, update

from mizan.models import Delivery, Notification
from tests.support.photos import SMALL_JPEG
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.rows import count_rows
from tests.support.sockets import open_socket


async def call_profile_routes(api, user):
    """One read and one write, without retries."""
    return [
        await api.client.get("/me", headers=user.headers),
        await api.client.patch("/me", json={}, headers=user.headers),
    ]


async def test_calls_get_a_coded_503_while_postgres_is_down(deployment, customer):
    await deployment.postgres.stop()

    # The first calls meet pooled connections that are dead, and the later ones a refused connection.
    responses = [
        response for _ in range(2) for response in await call_profile_routes(deployment.apis[0], customer)
    ]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


async def test_process_is_live_but_not_ready_while_postgres_is_down(deployment):
    await deployment.postgres.stop()

    responses = [await deployment.apis[0].client.get(path) for path in ("/health", "/health/ready")]

    assert [response.status_code for response in responses] == [200, 503]


async def test_socket_is_told_to_retry_while_postgres_is_down(deployment, customer):
    await deployment.postgres.stop()

    async with open_socket(deployment.apis[0].port, customer.token) as socket:
        assert await socket.get_close_code() == 1013


async def test_api_keeps_serving_without_redis(deployment, customer):
    await deployment.redis.stop()

    responses = await call_profile_routes(deployment.apis[0], customer)

    assert [response.status_code for response in responses] == [200, 200]


async def test_email_that_fell_due_without_redis_is_delivered_once(
    deployment, factory, database, smtp_handler
):
    job = await factory.create_job("open")
    is_for_customer = Delivery.user_id == UUID(job.customer.id)
    await deployment.redis.stop()
    log_path = deployment.apis[0].log_path
    log_offset = len(log_path.read_text())

    async def has_failed_to_enqueue():
        return '"timer": "deliveries"' in log_path.read_text()[log_offset:] and not await is_sent()

    async def is_sent():
        return await count_rows(database, Delivery, is_for_customer) == 0

    await database.execute(
        update(Notification)
        .where(Notification.user_id == UUID(job.customer.id))
        .values(email_due_at=func.now())
    )
    await wait_until(has_failed_to_enqueue)
    await deployment.redis.start()
    await wait_until(is_sent)

    subjects = [
        item["Subject"] for item in smtp_handler.messages if item["To"].startswith(job.customer.subject)
    ]
    assert subjects == ["ميزان: عرض جديد على طلبك"]


async def test_unwritable_media_directory_gives_a_coded_error(deployment, customer):
    # A file in the directory's position, because root ignores permission bits.
    deployment.media_directory.touch()

    response = await deployment.apis[0].client.post(
        "/media", data={"purpose": "request"}, files={"file": SMALL_JPEG}, headers=customer.headers
    )

    assert get_error(response) == (503, "storage_unavailable")


async def test_logs_of_an_outage_are_json_without_personal_data(deployment, customer):
    await deployment.postgres.stop()
    await call_profile_routes(deployment.apis[0], customer)

    log = deployment.apis[0].log_path.read_text()

    assert "database_unavailable" in {json.loads(line)["event"] for line in log.splitlines()}
    assert not any(value in log for value in (customer.token, customer.phone, "@example.com", "Layla"))
