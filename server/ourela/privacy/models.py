from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import enum_field, id_field, timestamp_field
from ourela.members.models import AccountStatus

ERASURE_DELAY = timedelta(days=7)


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(SQLModel, table=True):
    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "member_id", unique=True),)

    id: UUID = id_field()
    member_id: UUID = Field(foreign_key="members.id")
    status: DeletionStatus = enum_field(DeletionStatus, default=DeletionStatus.PENDING)
    # Restored if an administrator cancels the request.
    previous_account_status: AccountStatus = enum_field(AccountStatus)
    created_at: datetime = timestamp_field()

    @property
    def erases_at(self) -> datetime:
        return self.created_at + ERASURE_DELAY
