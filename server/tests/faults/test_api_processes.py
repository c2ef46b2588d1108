import asyncio
import signal
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import func

from mizan.models import ServiceRequest
from mizan.schemas.events import EventResponse
from mizan.services.broadcasts import EventRecorded
from mizan.services.locks import lock_request
from mizan.services.outbox import get_outbox
from tests.faults.processes import HOST
from tests.support.polling import wait_until
from tests.support.races import wait_until_blocked
from tests.support.rows import get_notification_types, update_row
from tests.support.sockets import open_socket


async def test_message_crosses_two_api_processes(deployment, factory):
    job = await factory.create_job()
    async with (
        open_socket(deployment.apis[0].port, job.customer.token) as sender,
        open_socket(deployment.apis[1].port, job.provider.token) as recipient,
    ):
        await recipient.join_request(job.id)

        ack = await sender.send_message(job.id, text="الطابق الثالث")

        assert (await recipient.receive_frame("message"))["message"] == ack["message"]


async def test_slow_reader_is_closed_while_another_socket_receives_everything(deployment, factory, database):
    job = await factory.create_job()
    await job.customer.post_json(f"{job.path}/messages", text="🔧" * 2000)
    event = EventResponse.model_validate(
        (await job.customer.get_items(f"{job.path}/events"))[-1], by_alias=True
    )
    batch = [
        EventRecorded(customer_id=job.customer.id, event=event.model_copy(update={"id": uuid4()}))
        for _ in range(50)
    ]
    port = deployment.apis[0].port
    async with (
        open_socket(port, job.provider.token) as slow_socket,
        open_socket(port, job.customer.token) as fast_socket,
    ):
        await slow_socket.join_request(job.id)
        await fast_socket.join_request(job.id)
        slow_socket.websocket.transport.pause_reading()

        # 2,000 frames of 8 kB overflow the kernel's buffers and the send queue.
        for _ in range(40):
            async with database.begin_transaction() as session:
                get_outbox(session).broadcasts.extend(batch)
            for _ in batch:
                await fast_socket.receive_frame("message")

        slow_socket.websocket.transport.resume_reading()
        assert await slow_socket.get_close_code() == 1013


async def test_reminder_is_sent_once_with_two_processes_and_a_restart(deployment, factory, database):
    job = await factory.create_job("done")

    async def count_reminders():
        return (await get_notification_types(database, job.customer)).count("confirmation_reminder")

    await update_row(
        database, ServiceRequest, job.id, done_at=func.now() - timedelta(days=1), reminder_at=func.now()
    )
    await deployment.apis[0].stop()
    await deployment.apis[0].start()

    assert await wait_until(count_reminders) == 1


async def test_rate_limit_is_shared_between_processes(deployment, customer):
    async def is_limited(api):
        return (await api.client.patch("/me", json={}, headers=customer.headers)).status_code == 429

    await wait_until(partial(is_limited, deployment.apis[0]), interval_seconds=0)

    # Too few calls to reach the limit alone. It takes several if the limiter is still failing open.
    assert await wait_until(partial(is_limited, deployment.apis[1]), interval_seconds=1)


async def test_shutdown_closes_sockets_and_finishes_the_call_in_progress(deployment, factory, database):
    job = await factory.create_job()
    api = deployment.apis[0]

    async with open_socket(api.port, job.customer.token) as socket, database.begin_transaction() as session:
        await lock_request(session, UUID(job.id))
        call = asyncio.create_task(
            api.client.post(f"{job.path}/messages", json={"text": "Hello"}, headers=job.customer.headers)
        )
        await wait_until_blocked(database, 1)
        shutdown = asyncio.create_task(api.stop(signal.SIGTERM))
        close_code = await socket.get_close_code()
    await shutdown

    assert (close_code, (await call).status_code) == (1012, 200)


async def test_metrics_are_served_on_their_own_port(deployment):
    api = deployment.apis[1]

    response = await api.client.get(f"http://{HOST}:{api.metrics_port}/metrics")

    assert 'route="/health/ready"' in response.text
