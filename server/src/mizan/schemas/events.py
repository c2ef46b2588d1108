from uuid import UUID

from mizan.models.enums import EventType
from mizan.schemas.base import OutputSchema


class EventResponse(OutputSchema):
    id: UUID
    request_id: UUID
    type: EventType
    subject_id: UUID
    status: str | None
    provider_id: UUID | None
    # A string with microseconds. Clients pass it back as `since` without parsing it.
    occurred_at: str
