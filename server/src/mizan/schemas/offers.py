from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, ValidationInfo, WithJsonSchema, field_validator

from mizan.models.enums import OfferStatus, RequestStatus, ServiceField
from mizan.schemas.base import InputSchema, OptionalMaskedNote, OutputSchema, Price
from mizan.schemas.provider_summary import ProviderSummary

MAX_INSPECTION_FEE = 500

InspectionFee = Annotated[
    Price,
    Field(le=MAX_INSPECTION_FEE),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_INSPECTION_FEE}),
]


class OfferInput(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    request_id: UUID
    inspection_fee: InspectionFee
    est_min: Price
    est_max: Price
    arrival_minutes: int = Field(ge=15, le=2880)
    note: OptionalMaskedNote = None
    replaces_offer_id: UUID | None = None

    @field_validator("est_max")
    @classmethod
    def validate_range(cls, est_max: Decimal, info: ValidationInfo) -> Decimal:
        if est_max < info.data.get("est_min", 0):
            raise ValueError(f"estMax={est_max} is below estMin={info.data['est_min']}")
        return est_max


class OfferResponse(OutputSchema):
    id: UUID
    request_id: UUID
    provider_id: UUID
    inspection_fee: float
    est_min: float
    est_max: float
    max_total: float
    arrival_minutes: int
    note: str | None
    status: OfferStatus
    created_at: datetime


class ReceivedOffer(OfferResponse):
    provider: ProviderSummary


class SentOffer(OfferResponse):
    field: ServiceField
    description: str
    area_id: str
    request_status: RequestStatus
