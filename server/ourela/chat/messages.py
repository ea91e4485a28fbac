"""Changes to messages. Each holds the channel's row lock and takes the next revision."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.chat.access import READER_ID, get_channel, get_message, lock_message
from ourela.chat.frames import (
    MessageNewFrame,
    MessageRemovedFrame,
    MessageSendFrame,
    MessageUpdatedFrame,
)
from ourela.chat.history import build_message_response
from ourela.chat.mentions import resolve_mentions
from ourela.chat.models import Channel, Message, Reaction, SavedMessage
from ourela.chat.notifications import notify_of_message
from ourela.chat.posting_rules import (
    check_can_post,
    check_direct_chat_open,
    check_has_content,
    check_not_removed,
)
from ourela.chat.schemas import MessageResponse
from ourela.chat.unread import queue_unread_updates
from ourela.core.clock import get_now
from ourela.core.database import fetch_row
from ourela.core.errors import ForbiddenError, NotFoundError, RuleError
from ourela.core.events import queue_frame
from ourela.core.search import normalize_search_text
from ourela.moderation.blocks import list_blocker_ids
from ourela.notifications.service import delete_subject_notifications
from ourela.plans.models import Module
from ourela.uploads.models import Upload
from ourela.uploads.service import get_own_upload

MessageFrame = MessageNewFrame | MessageUpdatedFrame | MessageRemovedFrame

_REPEATED_MESSAGE = select(Message.id).filter_by(
    sender_id=READER_ID, client_message_id=bindparam("client_message_id")
)


async def _publish_message(
    session: AsyncSession, channel: Channel, message: Message, frame_type: type[MessageFrame]
) -> MessageResponse:
    response = await build_message_response(session, message.id)
    queue_frame(
        session,
        frame_type(message=response),
        member_ids=channel.participant_ids,
        excluded_member_ids=await list_blocker_ids(session, message.sender_id),
        module=Module.COMMUNITY,
    )
    return response


async def _get_unattached_upload(session: AsyncSession, member_id: UUID, upload_id: UUID) -> Upload:
    """An upload serves one message, because removing the message revokes the download."""
    upload = await get_own_upload(session, member_id=member_id, upload_id=upload_id)
    if (await session.exec(select(Message.id).filter_by(attachment_id=upload_id))).first():
        raise RuleError("upload_in_use", "That file was already sent.", upload_id=upload_id)
    return upload


async def send_message(
    session: AsyncSession, caller: Caller, frame: MessageSendFrame
) -> tuple[MessageResponse, bool]:
    """Return the message, and whether it is new. A repeated `client_message_id` stores nothing."""
    channel = await get_channel(
        session, member_id=caller.id, channel_id=frame.channel_id, for_update=True
    )
    repeated = await fetch_row(
        session, _REPEATED_MESSAGE, member_id=caller.id, client_message_id=frame.client_message_id
    )
    if repeated:
        return await build_message_response(session, repeated["id"]), False

    check_has_content(frame.text, frame.attachment_id)
    await check_can_post(session, caller, channel)
    if frame.reply_to_id:
        quoted = await session.get(Message, frame.reply_to_id)
        if quoted is None or quoted.channel_id != channel.id:
            raise NotFoundError(reply_to_id=frame.reply_to_id, channel_id=channel.id)
    file_name = None
    if frame.attachment_id:
        file_name = (await _get_unattached_upload(session, caller.id, frame.attachment_id)).name
    mentions = await resolve_mentions(session, channel, frame.text, frame.mentions)
    sequence = channel.increment_revision()
    message = Message(
        channel_id=channel.id,
        sender_id=caller.id,
        client_message_id=frame.client_message_id,
        sequence=sequence,
        revision=sequence,
        text=frame.text,
        search_text=normalize_search_text(frame.text, file_name),
        mentions=mentions,
        attachment_id=frame.attachment_id,
        reply_to_id=frame.reply_to_id,
    )
    session.add(message)
    response = await _publish_message(session, channel, message, MessageNewFrame)
    await notify_of_message(session, channel, response)
    return response, True


async def edit_message(
    session: AsyncSession, caller: Caller, *, message_id: UUID, text: str | None
) -> MessageResponse:
    message = await get_message(session, member_id=caller.id, message_id=message_id)
    if message.sender_id != caller.id:
        raise ForbiddenError(member_id=caller.id, message_id=message_id)
    channel = await lock_message(session, message)
    check_not_removed(message)
    check_has_content(text, message.attachment_id)
    await check_can_post(session, caller, channel)
    upload = await session.get(Upload, message.attachment_id) if message.attachment_id else None
    message.mentions = await resolve_mentions(session, channel, text)
    message.text = text
    message.search_text = normalize_search_text(text, upload.name if upload else None)
    message.edited_at = get_now()
    message.revision = channel.increment_revision()
    response = await _publish_message(session, channel, message, MessageUpdatedFrame)
    await notify_of_message(session, channel, response)
    return response


async def set_reaction(
    session: AsyncSession, *, member_id: UUID, message_id: UUID, reaction: Reaction | None
) -> MessageResponse:
    """Replace the member's one reaction to the message. None withdraws it."""
    message = await get_message(session, member_id=member_id, message_id=message_id)
    channel = await lock_message(session, message)
    check_not_removed(message)
    if message.reactions.get(str(member_id)) == reaction:
        return await build_message_response(session, message.id)
    await check_direct_chat_open(session, channel, member_id)
    message.replace_reaction(member_id, reaction)
    message.revision = channel.increment_revision()
    return await _publish_message(session, channel, message, MessageUpdatedFrame)


async def remove_message(session: AsyncSession, message: Message) -> None:
    """Remove `message` everywhere. The caller authorizes."""
    channel = await lock_message(session, message)
    if message.removed:
        return
    if message.attachment_id:
        await session.exec(
            update(Upload).filter_by(id=message.attachment_id).values(member_id=None)
        )
    message.clear_content()
    message.revision = channel.increment_revision()
    await session.exec(delete(SavedMessage).filter_by(message_id=message.id))
    await delete_subject_notifications(session, message.id)
    await _publish_message(session, channel, message, MessageRemovedFrame)
    await queue_unread_updates(session, message)
