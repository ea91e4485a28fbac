"""The subscribing side of the event bus: one Redis subscription feeds a process's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable, Iterable
from itertools import chain
from uuid import UUID

import structlog

from ourela.auth.caller import Caller, load_caller, load_callers
from ourela.core.database import open_read_session
from ourela.core.events import Event, get_event_channel, get_redis
from ourela.members.plan_limits import is_admitted
from ourela.realtime.connection import CloseCode, Connection

logger = structlog.get_logger()

RESUBSCRIBE_DELAY_SECONDS = 0.5
PING_INTERVAL_SECONDS = 10
DISPATCH_BATCH_SIZE = 50

# By signal name. A handler gets the audience's sockets and the signal's subject id.
SignalHandlers = dict[str, Callable[[list[Connection], UUID], Awaitable[None]]]


async def reauthenticate_connections(connections: list[Connection]) -> None:
    if not connections:
        return
    session_ids = [connection.caller.login_session_id for connection in connections]
    async with open_read_session() as session:
        callers = await load_callers(session, session_ids)
    for connection in connections:
        connection.replace_caller(callers.get(connection.caller.login_session_id))


def _filter_audience(connections: list[Connection], event: Event) -> list[Connection]:
    """One pass for each condition that `event` has, since most events have few."""
    if language := event.language:
        connections = [item for item in connections if item.caller.language == language]
    if channel_id := event.viewed_channel_id:
        connections = [item for item in connections if item.viewed_channel_id == channel_id]
    if channel_id := event.excluded_channel_id:
        connections = [item for item in connections if item.viewed_channel_id != channel_id]
    if module := event.module:
        connections = [item for item in connections if module in item.caller.modules]
    if excluded_ids := event.excluded_member_ids:
        connections = [item for item in connections if item.caller.id not in excluded_ids]
    if plan_ids := event.plan_ids:
        connections = [
            item
            for item in connections
            if is_admitted(plan_ids, plan_id=item.caller.plan_id, role=item.caller.role)
        ]
    return connections


class Hub:
    def __init__(self, signal_handlers: SignalHandlers) -> None:
        self.subscribed = asyncio.Event()
        self._connections: defaultdict[UUID, set[Connection]] = defaultdict(set)
        self._reauthentication_count = 0
        self._signal_handlers = signal_handlers
        self._signal_lock = asyncio.Lock()
        self._signal_tasks: set[asyncio.Task[None]] = set()

    async def authenticate_session(self, login_session_id: UUID) -> Caller:
        """Load a new socket's caller. Await nothing between this and `add_connection`."""
        while True:
            initial_count = self._reauthentication_count
            async with open_read_session() as session:
                caller = await load_caller(session, login_session_id)
            # An event during the query missed this socket, and can have outdated the result.
            if self._reauthentication_count == initial_count:
                return caller

    def add_connection(self, connection: Connection) -> None:
        self._connections[connection.caller.id].add(connection)

    def remove_connection(self, connection: Connection) -> None:
        member_connections = self._connections[connection.caller.id]
        member_connections.discard(connection)
        if not member_connections:
            del self._connections[connection.caller.id]

    async def relay_events(self) -> None:
        """Run until cancelled. When events may have been missed, close every socket."""
        while True:
            try:
                await self._consume_subscription()
            except Exception as error:
                if self.subscribed.is_set():
                    logger.error("event_subscription_lost", error=str(error))
            self.subscribed.clear()
            for connection in self._get_connections(None):
                connection.close(CloseCode.UNAVAILABLE)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _consume_subscription(self) -> None:
        async with get_redis().pubsub() as subscription:
            await subscription.subscribe(get_event_channel())
            is_ping_unanswered = False
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    if is_ping_unanswered:
                        raise ConnectionError("Redis did not answer PING")
                    await subscription.ping()
                elif message["type"] == "subscribe":
                    if self.subscribed.is_set():
                        raise ConnectionError("Redis client resubscribed after a disconnect")
                    self.subscribed.set()
                elif message["type"] == "message":
                    await self._dispatch_event(Event.model_validate_json(message["data"]))
                is_ping_unanswered = message is None

    async def _dispatch_event(self, event: Event) -> None:
        connections = self._get_connections(event.member_ids)
        if event.frame:
            for start in range(0, len(connections), DISPATCH_BATCH_SIZE):
                batch = connections[start : start + DISPATCH_BATCH_SIZE]
                for connection in _filter_audience(batch, event):
                    connection.send_text(event.frame)
                # Yield to the writers and to requests, so that a large audience delays neither.
                await asyncio.sleep(0)
        elif event.signal:
            audience = _filter_audience(connections, event)
            task = asyncio.create_task(self._handle_signal(audience, *event.signal))
            self._signal_tasks.add(task)
            task.add_done_callback(self._signal_tasks.discard)
        else:
            self._reauthentication_count += 1
            # Awaited in line, so no later event reaches a socket that must close.
            await reauthenticate_connections(connections)

    async def _handle_signal(
        self, connections: list[Connection], name: str, subject_id: UUID
    ) -> None:
        """One at a time, so that a burst of signals takes one database connection."""
        try:
            async with self._signal_lock:
                await self._signal_handlers[name](connections, subject_id)
        except Exception:
            logger.exception("signal_failed", name=name, subject_id=subject_id)

    def _get_connections(self, member_ids: Iterable[UUID] | None) -> list[Connection]:
        if member_ids is None:
            return list(chain.from_iterable(self._connections.values()))
        return [
            connection
            for member_id in member_ids
            for connection in self._connections.get(member_id, ())
        ]
