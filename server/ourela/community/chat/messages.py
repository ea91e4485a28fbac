"""Changes to stored messages. Each holds the channel's row lock and takes the next revision."""

from uuid import UUID

from sqlmodel import delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import get_message, lock_message
from ourela.community.chat.frames import (
    MessageReactedFrame,
    MessageRemovedFrame,
    MessageUpdatedFrame,
)
from ourela.community.chat.mentions import resolve_mentions
from ourela.community.chat.models import Message, Reaction, SavedMessage
from ourela.community.chat.notifications import notify_of_message
from ourela.community.chat.posting_rules import (
    MESSAGE_LIMIT,
    REACTION_LIMIT,
    check_can_post,
    check_direct_chat_open,
    check_has_content,
    check_not_removed,
)
from ourela.community.chat.publishing import publish_message, queue_channel_frame
from ourela.community.chat.schemas import MessageUpdate
from ourela.community.chat.sender_queries import get_sender_state
from ourela.core.clock import get_now
from ourela.core.errors import ForbiddenError
from ourela.core.events import queue_signal
from ourela.core.versions import StaleError
from ourela.notifications.service import delete_subject_notifications
from ourela.plans.models import Module
from ourela.uploads.models import Upload

RECOUNT_SIGNAL = "unread.recount"


def _check_original_text(message: Message, body: MessageUpdate) -> None:
    """Reactions also change `revision`, so the texts are compared. A repeated edit is accepted."""
    if body.original_text is None or message.text == body.text:
        return
    if body.original_text != (message.text or ""):
        raise StaleError(message_id=message.id)


async def edit_message(
    session: AsyncSession, caller: Caller, *, message_id: UUID, body: MessageUpdate
) -> None:
    message = await get_message(session, member_id=caller.id, message_id=message_id)
    if message.sender_id != caller.id:
        raise ForbiddenError(member_id=caller.id, message_id=message_id)
    channel = await lock_message(session, message)
    check_not_removed(message)
    _check_original_text(message, body)
    check_has_content(body.text, message.attachment_id)
    sender = await get_sender_state(session, caller.id)
    await check_can_post(session, caller, sender, channel)
    await MESSAGE_LIMIT.consume(session, caller.id)
    upload = await session.get(Upload, message.attachment_id) if message.attachment_id else None
    message.mentions = await resolve_mentions(session, channel, body.text)
    message.set_text(body.text, file_name=upload.name if upload else None)
    message.edited_at = get_now()
    message.revision = channel.increment_revision()
    response = await publish_message(session, channel, message, MessageUpdatedFrame, sender)
    await notify_of_message(session, channel, response, sender.blocker_ids)


async def set_reaction(
    session: AsyncSession, *, member_id: UUID, message_id: UUID, reaction: Reaction | None
) -> None:
    """Replace the member's one reaction to the message. None withdraws it."""
    message = await get_message(session, member_id=member_id, message_id=message_id)
    await REACTION_LIMIT.consume(session, member_id)
    channel = await lock_message(session, message)
    check_not_removed(message)
    if message.reactions.get(str(member_id)) == reaction:
        return
    await check_direct_chat_open(session, channel, member_id)
    message.replace_reaction(member_id, reaction)
    message.revision = channel.increment_revision()
    frame = MessageReactedFrame(
        channel_id=channel.id,
        message_id=message.id,
        revision=message.revision,
        member_id=member_id,
        reaction=reaction,
    )
    blocker_ids = (await get_sender_state(session, member_id)).blocker_ids
    queue_channel_frame(session, channel, frame, blocker_ids)


async def remove_message(session: AsyncSession, message: Message) -> bool:
    """Remove `message` everywhere. Return False if it already was. The caller authorizes."""
    channel = await lock_message(session, message)
    if message.removed:
        return False
    if message.attachment_id:
        await session.exec(
            update(Upload).filter_by(id=message.attachment_id).values(member_id=None)
        )
    await session.exec(delete(SavedMessage).filter_by(message_id=message.id))
    await delete_subject_notifications(session, message.id)
    message.clear_content()
    message.revision = channel.increment_revision()
    await publish_message(session, channel, message, MessageRemovedFrame)
    queue_signal(
        session,
        RECOUNT_SIGNAL,
        message.id,
        member_ids=channel.participant_ids,
        module=Module.COMMUNITY,
    )
    return True
