from uuid import UUID

from ourela.auth.caller import load_caller
from ourela.community.chat.frames import (
    ChannelReadFrame,
    ChannelViewFrame,
    MessageNewFrame,
    MessageSendFrame,
    TypingSendFrame,
)
from ourela.community.chat.messages import RECOUNT_SIGNAL
from ourela.community.chat.models import Message
from ourela.community.chat.read_markers import ReadReport, read_batcher
from ourela.community.chat.sending import send_message
from ourela.community.chat.typing_reports import relay_typing
from ourela.community.chat.unread_queries import list_unread_frames
from ourela.core.database import open_read_session, open_transaction
from ourela.plans.models import Module
from ourela.realtime.connection import Connection
from ourela.realtime.frames import FrameHandlers
from ourela.realtime.hub import SignalHandlers

RECOUNT_BATCH_SIZE = 250


async def handle_message_send(connection: Connection, frame: MessageSendFrame) -> None:
    async with open_transaction() as session:
        caller = await load_caller(session, connection.caller.login_session_id)
        message, is_new = await send_message(session, caller, frame)
    # The broadcast confirms a new message to its sender; a repeat has no broadcast.
    if not is_new:
        connection.send_frame(MessageNewFrame(message=message))


async def handle_channel_read(connection: Connection, frame: ChannelReadFrame) -> None:
    connection.caller.check_module(Module.COMMUNITY)
    report = ReadReport(connection.caller.id, frame.sequence, frame.from_sequence)
    await read_batcher.submit_report(frame.channel_id, report)


async def handle_channel_view(connection: Connection, frame: ChannelViewFrame) -> None:
    connection.viewed_channel_id = frame.channel_id


async def handle_typing_send(connection: Connection, frame: TypingSendFrame) -> None:
    await relay_typing(connection.caller, frame.channel_id)


async def send_unread_counts(connections: list[Connection], removed_message_id: UUID) -> None:
    """Recount for the connected members who had not read the message. No lock is held."""
    for start in range(0, len(connections), RECOUNT_BATCH_SIZE):
        batch = connections[start : start + RECOUNT_BATCH_SIZE]
        async with open_read_session() as session:
            message = await session.get(Message, removed_message_id)
            if message is None:
                return
            member_ids = {connection.caller.id for connection in batch} - {message.sender_id}
            frames = await list_unread_frames(
                session, message.channel_id, member_ids, unread_sequence=message.sequence
            )
        for connection in batch:
            if frame := frames.get(connection.caller.id):
                connection.send_frame(frame)


FRAME_HANDLERS: FrameHandlers = {
    "message.send": (MessageSendFrame, handle_message_send),
    "channel.read": (ChannelReadFrame, handle_channel_read),
    "channel.view": (ChannelViewFrame, handle_channel_view),
    "typing.send": (TypingSendFrame, handle_typing_send),
}
SIGNAL_HANDLERS: SignalHandlers = {RECOUNT_SIGNAL: send_unread_counts}
