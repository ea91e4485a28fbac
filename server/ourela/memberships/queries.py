from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import NotFoundError
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.core.records import get_record
from ourela.core.search import build_scan_condition
from ourela.members.models import AccountStatus, Member
from ourela.memberships.schemas import MemberListItem
from ourela.plans.models import Plan

_BY_NAME = PageQuery(MemberListItem, [Member.search_text, Member.id])
_IS_LISTED = col(Member.erased_at).is_(None)


async def get_member(session: AsyncSession, member_id: UUID, *, for_update: bool = False) -> Member:
    member = await get_record(session, Member, member_id, for_update=for_update)
    if member.erased_at:
        raise NotFoundError(member_id=member_id, erased_at=member.erased_at)
    return member


async def count_plan_members(session: AsyncSession) -> dict[UUID, int]:
    statement = select(Member.plan_id, func.count()).where(_IS_LISTED).group_by(col(Member.plan_id))
    return dict((await session.exec(statement)).all())


async def count_members_by_status(session: AsyncSession) -> dict[AccountStatus, int]:
    statement = select(Member.account_status, func.count()).where(_IS_LISTED)
    counts = dict((await session.exec(statement.group_by(col(Member.account_status)))).all())
    return {status: counts.get(status, 0) for status in AccountStatus}


async def list_members(
    session: AsyncSession,
    *,
    query: str,
    status: AccountStatus | None,
    cursor: str | None,
    limit: int,
) -> Page[MemberListItem]:
    texts = [Member.display_name, func.concat("@", Member.username), Member.email]
    statement = (
        select_columns(
            Member.id,
            Member.username,
            Member.display_name,
            Member.account_status,
            Member.role,
            col(Plan.name).label("plan_name"),
            col(Member.password_hash).is_not(None).label("has_password"),
        )
        .join_from(Member, Plan)
        .where(_IS_LISTED, build_scan_condition(texts, query))
    )
    if status:
        statement = statement.where(col(Member.account_status) == status)
    return await _BY_NAME.fetch_page(session, statement, cursor=cursor, limit=limit)
