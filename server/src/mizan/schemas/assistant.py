from pydantic import Field

from mizan.models.enums import Locale, ServiceField
from mizan.schemas.base import InputSchema, OutputSchema

MAX_TEXT_LENGTH = 1000
MAX_QUESTION_COUNT = 3


class AssistantInput(InputSchema):
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
    locale: Locale = Locale.AR


class AssistantQuestion(OutputSchema):
    """`answers[i]` is the sentence to append to the description when `options[i]` is selected."""

    text: str
    options: list[str]
    answers: list[str]


class AssistantResponse(OutputSchema):
    """`candidateFields` lists the tied fields when `field` is null, and is otherwise empty."""

    field: ServiceField | None
    candidate_fields: list[ServiceField]
    description: str
    questions: list[AssistantQuestion] = Field(max_length=MAX_QUESTION_COUNT)
    is_hazard: bool
