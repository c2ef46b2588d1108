from fastapi import APIRouter, Response

from mizan.core.locations import CITIES
from mizan.schemas.base import Page
from mizan.schemas.locations import City

router = APIRouter(tags=["locations"])

ALL_CITIES = Page[City].model_validate({"items": CITIES, "nextCursor": None}, by_alias=True)


@router.get("/cities")
async def list_cities(response: Response) -> Page[City]:
    response.headers["Cache-Control"] = "public, max-age=86400"
    return ALL_CITIES
