import re
from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from mizan.core.contact_masking import mask_contacts
from mizan.core.errors import ErrorCode
from mizan.core.text import collapse_whitespace, has_visible_character

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
MAX_PRICE = 50_000
MAX_NAME_LENGTH = 60

ItemT = TypeVar("ItemT")


def reject_unstorable_text(value: object) -> object:
    for item in value if isinstance(value, list) else [value]:
        if isinstance(item, str) and UNSTORABLE_CHARACTER.search(item):
            raise ValueError("text must not contain NUL or a lone surrogate")
    return value


def require_number(value: object) -> object:
    if isinstance(value, str | bool):
        raise ValueError("expected a JSON number")
    return value


def require_visible_text(text: str) -> str:
    if not has_visible_character(text):
        raise ValueError("expected at least one visible character")
    return text


def convert_blank_to_none(text: str | None) -> str | None:
    return text if text and has_visible_character(text) else None


def mask_optional_text(text: str | None) -> str | None:
    return mask_contacts(text) if text and has_visible_character(text) else None


class InputSchema(BaseModel):
    """Text is trimmed, then its length is counted in code points."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    validate_text = field_validator("*", mode="before")(reject_unstorable_text)


class OutputSchema(BaseModel):
    """Amounts are declared as float here, since they are only serialised."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(OutputSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(OutputSchema):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] = {}


Price = Annotated[
    Decimal,
    Field(ge=0, le=MAX_PRICE, decimal_places=2),
    BeforeValidator(require_number),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_PRICE}),
]
Masked = AfterValidator(mask_contacts)
Visible = AfterValidator(require_visible_text)
QueryText = Annotated[str, Field(max_length=100), BeforeValidator(reject_unstorable_text)]
LocationId = Annotated[str, Field(max_length=64)]
MediaPath = Annotated[str, Field(pattern=r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
DisplayName = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), Visible, AfterValidator(collapse_whitespace), Masked
]
Reason = Annotated[str, Field(min_length=1, max_length=500), Visible]
OptionalNote = Annotated[str | None, Field(max_length=500), AfterValidator(convert_blank_to_none)]
OptionalMaskedNote = Annotated[str | None, Field(max_length=500), AfterValidator(mask_optional_text)]


class ReasonInput(InputSchema):
    reason: Reason
