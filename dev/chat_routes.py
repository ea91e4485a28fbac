"""Routes that let end-to-end tests create channels, and send messages without a socket."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from ourela.auth.dependencies import CommunityCaller
from ourela.community.chat import group_channels
from ourela.community.chat.frames import MessageSendFrame
from ourela.community.chat.models import Channel, ChannelType
from ourela.community.chat.posting_rules import MESSAGE_LIMIT
from ourela.community.chat.schemas import MessageResponse
from ourela.community.chat.sending import send_message
from ourela.core.database import WriteSession

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/channels")
async def create_test_channel(
    session: WriteSession, name: Annotated[str, Body(embed=True)]
) -> dict[str, str]:
    channel = Channel(type=ChannelType.GROUP, name=name)
    await group_channels.save_group_channel(session, channel)
    return {"id": str(channel.id), "name": channel.name}


@router.delete("/channels/{channel_id}", status_code=204)
async def delete_test_channel(session: WriteSession, channel_id: UUID) -> None:
    await group_channels.delete_group_channel(session, channel_id)


@router.post("/messages")
async def send_test_messages(
    session: WriteSession, caller: CommunityCaller, frames: list[MessageSendFrame]
) -> list[MessageResponse]:
    messages = []
    for frame in frames:
        message, _ = await send_message(session, caller, frame)
        await MESSAGE_LIMIT.reset(session, caller.id)
        messages.append(message)
    return messages
