from mizan.schemas.base import OutputSchema


class MediaResponse(OutputSchema):
    path: str
