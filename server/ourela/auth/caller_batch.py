"""Authenticates concurrent requests with one query.

Requests that arrive while a query runs share the next one. Nothing is cached: a request joins
only a batch whose query has not started.
"""

import asyncio
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller, check_caller, load_callers
from ourela.core.database import open_read_session
from ourela.core.i18n import set_reader
from ourela.members.last_seen import record_last_seen
from ourela.members.models import AccountStatus

# Bounds the wait for a previous query whose connection has stalled.
MAX_WAIT_SECONDS = 0.1

BatchTask = asyncio.Task[dict[UUID, Caller]]


async def _record_first_requests(session: AsyncSession, callers: Iterable[Caller]) -> None:
    """Only a member's first request of a day causes a write."""
    member_ids_by_day = defaultdict(list)
    for caller in callers:
        if caller.last_seen_on != caller.today and caller.account_status == AccountStatus.ACTIVE:
            member_ids_by_day[caller.today].append(caller.id)
    for day, member_ids in member_ids_by_day.items():
        await record_last_seen(session, member_ids, day)


class CallerBatcher:
    def __init__(self) -> None:
        self._session_ids: set[UUID] = set()
        self._open_task: BatchTask | None = None
        self._running_task: BatchTask | None = None

    async def load_caller(self, login_session_id: UUID) -> Caller:
        """Also makes the caller's language that of the request."""
        self._session_ids.add(login_session_id)
        self._open_task = self._open_task or asyncio.create_task(self._load_batch())
        callers = await asyncio.shield(self._open_task)
        if caller := callers.get(login_session_id):
            set_reader(caller)
        return check_caller(caller)

    async def _load_batch(self) -> dict[UUID, Caller]:
        if self._running_task and not self._running_task.done():
            await asyncio.wait([self._running_task], timeout=MAX_WAIT_SECONDS)
        self._running_task, self._open_task = self._open_task, None
        session_ids, self._session_ids = self._session_ids, set()
        async with open_read_session() as session:
            callers = await load_callers(session, session_ids)
            await _record_first_requests(session, callers.values())
        return callers


caller_batcher = CallerBatcher()
