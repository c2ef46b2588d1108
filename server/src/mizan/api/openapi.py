from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from mizan.schemas.frames import ClientFrame, ServerFrame


class Api(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the frames of /ws to the components, since OpenAPI cannot describe a WebSocket route."""
        document = super().openapi()
        _, frame_schemas = models_json_schema(
            [(ClientFrame, "validation"), (ServerFrame, "serialization")],
            ref_template="#/components/schemas/{model}",
        )
        schemas = frame_schemas["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document
