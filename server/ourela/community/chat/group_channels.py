"""Administration of group channels. Callers check that the member is an administrator."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.frames import ChannelsChangedFrame
from ourela.community.chat.models import Channel, ChannelType, Message
from ourela.community.chat.notifications import delete_inaccessible_notifications
from ourela.core.errors import NotFoundError
from ourela.core.events import queue_frame
from ourela.notifications.models import Notification
from ourela.plans.models import Module
from ourela.uploads.models import Upload

_GROUP_CHANNELS = select(Channel).filter_by(type=ChannelType.GROUP)


def queue_channels_changed(session: AsyncSession) -> None:
    queue_frame(session, ChannelsChangedFrame(), member_ids=None, module=Module.COMMUNITY)


async def list_group_channels(session: AsyncSession) -> Sequence[Channel]:
    return (await session.exec(_GROUP_CHANNELS.order_by(col(Channel.created_at)))).all()


async def get_group_channel(session: AsyncSession, channel_id: UUID) -> Channel:
    channel = (await session.exec(_GROUP_CHANNELS.filter_by(id=channel_id))).first()
    if channel is None:
        raise NotFoundError(channel_id=channel_id)
    return channel


async def save_group_channel(session: AsyncSession, channel: Channel) -> None:
    """Store a new or changed `channel`."""
    if channel.type == ChannelType.DIRECT:
        raise NotFoundError(channel_id=channel.id)
    channel.type = ChannelType.GROUP
    session.add(channel)
    if channel.plan_ids:
        await delete_inaccessible_notifications(session, None)
    queue_channels_changed(session)


async def delete_group_channel(session: AsyncSession, channel_id: UUID) -> None:
    """Delete the channel with its messages, their files and their notifications, if it exists."""
    statement = _GROUP_CHANNELS.filter_by(id=channel_id).with_for_update()
    channel = (await session.exec(statement)).first()
    if channel is None:
        return
    message_ids = select(Message.id).filter_by(channel_id=channel_id)
    upload_ids = select(Message.attachment_id).filter_by(channel_id=channel_id)
    await session.exec(delete(Notification).where(col(Notification.subject_id).in_(message_ids)))
    await session.exec(update(Upload).where(col(Upload.id).in_(upload_ids)).values(member_id=None))
    await session.delete(channel)
    queue_channels_changed(session)
