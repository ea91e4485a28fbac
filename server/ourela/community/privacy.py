"""A member's chat data, for the export and the erasure."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import and_, col, delete, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.channel_queries import CHANNEL_NAME, PEER, build_peer_condition
from ourela.community.chat.group_channels import queue_channels_changed
from ourela.community.chat.models import Channel, Message, SavedMessage
from ourela.community.moderation.models import Report
from ourela.community.moderation.reports import delete_reports
from ourela.core.database import open_read_session, open_transaction
from ourela.core.reads import fetch_all, select_columns
from ourela.notifications.models import Notification
from ourela.uploads.models import Upload

# Messages changed under one channel lock. Sends to that channel wait for one batch at most.
ERASURE_BATCH_SIZE = 100


class ExportedMessage(BaseModel):
    channel: str
    text: str | None
    attachment: str | None
    created_at: datetime


async def export_messages(session: AsyncSession, member_id: UUID) -> list[ExportedMessage]:
    statement = (
        select_columns(
            CHANNEL_NAME.label("channel"),
            Message.text,
            col(Upload.name).label("attachment"),
            Message.created_at,
        )
        .join_from(Message, Channel)
        .outerjoin(PEER, build_peer_condition(member_id))
        .outerjoin(Upload, col(Upload.id) == Message.attachment_id)
        .where(col(Message.sender_id) == member_id, ~col(Message.removed))
        .order_by(col(Message.created_at))
    )
    return await fetch_all(session, ExportedMessage, statement)


async def _list_affected_ids(member_id: UUID) -> dict[UUID, Sequence[UUID]]:
    """Map each channel to the messages that the member wrote or reacted to."""
    is_affected = or_(
        and_(Message.sender_id == member_id, ~col(Message.removed)),
        col(Message.reactions).bool_op("?")(str(member_id)),
    )
    statement = select(Message.channel_id, func.array_agg(Message.id)).where(is_affected)
    async with open_read_session() as session:
        return dict((await session.exec(statement.group_by(col(Message.channel_id)))).all())


async def _erase_from_messages(
    member_id: UUID, channel_id: UUID, message_ids: Sequence[UUID]
) -> None:
    async with open_transaction() as session:
        channel = await session.get(Channel, channel_id, with_for_update={"key_share": True})
        if channel is None:
            return
        for message in await session.exec(select(Message).where(col(Message.id).in_(message_ids))):
            if message.sender_id == member_id:
                message.clear_content()
            else:
                message.replace_reaction(member_id, None)
            message.revision = channel.increment_revision()


async def erase_member_content(member_id: UUID) -> None:
    """Remove the member's messages and reactions, and every copy of her text.

    This commits in batches, and can be repeated after an interruption.
    """
    for channel_id, message_ids in (await _list_affected_ids(member_id)).items():
        for start in range(0, len(message_ids), ERASURE_BATCH_SIZE):
            await _erase_from_messages(
                member_id, channel_id, message_ids[start : start + ERASURE_BATCH_SIZE]
            )
    async with open_transaction() as session:
        sent_ids = select(Message.id).filter_by(sender_id=member_id)
        await session.exec(delete(SavedMessage).where(col(SavedMessage.message_id).in_(sent_ids)))
        await session.exec(delete(Notification).filter_by(actor_id=member_id))
        await delete_reports(
            session, or_(Report.reported_member_id == member_id, Report.reporter_id == member_id)
        )
        queue_channels_changed(session)
