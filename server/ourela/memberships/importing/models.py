from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_enum_field, build_id_field, build_timestamp_field


class ImportStatus(StrEnum):
    DRAFT = "draft"
    QUEUED = "queued"
    DONE = "done"


class MemberImport(SQLModel, table=True):
    """A draft holds the file, a queued import its people, and a finished one only counts."""

    __tablename__ = "member_imports"

    id: UUID = build_id_field()
    actor_id: UUID = Field(foreign_key="members.id")
    file_name: str
    status: ImportStatus = build_enum_field(ImportStatus, default=ImportStatus.DRAFT)
    content: bytes = b""
    # Each is a dump of `Person`.
    people: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    total_count: int = 0
    processed_count: int = 0
    invited_count: int = 0
    updated_count: int = 0
    created_at: datetime = build_timestamp_field()
