import json
from uuid import uuid4

from sqlalchemy import text

from mizan.realtime.connections import MAX_QUEUED_FRAMES, CloseCode, Connection
from mizan.schemas.frames import PongFrame
from tests.support.api_calls import create_report, send_message
from tests.support.factories import ADDRESS, Job


def get_events(socket):
    return [frame["event"] for frame in socket.frames if "event" in frame]


async def read_pending_frames(socket, factory, customer):
    """Broadcasts arrive in commit order, so a new request's notification follows every earlier frame."""
    request = await factory.create_request(customer)
    while (await socket.receive_frame("notification"))["notification"]["requestId"] != request["id"]:
        pass


async def test_customer_receives_every_stored_event_in_order(connect, factory):
    job = await factory.create_job("open")
    socket = await connect(job.customer)
    joined = await socket.join_request(job.id)

    await factory.advance_job(job, "price_set", price=350)

    await socket.receive_frame("price_change")
    assert get_events(socket) == await job.customer.get_items(
        f"{job.path}/events", since=joined["lastEventAt"]
    )


async def test_competing_provider_learns_only_that_the_request_was_taken(
    connect, factory, customer, provider
):
    request = await factory.create_request(customer)
    own_offer = await factory.create_offer(provider, request["id"])
    socket = await connect(provider, request["id"])
    accepted_provider = await factory.create_provider()
    offer = await factory.create_offer(accepted_provider, request["id"])
    job = Job(request["id"], offer["id"], customer, accepted_provider)

    await accepted_provider.post_json(f"{job.path}/messages", text="I can come today")
    await customer.post_json(f"{job.path}/messages/read", providerId=accepted_provider.id)
    await factory.advance_job(job, "closed")

    await read_pending_frames(socket, factory, customer)
    assert [(event["subjectId"], event["status"]) for event in get_events(socket)] == [
        (own_offer["id"], "declined"),
        (job.id, "accepted"),
    ]
    assert accepted_provider.id not in json.dumps(socket.frames)


async def test_joined_cursor_ignores_a_competitors_events(connect, factory, provider):
    job = await factory.create_job("open")
    (opening_event,) = await provider.get_items(f"{job.path}/events")

    joined = await (await connect(provider)).join_request(job.id)

    assert joined["lastEventAt"] == opening_event["occurredAt"]


async def test_joining_an_invisible_request_gets_not_found(connect, factory, customer):
    job = await factory.create_job()

    error = await (await connect(customer)).join_request(job.id)

    assert (error["status"], error["channel"]) == (404, f"request:{job.id}")


async def test_socket_that_left_receives_no_event(connect, factory):
    job = await factory.create_job()
    socket = await connect(job.provider, job.id)
    await socket.send_frame("leave", channel=f"request:{job.id}")
    await socket.send_frame("ping")
    await socket.receive_frame("pong")

    await job.customer.post_json(f"{job.path}/messages", text="Hello")

    await read_pending_frames(socket, factory, job.customer)
    assert get_events(socket) == []


async def test_catch_up_returns_what_a_closed_socket_missed(connect, factory):
    job = await factory.create_job()
    socket = await connect(job.customer)
    cursor = (await socket.join_request(job.id))["lastEventAt"]
    await socket.websocket.close()

    messages = [await job.provider.post_json(f"{job.path}/messages", text=text) for text in "123"]

    events = await job.customer.get_items(f"{job.path}/events", since=cursor)
    assert [event["subjectId"] for event in events] == [message["id"] for message in messages]


async def test_listener_reconnection_closes_sockets_so_that_they_catch_up(connect, database, customer):
    socket = await connect(customer)

    # An unparsable broadcast fails the listener in the same way as a lost connection.
    await database.execute(text("NOTIFY mizan, 'invalid'"))

    assert await socket.get_close_code() == 1012


def test_full_send_queue_closes_the_connection_and_stops_growing():
    connection = Connection(uuid4(), uuid4())

    for _ in range(2 * MAX_QUEUED_FRAMES):
        connection.send_frame(PongFrame())

    items = [connection.send_queue.get_nowait() for _ in range(connection.send_queue.qsize())]
    assert items[MAX_QUEUED_FRAMES:] == [CloseCode.TRY_AGAIN_LATER]


async def test_offer_status_and_price_arrive_under_their_own_frame_types(connect, factory):
    job = await factory.create_job("open")
    socket = await connect(job.customer, job.id)

    await factory.advance_job(job, "price_set", price=350)

    await socket.receive_frame("price_change")
    assert {frame["type"] for frame in socket.frames if "event" in frame} == {
        "offer",
        "status",
        "price_change",
    }


async def test_no_frame_carries_the_customers_contact_details(connect, factory):
    job = await factory.create_job("open")
    socket = await connect(job.provider, job.id)

    await factory.advance_job(job, "closed")

    await read_pending_frames(socket, factory, job.customer)
    text = json.dumps(socket.frames)
    assert [value for value in (job.customer.phone, ADDRESS, "Khalil") if value in text] == []


async def test_hidden_message_arrives_as_an_event_without_the_message(connect, factory, reviewer):
    job = await factory.create_job()
    message = await send_message(job, job.provider, text="An insult")
    report_path = await create_report(job.customer, "message", message["id"])
    socket = await connect(job.customer, job.id)

    await reviewer.post_json(f"{report_path}/hide")

    frame = await socket.receive_frame("message")
    assert (frame["event"]["status"], frame["message"]) == ("hidden", None)
