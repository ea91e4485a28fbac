from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_id_field, build_timestamp_field


class AuditEntry(SQLModel, table=True):
    """Who did what, and when. Entries outlive an erasure, so `detail` holds no personal data."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = build_id_field()
    actor_id: UUID = Field(foreign_key="members.id")
    subject_member_id: UUID | None = Field(default=None, foreign_key="members.id", index=True)
    # A dotted name such as `member.muted`.
    action: str
    detail: str = ""
    created_at: datetime = build_timestamp_field()
