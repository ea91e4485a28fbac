from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.showcase.models import QuoteRequest
from ourela.showcase.schemas import QuoteRequestResponse

_REQUESTS = PageQuery(
    QuoteRequestResponse, [QuoteRequest.created_at, QuoteRequest.id], descending=True
)


async def list_requests(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> Page[QuoteRequestResponse]:
    columns = (getattr(QuoteRequest, name) for name in QuoteRequestResponse.model_fields)
    statement = select_columns(*columns).where(col(QuoteRequest.member_id) == member_id)
    return await _REQUESTS.fetch_page(session, statement, cursor=cursor, limit=limit)
