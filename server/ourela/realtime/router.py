import asyncio
from contextlib import suppress
from typing import Any

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from ourela.auth.tokens import decode_token
from ourela.core.error_handlers import convert_to_domain_error
from ourela.realtime.connection import CloseCode, Connection, get_close_code
from ourela.realtime.frames import handle_frame
from ourela.realtime.hub import Hub
from ourela.realtime.schemas import ReadyFrame

logger = structlog.get_logger()
router = APIRouter()

MAX_FRAME_SIZE = 32 * 1024
# Clients send a heartbeat every 25 seconds.
RECEIVE_TIMEOUT_SECONDS = 75
CLOSE_TIMEOUT_SECONDS = 2


async def _read_frames(connection: Connection) -> None:
    handlers = connection.websocket.app.state.frame_handlers
    while True:
        try:
            async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
                message = await connection.websocket.receive()
        except TimeoutError:
            connection.close(CloseCode.TIMEOUT)
            return
        if message["type"] == "websocket.disconnect":
            return
        text = message.get("text") or ""
        if len(text.encode()) > MAX_FRAME_SIZE:
            connection.close(CloseCode.FRAME_TOO_LARGE)
            return
        # Shielded, so that a close never interrupts a handler between commit and publish.
        await asyncio.shield(handle_frame(handlers, connection, text))


async def _serve_connection(connection: Connection) -> CloseCode:
    """Read and write until either side ends the connection."""
    tasks = [
        asyncio.create_task(_read_frames(connection)),
        asyncio.create_task(connection.write_frames()),
    ]
    awaitables: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
    try:
        await asyncio.wait(awaitables, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            error = task.exception() if task.done() else None
            if error and not isinstance(error, WebSocketDisconnect):
                logger.error("socket_failed", exc_info=error)
            task.cancel()
    connection.close(CloseCode.UNAVAILABLE)
    return connection.close_code.result()


async def _run_socket(websocket: WebSocket, token: str) -> CloseCode:
    hub: Hub = websocket.app.state.hub
    try:
        caller = await hub.authenticate_session(decode_token(token, "api"))
    except Exception as error:
        return get_close_code(convert_to_domain_error(error))
    if not hub.subscribed.is_set():
        return CloseCode.UNAVAILABLE
    connection = Connection(websocket, caller)
    connection.send_frame(ReadyFrame())
    hub.add_connection(connection)
    try:
        return await _serve_connection(connection)
    finally:
        hub.remove_connection(connection)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, token: str = "") -> None:
    # A rejected handshake looks like a network failure to React Native, so the socket is
    # accepted first and refused with a close code.
    await websocket.accept()
    close_code = await _run_socket(websocket, token)
    with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code)
