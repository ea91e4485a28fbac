from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.frames import MessageNewFrame, MessageRemovedFrame, MessageUpdatedFrame
from ourela.community.chat.models import Channel
from ourela.core.events import queue_frame
from ourela.plans.models import Module

MessageFrame = MessageNewFrame | MessageUpdatedFrame | MessageRemovedFrame


def queue_message_frame(
    session: AsyncSession, channel: Channel, frame: MessageFrame, blocker_ids: list[UUID]
) -> None:
    """Send `frame` to the members of `channel`, less those who blocked the message's sender."""
    queue_frame(
        session,
        frame,
        member_ids=channel.participant_ids,
        excluded_member_ids=blocker_ids,
        module=Module.COMMUNITY,
    )
