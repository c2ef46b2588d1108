"""Stores the illustrations as uploads. Each owner gets their own Media rows and files."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.images import EncodedPhoto, encode_photo
from mizan.integrations.media_storage import MediaStorage
from mizan.models import Media
from mizan.models.enums import MediaPurpose, ServiceField
from mizan.services.attachments import build_media_path
from mizan_dev.seed.illustrations import installations, interiors
from mizan_dev.seed.illustrations.canvas import PALETTES, Canvas
from mizan_dev.seed.illustrations.identity_card import draw_identity_card

Scene = Callable[[Canvas], None]

PORTFOLIO_SCENES: dict[ServiceField, list[Scene]] = {
    ServiceField.ELECTRIC: [installations.draw_breaker_panel, installations.draw_pendant_lights],
    ServiceField.PLUMBING: [
        installations.draw_washbasin,
        installations.draw_solar_heater,
        installations.draw_sink_leak,
    ],
    ServiceField.CARPENTRY: [interiors.draw_kitchen, interiors.draw_wardrobe],
    ServiceField.HVAC: [installations.draw_air_conditioner, installations.draw_refrigerator],
    ServiceField.PAINTING: [interiors.draw_painted_room, interiors.draw_paint_roller],
    ServiceField.METALWORK: [installations.draw_gate, installations.draw_roller_shutter],
    ServiceField.GENERAL: [interiors.draw_floor_tiles, interiors.draw_shelves],
    ServiceField.CLEANING: [interiors.draw_sofa_cleaning, interiors.draw_window_cleaning],
    ServiceField.SUPPLIES: [interiors.draw_shop_front, interiors.draw_tool_board],
}
REQUEST_SCENES: dict[str, Scene] = {
    "sink_leak": installations.draw_sink_leak,
    "washbasin": installations.draw_washbasin,
    "breaker_panel": installations.draw_breaker_panel,
    "kitchen": interiors.draw_kitchen,
}


@cache
def render_scene(scene: Scene, palette_index: int) -> EncodedPhoto:
    canvas = Canvas(PALETTES[palette_index])
    scene(canvas)
    return encode_photo(canvas.encode_jpeg())


@dataclass
class PhotoWriter:
    session: AsyncSession
    storage: MediaStorage
    now: datetime
    photo_count: int = 0

    def add_photo(self, owner_id: UUID, purpose: MediaPurpose, scene: Scene, palette_offset: int = 0) -> str:
        self.photo_count += 1
        media_id = uuid5(owner_id, f"photo:{self.photo_count}")
        self.storage.write_photo(
            media_id, render_scene(scene, (owner_id.int + palette_offset) % len(PALETTES))
        )
        self.session.add(Media(id=media_id, owner_id=owner_id, purpose=purpose, created_at=self.now))
        return build_media_path(media_id)

    def add_portfolio(self, owner_id: UUID, field: ServiceField, photo_count: int) -> list[str]:
        """Each pass over the field's scenes shifts the palette, so that no picture repeats."""
        scenes = PORTFOLIO_SCENES[field]
        return [
            self.add_photo(
                owner_id, MediaPurpose.PORTFOLIO, scenes[index % len(scenes)], sum(divmod(index, len(scenes)))
            )
            for index in range(photo_count)
        ]

    def add_identity_photo(self, owner_id: UUID) -> str:
        return self.add_photo(owner_id, MediaPurpose.IDENTITY, draw_identity_card)

    def add_request_photos(self, owner_id: UUID, scene_names: list[str]) -> list[str]:
        return [self.add_photo(owner_id, MediaPurpose.REQUEST, REQUEST_SCENES[name]) for name in scene_names]
