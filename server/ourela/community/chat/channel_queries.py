"""A member's channels and direct chats."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, any_, literal_column
from sqlalchemy.orm import aliased
from sqlmodel import case, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.community.chat.access import (
    CHANNEL_ID,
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
from ourela.core.reads import MEMBER_ID, build_row_limit, fetch_all, fetch_one
from ourela.members.models import Member
from ourela.plans.models import Plan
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
    .limit(build_row_limit(1))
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
        (func.cardinality(Channel.plan_ids) > literal_column("0")).label("is_limited"),
        Channel.is_read_only,
        col(ChannelState.silenced).is_(True).label("silenced"),
        *UNREAD_COLUMNS,
        NestedColumn("last_message", **MESSAGE_COLUMNS),
    )
    .outerjoin(PEER, build_peer_condition(Member.id))
    .outerjoin(Message, col(Message.id) == _LAST_MESSAGE_ID)
)
_LISTED_CHANNELS = (
    _CHANNELS.where(col(Member.id) == MEMBER_ID, build_membership_condition(MEMBER_ID))
    .where(or_(col(Channel.first_member_id).is_(None), col(Channel.revision) > 0))
    .order_by(col(Channel.created_at))
)


def _select_channel_detail() -> Select[Any]:
    member_count = select(func.count()).select_from(Member)
    member_count = member_count.where(IS_COMMUNITY_MEMBER, build_membership_condition(Member.id))
    plan_names = select(Plan.name).where(Plan.id == any_(col(Channel.plan_ids))).order_by(Plan.name)
    saved_ids = (
        select(SavedMessage.message_id)
        .filter_by(member_id=MEMBER_ID)
        .join(Message)
        .filter_by(channel_id=CHANNEL_ID)
    )
    columns: list[Any] = [
        member_count.correlate(Channel).label("member_count"),
        func.array(plan_names.correlate(Channel).scalar_subquery()).label("plan_names"),
        build_mute_end_column(MEMBER_ID).label("muted_until"),
        func.array(saved_ids.correlate(None).scalar_subquery()).label("saved_message_ids"),
    ]
    statement: Select[Any] = _CHANNELS.add_columns(*columns)  # type: ignore[assignment]
    return statement.where(col(Member.id) == MEMBER_ID, col(Channel.id) == CHANNEL_ID)


_CHANNEL_DETAIL = _select_channel_detail()


async def list_channels(session: AsyncSession, member_id: UUID) -> Page[ChannelResponse]:
    """A direct chat is listed from its first message."""
    channels = await fetch_all(session, ChannelResponse, _LISTED_CHANNELS, member_id=member_id)
    return Page(items=channels, next_cursor=None)


async def get_channel_detail(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID
) -> ChannelDetail:
    return await fetch_one(
        session, ChannelDetail, _CHANNEL_DETAIL, member_id=member_id, channel_id=channel_id
    )
