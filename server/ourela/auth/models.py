from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
)


class LoginSession(SQLModel, table=True):
    __tablename__ = "login_sessions"

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field(index=True)
    # The app session that opened this web session, and whose end also ends it.
    parent_id: UUID | None = Field(
        default=None, foreign_key="login_sessions.id", ondelete="CASCADE", index=True
    )
    created_at: datetime = build_timestamp_field()
    expires_at: datetime


class CodePurpose(StrEnum):
    WEB_SESSION = "web_session"
    SET_PASSWORD = "set_password"
    # Proves that a repeated request is the one that already set the password.
    PASSWORD_RECEIPT = "password_receipt"


class OneTimeCode(SQLModel, table=True):
    __tablename__ = "one_time_codes"

    code_hash: str = Field(primary_key=True)
    purpose: CodePurpose = build_enum_field(CodePurpose)
    member_id: UUID = build_owner_field(index=True)
    login_session_id: UUID | None = Field(
        default=None, foreign_key="login_sessions.id", ondelete="CASCADE", index=True
    )
    expires_at: datetime
