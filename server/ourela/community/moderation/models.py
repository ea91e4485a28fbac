from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
    build_upload_field,
)


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class Report(SQLModel, table=True):
    """An open report. Resolving it deletes the row, and with it the copy of the message."""

    __tablename__ = "reports"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = build_id_field()
    reporter_id: UUID = build_owner_field(index=True)
    reported_member_id: UUID = build_owner_field(index=True)
    reason: ReportReason = build_enum_field(ReportReason)
    note: str | None = None
    message_id: UUID | None = Field(
        default=None, foreign_key="messages.id", ondelete="SET NULL", index=True
    )
    message_text: str | None = None
    attachment_id: UUID | None = build_upload_field()
    # The action, `remove` or `mute`, after which the report was kept open for the other one.
    action_taken: str | None = None
    created_at: datetime = build_timestamp_field()
