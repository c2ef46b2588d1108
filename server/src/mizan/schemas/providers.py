from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mizan.models.enums import ProviderKind, ProviderStatus, ServiceField
from mizan.schemas.base import DisplayName, InputSchema, LocationId, Masked, MediaPath, OutputSchema
from mizan.schemas.provider_summary import ProviderSummary

Bio = Annotated[str, Field(max_length=1000), Masked]
ServiceFields = Annotated[list[ServiceField], Field(min_length=1, max_length=len(ServiceField))]
AreaIds = Annotated[list[LocationId], Field(min_length=1, max_length=100)]
Portfolio = Annotated[list[MediaPath], Field(max_length=30)]


class ProviderSort(StrEnum):
    RATING = auto()
    JOBS = auto()


class ProviderCard(ProviderSummary):
    bio: str
    fields: list[ServiceField]


class ProviderProfile(ProviderCard):
    city_id: str
    area_ids: list[str]
    portfolio: list[str]
    approved_at: datetime | None


class PublicReview(OutputSchema):
    """customerFirstName is null for a deleted user."""

    id: UUID
    customer_first_name: str | None
    field: ServiceField
    stars: int
    comment: str | None
    reply: str | None
    created_at: datetime


class FavouriteProvider(ProviderCard):
    """With isListed=false the provider is no longer approved and has no public profile."""

    is_listed: bool
    added_at: datetime


class ProviderAccount(ProviderProfile):
    """For the provider and reviewers. identityPhoto is null once the file is deleted."""

    phone: str | None
    status: ProviderStatus
    reject_reason: str | None
    suspension_reason: str | None
    identity_photo: str | None
    submitted_at: datetime


class ProviderOverview(OutputSchema):
    """monthTotal is the inspection fees plus final prices of the jobs closed in this local month."""

    month_total: float
    month_job_count: int
    rating_average: float | None
    rating_count: int
    jobs_done: int
    pending_offer_count: int


class ApplicationInput(InputSchema):
    kind: ProviderKind
    display_name: DisplayName
    fields: ServiceFields
    city_id: LocationId | None = None
    area_ids: AreaIds
    bio: Bio = ""
    identity_photo: MediaPath
    portfolio: Portfolio = Field(default=[])


class ProviderUpdate(InputSchema):
    """A field that is absent or null keeps its value."""

    fields: ServiceFields | None = None
    city_id: LocationId | None = None
    area_ids: AreaIds | None = None
    bio: Bio | None = None
    portfolio: Portfolio | None = None
    available: bool | None = None
