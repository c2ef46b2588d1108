import pytest

from mizan.integrations.media_storage import MediaStorage
from mizan.services.media_cleanup import delete_due_media
from tests.support.api_calls import create_applicant


@pytest.fixture
async def applicant(factory):
    return await create_applicant(factory)


@pytest.fixture
def run_media_cleanup(app, database, clock):
    storage = MediaStorage(app.state.context.settings.media_directory)
    return lambda: delete_due_media(database, storage, clock.get_time())
