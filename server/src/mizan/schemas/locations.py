from mizan.schemas.base import OutputSchema


class Area(OutputSchema):
    id: str
    name_ar: str
    name_en: str


class City(OutputSchema):
    id: str
    name_ar: str
    name_en: str
    lat: float
    lng: float
    areas: list[Area]
