"""NOTIFY payloads. PostgreSQL passes them to every API process when the transaction commits."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from mizan.schemas.events import EventResponse

CHANNEL = "mizan"


class EventRecorded(BaseModel):
    kind: Literal["event"] = "event"
    customer_id: UUID
    event: EventResponse


class NotificationsCreated(BaseModel):
    """WRITE_OUTBOX builds this payload in SQL, where the notification ids are generated."""

    kind: Literal["notifications"] = "notifications"
    notification_id_by_user_id: dict[UUID, UUID]


class SessionsRevoked(BaseModel):
    """session_id=None stands for every session of the user."""

    kind: Literal["sessions_revoked"] = "sessions_revoked"
    user_id: UUID
    session_id: UUID | None


Broadcast = EventRecorded | NotificationsCreated | SessionsRevoked
BROADCAST_ADAPTER: TypeAdapter[Broadcast] = TypeAdapter(Annotated[Broadcast, Field(discriminator="kind")])
