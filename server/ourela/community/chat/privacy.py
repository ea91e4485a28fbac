"""A member's chat data, for the export and the erasure."""

from typing import Any
from uuid import UUID

from sqlmodel import and_, col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import READER_ID
from ourela.community.chat.channels import CHANNEL_NAME, IS_PEER, PEER
from ourela.community.chat.group_channels import queue_channels_changed
from ourela.community.chat.models import Channel, Message, SavedMessage
from ourela.community.moderation.models import Report
from ourela.community.moderation.reports import delete_reports
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import fetch_rows
from ourela.notifications.models import Notification
from ourela.uploads.models import Upload

_SENT_MESSAGES = (
    select_columns(
        CHANNEL_NAME.label("channel"),
        Message.text,
        col(Upload.name).label("attachment"),
        Message.created_at,
    )
    .join_from(Message, Channel)
    .outerjoin(PEER, IS_PEER)
    .outerjoin(Upload, col(Upload.id) == Message.attachment_id)
    .where(col(Message.sender_id) == READER_ID, ~col(Message.removed))
    .order_by(col(Message.created_at))
)


async def export_messages(session: AsyncSession, member_id: UUID) -> list[dict[str, Any]]:
    """Return `channel`, `text`, `attachment` (a file name) and `created_at` of each message."""
    return await fetch_rows(session, _SENT_MESSAGES, member_id=member_id)


async def erase_member_content(session: AsyncSession, member_id: UUID) -> None:
    """Remove the member's messages and reactions, and every copy of their words."""
    is_affected = or_(
        and_(Message.sender_id == member_id, ~col(Message.removed)),
        col(Message.reactions).bool_op("?")(str(member_id)),
    )
    channels = await session.exec(
        select(Channel)
        .where(col(Channel.id).in_(select(Message.channel_id).where(is_affected)))
        .order_by(col(Channel.id))
        .with_for_update(key_share=True)
    )
    channel_by_id = {channel.id: channel for channel in channels}
    for message in await session.exec(select(Message).where(is_affected)):
        if message.sender_id == member_id:
            message.clear_content()
        else:
            message.replace_reaction(member_id, None)
        message.revision = channel_by_id[message.channel_id].increment_revision()

    sent_ids = select(Message.id).filter_by(sender_id=member_id)
    await session.exec(delete(SavedMessage).where(col(SavedMessage.message_id).in_(sent_ids)))
    await session.exec(delete(Notification).filter_by(actor_id=member_id))
    await delete_reports(
        session, or_(Report.reported_member_id == member_id, Report.reporter_id == member_id)
    )
    queue_channels_changed(session)
