from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mizan.schemas.base import InputSchema, Masked, OptionalMaskedNote, OutputSchema, Reason

Stars = Annotated[int, Field(ge=1, le=5, strict=True)]


class ReviewInput(InputSchema):
    request_id: UUID
    stars: Stars
    comment: OptionalMaskedNote = None


class ReviewUpdate(InputSchema):
    """An absent field keeps its value. A null or empty comment removes the comment."""

    stars: Stars | None = None
    comment: OptionalMaskedNote = None


class ReviewReplyInput(InputSchema):
    reply: Annotated[Reason, Masked]


class ReviewResponse(OutputSchema):
    id: UUID
    request_id: UUID
    provider_id: UUID
    stars: int
    comment: str | None
    reply: str | None
    is_hidden: bool
    created_at: datetime
