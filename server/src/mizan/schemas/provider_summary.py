from uuid import UUID

from mizan.models.enums import ProviderKind
from mizan.schemas.base import OutputSchema


class ProviderSummary(OutputSchema):
    """What anyone may see of a provider. displayName is null for a deleted user."""

    id: UUID
    display_name: str | None
    kind: ProviderKind
    available: bool
    rating_average: float | None
    rating_count: int
    jobs_done: int
    within_estimate_percent: int | None
    on_time_percent: int | None
