"""NOTIFY payloads. PostgreSQL passes them to every API process when the transaction commits."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from mizan.schemas.events import EventResponse

CHANNEL = "mizan"
PAYLOADS_KEY = "broadcast_payloads"

NOTIFY = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


class EventRecorded(BaseModel):
    kind: Literal["event"] = "event"
    customer_id: UUID
    event: EventResponse


class NotificationsCreated(BaseModel):
    kind: Literal["notifications"] = "notifications"
    notification_id_by_user_id: dict[UUID, UUID]


class SessionsRevoked(BaseModel):
    """session_id=None stands for every session of the user."""

    kind: Literal["sessions_revoked"] = "sessions_revoked"
    user_id: UUID
    session_id: UUID | None


Broadcast = EventRecorded | NotificationsCreated | SessionsRevoked
BROADCAST_ADAPTER: TypeAdapter[Broadcast] = TypeAdapter(Annotated[Broadcast, Field(discriminator="kind")])


def queue_broadcasts(session: AsyncSession, *broadcasts: Broadcast) -> None:
    session.info.setdefault(PAYLOADS_KEY, []).extend(broadcast.model_dump_json() for broadcast in broadcasts)


@listens_for(Session, "before_commit")
def send_queued_broadcasts(session: Session) -> None:
    """One NOTIFY statement serves the whole transaction."""
    if payloads := session.info.pop(PAYLOADS_KEY, None):
        session.execute(NOTIFY, {"payloads": payloads})
