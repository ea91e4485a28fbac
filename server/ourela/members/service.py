from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.events import queue_reauthentication
from ourela.core.search import normalize_search_text
from ourela.members.models import Member, Role
from ourela.members.schemas import MemberResponse, ProfileUpdate
from ourela.members.usernames import USERNAME_MESSAGE, is_valid_username, normalize_username
from ourela.plans.models import Plan
from ourela.uploads.service import get_own_upload
from ourela.uploads.urls import build_upload_url


async def find_member_by_username(session: AsyncSession, username: str) -> Member | None:
    username = normalize_username(username)
    if not is_valid_username(username):
        return None
    return (await session.exec(select(Member).filter_by(username=username))).first()


async def create_member(
    session: AsyncSession,
    *,
    username: str,
    plan_id: UUID,
    display_name: str | None = None,
    email: str | None = None,
    role: Role = Role.MEMBER,
    password_hash: str | None = None,
) -> Member:
    username = normalize_username(username)
    if not is_valid_username(username):
        raise RuleError("invalid", USERNAME_MESSAGE, field="username", username=username)
    if await find_member_by_username(session, username):
        raise RuleError(
            "username_taken", "That username is taken.", field="username", username=username
        )
    member = Member(
        username=username,
        display_name=display_name or username,
        search_text=normalize_search_text(display_name, username),
        email=email,
        plan_id=plan_id,
        role=role,
        password_hash=password_hash,
    )
    session.add(member)
    await session.flush()
    return member


async def build_member_response(session: AsyncSession, member_id: UUID) -> MemberResponse:
    statement = select(Member, Plan).join(Plan).where(Member.id == member_id)
    member, plan = (await session.exec(statement)).one()
    return MemberResponse.model_validate(
        member.model_dump() | {"plan": plan, "avatar_url": build_upload_url(member.avatar_id)}
    )


async def update_profile(session: AsyncSession, *, member_id: UUID, body: ProfileUpdate) -> None:
    member = await session.get_one(Member, member_id)
    if body.avatar_id and body.avatar_id != member.avatar_id:
        await get_own_upload(
            session, member_id=member_id, upload_id=body.avatar_id, require_image=True
        )
    member.sqlmodel_update(body.get_changes())
    member.search_text = normalize_search_text(member.display_name, member.username)
    queue_reauthentication(session, [member_id])


async def accept_rules(session: AsyncSession, member_id: UUID) -> None:
    member = await session.get_one(Member, member_id)
    member.rules_accepted_at = member.rules_accepted_at or get_now()
