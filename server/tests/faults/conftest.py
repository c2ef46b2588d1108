import asyncio
import email.policy
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from aiosmtpd.controller import Controller

from mizan.core.clock import SystemClock
from mizan.core.database import Database
from mizan.core.migrations import migrate_database
from mizan.core.settings import DatabaseSettings
from tests.faults.clients import RetryingTransport
from tests.faults.processes import HOST, Deployment
from tests.support.factories import Factory
from tests.support.polling import TIMEOUT_SECONDS


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture(scope="session")
async def shared_deployment():
    # The postgres user cannot enter pytest's own temporary directory.
    with TemporaryDirectory(prefix="mizan-faults-") as name:
        await asyncio.to_thread(Path(name).chmod, 0o755)
        deployment = Deployment(Path(name))
        try:
            await deployment.postgres.start()
            await asyncio.to_thread(migrate_database, DatabaseSettings(database_url=deployment.postgres.url))
            yield deployment
        finally:
            await deployment.stop()


@pytest.fixture(scope="session", autouse=True)
def smtp_handler(shared_deployment):
    controller = Controller(
        RecordingSmtpHandler(), HOST, shared_deployment.smtp_port, ready_timeout=TIMEOUT_SECONDS
    )
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
async def deployment(shared_deployment):
    """Every process is running. pytest shows the end of their logs if the test fails."""
    await shared_deployment.start()
    yield shared_deployment
    for process in shared_deployment.processes:
        print(process.log_path.name, process.log_path.read_text()[-3000:], sep="\n")


@pytest.fixture
async def database(deployment):
    database = Database(DatabaseSettings(database_url=deployment.postgres.url))
    yield database
    await database.close()


@pytest.fixture
async def factory(deployment, database):
    async with RetryingTransport(deployment.apis) as transport:
        yield Factory(transport, database, SystemClock())
