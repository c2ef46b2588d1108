"""The fixed list of cities and areas. Stored rows refer to their ids, so an id never changes."""

import json
from importlib.resources import files
from typing import Any

from mizan.core.errors import ValidationError

CITIES: list[dict[str, Any]] = json.loads(files("mizan").joinpath("data/locations.json").read_bytes())
CITY_ID_BY_AREA_ID: dict[str, str] = {area["id"]: city["id"] for city in CITIES for area in city["areas"]}


def resolve_city_id(area_id: str, city_id: str | None, field: str = "areaId") -> str:
    """Return the city of `area_id`, which must equal `city_id` if that is given."""
    area_city_id = CITY_ID_BY_AREA_ID.get(area_id)
    if area_city_id is None:
        raise ValidationError(field, f"{area_id!r} is not an area of GET /cities")
    if city_id not in (None, area_city_id):
        raise ValidationError(field, f"{area_id!r} is not in cityId={city_id!r}")
    return area_city_id
