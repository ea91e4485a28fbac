"""uvicorn options shared by every entry point."""

from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    "access_log": False,
    "server_header": False,
    "timeout_graceful_shutdown": 10,
    "ws": "websockets-sansio",
    "ws_max_size": 64 * 1024,
    # Compression doubles the CPU time and memory of a socket.
    "ws_per_message_deflate": False,
    # The app sends its own heartbeat.
    "ws_ping_interval": None,
}
