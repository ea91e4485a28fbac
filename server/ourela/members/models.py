from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_search_text_field,
    build_timestamp_field,
)
from ourela.core.i18n import SOURCE_LANGUAGE, lazy_gettext


class AccountStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    SUSPENDED = "suspended"


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"
    ADMIN = "admin"


STATUS_NAMES = {
    AccountStatus.ACTIVE: lazy_gettext("Active"),
    AccountStatus.INACTIVE: lazy_gettext("Inactive"),
    AccountStatus.SUSPENDED: lazy_gettext("Suspended"),
}
ROLE_NAMES = {
    Role.MEMBER: lazy_gettext("Member"),
    Role.MODERATOR: lazy_gettext("Moderator"),
    Role.ADMIN: lazy_gettext("Administrator"),
}


class Member(SQLModel, table=True):
    __tablename__ = "members"
    # `uploads` refers back to `members`, so this constraint is added after both tables exist.
    __table_args__ = (
        ForeignKeyConstraint(["avatar_id"], ["uploads.id"], ondelete="SET NULL", use_alter=True),
    )

    id: UUID = build_id_field()
    username: str = Field(unique=True)
    display_name: str
    search_text: str = build_search_text_field()
    email: str | None = None
    password_hash: str | None = None
    avatar_id: UUID | None = Field(default=None, index=True)
    plan_id: UUID = Field(foreign_key="plans.id", index=True)
    account_status: AccountStatus = build_enum_field(AccountStatus, default=AccountStatus.ACTIVE)
    role: Role = build_enum_field(Role, default=Role.MEMBER)
    currency: str = "USD"
    time_zone: str = "UTC"
    locale: str = "en-US"
    language: str = SOURCE_LANGUAGE
    created_at: datetime = build_timestamp_field()
    first_signed_in_at: datetime | None = None
    rules_accepted_at: datetime | None = None
    erased_at: datetime | None = None
