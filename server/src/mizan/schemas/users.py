from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from mizan.core.phones import normalize_phone
from mizan.models.enums import Locale, ProviderStatus, Role
from mizan.schemas.base import DisplayName, InputSchema, LocationId, OutputSchema

Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]


class GoogleSignInInput(InputSchema):
    id_token: str = Field(min_length=1, max_length=8192)


class UserUpdate(InputSchema):
    """A field that is absent or null keeps its value."""

    role: Literal["customer", "provider"] | None = None
    display_name: DisplayName | None = None
    phone: Phone | None = None
    city_id: LocationId | None = None
    area_id: LocationId | None = None
    locale: Locale | None = None
    accepts_terms: Literal[True] | None = None


class UserResponse(OutputSchema):
    id: UUID
    role: Role | None
    display_name: str | None
    email: str | None
    phone: str | None
    city_id: str | None
    area_id: str | None
    locale: Locale
    is_onboarded: bool
    is_suspended: bool
    suspension_reason: str | None
    can_change_role: bool
    provider_status: ProviderStatus | None
    created_at: datetime


class SessionResponse(OutputSchema):
    token: str
    user: UserResponse
