"""Receives the broadcasts of every API process through PostgreSQL's LISTEN."""

import asyncio

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from mizan.core.database import Database
from mizan.realtime.connections import CloseCode, ConnectionRegistry
from mizan.realtime.dispatcher import dispatch_broadcasts
from mizan.services.broadcasts import BROADCAST_ADAPTER, CHANNEL

MAX_BATCH_SIZE = 100
IDLE_CHECK_SECONDS = 2
STATEMENT_TIMEOUT_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def receive_batch(payloads: asyncio.Queue[str]) -> list[str]:
    """Return the waiting payloads, or an empty list after IDLE_CHECK_SECONDS without any."""
    try:
        async with asyncio.timeout(IDLE_CHECK_SECONDS):
            first_payload = await payloads.get()
    except TimeoutError:
        return []
    return [first_payload, *(payloads.get_nowait() for _ in range(min(payloads.qsize(), MAX_BATCH_SIZE - 1)))]


async def relay_broadcasts(connection: AsyncConnection, registry: ConnectionRegistry) -> None:
    payloads: asyncio.Queue[str] = asyncio.Queue()
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert driver_connection is not None
    await driver_connection.add_listener(
        CHANNEL, lambda _connection, _process_id, _channel, payload: payloads.put_nowait(payload)
    )
    # The open sockets missed whatever was broadcast before this point, so their clients must catch up.
    registry.close_connections(CloseCode.SERVICE_RESTART)
    registry.is_listening = True
    while True:
        batch = await receive_batch(payloads)
        async with asyncio.timeout(STATEMENT_TIMEOUT_SECONDS):
            if batch:
                broadcasts = [BROADCAST_ADAPTER.validate_json(payload) for payload in batch]
                # On the listening connection, so that live frames never wait for the request pool.
                await dispatch_broadcasts(connection, registry, broadcasts)
            else:
                await connection.execute(select(1))
        # Lets the sockets drain their send queues between the batches of a backlog.
        await asyncio.sleep(0)


async def run_listener(database: Database, registry: ConnectionRegistry) -> None:
    """Run until cancelled, reconnecting after any failure."""
    while True:
        try:
            async with database.listener_engine.connect() as connection:
                await relay_broadcasts(connection, registry)
        except Exception as error:
            logger.warning("listener_disconnected", error_type=type(error).__name__)
        finally:
            registry.is_listening = False
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
