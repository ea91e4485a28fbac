"""Sending a message. Recipients wait for every query here, so there are few."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, false
from sqlmodel import col, func, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import get_channel
from ourela.community.chat.frames import MessageNewFrame, MessageSendFrame
from ourela.community.chat.history import build_message_response
from ourela.community.chat.json_columns import build_message_json
from ourela.community.chat.mentions import resolve_mentions
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.notifications import notify_of_message
from ourela.community.chat.posting_context import load_posting_context
from ourela.community.chat.posting_rules import check_can_post, check_has_content
from ourela.community.chat.publishing import queue_message_frame
from ourela.community.chat.schemas import MessageResponse
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.search import normalize_search_text
from ourela.core.untyped_rows import fetch_rows
from ourela.uploads.models import Upload
from ourela.uploads.service import get_own_upload

_UPDATED_CHANNEL = (
    update(Channel)
    .filter_by(id=bindparam("channel_id"))
    .values(revision=Channel.revision + 1)
    .returning(col(Channel.id), col(Channel.revision))
    .cte()
)
_MESSAGE_VALUES: dict[str, Any] = {
    "id": bindparam("message_id"),
    "channel_id": select(_UPDATED_CHANNEL.c.id).scalar_subquery(),
    "sender_id": bindparam("sender_id"),
    "client_message_id": bindparam("client_message_id"),
    "sequence": select(_UPDATED_CHANNEL.c.revision).scalar_subquery(),
    "revision": select(_UPDATED_CHANNEL.c.revision).scalar_subquery(),
    "text": bindparam("text"),
    "search_text": bindparam("search_text"),
    "mentions": bindparam("mentions"),
    "attachment_id": bindparam("attachment_id"),
    "reply_to_id": bindparam("reply_to_id"),
    "reactions": func.jsonb_build_object(),
    "created_at": bindparam("now"),
    "removed": false(),
}
_INSERTED_MESSAGE = insert(Message).values(_MESSAGE_VALUES).returning(Message).cte()
# Takes the channel's next revision, stores the message and returns its MessageResponse.
_STORE_MESSAGE = select(build_message_json(_INSERTED_MESSAGE.c).label("message"))


async def _check_reply(session: AsyncSession, channel_id: UUID, reply_to_id: UUID) -> None:
    quoted = await session.get(Message, reply_to_id)
    if quoted is None or quoted.channel_id != channel_id:
        raise NotFoundError(reply_to_id=reply_to_id, channel_id=channel_id)


async def _get_unattached_upload(session: AsyncSession, member_id: UUID, upload_id: UUID) -> Upload:
    """An upload serves one message, because removing the message revokes the download."""
    upload = await get_own_upload(session, member_id=member_id, upload_id=upload_id)
    if (await session.exec(select(Message.id).filter_by(attachment_id=upload_id))).first():
        raise RuleError("upload_in_use", "That file was already sent.", upload_id=upload_id)
    return upload


async def _store_message(
    session: AsyncSession, sender_id: UUID, channel: Channel, frame: MessageSendFrame
) -> MessageResponse:
    file_name = None
    if frame.attachment_id:
        file_name = (await _get_unattached_upload(session, sender_id, frame.attachment_id)).name
    [row] = await fetch_rows(
        session,
        _STORE_MESSAGE,
        message_id=uuid4(),
        channel_id=channel.id,
        sender_id=sender_id,
        client_message_id=frame.client_message_id,
        text=frame.text,
        search_text=normalize_search_text(frame.text, file_name),
        mentions=await resolve_mentions(session, channel, frame.text, frame.mentions),
        attachment_id=frame.attachment_id,
        reply_to_id=frame.reply_to_id,
        now=get_now(),
    )
    return MessageResponse.model_validate(row["message"])


async def send_message(
    session: AsyncSession, caller: Caller, frame: MessageSendFrame
) -> tuple[MessageResponse, bool]:
    """Return the message, and whether it is new. A repeated `client_message_id` stores nothing."""
    channel = await get_channel(
        session, member_id=caller.id, channel_id=frame.channel_id, for_update=True
    )
    context = await load_posting_context(session, caller, channel.id, frame.client_message_id)
    if context.repeated_message_id:
        return await build_message_response(session, context.repeated_message_id), False

    check_has_content(frame.text, frame.attachment_id)
    await check_can_post(session, caller, channel, context)
    if frame.reply_to_id:
        await _check_reply(session, channel.id, frame.reply_to_id)
    message = await _store_message(session, caller.id, channel, frame)
    queue_message_frame(session, channel, MessageNewFrame(message=message), context.blocker_ids)
    await notify_of_message(session, channel, message, context)
    return message, True
