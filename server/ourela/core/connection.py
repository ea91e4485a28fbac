"""A psycopg connection that fails when PostgreSQL stops answering.

A frozen server keeps its TCP connections open and enforces no `statement_timeout`. A fixed client
timeout would also end slow queries, so a query is abandoned only if a new connection times out too.
"""

import asyncio
import socket
from contextlib import suppress
from typing import Any

import psycopg
from psycopg.types.json import set_json_loads
from pydantic_core import from_json

from ourela.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 3
PROBE_INTERVAL_SECONDS = 1.5
# The default random_page_cost assumes a spinning disk, and prefers table scans to key lookups.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"
# Planning takes longer than running most statements, so one is prepared at its second use.
PREPARE_THRESHOLD = 1
MAX_PREPARED_COUNT = 250


async def _is_server_responding() -> bool:
    try:
        await (await open_connection()).close()
    except psycopg.OperationalError as error:
        # A refusal, such as "too many connections", is still a response.
        return not isinstance(error, psycopg.errors.ConnectionTimeout)
    return True


class MonitoredConnection(psycopg.AsyncConnection[Any]):
    _monitor_task: asyncio.Task[None] | None = None

    async def wait(self, *arguments: Any, **options: Any) -> Any:
        timer = asyncio.get_running_loop().call_later(PROBE_INTERVAL_SECONDS, self._start_monitor)
        try:
            return await super().wait(*arguments, **options)
        finally:
            timer.cancel()
            if self._monitor_task:
                self._monitor_task.cancel()

    def _start_monitor(self) -> None:
        self._monitor_task = asyncio.create_task(self._disconnect_when_frozen())

    async def _disconnect_when_frozen(self) -> None:
        while await _is_server_responding():  # noqa: ASYNC110
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
        # The pending query then reads the end of the stream and raises OperationalError.
        with suppress(OSError), socket.socket(fileno=socket.dup(self.fileno())) as duplicate:
            duplicate.shutdown(socket.SHUT_RDWR)


async def open_connection() -> MonitoredConnection:
    connection = await MonitoredConnection.connect(
        get_settings().database_url,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        options=SESSION_OPTIONS,
        prepare_threshold=PREPARE_THRESHOLD,
    )
    connection.prepared_max = MAX_PREPARED_COUNT
    set_json_loads(from_json, connection)
    return connection
