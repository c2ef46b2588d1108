from typing import Literal

from fastapi import APIRouter

from mizan.api.dependencies import Context
from mizan.schemas.base import OutputSchema

router = APIRouter(tags=["operation"])


class HealthResponse(OutputSchema):
    status: Literal["ok"] = "ok"
    minimum_app_version: str


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    return HealthResponse(minimum_app_version=context.settings.minimum_app_version)
