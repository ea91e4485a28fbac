from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.frames import MessageNewFrame, MessageRemovedFrame, MessageUpdatedFrame
from ourela.community.chat.message_queries import get_message_response
from ourela.community.chat.models import Block, Channel, Message
from ourela.community.chat.schemas import MessageResponse
from ourela.community.chat.sender_queries import SenderState, get_sender_state
from ourela.core.events import queue_frame
from ourela.core.schemas import SocketFrame
from ourela.plans.models import Module


def queue_channel_frame(
    session: AsyncSession,
    channel: Channel,
    frame: SocketFrame,
    excluded_ids: Iterable[UUID],
    *,
    member_ids: set[UUID] | None = None,
    **audience: Any,
) -> None:
    """Send `frame` to the members of `channel`, narrowed by the options as in `queue_frame`."""
    if channel.participant_ids:
        member_ids = channel.participant_ids & (member_ids or channel.participant_ids)
    queue_frame(
        session,
        frame,
        member_ids=member_ids,
        plan_ids=channel.plan_ids,
        module=Module.COMMUNITY,
        excluded_member_ids=excluded_ids,
        **audience,
    )


async def _group_blockers(
    session: AsyncSession, reactor_ids: Collection[UUID]
) -> dict[frozenset[UUID], set[UUID]]:
    """Map each subset of `reactor_ids` to the members who block exactly that subset."""
    if not reactor_ids:
        return {}
    statement = (
        select(Block.member_id, func.array_agg(Block.blocked_member_id))
        .where(col(Block.blocked_member_id).in_(reactor_ids))
        .group_by(col(Block.member_id))
    )
    groups: defaultdict[frozenset[UUID], set[UUID]] = defaultdict(set)
    for member_id, blocked_ids in await session.exec(statement):
        groups[frozenset(blocked_ids)].add(member_id)
    return groups


async def publish_message(
    session: AsyncSession,
    channel: Channel,
    message: Message,
    frame_type: type[MessageNewFrame | MessageUpdatedFrame | MessageRemovedFrame],
    sender: SenderState | None = None,
) -> MessageResponse:
    """Send `message` to the members of `channel`, except those who block its sender.

    Those who block a member who reacted to it get a copy without that reaction.
    """
    sender = sender or await get_sender_state(session, message.sender_id)
    response = await get_message_response(session, message.id, member_id=None)
    groups = await _group_blockers(session, list(response.reactions))
    excluded_ids = sender.blocker_ids.union(*groups.values())
    queue_channel_frame(session, channel, frame_type(message=response), excluded_ids)
    for blocked_ids, member_ids in groups.items():
        reactions = {
            id_: value for id_, value in response.reactions.items() if id_ not in blocked_ids
        }
        frame = frame_type(message=response.model_copy(update={"reactions": reactions}))
        queue_channel_frame(session, channel, frame, sender.blocker_ids, member_ids=member_ids)
    return response
