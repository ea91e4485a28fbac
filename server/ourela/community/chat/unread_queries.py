"""Unread counts. In these statements, Member is the reader."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, literal_column
from sqlalchemy.dialects.postgresql import array
from sqlmodel import and_, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.community.chat.access import build_membership_condition, build_unblocked_condition
from ourela.community.chat.frames import UnreadUpdateFrame
from ourela.community.chat.models import Channel, ChannelState, Message
from ourela.core.reads import build_row_limit, select_columns
from ourela.members.models import Member

# The app shows "99+", so a longer backlog need not be counted.
MAX_UNREAD_COUNT = 100

_ZERO: Any = literal_column("0")
_IN_CHANNEL = col(Message.channel_id) == Channel.id

_SEQUENCE_AT_JOINING = (
    select(Message.sequence)
    .where(_IN_CHANNEL, col(Message.created_at) < Member.created_at)
    .order_by(col(Message.created_at).desc())
    .limit(build_row_limit(1))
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
FIRST_UNREAD_SEQUENCE = _UNREAD_SEQUENCES.limit(build_row_limit(1)).scalar_subquery()
_COUNTED_SEQUENCES = _UNREAD_SEQUENCES.limit(build_row_limit(MAX_UNREAD_COUNT)).subquery()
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


async def list_unread_frames(
    session: AsyncSession,
    channel_id: UUID,
    member_ids: Collection[UUID],
    *,
    unread_sequence: int | None = None,
) -> dict[UUID, UnreadUpdateFrame]:
    """Map each member to her count. With `unread_sequence`, omit those who have read it."""
    statement = select_memberships(
        col(Member.id).label("member_id"), col(Channel.id).label("channel_id"), *UNREAD_COLUMNS
    ).where(
        col(Channel.id) == channel_id,
        col(Member.id) == any_(literal(list(member_ids), ARRAY(Uuid))),
    )
    if unread_sequence is not None:
        statement = statement.where(unread_sequence > _READ_SEQUENCE)
    rows: Any = await session.exec(statement)
    return {row.member_id: UnreadUpdateFrame.model_validate(row._asdict()) for row in rows}
