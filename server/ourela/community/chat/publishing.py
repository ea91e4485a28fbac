from collections.abc import Iterable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.frames import MessageNewFrame, MessageRemovedFrame, MessageUpdatedFrame
from ourela.community.chat.member_queries import list_blocker_ids
from ourela.community.chat.message_queries import get_message_response
from ourela.community.chat.models import (
    Channel,
    Message,
)
from ourela.community.chat.schemas import MessageResponse
from ourela.core.events import queue_frame
from ourela.core.schemas import SocketFrame
from ourela.plans.models import Module


def queue_channel_frame(
    session: AsyncSession, channel: Channel, frame: SocketFrame, excluded_ids: Iterable[UUID] = ()
) -> None:
    queue_frame(
        session,
        frame,
        member_ids=channel.participant_ids,
        excluded_member_ids=excluded_ids,
        module=Module.COMMUNITY,
    )


async def publish_message(
    session: AsyncSession,
    channel: Channel,
    message: Message,
    frame_type: type[MessageNewFrame | MessageUpdatedFrame | MessageRemovedFrame],
) -> MessageResponse:
    """Send `message` to the members of `channel`, except those who block its sender."""
    response = await get_message_response(session, message.id)
    blocker_ids = await list_blocker_ids(session, message.sender_id)
    queue_channel_frame(session, channel, frame_type(message=response), blocker_ids)
    return response
