from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ourela.community.chat.models import ChannelType, Reaction
from ourela.core.pagination import Page
from ourela.core.schemas import ApiModel, BlankAsNone, RequestModel
from ourela.members.models import Role
from ourela.uploads.schemas import UploadResponse

MAX_MESSAGE_LENGTH = 4000

MessageText = Annotated[str | None, Field(max_length=MAX_MESSAGE_LENGTH), BlankAsNone]
ChannelCounter = Annotated[int, Field(ge=0, lt=2**53)]


class MemberSummary(ApiModel):
    id: UUID
    display_name: str
    avatar_url: str | None


class DirectoryMember(MemberSummary):
    username: str
    role: Role
    craft: str | None = None
    city: str | None = None


class MemberShowcase(ApiModel):
    name: str
    headline: str
    url: str


class MemberCard(DirectoryMember):
    about: str | None
    showcase: MemberShowcase | None = None
    created_at: datetime
    is_available: bool = Field(description="Whether the member is active and has Community.")
    muted_until: datetime | None = Field(description="Given to moderators only.")


class ReplyPreview(ApiModel):
    id: UUID
    sequence: int
    sender_id: UUID
    sender_name: str
    text: str | None
    attachment: UploadResponse | None
    removed: bool


class SharedCatalogItem(ApiModel):
    """The item as it was shared. `GET /catalog/{id}` has its current state, or answers 404."""

    id: UUID
    title: str


class MessageResponse(ApiModel):
    id: UUID
    channel_id: UUID
    client_message_id: str
    sequence: int
    revision: int
    sender_id: UUID
    sender: MemberSummary
    text: str | None
    mentions: list[UUID]
    mentioned_usernames: list[str]
    attachment: UploadResponse | None
    catalog_item: SharedCatalogItem | None
    reply_to_id: UUID | None
    reply_to: ReplyPreview | None
    reactions: dict[UUID, Reaction] = Field(description="Keyed by member id.")
    created_at: datetime
    edited_at: datetime | None
    is_pinned: bool
    removed: bool


class MessagePage(Page[MessageResponse]):
    revision: int = Field(description="The channel's revision when the page was read.")


class MessageResult(ApiModel):
    """A message listed outside its channel."""

    id: UUID
    channel_name: str
    message: MessageResponse


class UnreadState(ApiModel):
    unread: int = Field(description="Counting stops at 100.")
    first_unread_sequence: int | None
    has_mention: bool
    read_sequence: int
    revision: int = Field(description="The channel's revision when `unread` was counted.")


class ChannelResponse(UnreadState):
    id: UUID
    type: ChannelType
    name: str
    description: str
    image_url: str | None
    peer_id: UUID | None = Field(description="The other member of a direct chat.")
    is_limited: bool = Field(description="Only for some plans, and for staff.")
    is_read_only: bool = Field(description="Only staff can post.")
    silenced: bool
    last_message: MessageResponse | None


class ChannelDetail(ChannelResponse):
    member_count: int = Field(description="Members who are active and have Community.")
    plan_names: list[str] = Field(description="The plans of a limited channel.")
    muted_until: datetime | None = Field(description="The end of the caller's mute.")
    saved_message_ids: list[UUID]


class DirectChannelCreate(RequestModel):
    member_id: UUID


class ChannelSettingsUpdate(RequestModel):
    silenced: bool


class MessageUpdate(RequestModel):
    text: MessageText
    original_text: str | None = Field(
        default=None,
        description="The text that was edited, empty for none. Any other gives 409 `stale`.",
    )


class ReactionUpdate(RequestModel):
    reaction: Reaction | None
