import asyncio

from mizan.models import Media
from tests.support.photos import get_stored_paths, list_media_files, upload_photo
from tests.support.rows import count_rows


async def test_cleanup_deletes_only_uploads_unattached_for_7_days(
    app, factory, customer, clock, run_media_cleanup
):
    await upload_photo(customer)
    attached_path = await upload_photo(customer)
    await factory.create_request(customer, photos=[attached_path])
    clock.advance(days=7)
    recent_path = await upload_photo(customer)

    await run_media_cleanup()

    assert get_stored_paths(app) == {attached_path, recent_path}


async def test_concurrent_cleanups_delete_rows_and_files(app, database, customer, clock, run_media_cleanup):
    for _ in range(5):
        await upload_photo(customer)
    clock.advance(days=7)

    await asyncio.gather(run_media_cleanup(), run_media_cleanup())

    assert (list_media_files(app), await count_rows(database, Media)) == ([], 0)
