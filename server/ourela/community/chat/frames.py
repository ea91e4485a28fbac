"""The chat frames of the `/ws` protocol."""

from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from ourela.community.chat.models import Reaction
from ourela.community.chat.schemas import ChannelCounter, MessageResponse, MessageText, UnreadState
from ourela.core.schemas import RequestModel, SocketFrame

MAX_MENTION_COUNT = 50


class MessageSendFrame(SocketFrame, RequestModel):
    type: Literal["message.send"] = "message.send"
    channel_id: UUID
    client_message_id: Annotated[str, Field(min_length=1, max_length=64)] = Field(
        default_factory=lambda: str(uuid4())
    )
    text: MessageText = None
    mentions: list[UUID] = Field(default=[], max_length=MAX_MENTION_COUNT)
    attachment_id: UUID | None = None
    catalog_item_id: UUID | None = Field(
        default=None, description="Without `text`, the item's title becomes the text."
    )
    reply_to_id: UUID | None = None


class ChannelReadFrame(SocketFrame, RequestModel):
    """Moves the read marker forward to `sequence`, or to the latest message without one."""

    type: Literal["channel.read"]
    channel_id: UUID
    sequence: ChannelCounter | None = None
    from_sequence: ChannelCounter = Field(
        default=0, description="Notifications of mentions and replies below it stay unread."
    )


class ChannelViewFrame(SocketFrame, RequestModel):
    """Names the channel on screen, or none."""

    type: Literal["channel.view"]
    channel_id: UUID | None


class TypingSendFrame(SocketFrame, RequestModel):
    """The member is writing in the channel. A report that is throttled or refused is dropped."""

    type: Literal["typing.send"]
    channel_id: UUID


class TypingUpdateFrame(SocketFrame):
    type: Literal["typing.update"] = "typing.update"
    channel_id: UUID
    member_id: UUID
    display_name: str


class MessageNewFrame(SocketFrame):
    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class MessageUpdatedFrame(SocketFrame):
    type: Literal["message.updated"] = "message.updated"
    message: MessageResponse


class MessageReactedFrame(SocketFrame):
    """One member's reaction changed. Its size does not depend on the other reactions."""

    type: Literal["message.reacted"] = "message.reacted"
    channel_id: UUID
    message_id: UUID
    revision: int
    member_id: UUID
    reaction: Reaction | None


class MessageRemovedFrame(SocketFrame):
    type: Literal["message.removed"] = "message.removed"
    message: MessageResponse


class UnreadUpdateFrame(SocketFrame, UnreadState):
    type: Literal["unread.update"] = "unread.update"
    channel_id: UUID


class ChannelsChangedFrame(SocketFrame):
    """A channel, a setting or the member's mute changed: reload the channels and catch up."""

    type: Literal["channels.changed"] = "channels.changed"


class BlocksChangedFrame(SocketFrame):
    """The member blocked or unblocked someone, so loaded history is out of date."""

    type: Literal["blocks.changed"] = "blocks.changed"
