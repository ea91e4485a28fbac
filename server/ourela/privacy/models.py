from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_enum_field, build_id_field, build_timestamp_field
from ourela.members.models import AccountStatus

ERASURE_DELAY = timedelta(days=7)


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(SQLModel, table=True):
    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "member_id", unique=True),)

    id: UUID = build_id_field()
    member_id: UUID = Field(foreign_key="members.id")
    status: DeletionStatus = build_enum_field(DeletionStatus, default=DeletionStatus.PENDING)
    # Restored if an administrator cancels the request.
    previous_account_status: AccountStatus = build_enum_field(AccountStatus)
    created_at: datetime = build_timestamp_field()
    erases_at: datetime
