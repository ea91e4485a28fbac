from uuid import UUID

from pydantic import BaseModel

from ourela.members.models import AccountStatus, Role


class MemberListItem(BaseModel):
    id: UUID
    username: str
    display_name: str
    account_status: AccountStatus
    role: Role
    plan_name: str
    has_password: bool


class MemberChanges(BaseModel):
    display_name: str
    email: str | None
    plan_id: UUID
    status: AccountStatus
    role: Role
    language: str


class Invitee(BaseModel):
    username: str
    display_name: str | None
    email: str | None
