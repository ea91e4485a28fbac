"""Changes to stored messages. Each holds the channel's row lock and takes the next revision."""

from uuid import UUID

from sqlmodel import delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import get_message, lock_message
from ourela.community.chat.frames import (
    MessageRemovedFrame,
    MessageUpdatedFrame,
)
from ourela.community.chat.history import build_message_response
from ourela.community.chat.mentions import resolve_mentions
from ourela.community.chat.models import Channel, Message, Reaction, SavedMessage
from ourela.community.chat.notifications import notify_of_message
from ourela.community.chat.posting_context import load_posting_context
from ourela.community.chat.posting_rules import (
    check_can_post,
    check_direct_chat_open,
    check_has_content,
    check_not_removed,
)
from ourela.community.chat.publishing import MessageFrame, queue_message_frame
from ourela.community.chat.schemas import MessageResponse
from ourela.community.chat.unread import queue_unread_updates
from ourela.community.moderation.blocks import list_blocker_ids
from ourela.core.clock import get_now
from ourela.core.errors import ForbiddenError
from ourela.core.search import normalize_search_text
from ourela.notifications.service import delete_subject_notifications
from ourela.uploads.models import Upload


async def _publish_change(
    session: AsyncSession, channel: Channel, message: Message, frame_type: type[MessageFrame]
) -> MessageResponse:
    message.revision = channel.increment_revision()
    response = await build_message_response(session, message.id)
    blocker_ids = await list_blocker_ids(session, message.sender_id)
    queue_message_frame(session, channel, frame_type(message=response), blocker_ids)
    return response


async def edit_message(
    session: AsyncSession, caller: Caller, *, message_id: UUID, text: str | None
) -> MessageResponse:
    message = await get_message(session, member_id=caller.id, message_id=message_id)
    if message.sender_id != caller.id:
        raise ForbiddenError(member_id=caller.id, message_id=message_id)
    channel = await lock_message(session, message)
    check_not_removed(message)
    check_has_content(text, message.attachment_id)
    context = await load_posting_context(session, caller, channel.id)
    await check_can_post(session, caller, channel, context)
    upload = await session.get(Upload, message.attachment_id) if message.attachment_id else None
    message.mentions = await resolve_mentions(session, channel, text)
    message.text = text
    message.search_text = normalize_search_text(text, upload.name if upload else None)
    message.edited_at = get_now()
    response = await _publish_change(session, channel, message, MessageUpdatedFrame)
    await notify_of_message(session, channel, response, context)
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
    return await _publish_change(session, channel, message, MessageUpdatedFrame)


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
    await session.exec(delete(SavedMessage).filter_by(message_id=message.id))
    await delete_subject_notifications(session, message.id)
    await _publish_change(session, channel, message, MessageRemovedFrame)
    await queue_unread_updates(session, message)
