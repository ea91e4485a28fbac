from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.frames import MessageNewFrame, MessageRemovedFrame, MessageUpdatedFrame
from ourela.community.chat.message_queries import get_message_response
from ourela.community.chat.models import Channel, Message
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
    **audience: Any,
) -> None:
    """Send `frame` to the members of `channel`. `audience` narrows them as in `queue_frame`."""
    queue_frame(
        session,
        frame,
        member_ids=channel.participant_ids,
        plan_ids=channel.plan_ids,
        module=Module.COMMUNITY,
        excluded_member_ids=excluded_ids,
        **audience,
    )


async def publish_message(
    session: AsyncSession,
    channel: Channel,
    message: Message,
    frame_type: type[MessageNewFrame | MessageUpdatedFrame | MessageRemovedFrame],
    sender: SenderState | None = None,
) -> MessageResponse:
    """Send `message` to the members of `channel`, except those who block its sender."""
    sender = sender or await get_sender_state(session, message.sender_id)
    response = await get_message_response(session, message.id, member_id=None)
    queue_channel_frame(session, channel, frame_type(message=response), sender.blocker_ids)
    return response
