"""What sending or editing a message must know about its sender and audience, in one query."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Label, bindparam, true
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import IS_LIVE_SESSION, Caller, load_caller
from ourela.auth.models import LoginSession
from ourela.community.chat.access import IS_COMMUNITY_MEMBER, READER_ID
from ourela.community.chat.models import ChannelState, ChannelViewer, Message
from ourela.community.moderation.models import Block
from ourela.community.moderation.mutes import build_mute_end_column
from ourela.core.errors import ConflictError
from ourela.core.rate_limits import COUNT_EVENT, RateLimit
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import fetch_row
from ourela.members.models import Member
from ourela.notifications.models import NotificationPreferences
from ourela.plans.models import Module

MESSAGE_LIMIT = RateLimit(
    "message", 20, timedelta(seconds=10), "That was 20 messages in 10 seconds."
)


@dataclass(frozen=True)
class PostingContext:
    rules_accepted_at: datetime | None
    muted_until: datetime | None
    # The sender's MESSAGE_LIMIT counter, which includes this message.
    message_count: int
    rate_window_end: datetime
    # The message that the sender already stored with this `client_message_id`.
    repeated_message_id: UUID | None
    blocker_ids: list[UUID]
    # Members who have the channel on screen.
    viewer_ids: list[UUID]
    # Members who turned off chat notifications, for this channel or for all.
    silenced_ids: list[UUID]


def _build_array_column(name: str, statement: Any) -> Label[Any]:
    return func.array(statement.scalar_subquery()).label(name)


_CHANNEL_ID: Any = bindparam("channel_id")
_REPEATED_MESSAGE = select(Message.id).filter_by(
    sender_id=READER_ID, client_message_id=bindparam("client_message_id")
)
_BLOCKERS = select(Block.member_id).filter_by(blocked_member_id=READER_ID)
_VIEWERS = select(ChannelViewer.member_id).where(
    ChannelViewer.channel_id == _CHANNEL_ID, ChannelViewer.expires_at > bindparam("now")
)
_SILENCED = (
    select(ChannelState.member_id)
    .where(ChannelState.channel_id == _CHANNEL_ID, col(ChannelState.silenced))
    .union_all(select(NotificationPreferences.member_id).where(~col(NotificationPreferences.chat)))
)
_COUNTER = COUNT_EVENT.cte()
_CONTEXT = (
    select_columns(
        Member.rules_accepted_at,
        build_mute_end_column(READER_ID).label("muted_until"),
        _COUNTER.c.event_count.label("message_count"),
        _COUNTER.c.expires_at.label("rate_window_end"),
        _REPEATED_MESSAGE.label("repeated_message_id"),
        _build_array_column("blocker_ids", _BLOCKERS),
        _build_array_column("viewer_ids", _VIEWERS),
        _build_array_column("silenced_ids", _SILENCED),
    )
    .join_from(Member, LoginSession)
    .join(_COUNTER, true())
    .where(col(LoginSession.id) == bindparam("login_session_id"), IS_LIVE_SESSION)
    .where(IS_COMMUNITY_MEMBER)
)


async def load_posting_context(
    session: AsyncSession, caller: Caller, channel_id: UUID, client_message_id: str | None = None
) -> PostingContext:
    """Also count the message, and check that `caller`, which a socket caches, is still valid."""
    row = await fetch_row(
        session,
        _CONTEXT,
        member_id=caller.id,
        login_session_id=caller.login_session_id,
        channel_id=channel_id,
        client_message_id=client_message_id,
        **MESSAGE_LIMIT.build_parameters(caller.id),
    )
    if row is None:
        # The current caller tells the cause: an ended session, the account's status or the plan.
        (await load_caller(session, caller.login_session_id)).check_module(Module.COMMUNITY)
        raise ConflictError(member_id=caller.id)
    return PostingContext(**row)
