"""Answers one client frame."""

import pydantic

from mizan.api.error_conversion import build_validation_error, convert_error
from mizan.context import AppContext
from mizan.core.errors import ApiError, UnauthorizedError, ValidationError
from mizan.core.request_limits import MAX_JSON_BYTES, WRITE_LIMIT, BodyTooLargeError
from mizan.realtime.connections import CloseCode, Connection
from mizan.schemas.frames import (
    AckFrame,
    ChannelFrame,
    ClientFrame,
    ErrorFrame,
    FrameReference,
    JoinedFrame,
    PingFrame,
    PongFrame,
    SendMessageFrame,
)
from mizan.services.event_cursors import get_last_event_time
from mizan.services.messages import create_message
from mizan.services.visibility import require_visible_request

MAX_CHANNELS = 200


def parse_frame(payload: bytes) -> ChannelFrame | SendMessageFrame | PingFrame:
    if len(payload) > MAX_JSON_BYTES:
        raise BodyTooLargeError(MAX_JSON_BYTES)
    try:
        return ClientFrame.model_validate_json(payload).root
    except pydantic.ValidationError as error:
        raise build_validation_error(error.errors()) from None


def build_error_frame(error: ApiError, payload: bytes) -> ErrorFrame:
    try:
        reference = FrameReference.model_validate_json(payload)
    except pydantic.ValidationError:
        reference = FrameReference()
    retry_after = error.headers.get("Retry-After")
    return ErrorFrame(
        **reference.model_dump(),
        code=error.code,
        status=error.status_code,
        message=error.message,
        field_errors=error.field_errors,
        retry_after_seconds=int(retry_after) if retry_after else None,
    )


async def join_channel(context: AppContext, connection: Connection, frame: ChannelFrame) -> JoinedFrame:
    if len(connection.request_ids | {frame.request_id}) > MAX_CHANNELS:
        raise ValidationError("channel", f"a socket joins at most {MAX_CHANNELS} channels")
    await require_visible_request(context.database, frame.request_id, connection.user_id)
    # Joining precedes the read of the cursor, so that no event falls between the two.
    context.registry.join_request(connection, frame.request_id)
    last_event_at = await get_last_event_time(context.database, frame.request_id, connection.user_id)
    return JoinedFrame(channel=frame.channel, last_event_at=last_event_at)


async def store_message(context: AppContext, connection: Connection, frame: SendMessageFrame) -> AckFrame:
    await context.enforce_rate_limit(WRITE_LIMIT, str(connection.user_id))
    now = context.adapters.clock.get_time()
    async with context.database.begin_transaction() as session:
        message = await create_message(session, frame.request_id, frame, connection.user_id, now)
    return AckFrame(message=message)


async def handle_frame(context: AppContext, connection: Connection, payload: bytes) -> None:
    try:
        match frame := parse_frame(payload):
            case PingFrame():
                connection.send_frame(PongFrame())
            case SendMessageFrame():
                connection.send_frame(await store_message(context, connection, frame))
            case ChannelFrame(type="join"):
                connection.send_frame(await join_channel(context, connection, frame))
            case ChannelFrame(type="leave"):
                context.registry.leave_request(connection, frame.request_id)
    except UnauthorizedError:
        connection.close(CloseCode.UNAUTHORIZED)
    except Exception as error:
        connection.send_frame(build_error_frame(convert_error(error), payload))
