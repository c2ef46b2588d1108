import asyncio
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, select, update

from mizan.core.database import Database
from mizan.core.sql import NOW
from mizan.integrations.media_storage import MediaStorage
from mizan.models import Media, Provider
from mizan.services.attachments import build_media_path

BATCH_SIZE = 100

LOCK_DUE_MEDIA = (
    select(Media.id, Media.owner_id)
    .where(Media.delete_at <= NOW)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)
LOCK_DUE_MEDIA_OF_OWNER = LOCK_DUE_MEDIA.where(Media.owner_id == bindparam("owner_id"))


async def delete_media_batch(
    database: Database, storage: MediaStorage, statement: Select[Any, Any], parameters: dict[str, Any]
) -> int:
    """Delete the files before the commit, so that a failure leaves the rows due for the next run."""
    async with database.begin_transaction() as session:
        rows = (await session.execute(statement, parameters)).all()
        if not rows:
            return 0
        media_ids = [row.id for row in rows]
        await session.execute(
            update(Provider)
            .where(
                Provider.user_id.in_({row.owner_id for row in rows}),
                Provider.identity_photo.in_([build_media_path(media_id) for media_id in media_ids]),
            )
            .values(identity_photo=None)
        )
        await session.execute(delete(Media).where(Media.id.in_(media_ids)))
        await asyncio.to_thread(storage.delete_photos, media_ids)
        return len(rows)


async def delete_due_media(
    database: Database, storage: MediaStorage, now: datetime, owner_id: UUID | None = None
) -> None:
    """Delete the rows and files whose delete_at has passed, of `owner_id` or of every user."""
    statement = LOCK_DUE_MEDIA if owner_id is None else LOCK_DUE_MEDIA_OF_OWNER
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        row_count = await delete_media_batch(database, storage, statement, {"now": now, "owner_id": owner_id})
