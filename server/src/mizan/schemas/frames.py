"""The JSON frames of /ws."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Discriminator, Field, RootModel, Tag

from mizan.models.enums import EventType
from mizan.schemas.base import ErrorResponse, InputSchema, OutputSchema
from mizan.schemas.chat import MessageInput, MessageResponse
from mizan.schemas.events import EventResponse
from mizan.schemas.notifications import NotificationResponse

CHANNEL_PREFIX = "request:"


class ChannelFrame(InputSchema):
    type: Literal["join", "leave"]
    channel: str = Field(pattern=rf"^{CHANNEL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$")

    @property
    def request_id(self) -> UUID:
        return UUID(self.channel.removeprefix(CHANNEL_PREFIX))


class SendMessageFrame(MessageInput):
    type: Literal["message"]
    request_id: UUID


class PingFrame(InputSchema):
    type: Literal["ping"]


def get_frame_tag(frame: object) -> str | None:
    """Pydantic cannot discriminate by field name here, because InputSchema validates every field first."""
    frame_type = str(frame.get("type")) if isinstance(frame, dict) else None
    return "channel" if frame_type in ("join", "leave") else frame_type


TaggedClientFrame = Annotated[
    Annotated[ChannelFrame, Tag("channel")]
    | Annotated[SendMessageFrame, Tag("message")]
    | Annotated[PingFrame, Tag("ping")],
    Discriminator(
        get_frame_tag,
        custom_error_type="frame_type",
        custom_error_message="expected an object whose type is join, leave, message or ping",
    ),
]


class ClientFrame(RootModel[TaggedClientFrame]):
    pass


class JoinedFrame(OutputSchema):
    """Every event after lastEventAt arrives on this socket. It is the client's first `since` cursor."""

    type: Literal["joined"] = "joined"
    channel: str
    last_event_at: str | None


class PongFrame(OutputSchema):
    type: Literal["pong"] = "pong"


class AckFrame(OutputSchema):
    type: Literal["ack"] = "ack"
    message: MessageResponse


class FrameReference(OutputSchema):
    """The message id or the channel of a client frame."""

    id: UUID | None = None
    channel: str | None = None


class ErrorFrame(ErrorResponse, FrameReference):
    """status is the HTTP status of the same error."""

    type: Literal["error"] = "error"
    status: int
    retry_after_seconds: int | None


class NotificationFrame(OutputSchema):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse


class EventFrame(OutputSchema):
    """message is set for a new message: type is `message` and event.status is null."""

    type: EventType
    event: EventResponse
    message: MessageResponse | None


class ServerFrame(
    RootModel[JoinedFrame | PongFrame | AckFrame | ErrorFrame | NotificationFrame | EventFrame]
):
    pass
