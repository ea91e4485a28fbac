"""Single messages, and a channel's pins."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import (
    CHANNEL_ID,
    build_membership_condition,
    build_unblocked_condition,
    get_channel,
)
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.nested_columns import MESSAGE_COLUMNS, join_message_relations
from ourela.community.chat.schemas import MessageResponse
from ourela.core.pagination import Page
from ourela.core.reads import MEMBER_ID, fetch_all, fetch_one, select_columns

_MESSAGES = join_message_relations(select_columns(*MESSAGE_COLUMNS.values()).select_from(Message))
_MESSAGE = _MESSAGES.where(col(Message.id) == bindparam("message_id"))
_SENT_MESSAGE = _MESSAGES.join(Channel, col(Channel.id) == Message.channel_id).where(
    col(Message.sender_id) == MEMBER_ID,
    col(Message.client_message_id) == bindparam("client_message_id"),
    build_membership_condition(MEMBER_ID),
)
_PINS = _MESSAGES.where(
    col(Message.channel_id) == CHANNEL_ID,
    col(Message.is_pinned),
    build_unblocked_condition(MEMBER_ID),
).order_by(col(Message.sequence).desc())


async def get_message_response(
    session: AsyncSession, message_id: UUID, *, member_id: UUID | None
) -> MessageResponse:
    """The message as `member_id` sees it, or for a broadcast with None. The caller authorizes."""
    return await fetch_one(
        session, MessageResponse, _MESSAGE, message_id=message_id, member_id=member_id
    )


async def get_sent_message(
    session: AsyncSession, *, sender_id: UUID, client_message_id: str
) -> MessageResponse:
    return await fetch_one(
        session,
        MessageResponse,
        _SENT_MESSAGE,
        member_id=sender_id,
        client_message_id=client_message_id,
    )


async def list_pins(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID
) -> Page[MessageResponse]:
    await get_channel(session, member_id=member_id, channel_id=channel_id)
    pins = await fetch_all(
        session, MessageResponse, _PINS, member_id=member_id, channel_id=channel_id
    )
    return Page(items=pins, next_cursor=None)
