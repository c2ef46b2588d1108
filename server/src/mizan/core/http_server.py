import uvicorn
from starlette.types import ASGIApp

from mizan.core.request_limits import MAX_JSON_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closing connection.
KEEP_ALIVE_SECONDS = 75
# The app's heartbeat keeps a socket open, so protocol pings only find dead peers. Each wakes a phone's
# radio, and its answer can wait behind a photo upload.
SOCKET_PING_SECONDS = 55


def create_http_server(app: ASGIApp, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        # A frame up to this size gets a coded error frame. A larger one closes the socket with 1009.
        ws_max_size=2 * MAX_JSON_BYTES,
        # Compression state takes more memory per socket than everything else together.
        ws_per_message_deflate=False,
        ws_ping_interval=SOCKET_PING_SECONDS,
        ws_ping_timeout=SOCKET_PING_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=None,
        access_log=False,
        server_header=False,
    )
    return uvicorn.Server(config)
