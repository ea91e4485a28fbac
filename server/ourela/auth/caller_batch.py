"""Authenticates the requests that arrive together with one query.

Nothing is cached: a request joins only a batch whose query has not started.
"""

import asyncio
from uuid import UUID

from ourela.auth.caller import Caller, check_caller, load_callers
from ourela.core.database import open_read_session


class CallerBatcher:
    def __init__(self) -> None:
        self._session_ids: set[UUID] = set()
        self._task: asyncio.Task[dict[UUID, Caller]] | None = None

    async def load_caller(self, login_session_id: UUID) -> Caller:
        self._session_ids.add(login_session_id)
        # The task starts in the event loop's next iteration, after this one's other requests.
        self._task = self._task or asyncio.create_task(self._load_batch())
        callers = await asyncio.shield(self._task)
        return check_caller(callers.get(login_session_id))

    async def _load_batch(self) -> dict[UUID, Caller]:
        session_ids, self._session_ids, self._task = self._session_ids, set(), None
        return await load_callers(open_read_session(), session_ids)


caller_batcher = CallerBatcher()
