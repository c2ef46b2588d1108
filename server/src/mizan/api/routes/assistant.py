from fastapi import APIRouter

from mizan.assistant.suggestion import create_suggestion
from mizan.schemas.assistant import AssistantInput, AssistantResponse

router = APIRouter(tags=["assistant"])


@router.post("/assistant")
async def suggest_field(body: AssistantInput) -> AssistantResponse:
    return create_suggestion(body.text, body.locale)
