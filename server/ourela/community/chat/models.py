from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    Column,
    Index,
    UniqueConstraint,
    Uuid,
    false,
)
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
    build_upload_field,
)
from ourela.core.search import normalize_search_text


class ChannelType(StrEnum):
    GROUP = "group"
    DIRECT = "direct"


class Reaction(StrEnum):
    LOVE = "love"
    LIKE = "like"
    CELEBRATE = "celebrate"
    LAUGH = "laugh"
    IDEA = "idea"
    THANKS = "thanks"


class Channel(SQLModel, table=True):
    """A group channel of Community members, or a direct chat between two."""

    __tablename__ = "channels"
    __table_args__ = (
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("(type = 'group') = (first_member_id IS NULL)", name="type"),
        CheckConstraint("num_nulls(first_member_id, second_member_id) <> 1", name="pair"),
        CheckConstraint("first_member_id < second_member_id", name="pair_order"),
    )

    id: UUID = build_id_field()
    type: ChannelType = build_enum_field(ChannelType)
    name: str = ""
    description: str = ""
    image_id: UUID | None = build_upload_field()
    first_member_id: UUID | None = Field(default=None, foreign_key="members.id")
    second_member_id: UUID | None = Field(default=None, foreign_key="members.id", index=True)
    # Empty for a channel that is open to every plan. A deleted plan's id stays, and admits nobody.
    plan_ids: list[UUID] = Field(
        default_factory=list, sa_type=ARRAY(Uuid), sa_column_kwargs={"server_default": "{}"}
    )
    # Only staff can post.
    is_read_only: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # Counts the changes to the channel's messages, without gaps.
    revision: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime = build_timestamp_field()

    @property
    def participant_ids(self) -> set[UUID] | None:
        """The two members of a direct chat, or None for a group channel."""
        if self.first_member_id and self.second_member_id:
            return {self.first_member_id, self.second_member_id}
        return None

    def increment_revision(self) -> int:
        """Requires the row lock, so that revisions commit in order."""
        self.revision += 1
        return self.revision


class Message(SQLModel, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("channel_id", "revision"),
        UniqueConstraint("sender_id", "client_message_id"),
        CheckConstraint("removed = (text IS NULL AND attachment_id IS NULL)", name="content"),
        Index(None, "channel_id", "created_at"),
        Index(None, "created_at", "id"),
        Index(None, "reply_to_id", postgresql_where=sql_text("reply_to_id IS NOT NULL")),
        Index(
            "ix_messages_files",
            "created_at",
            "id",
            postgresql_where=sql_text("attachment_id IS NOT NULL"),
        ),
        Index("ix_messages_pins", "channel_id", "sequence", postgresql_where=sql_text("is_pinned")),
        Index(
            "ix_messages_mentions",
            "channel_id",
            "sequence",
            postgresql_where=sql_text("cardinality(mentions) > 0"),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: UUID = build_id_field()
    channel_id: UUID = Field(foreign_key="channels.id", ondelete="CASCADE")
    sender_id: UUID = Field(foreign_key="members.id")
    client_message_id: str
    # The channel's revision at creation, and at the last change.
    sequence: int = Field(sa_type=BigInteger)
    revision: int = Field(sa_type=BigInteger)
    text: str | None = None
    search_text: str = build_search_text_field()
    mentions: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    attachment_id: UUID | None = build_upload_field()
    reply_to_id: UUID | None = Field(default=None, foreign_key="messages.id", ondelete="SET NULL")
    # A SharedCatalogItem. It is a copy, so that the message outlives the item.
    catalog_item: dict[str, str] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    is_pinned: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # Maps a member id to that member's Reaction.
    reactions: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    created_at: datetime = build_timestamp_field()
    edited_at: datetime | None = None
    removed: bool = False

    def replace_reaction(self, member_id: UUID, reaction: Reaction | None) -> None:
        others = {key: value for key, value in self.reactions.items() if key != str(member_id)}
        self.reactions = others | {str(member_id): reaction} if reaction else others

    def set_text(self, text: str | None, *, file_name: str | None) -> None:
        self.text = text
        item_title = self.catalog_item["title"] if self.catalog_item else None
        self.search_text = normalize_search_text(text, file_name, item_title)

    def clear_content(self) -> None:
        self.removed = True
        self.text = self.attachment_id = self.reply_to_id = self.edited_at = None
        self.catalog_item = None
        self.is_pinned = False
        self.search_text = ""
        self.mentions = []
        self.reactions = {}


class ChannelState(SQLModel, table=True):
    """A member's read marker and setting. A member without a row has the defaults."""

    __tablename__ = "channel_states"

    member_id: UUID = build_owner_field(primary_key=True)
    channel_id: UUID = Field(
        foreign_key="channels.id", ondelete="CASCADE", primary_key=True, index=True
    )
    read_sequence: int = Field(default=0, sa_type=BigInteger)
    silenced: bool = False


class SavedMessage(SQLModel, table=True):
    __tablename__ = "saved_messages"

    member_id: UUID = build_owner_field(primary_key=True)
    message_id: UUID = Field(
        foreign_key="messages.id", ondelete="CASCADE", primary_key=True, index=True
    )
    saved_at: datetime = build_timestamp_field()


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("member_id <> blocked_member_id", name="other_member"),)

    member_id: UUID = build_owner_field(primary_key=True)
    blocked_member_id: UUID = build_owner_field(primary_key=True, index=True)


class Mute(SQLModel, table=True):
    __tablename__ = "mutes"

    member_id: UUID = build_owner_field(primary_key=True)
    muted_until: datetime
