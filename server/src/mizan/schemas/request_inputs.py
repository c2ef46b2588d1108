from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field

from mizan.models.enums import DelayReason, RequestMode, RequestStatus, ServiceField
from mizan.schemas.base import (
    InputSchema,
    LocationId,
    Masked,
    MediaPath,
    OptionalMaskedNote,
    OptionalNote,
    Price,
    Reason,
    Visible,
)


class RequestInput(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    field: ServiceField
    description: Annotated[str, Field(min_length=20, max_length=1000), Visible, Masked]
    photos: list[MediaPath] = Field(default=[], max_length=6)
    address_text: Annotated[str, Field(min_length=1, max_length=300), Visible]
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    city_id: LocationId | None = None
    area_id: LocationId | None = None
    preferred_at: AwareDatetime | None = None
    mode: RequestMode = RequestMode.OPEN
    target_provider_id: UUID | None = None


class StageInput(InputSchema):
    status: RequestStatus
    price: Price | None = None
    reason: OptionalNote = None


class PriceChangeInput(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    amount: Price
    reason: Reason


class CancelInput(InputSchema):
    reason: OptionalNote = None


class DeclineInput(InputSchema):
    reason: OptionalMaskedNote = None


class DelayInput(InputSchema):
    """minutes is added to previousArrivalAt, which defaults to the request's expectedArrivalAt."""

    id: UUID = Field(default_factory=uuid4)
    minutes: int = Field(ge=5, le=1440)
    reason: DelayReason
    previous_arrival_at: AwareDatetime | None = None
