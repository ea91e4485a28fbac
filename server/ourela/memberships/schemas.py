from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel

from ourela.core.schemas import BlankAsNone
from ourela.members.models import AccountStatus, Role

CardText = Annotated[str | None, BlankAsNone]


class Segment(StrEnum):
    ACTIVE = "active"
    ENDING_SOON = "ending_soon"
    NEVER_SIGNED_IN = "never_signed_in"
    QUIET = "quiet"
    INACTIVE = "inactive"
    SUSPENDED = "suspended"


class MemberFilter(BaseModel):
    """`today` is the administrator's. With `member_ids`, only those members match."""

    today: date
    query: str = ""
    segment: Segment | None = None
    plan_id: UUID | None = None
    member_ids: list[UUID] | None = None


class MemberListItem(BaseModel):
    id: UUID
    username: str
    display_name: str
    email: str | None
    account_status: AccountStatus
    role: Role
    plan_name: str
    paid_until: date | None
    last_seen_on: date | None
    has_lapsed: bool


class MemberChanges(BaseModel):
    display_name: str
    email: str | None
    plan_id: UUID
    status: AccountStatus
    paid_until: date | None
    role: Role
    language: str
    time_zone: str
    craft: CardText
    city: CardText
    about: CardText
    remove_avatar: bool


class Invitee(BaseModel):
    username: str
    display_name: str | None
    email: str | None
