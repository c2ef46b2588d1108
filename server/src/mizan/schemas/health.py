from typing import Literal

from mizan.schemas.base import OutputSchema


class HealthResponse(OutputSchema):
    status: Literal["ok"] = "ok"
    minimum_app_version: str
