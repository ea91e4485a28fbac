"""What sending or editing a message must know about its sender and audience, in one query."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.chat.access import READER_ID
from ourela.chat.models import ChannelState, ChannelViewer, Message
from ourela.core.clock import get_now
from ourela.core.columns import select_columns
from ourela.core.database import fetch_rows
from ourela.members.models import Member
from ourela.moderation.models import Block
from ourela.moderation.mutes import build_mute_end_column
from ourela.notifications.models import NotificationPreferences


@dataclass(frozen=True)
class PostingContext:
    rules_accepted_at: datetime | None
    muted_until: datetime | None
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
_CONTEXT = select_columns(
    Member.rules_accepted_at,
    build_mute_end_column(READER_ID).label("muted_until"),
    _REPEATED_MESSAGE.label("repeated_message_id"),
    _build_array_column("blocker_ids", _BLOCKERS),
    _build_array_column("viewer_ids", _VIEWERS),
    _build_array_column("silenced_ids", _SILENCED),
).where(col(Member.id) == READER_ID)


async def load_posting_context(
    session: AsyncSession,
    *,
    sender_id: UUID,
    channel_id: UUID,
    client_message_id: str | None = None,
) -> PostingContext:
    [row] = await fetch_rows(
        session,
        _CONTEXT,
        member_id=sender_id,
        channel_id=channel_id,
        client_message_id=client_message_id,
        now=get_now(),
    )
    return PostingContext(**row)
