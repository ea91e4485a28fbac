"""One member's socket, with a bounded send queue."""

import asyncio
from collections import deque
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket

from ourela.auth.caller import Caller, check_caller
from ourela.core.errors import DomainError, InactiveError
from ourela.core.schemas import SocketFrame
from ourela.realtime.schemas import MemberUpdatedFrame

MAX_QUEUED_FRAMES = 500


class CloseCode(IntEnum):
    FRAME_TOO_LARGE = 1009
    UNAUTHENTICATED = 4401
    INACTIVE = 4403
    TIMEOUT = 4408
    SLOW_CONSUMER = 4429
    UNAVAILABLE = 4503


def get_close_code(error: DomainError) -> CloseCode:
    if isinstance(error, InactiveError):
        return CloseCode.INACTIVE
    return CloseCode.UNAUTHENTICATED if error.status_code == 401 else CloseCode.UNAVAILABLE


class Connection:
    def __init__(self, websocket: WebSocket, caller: Caller) -> None:
        self.viewed_channel_id: UUID | None = None
        self.websocket = websocket
        self.caller = caller
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self._queue: deque[str] = deque()
        self._has_frames = asyncio.Event()

    def send_frame(self, frame: SocketFrame) -> None:
        self.send_text(frame.model_dump_json())

    def send_text(self, text: str) -> None:
        """Queue `text` without waiting, so a slow client delays no other."""
        if len(self._queue) >= MAX_QUEUED_FRAMES:
            self.close(CloseCode.SLOW_CONSUMER)
        if not self.close_code.done():
            self._queue.append(text)
            self._has_frames.set()

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)

    def replace_caller(self, caller: Caller | None) -> None:
        """Adopt a freshly loaded `caller`, or close if the session or account has ended."""
        try:
            caller = check_caller(caller)
        except DomainError as error:
            self.close(get_close_code(error))
            return
        if caller != self.caller:
            self.caller = caller
            self.send_frame(MemberUpdatedFrame())

    async def write_frames(self) -> None:
        while True:
            await self._has_frames.wait()
            self._has_frames.clear()
            while self._queue:
                await self.websocket.send_text(self._queue.popleft())
