"""The events, notifications and broadcasts of a transaction, which one statement writes together.

Like pending ORM objects, they are written before the session's next statement or its commit.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import ORMExecuteState, Session

from mizan.models.notification import NotificationType
from mizan.schemas.events import EventResponse
from mizan.services.broadcasts import CHANNEL, Broadcast
from mizan.services.outbox_statement import WRITE_OUTBOX

OUTBOX_KEY = "outbox"


class NotificationBatch(TypedDict):
    """One notification for each of user_ids, and one broadcast for all of them."""

    index: int
    user_ids: Sequence[UUID]
    type: NotificationType
    request_id: UUID | None
    actor_id: UUID | None
    created_at: datetime
    email_due_at: datetime


@dataclass
class Outbox:
    events: list[EventResponse] = field(default_factory=list)
    notification_batches: list[NotificationBatch] = field(default_factory=list)
    broadcasts: list[Broadcast] = field(default_factory=list)


def get_outbox(session: AsyncSession) -> Outbox:
    outbox: Outbox = session.info.setdefault(OUTBOX_KEY, Outbox())
    return outbox


@listens_for(Session, "before_commit")
def write_outbox(session: Session) -> None:
    outbox: Outbox = session.info.pop(OUTBOX_KEY, Outbox())
    if not (outbox.events or outbox.notification_batches or outbox.broadcasts):
        return
    # An event can refer to a request that is not inserted yet.
    session.flush()
    parameters = {
        "events": to_json(outbox.events, by_alias=False).decode(),
        "notification_batches": to_json(outbox.notification_batches).decode(),
        "channel": CHANNEL,
        "payloads": [broadcast.model_dump_json() for broadcast in outbox.broadcasts],
    }
    session.connection().execute(WRITE_OUTBOX, parameters)


@listens_for(Session, "do_orm_execute")
def write_outbox_before_statement(state: ORMExecuteState) -> None:
    write_outbox(state.session)
