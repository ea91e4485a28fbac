"""A member's channels and direct chats."""

from uuid import UUID

from sqlalchemy import bindparam, literal_column
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import case, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import (
    IS_COMMUNITY_MEMBER,
    IS_OWN_CHANNEL,
    IS_UNBLOCKED,
    READER_ID,
    get_channel,
)
from ourela.community.chat.frames import ChannelsChangedFrame
from ourela.community.chat.json_columns import MESSAGE_JSON
from ourela.community.chat.models import Channel, ChannelState, ChannelType, Message, SavedMessage
from ourela.community.chat.unread import UNREAD_COLUMNS, select_memberships
from ourela.community.moderation.mutes import build_mute_end_column
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.events import queue_frame
from ourela.core.untyped_rows import Row, fetch_row, fetch_rows
from ourela.members.models import Member
from ourela.uploads.urls import build_url_column

PEER = aliased(Member, name="peer")
IS_PEER = col(PEER.id) == case(
    (col(Channel.first_member_id) == READER_ID, Channel.second_member_id),
    else_=Channel.first_member_id,
)
CHANNEL_NAME = func.coalesce(PEER.display_name, Channel.name)

_LAST_MESSAGE = (
    select(MESSAGE_JSON)
    .where(col(Message.channel_id) == Channel.id, IS_UNBLOCKED)
    .order_by(col(Message.sequence).desc())
    .limit(literal_column("1"))
    .correlate(Channel)
    .scalar_subquery()
)
_CHANNELS = (
    select_memberships(
        Channel.id,
        Channel.type,
        CHANNEL_NAME.label("name"),
        Channel.description,
        build_url_column(func.coalesce(PEER.avatar_id, Channel.image_id)).label("image_url"),
        col(PEER.id).label("peer_id"),
        col(ChannelState.silenced).is_(True).label("silenced"),
        _LAST_MESSAGE.label("last_message"),
        *UNREAD_COLUMNS,
    )
    .outerjoin(PEER, IS_PEER)
    .where(col(Member.id) == READER_ID, IS_OWN_CHANNEL)
)
# A direct chat is listed from its first message.
_LISTED_CHANNELS = _CHANNELS.where(
    or_(col(Channel.first_member_id).is_(None), col(Channel.revision) > 0)
).order_by(col(Channel.created_at))

_MEMBER_COUNT = (
    select(func.count())
    .select_from(Member)
    .where(
        IS_COMMUNITY_MEMBER,
        or_(col(PEER.id).is_(None), col(Member.id).in_([col(PEER.id), READER_ID])),
    )
    .correlate(PEER)
)
_SAVED_MESSAGE_IDS = (
    select(SavedMessage.message_id)
    .join(Message)
    .where(col(SavedMessage.member_id) == READER_ID, col(Message.channel_id) == Channel.id)
    .correlate(Channel)
)
_CHANNEL_DETAIL = _CHANNELS.where(col(Channel.id) == bindparam("channel_id")).add_columns(
    _MEMBER_COUNT.scalar_subquery().label("member_count"),
    build_mute_end_column(READER_ID).label("muted_until"),
    func.array(_SAVED_MESSAGE_IDS.scalar_subquery()).label("saved_message_ids"),
)


async def list_channels(session: AsyncSession, member_id: UUID) -> Row:
    rows = await fetch_rows(session, _LISTED_CHANNELS, member_id=member_id)
    return {"items": rows, "next_cursor": None}


async def get_channel_detail(session: AsyncSession, *, member_id: UUID, channel_id: UUID) -> Row:
    row = await fetch_row(
        session, _CHANNEL_DETAIL, member_id=member_id, channel_id=channel_id, now=get_now()
    )
    if row is None:
        raise NotFoundError(member_id=member_id, channel_id=channel_id)
    return row


async def open_direct_channel(session: AsyncSession, *, member_id: UUID, peer_id: UUID) -> UUID:
    """Return the id of the two members' direct chat, which is created if absent."""
    if peer_id == member_id:
        raise RuleError("invalid", "Choose another member.", field="memberId", member_id=member_id)
    peer = select(Member.id).where(Member.id == peer_id, IS_COMMUNITY_MEMBER)
    if (await session.exec(peer)).first() is None:
        raise NotFoundError(peer_id=peer_id)
    first_id, second_id = sorted([member_id, peer_id])
    channel = Channel(type=ChannelType.DIRECT, first_member_id=first_id, second_member_id=second_id)
    await session.exec(insert(Channel).values(channel.model_dump()).on_conflict_do_nothing())
    stored = select(Channel.id).filter_by(first_member_id=first_id, second_member_id=second_id)
    return (await session.exec(stored)).one()


async def set_channel_silenced(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID, silenced: bool
) -> None:
    await get_channel(session, member_id=member_id, channel_id=channel_id)
    await session.exec(
        insert(ChannelState)
        .values(member_id=member_id, channel_id=channel_id, silenced=silenced)
        .on_conflict_do_update(
            index_elements=["member_id", "channel_id"], set_={"silenced": silenced}
        )
    )
    queue_frame(session, ChannelsChangedFrame(), member_ids=[member_id])
