from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
)


class Category(StrEnum):
    """Each category but MODERATION has a column of the same name in NotificationPreferences."""

    CHAT = "chat"
    MENTIONS = "mentions"
    ORDERS = "orders"
    ACADEMY = "academy"
    MODERATION = "moderation"


class NotificationPreferences(SQLModel, table=True):
    """A member without a row has every category on."""

    __tablename__ = "notification_preferences"

    member_id: UUID = build_owner_field(primary_key=True)
    chat: bool = True
    mentions: bool = True
    orders: bool = True
    academy: bool = True
    push_token: str | None = None


class Notification(SQLModel, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index("ix_notifications_unread", "member_id", postgresql_where=text("read_at IS NULL")),
        UniqueConstraint("member_id", "deduplication_key"),
    )

    # The recipients of one notification share its id, so that one socket frame serves them all.
    id: UUID = build_id_field()
    member_id: UUID = build_owner_field(primary_key=True)
    category: Category = build_enum_field(Category)
    title: str
    body: str
    path: str
    subject_id: UUID | None = Field(default=None, index=True)
    actor_id: UUID | None = build_owner_field(default=None, index=True)
    deduplication_key: str | None = None
    created_at: datetime = build_timestamp_field()
    read_at: datetime | None = None
    is_mailed: bool = False
