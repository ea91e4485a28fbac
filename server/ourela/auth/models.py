from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from ourela.core.columns import enum_field, id_field, owner_field, timestamp_field


class LoginSession(SQLModel, table=True):
    __tablename__ = "login_sessions"

    id: UUID = id_field()
    member_id: UUID = owner_field(index=True)
    created_at: datetime = timestamp_field()
    expires_at: datetime


class CodePurpose(StrEnum):
    WEB_SESSION = "web_session"
    SET_PASSWORD = "set_password"


class OneTimeCode(SQLModel, table=True):
    __tablename__ = "one_time_codes"

    code_hash: str = Field(primary_key=True)
    purpose: CodePurpose = enum_field(CodePurpose)
    member_id: UUID = owner_field(index=True)
    login_session_id: UUID | None = Field(
        default=None, foreign_key="login_sessions.id", ondelete="CASCADE", index=True
    )
    expires_at: datetime
