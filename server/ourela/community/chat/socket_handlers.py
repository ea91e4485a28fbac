from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller, load_caller
from ourela.community.chat.frames import (
    ChannelReadFrame,
    ChannelViewFrame,
    MessageNewFrame,
    MessageSendFrame,
)
from ourela.community.chat.sending import send_message
from ourela.community.chat.unread import mark_channel_read
from ourela.community.chat.viewers import set_viewed_channel
from ourela.core.database import open_transaction
from ourela.plans.models import Module
from ourela.realtime.connection import Connection


@asynccontextmanager
async def _open_authorized_transaction(
    connection: Connection,
) -> AsyncIterator[tuple[AsyncSession, Caller]]:
    async with open_transaction() as session:
        caller = await load_caller(session, connection.caller.login_session_id)
        caller.check_module(Module.COMMUNITY)
        yield session, caller


async def handle_message_send(connection: Connection, frame: MessageSendFrame) -> None:
    # `send_message` rechecks the cached caller in one of its own queries.
    async with open_transaction() as session:
        message, is_new = await send_message(session, connection.caller, frame)
    # The broadcast confirms a new message to its sender; a repeat has no broadcast.
    if not is_new:
        connection.send_frame(MessageNewFrame(message=message))


async def handle_channel_read(connection: Connection, frame: ChannelReadFrame) -> None:
    async with _open_authorized_transaction(connection) as (session, caller):
        await mark_channel_read(
            session, member_id=caller.id, channel_id=frame.channel_id, sequence=frame.sequence
        )


async def _clear_viewed_channel(connection: Connection) -> None:
    async with open_transaction() as session:
        await set_viewed_channel(
            session, connection_id=connection.id, member_id=connection.caller.id, channel_id=None
        )


async def handle_channel_view(connection: Connection, frame: ChannelViewFrame) -> None:
    async with _open_authorized_transaction(connection) as (session, caller):
        await set_viewed_channel(
            session, connection_id=connection.id, member_id=caller.id, channel_id=frame.channel_id
        )
    connection.on_close = partial(_clear_viewed_channel, connection) if frame.channel_id else None


HANDLERS: dict[str, Any] = {
    "message.send": (MessageSendFrame, handle_message_send),
    "channel.read": (ChannelReadFrame, handle_channel_read),
    "channel.view": (ChannelViewFrame, handle_channel_view),
}
