"""Links uploads to the rows that show them. A timer deletes an upload whose delete_at has passed."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ValidationError
from mizan.models import Media
from mizan.models.enums import MediaPurpose

MEDIA_PATH_PREFIX = "/media/"
UNATTACHED_LIFETIME = timedelta(days=7)


def build_media_path(media_id: UUID) -> str:
    return f"{MEDIA_PATH_PREFIX}{media_id}"


def parse_media_ids(paths: Sequence[str]) -> list[UUID]:
    return [UUID(path.removeprefix(MEDIA_PATH_PREFIX)) for path in paths]


async def attach_photos(
    session: AsyncSession, paths: Sequence[str], owner_id: UUID, purpose: MediaPurpose, field: str
) -> None:
    """Keep the uploads at `paths`. An error names `field`."""
    if not paths:
        return
    attached_ids = await session.scalars(
        update(Media)
        .where(Media.id.in_(parse_media_ids(paths)), Media.owner_id == owner_id, Media.purpose == purpose)
        .values(delete_at=None)
        .returning(Media.id)
    )
    if len(attached_ids.all()) != len(paths):
        raise ValidationError(
            field, f"expected distinct paths that the caller uploaded with purpose={purpose}"
        )


async def schedule_photo_deletion(session: AsyncSession, paths: Sequence[str], delete_at: datetime) -> None:
    if paths:
        await session.execute(
            update(Media).where(Media.id.in_(parse_media_ids(paths))).values(delete_at=delete_at)
        )
