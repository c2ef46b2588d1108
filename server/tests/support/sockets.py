import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.polling import TIMEOUT_SECONDS


class SocketClient:
    """Keeps every frame that it has read in `frames`."""

    def __init__(self, websocket):
        self.websocket = websocket
        self.frames = []

    async def send_frame(self, frame_type, **fields):
        await self.websocket.send(json.dumps({"type": frame_type, **fields}))

    async def receive_frame(self, *frame_types):
        """Read up to the next frame of one of `frame_types`, and return it."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                self.frames.append(json.loads(await self.websocket.recv()))
                if self.frames[-1]["type"] in frame_types:
                    return self.frames[-1]

    async def join_request(self, request_id):
        await self.send_frame("join", channel=f"request:{request_id}")
        return await self.receive_frame("joined", "error")

    async def send_message(self, request_id, **fields):
        await self.send_frame("message", requestId=request_id, **fields)
        return await self.receive_frame("ack", "error")

    async def get_close_code(self):
        """Wait for the server to close the socket."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code


@asynccontextmanager
async def open_socket(port, token, **options):
    subprotocols = ["bearer", token] if token else None
    options = {"subprotocols": subprotocols, "proxy": None, "max_queue": None, "close_timeout": 1} | options
    async with connect(f"ws://127.0.0.1:{port}/ws", **options) as websocket:
        yield SocketClient(websocket)
