"""A member's changes to her own channels."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import IS_COMMUNITY_MEMBER, get_channel
from ourela.community.chat.frames import ChannelsChangedFrame
from ourela.community.chat.models import Channel, ChannelState, ChannelType
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.events import queue_frame
from ourela.core.i18n import _
from ourela.members.models import Member


async def open_direct_channel(session: AsyncSession, *, member_id: UUID, peer_id: UUID) -> UUID:
    """Return the id of the two members' direct chat, which is created if absent."""
    if peer_id == member_id:
        raise RuleError(
            "invalid", _("Choose another member."), field="memberId", member_id=member_id
        )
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
