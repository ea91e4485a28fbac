"""Read markers and unread counts. In these statements, Member is the reader."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, literal_column
from sqlalchemy.dialects.postgresql import array, insert
from sqlmodel import and_, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import (
    IS_COMMUNITY_MEMBER,
    READER_ID,
    build_membership_condition,
    build_unblocked_condition,
    get_channel,
)
from ourela.community.chat.frames import UnreadUpdateFrame
from ourela.community.chat.models import Channel, ChannelState, Message
from ourela.core.events import queue_frame
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import fetch_rows
from ourela.members.models import Member
from ourela.notifications.models import Notification
from ourela.notifications.service import mark_notifications_read

# The app shows "99+", so a longer backlog need not be counted.
MAX_UNREAD_COUNT = 100

_ZERO: Any = literal_column("0")
_IN_CHANNEL = col(Message.channel_id) == Channel.id

_SEQUENCE_AT_JOINING = (
    select(Message.sequence)
    .where(_IN_CHANNEL, col(Message.created_at) < Member.created_at)
    .order_by(col(Message.created_at).desc())
    .limit(literal_column("1"))
    .correlate_except(Message)
    .scalar_subquery()
)
_READ_SEQUENCE = func.greatest(ChannelState.read_sequence, _SEQUENCE_AT_JOINING, _ZERO)
_IS_UNREAD = and_(
    _IN_CHANNEL,
    col(Message.sequence) > _READ_SEQUENCE,
    col(Message.sender_id) != Member.id,
    ~col(Message.removed),
    build_unblocked_condition(Member.id),
)
_UNREAD_SEQUENCES = (
    select(Message.sequence)
    .where(_IS_UNREAD)
    .order_by(col(Message.sequence))
    .correlate_except(Message)
)
FIRST_UNREAD_SEQUENCE = _UNREAD_SEQUENCES.limit(literal_column("1")).scalar_subquery()
_COUNTED_SEQUENCES = _UNREAD_SEQUENCES.limit(literal_column(str(MAX_UNREAD_COUNT))).subquery()
_UNREAD_COUNT = select(func.count()).select_from(_COUNTED_SEQUENCES).scalar_subquery()
_HAS_MENTION = (
    exists()
    .where(_IS_UNREAD, func.cardinality(Message.mentions) > _ZERO)
    .where(col(Message.mentions).bool_op("@>")(array([col(Member.id)])))
    .correlate_except(Message)
)
UNREAD_COLUMNS = (
    _UNREAD_COUNT.label("unread"),
    FIRST_UNREAD_SEQUENCE.label("first_unread_sequence"),
    _HAS_MENTION.label("has_mention"),
    _READ_SEQUENCE.label("read_sequence"),
    Channel.revision,
)


def select_memberships(*columns: Any) -> Select[Any]:
    """Select `columns` for each pair of a Channel and one of its Members."""
    has_state = and_(ChannelState.channel_id == Channel.id, ChannelState.member_id == Member.id)
    return (
        select_columns(*columns)
        .select_from(Channel)
        .join(Member, build_membership_condition(Member.id))
        .outerjoin(ChannelState, has_state)
    )


_CHANNEL_UNREAD = select_memberships(col(Member.id).label("member_id"), *UNREAD_COLUMNS).where(
    col(Channel.id) == bindparam("channel_id")
)
_READER_UNREAD = _CHANNEL_UNREAD.where(col(Member.id) == READER_ID)
_AFFECTED_UNREAD = _CHANNEL_UNREAD.where(
    IS_COMMUNITY_MEMBER,
    col(Member.id) != bindparam("sender_id"),
    bindparam("sequence") > _READ_SEQUENCE,
)


async def mark_channel_read(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID, sequence: int | None
) -> None:
    channel = await get_channel(session, member_id=member_id, channel_id=channel_id)
    sequence = channel.revision if sequence is None else min(sequence, channel.revision)
    await session.exec(
        insert(ChannelState)
        .values(member_id=member_id, channel_id=channel_id, read_sequence=sequence)
        .on_conflict_do_update(
            index_elements=["member_id", "channel_id"],
            set_={"read_sequence": func.greatest(ChannelState.read_sequence, sequence)},
        )
    )
    is_about_read_message = exists().where(
        col(Message.id) == Notification.subject_id,
        col(Message.channel_id) == channel_id,
        col(Message.sequence) <= sequence,
    )
    await mark_notifications_read(session, member_id, is_about_read_message)
    [row] = await fetch_rows(session, _READER_UNREAD, member_id=member_id, channel_id=channel_id)
    frame = UnreadUpdateFrame.model_validate(row | {"channel_id": channel_id})
    queue_frame(session, frame, member_ids=[member_id])


async def queue_unread_updates(session: AsyncSession, removed_message: Message) -> None:
    """Send the new count to each member who had not read `removed_message`."""
    rows = await fetch_rows(
        session,
        _AFFECTED_UNREAD,
        channel_id=removed_message.channel_id,
        sender_id=removed_message.sender_id,
        sequence=removed_message.sequence,
    )
    member_ids_by_state = defaultdict(list)
    for row in rows:
        member_id = row.pop("member_id")
        member_ids_by_state[tuple(row.items())].append(member_id)
    for state, member_ids in member_ids_by_state.items():
        frame = UnreadUpdateFrame(channel_id=removed_message.channel_id, **dict(state))
        queue_frame(session, frame, member_ids=member_ids)
