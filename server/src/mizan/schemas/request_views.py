"""A request as each kind of caller sees it. The bidder's schema has no private field to leak."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from mizan.models.enums import (
    DelayReason,
    OfferStatus,
    PriceChangeStatus,
    RequestMode,
    RequestStatus,
    Role,
    ServiceField,
)
from mizan.schemas.base import OutputSchema
from mizan.schemas.offers import OfferResponse
from mizan.schemas.provider_summary import ProviderSummary
from mizan.schemas.reviews import ReviewResponse


class RequestAction(StrEnum):
    SEND_OFFER = auto()
    REVISE_OFFER = auto()
    WITHDRAW_OFFER = auto()
    DECLINE_REQUEST = auto()
    HIDE_REQUEST = auto()
    ACCEPT_OFFER = auto()
    DECLINE_OFFER = auto()
    CONVERT = auto()
    CANCEL = auto()
    ADVANCE_STAGE = auto()
    ANNOUNCE_DELAY = auto()
    PROPOSE_PRICE = auto()
    DECIDE_PRICE = auto()
    CONFIRM = auto()
    REOPEN = auto()
    REVIEW = auto()
    EDIT_REVIEW = auto()
    REPLY_TO_REVIEW = auto()
    REPOST = auto()
    REHIRE = auto()


class StatusGroup(StrEnum):
    ACTIVE = auto()
    HISTORY = auto()


class RequestBase(OutputSchema):
    id: UUID
    field: ServiceField
    description: str
    area_id: str
    mode: RequestMode
    status: RequestStatus
    created_at: datetime


class RequestSummary(RequestBase):
    """A row of a customer's requests or of a provider's jobs."""

    counterpart_name: str | None
    offer_count: int
    total_price: float | None
    has_pending_price: bool
    is_rated: bool
    expected_arrival_at: datetime | None


class InboxItem(RequestBase):
    customer_first_name: str | None
    photo_count: int
    preferred_at: datetime | None
    offer_status: OfferStatus | None


class RequestContent(RequestBase):
    customer_id: UUID
    city_id: str
    photos: list[str]
    preferred_at: datetime | None
    expires_at: datetime
    declined_at: datetime | None
    is_hidden: bool
    allowed_actions: list[RequestAction]


class BidderRequest(RequestContent):
    """For a provider who does not hold the job. Once another does, status stays `accepted`."""

    view: Literal["bidder"] = "bidder"
    customer_first_name: str | None
    own_offer: OfferResponse | None
    has_thread: bool


class CustomerContact(OutputSchema):
    display_name: str | None
    phone: str | None


class AcceptedProvider(ProviderSummary):
    phone: str | None


class TimelineEntry(OutputSchema):
    status: RequestStatus
    occurred_at: datetime


class PriceChangeResponse(OutputSchema):
    id: UUID
    amount: float
    total_price: float
    reason: str | None
    status: PriceChangeStatus
    created_at: datetime
    decided_at: datetime | None


class ParticipantRequest(RequestContent):
    """For the customer and the accepted provider."""

    view: Literal["participant"] = "participant"
    address_text: str | None
    lat: float | None
    lng: float | None
    customer: CustomerContact
    target_provider_id: UUID | None
    target_provider_name: str | None
    decline_reason: str | None
    notified_count: int
    offer_count: int
    provider: AcceptedProvider | None
    is_provider_suspended: bool
    accepted_offer_id: UUID | None
    accepted_offer: OfferResponse | None
    next_stage: RequestStatus | None
    expected_arrival_at: datetime | None
    delay_reason: DelayReason | None
    final_price: float | None
    total_price: float | None
    pending_price: float | None
    pending_price_change_id: UUID | None
    price_changes: list[PriceChangeResponse]
    timeline: list[TimelineEntry]
    reopen_reason: str | None
    cancelled_by: Role | None
    cancel_reason: str | None
    is_inspection_fee_owed: bool
    review: ReviewResponse | None
    updated_at: datetime


RequestView = Annotated[ParticipantRequest | BidderRequest, Field(discriminator="view")]
