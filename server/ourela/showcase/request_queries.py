from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import MEMBER_ID, select_columns
from ourela.showcase.models import QuoteRequest
from ourela.showcase.schemas import QuoteRequestResponse

_REQUESTS = PageQuery(
    QuoteRequestResponse, [QuoteRequest.created_at, QuoteRequest.id], descending=True
)
_IS_OWN = col(QuoteRequest.member_id) == MEMBER_ID
_OWN_REQUESTS = select_columns(
    *(getattr(QuoteRequest, name) for name in QuoteRequestResponse.model_fields)
).where(_IS_OWN)
NEW_REQUEST_COUNT = select(func.count()).where(_IS_OWN, col(QuoteRequest.is_new))


async def list_requests(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> Page[QuoteRequestResponse]:
    return await _REQUESTS.fetch_page(
        session, _OWN_REQUESTS, cursor=cursor, limit=limit, member_id=member_id
    )


async def count_new_requests(session: AsyncSession, member_id: UUID) -> int:
    return (await session.exec(NEW_REQUEST_COUNT, params={"member_id": member_id})).one()
