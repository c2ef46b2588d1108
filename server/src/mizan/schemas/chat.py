from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, PlainSerializer

from mizan.core.pagination import format_timestamp
from mizan.schemas.base import InputSchema, MediaPath, OutputSchema, convert_blank_to_none

# The fixed-width format of an event's occurredAt, so that clients order both by comparing strings.
SortableTime = Annotated[datetime, PlainSerializer(format_timestamp, when_used="json")]


class ReadOnlyReason(StrEnum):
    CLOSED = auto()
    CANCELLED = auto()
    EXPIRED = auto()
    OTHER_OFFER_ACCEPTED = auto()
    ACCOUNT_DELETED = auto()
    BLOCKED = auto()
    PROVIDER_SUSPENDED = auto()


class ThreadInput(InputSchema):
    """providerId defaults to the calling provider, or to the customer's accepted or target provider."""

    provider_id: UUID | None = None


class MessageInput(ThreadInput):
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[str | None, Field(max_length=2000), AfterValidator(convert_blank_to_none)] = None
    photo: MediaPath | None = None


class MessageResponse(OutputSchema):
    """text and photo are both null if a reviewer hid the message or its sender deleted their account."""

    id: UUID
    request_id: UUID
    provider_id: UUID
    sender_id: UUID
    text: str | None
    photo: str | None
    is_hidden: bool
    sent_at: SortableTime


class ThreadResponse(OutputSchema):
    """counterpartName is null for a deleted user. They have read each message up to counterpartReadAt."""

    request_id: UUID
    provider_id: UUID
    counterpart_id: UUID
    counterpart_name: str | None
    counterpart_read_at: SortableTime | None
    unread_count: int
    read_only_reason: ReadOnlyReason | None
    masks_contacts: bool
