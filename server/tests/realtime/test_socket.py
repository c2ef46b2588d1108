from uuid import UUID, uuid4

import pytest
from fastapi import WebSocket

from mizan.core.request_limits import WRITE_LIMIT
from tests.support.polling import wait_until
from tests.support.sockets import open_socket


async def test_subprotocol_token_authenticates(connect, customer):
    socket = await connect(customer)

    await socket.send_frame("ping")

    assert await socket.receive_frame("pong") == {"type": "pong"}
    assert socket.websocket.subprotocol == "bearer"


async def test_authorization_header_authenticates(port, customer):
    headers = {"Authorization": f"Bearer {customer.token}"}
    async with open_socket(port, None, additional_headers=headers) as socket:
        await socket.send_frame("ping")

        assert await socket.receive_frame("pong") == {"type": "pong"}


@pytest.mark.parametrize("token", [None, "invalid"])
async def test_socket_without_valid_token_closes_with_4401(port, token):
    async with open_socket(port, token) as socket:
        assert await socket.get_close_code() == 4401


async def test_sign_out_closes_only_the_sockets_of_that_session(connect, factory, customer):
    other_session = await factory.sign_in(customer.subject)
    socket, other_socket = await connect(customer), await connect(other_session)

    await customer.post("/auth/sign-out")

    assert await socket.get_close_code() == 4401
    await other_socket.send_frame("ping")
    assert await other_socket.receive_frame("pong")


async def test_sign_out_during_the_handshake_closes_the_socket(connect, customer, monkeypatch):
    earlier_socket = await connect(customer)
    accept = WebSocket.accept

    async def sign_out_and_accept(websocket, subprotocol):
        await customer.post("/auth/sign-out")
        # The earlier socket closes when the revocation has been dispatched.
        await earlier_socket.get_close_code()
        await accept(websocket, subprotocol)

    monkeypatch.setattr(WebSocket, "accept", sign_out_and_accept)

    socket = await connect(customer)

    assert await socket.get_close_code() == 4401


async def test_message_is_acknowledged_and_reaches_the_counterpart(connect, factory):
    job = await factory.create_job()
    sender, recipient = await connect(job.customer), await connect(job.provider, job.id)

    ack = await sender.send_message(job.id, text="الباب مفتوح")

    frame = await recipient.receive_frame("message")
    assert frame["message"] == ack["message"]
    assert frame["event"]["occurredAt"] == ack["message"]["sentAt"]


async def test_message_replayed_over_http_is_stored_once(connect, factory):
    job = await factory.create_job()
    body = {"id": str(uuid4()), "text": "Hello"}
    ack = await (await connect(job.customer)).send_message(job.id, **body)

    await job.customer.post_json(f"{job.path}/messages", **body)

    assert await job.provider.get_items(f"{job.path}/messages") == [ack["message"]]


async def test_rejected_message_gets_error_with_its_id(connect, factory):
    job = await factory.create_job("closed")
    message_id = str(uuid4())

    error = await (await connect(job.customer)).send_message(job.id, id=message_id, text="Hello")

    assert (error["code"], error["status"], error["id"]) == ("thread_read_only", 409, message_id)


@pytest.mark.parametrize(("length", "status"), [(2001, 422), (70_000, 413)])
async def test_oversized_message_gets_error_with_its_id(connect, customer, length, status):
    message_id = str(uuid4())

    error = await (await connect(customer)).send_message(str(uuid4()), id=message_id, text="a" * length)

    assert (error["status"], error["id"]) == (status, message_id)


async def test_frame_far_above_the_limit_closes_with_1009(connect, customer):
    socket = await connect(customer)

    await socket.websocket.send("a" * 140_000)

    assert await socket.get_close_code() == 1009


@pytest.mark.parametrize(
    "payload",
    [
        "",
        "{",
        "[]",
        b"\xff",
        '{"type": "unknown"}',
        '{"type": "join", "channel": "\\ud800"}',
        '{"type": "join"}',
    ],
)
async def test_malformed_frame_gets_error_and_keeps_the_socket(connect, customer, payload):
    socket = await connect(customer)

    await socket.websocket.send(payload)
    await socket.send_frame("ping")

    await socket.receive_frame("pong")
    assert socket.frames[0]["code"] == "validation_failed"


async def test_notification_reaches_every_socket_of_its_user(connect, factory, customer, provider):
    sockets = [await connect(provider), await connect(provider)]

    await factory.create_request(customer)

    notifications = [(await socket.receive_frame("notification"))["notification"] for socket in sockets]
    assert notifications == await provider.get_items("/notifications") * 2


async def test_closed_socket_leaves_the_registry(app, port, factory):
    job = await factory.create_job()
    registry = app.state.context.registry

    async with open_socket(port, job.customer.token) as socket:
        await socket.join_request(job.id)

    async def is_empty():
        return not registry.connections

    await wait_until(is_empty)
    assert not registry.by_request.get(UUID(job.id))


async def test_message_over_the_write_limit_gets_429(connect, factory, exhaust_rate_limit):
    job = await factory.create_job()
    await exhaust_rate_limit(WRITE_LIMIT, job.customer.id)

    error = await (await connect(job.customer)).send_message(job.id, text="Hello")

    assert error["status"] == 429
    assert 1 <= error["retryAfterSeconds"] <= 60


async def test_account_deletion_closes_the_socket(connect, customer):
    socket = await connect(customer)

    await customer.delete("/me")

    assert await socket.get_close_code() == 4401
