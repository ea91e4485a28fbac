from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import QuotesCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.records import get_own_record
from ourela.core.search import SearchQuery
from ourela.quotes import actions_router, queries, service
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.schemas import (
    QuoteCounts,
    QuoteCreate,
    QuoteListItem,
    QuoteResponse,
    QuoteUpdate,
)

router = APIRouter(tags=["quotes"])


@router.get("/quotes")
async def list_quotes(
    session: ReadSession,
    caller: QuotesCaller,
    status: QuoteStatus | None = None,
    q: SearchQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[QuoteListItem]:
    return await queries.list_quotes(
        session, caller, status=status, query=q, cursor=cursor, limit=limit
    )


@router.get("/quotes/counts")
async def count_quotes(session: ReadSession, caller: QuotesCaller) -> QuoteCounts:
    return await queries.count_quotes(session, caller)


@router.post("/quotes", status_code=201)
async def create_quote(
    session: WriteSession, caller: QuotesCaller, body: QuoteCreate
) -> QuoteResponse:
    quote = await service.create_quote(session, caller, body)
    return await queries.build_quote_response(session, caller, quote)


@router.get("/quotes/{quote_id}")
async def get_quote(session: ReadSession, caller: QuotesCaller, quote_id: UUID) -> QuoteResponse:
    quote = await get_own_record(session, Quote, member_id=caller.id, record_id=quote_id)
    return await queries.build_quote_response(session, caller, quote)


@router.patch("/quotes/{quote_id}")
async def update_quote(
    session: WriteSession, caller: QuotesCaller, quote_id: UUID, body: QuoteUpdate
) -> QuoteResponse:
    quote = await service.lock_quote(session, caller, quote_id)
    await service.update_quote(session, caller, quote, body)
    return await queries.build_quote_response(session, caller, quote)


@router.delete("/quotes/{quote_id}", status_code=204)
async def delete_quote(session: WriteSession, caller: QuotesCaller, quote_id: UUID) -> None:
    await service.delete_quote(session, caller, await service.lock_quote(session, caller, quote_id))


router.include_router(actions_router.router)
