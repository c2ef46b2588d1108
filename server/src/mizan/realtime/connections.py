"""The sockets that are open in this process."""

import asyncio
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from mizan.schemas.base import OutputSchema

MAX_QUEUED_FRAMES = 256


class CloseCode(IntEnum):
    """After any code but UNAUTHORIZED the client reconnects and catches up."""

    SERVICE_RESTART = 1012
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


@dataclass(eq=False)
class Connection:
    """Senders only append to `send_queue`, so a slow reader delays no other socket."""

    user_id: UUID
    session_id: UUID
    request_ids: set[UUID] = field(default_factory=set)
    send_queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closing: bool = False

    def send_frame(self, frame: OutputSchema) -> None:
        if self.send_queue.qsize() >= MAX_QUEUED_FRAMES:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.is_closing:
            self.send_queue.put_nowait(frame.model_dump_json(by_alias=True))

    def close(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            self.send_queue.put_nowait(code)


class ConnectionIndex:
    def __init__(self) -> None:
        self._connections_by_key: dict[UUID, set[Connection]] = {}

    def add(self, key: UUID, connection: Connection) -> None:
        self._connections_by_key.setdefault(key, set()).add(connection)

    def remove(self, key: UUID, connection: Connection) -> None:
        self._connections_by_key[key].remove(connection)
        if not self._connections_by_key[key]:
            del self._connections_by_key[key]

    def get(self, key: UUID) -> Collection[Connection]:
        return self._connections_by_key.get(key, ())


class ConnectionRegistry:
    def __init__(self) -> None:
        self.connections: set[Connection] = set()
        self.by_user = ConnectionIndex()
        self.by_request = ConnectionIndex()
        self.is_listening = False

    @contextmanager
    def register_connection(self, connection: Connection) -> Iterator[None]:
        self.connections.add(connection)
        self.by_user.add(connection.user_id, connection)
        try:
            yield
        finally:
            self.connections.remove(connection)
            self.by_user.remove(connection.user_id, connection)
            for request_id in connection.request_ids:
                self.by_request.remove(request_id, connection)

    def join_request(self, connection: Connection, request_id: UUID) -> None:
        connection.request_ids.add(request_id)
        self.by_request.add(request_id, connection)

    def leave_request(self, connection: Connection, request_id: UUID) -> None:
        if request_id in connection.request_ids:
            connection.request_ids.remove(request_id)
            self.by_request.remove(request_id, connection)

    def close_connections(self, code: CloseCode) -> None:
        for connection in self.connections:
            connection.close(code)
