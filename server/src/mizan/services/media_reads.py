import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from mizan.core.database import Executor
from mizan.core.errors import NotFoundError
from mizan.integrations.media_storage import MediaStorage, PhotoSize
from mizan.models import Media
from mizan.models.enums import MediaPurpose
from mizan.services.media_visibility import CAN_SEE_MEDIA, IS_PUBLIC_MEDIA

SELECT_VISIBLE_MEDIA = select(Media.purpose, IS_PUBLIC_MEDIA).where(
    Media.id == bindparam("media_id"), CAN_SEE_MEDIA
)


@dataclass(frozen=True)
class VisiblePhoto:
    content: bytes
    purpose: MediaPurpose
    is_public: bool


async def read_visible_photo(
    executor: Executor,
    storage: MediaStorage,
    media_id: UUID,
    size: PhotoSize,
    viewer_id: UUID | None,
    now: datetime,
) -> VisiblePhoto:
    parameters = {"media_id": media_id, "viewer_id": viewer_id, "now": now}
    row = (await executor.execute(SELECT_VISIBLE_MEDIA, parameters)).first()
    if row is None:
        raise NotFoundError("media_id", media_id)
    purpose, is_public = row
    return VisiblePhoto(await asyncio.to_thread(storage.read_photo, media_id, size), purpose, is_public)
