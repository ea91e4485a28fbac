"""Relaying who is typing. Nothing is stored."""

from collections import Counter
from contextlib import suppress
from uuid import UUID

from ourela.auth.caller import Caller
from ourela.community.chat.access import get_channel
from ourela.community.chat.frames import TypingUpdateFrame
from ourela.community.chat.posting_rules import check_can_post
from ourela.community.chat.publishing import queue_channel_frame
from ourela.community.chat.sender_queries import get_sender_state
from ourela.core.clock import get_now
from ourela.core.database import open_read_session
from ourela.core.errors import DomainError
from ourela.core.events import publish_queued_events
from ourela.plans.models import Module

# The app reports every 3 seconds, so each of its reports falls in a new window.
WINDOW_SECONDS = 2.5
# The app names two members, and says "several" from the third.
MAX_CHANNEL_REPORTS = 3


class WindowCounter:
    """Allows each key `max_count` events in a window, in this process."""

    def __init__(self, max_count: int) -> None:
        self._max_count = max_count
        self._window_index = 0.0
        self._counts: Counter[UUID] = Counter()

    def is_full(self, key: UUID) -> bool:
        window_index = get_now().timestamp() // WINDOW_SECONDS
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts.clear()
        return self._counts[key] >= self._max_count

    def try_count(self, key: UUID) -> bool:
        if self.is_full(key):
            return False
        self._counts[key] += 1
        return True


_member_reports = WindowCounter(1)
_channel_reports = WindowCounter(MAX_CHANNEL_REPORTS)


async def relay_typing(caller: Caller, channel_id: UUID) -> None:
    """Tell those who have the channel open. The report of a member who cannot post is dropped."""
    if _channel_reports.is_full(channel_id) or not _member_reports.try_count(caller.id):
        return
    with suppress(DomainError):
        caller.check_module(Module.COMMUNITY)
        async with open_read_session() as session:
            channel = await get_channel(session, member_id=caller.id, channel_id=channel_id)
            sender = await get_sender_state(session, caller.id)
            await check_can_post(session, caller, sender, channel)
        # Counted only now, so that a refused member cannot use up the channel's reports.
        if not _channel_reports.try_count(channel_id):
            return
        frame = TypingUpdateFrame(
            channel_id=channel_id, member_id=caller.id, display_name=caller.display_name
        )
        excluded_ids = {caller.id, *sender.blocker_ids, *sender.blocked_ids}
        queue_channel_frame(session, channel, frame, excluded_ids, viewed_channel_id=channel_id)
        await publish_queued_events(session)
