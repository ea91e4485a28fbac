"""A member's channels and direct chats."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, literal_column
from sqlalchemy.orm import aliased
from sqlmodel import case, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import (
    IS_COMMUNITY_MEMBER,
    build_membership_condition,
    build_mute_end_column,
    build_unblocked_condition,
)
from ourela.community.chat.models import Channel, ChannelState, Message, SavedMessage
from ourela.community.chat.nested_columns import (
    MESSAGE_COLUMNS,
    NestedColumn,
    join_message_relations,
)
from ourela.community.chat.schemas import ChannelDetail, ChannelResponse
from ourela.community.chat.unread_queries import UNREAD_COLUMNS, select_memberships
from ourela.core.pagination import Page
from ourela.core.reads import fetch_all, fetch_one
from ourela.members.models import Member
from ourela.uploads.urls import build_url_column

PEER = aliased(Member, name="peer")
CHANNEL_NAME = func.coalesce(PEER.display_name, Channel.name)


def build_peer_condition(member_id: Any) -> ColumnElement[bool]:
    """Joins PEER as the other member of a direct Channel of `member_id`."""
    is_first = col(Channel.first_member_id) == member_id
    return col(PEER.id) == case((is_first, Channel.second_member_id), else_=Channel.first_member_id)


_LAST_MESSAGE_ID = (
    select(Message.id)
    .where(col(Message.channel_id) == Channel.id, build_unblocked_condition(Member.id))
    .order_by(col(Message.sequence).desc())
    .limit(literal_column("1"))
    .correlate_except(Message)
    .scalar_subquery()
)
# ChannelResponse, for each Member of each Channel.
_CHANNELS = join_message_relations(
    select_memberships(
        Channel.id,
        Channel.type,
        CHANNEL_NAME.label("name"),
        Channel.description,
        build_url_column(func.coalesce(PEER.avatar_id, Channel.image_id)).label("image_url"),
        col(PEER.id).label("peer_id"),
        col(ChannelState.silenced).is_(True).label("silenced"),
        *UNREAD_COLUMNS,
        NestedColumn("last_message", **MESSAGE_COLUMNS),
    )
    .outerjoin(PEER, build_peer_condition(Member.id))
    .outerjoin(Message, col(Message.id) == _LAST_MESSAGE_ID)
)
_MEMBER_ID = bindparam("member_id", type_=Uuid)
# Built once: SQLAlchemy takes longer to hash this statement than PostgreSQL takes to run it.
_LISTED_CHANNELS = (
    _CHANNELS.where(col(Member.id) == _MEMBER_ID, build_membership_condition(_MEMBER_ID))
    .where(or_(col(Channel.first_member_id).is_(None), col(Channel.revision) > 0))
    .order_by(col(Channel.created_at))
)


async def list_channels(session: AsyncSession, member_id: UUID) -> Page[ChannelResponse]:
    """A direct chat is listed from its first message."""
    channels = await fetch_all(session, ChannelResponse, _LISTED_CHANNELS, member_id=member_id)
    return Page(items=channels, next_cursor=None)


async def get_channel_detail(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID
) -> ChannelDetail:
    is_counted = or_(col(PEER.id).is_(None), col(Member.id).in_([col(PEER.id), member_id]))
    member_count = select(func.count()).select_from(Member).where(IS_COMMUNITY_MEMBER, is_counted)
    saved_ids = (
        select(SavedMessage.message_id)
        .filter_by(member_id=member_id)
        .join(Message)
        .filter_by(channel_id=channel_id)
    )
    columns: list[Any] = [
        member_count.correlate(PEER).label("member_count"),
        build_mute_end_column(member_id).label("muted_until"),
        func.array(saved_ids.correlate(None).scalar_subquery()).label("saved_message_ids"),
    ]
    statement: Any = _CHANNELS.add_columns(*columns)
    statement = statement.where(Member.id == member_id, Channel.id == channel_id)
    return await fetch_one(session, ChannelDetail, statement)
