from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
)


class Category(StrEnum):
    """A category that can be turned off has a column of its name in NotificationPreferences."""

    CHAT = "chat"
    MENTIONS = "mentions"
    ORDERS = "orders"
    ACADEMY = "academy"
    ANNOUNCEMENTS = "announcements"
    MODERATION = "moderation"
    MEMBERSHIP = "membership"


class Kind(StrEnum):
    """`wording.py` has each kind's title and the parameters that it takes."""

    LITERAL = "literal"
    MESSAGE = "message"
    MENTION = "mention"
    REPLY = "reply"
    REPORT = "report"
    MEMBERSHIP_ENDS = "membership_ends"
    EVENT_STARTS = "event_starts"
    EVENT_MOVED = "event_moved"
    EVENT_CANCELLED = "event_cancelled"
    NEW_LESSON = "new_lesson"
    NEW_LESSONS = "new_lessons"
    QUOTE_REQUEST = "quote_request"
    QUOTE_ACCEPTED = "quote_accepted"
    QUOTE_DECLINED = "quote_declined"
    QUOTE_EXPIRES_TODAY = "quote_expires_today"
    QUOTE_EXPIRES_TOMORROW = "quote_expires_tomorrow"
    ORDER_DUE_TODAY = "order_due_today"
    ORDER_DUE_TOMORROW = "order_due_tomorrow"
    APPOINTMENT_TODAY = "appointment_today"
    APPOINTMENT_TOMORROW = "appointment_tomorrow"
    INSTALMENT_DUE_TODAY = "instalment_due_today"
    INSTALMENT_DUE_TOMORROW = "instalment_due_tomorrow"


Parameters = dict[str, str | int | None]


class NotificationPreferences(SQLModel, table=True):
    """A member without a row has every category on."""

    __tablename__ = "notification_preferences"

    member_id: UUID = build_owner_field(primary_key=True)
    chat: bool = True
    mentions: bool = True
    orders: bool = True
    academy: bool = True
    announcements: bool = True
    # Whether unread notifications are mailed.
    mail: bool = True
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
    kind: Kind = build_enum_field(Kind)
    parameters: Parameters = Field(default_factory=dict, sa_type=JSONB)
    # Quoted text and names, which are never translated.
    body: str
    path: str
    subject_id: UUID | None = Field(default=None, index=True)
    actor_id: UUID | None = build_owner_field(default=None, index=True)
    deduplication_key: str | None = None
    created_at: datetime = build_timestamp_field()
    read_at: datetime | None = None
    is_mailed: bool = False
