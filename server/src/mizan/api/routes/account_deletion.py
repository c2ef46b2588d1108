from contextlib import suppress

from fastapi import APIRouter

from mizan.api.dependencies import Context, Now, ReadDatabase, SignedInUser
from mizan.core.errors import UnavailableError
from mizan.integrations.media_storage import MediaStorage
from mizan.schemas.account_deletion import DeletionStatus
from mizan.services import account_deletion
from mizan.services.media_cleanup import delete_due_media

router = APIRouter(tags=["account"])


@router.get("/me/deletion")
async def get_deletion_status(user: SignedInUser, database: ReadDatabase, now: Now) -> DeletionStatus:
    return await account_deletion.get_deletion_status(database, user.id, now)


@router.delete("/me", status_code=204)
async def delete_me(user: SignedInUser, context: Context, now: Now) -> None:
    async with context.database.begin_transaction() as session:
        await account_deletion.delete_account(session, user.id, now)
    # The account is deleted and its photos are unreadable. If storage fails, the timer retries.
    with suppress(UnavailableError):
        await delete_due_media(context.database, MediaStorage(context.settings.media_directory), now, user.id)
