from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
)


class MailKind(StrEnum):
    """In order of delivery. Each value names a template."""

    PASSWORD_RESET = "password_reset"
    DELETION_NOTICE = "deletion_notice"
    INVITATION = "invitation"
    LAPSE_NOTICE = "lapse_notice"
    RENEWAL_REMINDER = "renewal_reminder"
    UNREAD_NOTIFICATIONS = "unread_notifications"


class OutgoingMail(SQLModel, table=True):
    """A mail to send. Its address and text are read at delivery, which deletes the row."""

    __tablename__ = "outgoing_mail"
    __table_args__ = (Index(None, "priority", "next_attempt_at"),)

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field(index=True)
    kind: MailKind = build_enum_field(MailKind)
    # The lowest goes first.
    priority: int
    created_at: datetime = build_timestamp_field()
    attempt_count: int = 0
    # None once the attempts are used up.
    next_attempt_at: datetime | None = None
    last_error: str | None = None
