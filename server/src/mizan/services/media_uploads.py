import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from mizan.core.database import Database, Executor
from mizan.core.images import EncodedPhoto, encode_photo
from mizan.integrations.media_storage import MediaStorage
from mizan.models import Media
from mizan.services.attachments import UNATTACHED_LIFETIME
from mizan.services.idempotency import require_same_owner
from mizan.services.locks import lock_users, require_existing_account

# Bounds memory: one image at the pixel limit decodes to 200 MB.
ENCODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image-encoder")

SELECT_OWNER = select(Media.owner_id).where(Media.id == bindparam("media_id"))


async def is_stored(executor: Executor, storage: MediaStorage, media: Media) -> bool:
    """A row lacks its files if the connection dropped during a commit that succeeded."""
    stored_owner_id: UUID | None = (await executor.execute(SELECT_OWNER, {"media_id": media.id})).scalar()
    if stored_owner_id is None:
        return False
    require_same_owner(media.id, stored_owner_id, media.owner_id)
    return await asyncio.to_thread(storage.has_photo, media.id)


async def store_photo(database: Database, storage: MediaStorage, media: Media, photo: EncodedPhoto) -> None:
    """Write the files while the insert holds off concurrent replays, and remove them on failure."""
    statement = insert(Media).values(
        id=media.id,
        owner_id=media.owner_id,
        purpose=media.purpose,
        created_at=media.created_at,
        delete_at=media.created_at + UNATTACHED_LIFETIME,
    )
    async with database.begin_transaction() as session:
        require_existing_account((await lock_users(session, media.owner_id))[media.owner_id])
        inserted_id = await session.scalar(statement.on_conflict_do_nothing().returning(Media.id))
        if inserted_id is None and await is_stored(session, storage, media):
            return
        try:
            await asyncio.to_thread(storage.write_photo, media.id, photo)
            await session.commit()
        except Exception:
            await asyncio.to_thread(storage.delete_photos, [media.id])
            raise


async def upload_photo(database: Database, storage: MediaStorage, media: Media, content: bytes) -> None:
    """Open the transaction here, after decoding, so that decoding holds no database connection."""
    if await is_stored(database, storage, media):
        return
    photo = await asyncio.get_running_loop().run_in_executor(ENCODER_POOL, encode_photo, content)
    await store_photo(database, storage, media, photo)
