import asyncio
from contextlib import ExitStack, suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from mizan.api.dependencies import Context
from mizan.api.error_conversion import convert_error
from mizan.context import AppContext
from mizan.core.metrics import OPEN_SOCKETS
from mizan.realtime.connections import CloseCode, Connection
from mizan.realtime.frame_handlers import handle_frame

BEARER = "bearer"

router = APIRouter()


def get_token(websocket: WebSocket) -> str:
    """A browser cannot set handshake headers, so the token may follow the subprotocol `bearer`."""
    match websocket.scope["subprotocols"]:
        case [protocol, str(token)] if protocol == BEARER:
            return token
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    return token if scheme.lower() == BEARER else ""


async def write_frames(websocket: WebSocket, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await connection.send_queue.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def read_frames(websocket: WebSocket, context: AppContext, connection: Connection) -> None:
    """Frames are handled one at a time, which keeps a client's messages in order."""
    while (message := await websocket.receive())["type"] == "websocket.receive":
        if not connection.is_closing:
            await handle_frame(context, connection, message.get("bytes") or message.get("text", "").encode())


async def exchange_frames(websocket: WebSocket, context: AppContext, connection: Connection) -> None:
    writer = asyncio.create_task(write_frames(websocket, connection))
    try:
        with OPEN_SOCKETS.track_inprogress():
            await read_frames(websocket, context, connection)
    finally:
        writer.cancel()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    subprotocol = BEARER if BEARER in websocket.scope["subprotocols"] else None
    token = get_token(websocket)
    with ExitStack() as stack:
        try:
            claims = context.decode_token(token)
            connection = Connection(claims.user_id, claims.session_id)
            # Registering comes first, so that a sign-out which the session lookup misses closes this socket.
            stack.enter_context(context.registry.register_connection(connection))
            await context.authenticate(token)
        except Exception as error:
            is_unauthorized = convert_error(error).status_code == 401
            # Closing before accept() would reach the client as HTTP 403, without the close code.
            await websocket.accept(subprotocol)
            await websocket.close(CloseCode.UNAUTHORIZED if is_unauthorized else CloseCode.TRY_AGAIN_LATER)
            return
        await websocket.accept(subprotocol)
        await exchange_frames(websocket, context, connection)
