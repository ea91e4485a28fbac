from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.core.search import build_search_condition
from ourela.members.models import Member
from ourela.privacy.models import DeletionRequest, DeletionStatus
from ourela.privacy.schemas import DeletionListItem

_NEWEST_FIRST = PageQuery(
    DeletionListItem, [DeletionRequest.created_at, DeletionRequest.id], descending=True
)


async def find_deletion_request(session: AsyncSession, member_id: UUID) -> DeletionRequest | None:
    return (await session.exec(select(DeletionRequest).filter_by(member_id=member_id))).first()


async def count_pending_deletions(session: AsyncSession) -> int:
    statement = select(func.count()).where(DeletionRequest.status == DeletionStatus.PENDING)
    return (await session.exec(statement)).one()


async def list_deletion_requests(
    session: AsyncSession, *, query: str, cursor: str | None, limit: int
) -> Page[DeletionListItem]:
    statement = (
        select_columns(
            DeletionRequest.id,
            DeletionRequest.member_id,
            DeletionRequest.status,
            DeletionRequest.created_at,
            DeletionRequest.erases_at,
            Member.display_name,
            Member.username,
        )
        .join(Member)
        .where(build_search_condition(Member.search_text, query))
    )
    return await _NEWEST_FIRST.fetch_page(session, statement, cursor=cursor, limit=limit)
