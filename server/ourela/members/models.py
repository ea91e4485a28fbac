from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
)
from ourela.core.i18n import SOURCE_LANGUAGE, lazy_gettext


class AccountStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    SUSPENDED = "suspended"


MAX_CARD_LINE_LENGTH = 60
MAX_ABOUT_LENGTH = 300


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
    # Her card, which other members of the community see.
    craft: str | None = None
    city: str | None = None
    about: str | None = None
    # `build_word_list` of the three.
    card_words: str = Field(default="", sa_column_kwargs={"server_default": ""})
    email: str | None = None
    # The address that an administrator gave. It differs from `email` once the member changes hers.
    operator_email: str | None = None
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
    # In the member's time zone, as `paid_until` is.
    last_seen_on: date | None = None
    paid_until: date | None = None
    # The `paid_until` of the latest renewal reminder.
    reminded_paid_until: date | None = None
    # Set while the member is inactive only because `paid_until` has passed.
    lapsed_at: datetime | None = None
    rules_accepted_at: datetime | None = None
    erased_at: datetime | None = None


class ActiveWeek(SQLModel, table=True):
    """A week, named by its Monday, in which a member made a request."""

    __tablename__ = "active_weeks"

    week_start: date = Field(primary_key=True)
    member_id: UUID = build_owner_field(primary_key=True, index=True)
