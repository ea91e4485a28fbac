from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.catalog.models import CatalogItem
from ourela.community.chat.access import get_channel
from ourela.community.chat.frames import MessageNewFrame, MessageSendFrame
from ourela.community.chat.mentions import resolve_mentions
from ourela.community.chat.message_queries import get_sent_message
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.notifications import notify_of_message
from ourela.community.chat.posting_rules import MESSAGE_LIMIT, check_can_post, check_has_content
from ourela.community.chat.publishing import publish_message
from ourela.community.chat.schemas import MessageResponse
from ourela.community.chat.sender_queries import get_sender_state
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.i18n import _
from ourela.core.records import get_record
from ourela.plans.models import Module
from ourela.uploads.models import Upload
from ourela.uploads.service import get_own_upload


async def _check_reply(session: AsyncSession, channel_id: UUID, reply_to_id: UUID) -> None:
    original = await session.get(Message, reply_to_id)
    if original is None or original.channel_id != channel_id:
        raise NotFoundError(reply_to_id=reply_to_id, channel_id=channel_id)


async def _get_unattached_upload(session: AsyncSession, member_id: UUID, upload_id: UUID) -> Upload:
    """An upload serves one message, because removing the message revokes the download."""
    upload = await get_own_upload(session, member_id=member_id, upload_id=upload_id)
    if (await session.exec(select(Message.id).filter_by(attachment_id=upload_id))).first():
        raise RuleError("upload_in_use", _("That file was already sent."), upload_id=upload_id)
    return upload


async def _add_message(
    session: AsyncSession, sender_id: UUID, channel: Channel, frame: MessageSendFrame
) -> Message:
    file_name = None
    if frame.attachment_id:
        file_name = (await _get_unattached_upload(session, sender_id, frame.attachment_id)).name
    item = None
    if frame.catalog_item_id:
        item = await get_record(session, CatalogItem, frame.catalog_item_id)
    text = frame.text or (item.title if item else None)
    check_has_content(text, frame.attachment_id)
    mentions = await resolve_mentions(session, channel, frame.text, frame.mentions)
    revision = channel.increment_revision()
    message = Message(
        channel_id=channel.id,
        sender_id=sender_id,
        client_message_id=frame.client_message_id,
        sequence=revision,
        revision=revision,
        mentions=mentions,
        attachment_id=frame.attachment_id,
        catalog_item={"id": str(item.id), "title": item.title} if item else None,
        reply_to_id=frame.reply_to_id,
    )
    message.set_text(text, file_name=file_name)
    session.add(message)
    return message


async def send_message(
    session: AsyncSession, caller: Caller, frame: MessageSendFrame
) -> tuple[MessageResponse, bool]:
    """Return the message, and whether it is new. A repeated `client_message_id` stores nothing."""
    caller.check_module(Module.COMMUNITY)
    channel = await get_channel(
        session, member_id=caller.id, channel_id=frame.channel_id, for_update=True
    )
    sender = await get_sender_state(session, caller.id, frame.client_message_id)
    if sender.is_repeat:
        stored_message = await get_sent_message(
            session, sender_id=caller.id, client_message_id=frame.client_message_id
        )
        return stored_message, False
    await check_can_post(session, caller, sender, channel)
    if frame.reply_to_id:
        await _check_reply(session, channel.id, frame.reply_to_id)
    await MESSAGE_LIMIT.consume(session, caller.id)

    message = await _add_message(session, caller.id, channel, frame)
    response = await publish_message(session, channel, message, MessageNewFrame, sender)
    await notify_of_message(session, channel, response, sender.blocker_ids)
    return response, True
