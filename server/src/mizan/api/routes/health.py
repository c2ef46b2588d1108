from fastapi import APIRouter
from sqlalchemy import select

from mizan.api.dependencies import Context
from mizan.core.errors import ErrorCode, UnavailableError
from mizan.schemas.health import HealthResponse

router = APIRouter(tags=["operation"])


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    return HealthResponse(minimum_app_version=context.settings.minimum_app_version)


@router.get("/health/ready", status_code=204)
async def check_readiness(context: Context) -> None:
    """503 unless this process reaches PostgreSQL and receives its broadcasts. Redis is not required."""
    await context.database.execute(select(1))
    if not context.registry.is_listening:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "the broadcast listener is not connected")
