from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.accounts.schemas import MemberResponse
from ourela.members.models import Member
from ourela.plans.models import Plan
from ourela.uploads.urls import build_upload_url


async def get_profile(session: AsyncSession, member_id: UUID) -> MemberResponse:
    statement = select(Member, Plan).join(Plan).where(Member.id == member_id)
    member, plan = (await session.exec(statement)).one()
    return MemberResponse.model_validate(
        member.model_dump() | {"plan": plan, "avatar_url": build_upload_url(member.avatar_id)}
    )
