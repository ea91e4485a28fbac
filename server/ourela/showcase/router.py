from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import NetworkCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.records import get_own_record
from ourela.showcase import queries, quote_requests, request_queries, stats
from ourela.showcase.models import QuoteRequest
from ourela.showcase.schemas import (
    QuoteRequestResponse,
    ReportPeriod,
    ShowcaseReport,
    ShowcaseResponse,
)

router = APIRouter(prefix="/showcase", tags=["showcase"])


@router.get("")
async def get_showcase(session: ReadSession, caller: NetworkCaller) -> ShowcaseResponse:
    return await queries.build_showcase_response(session, caller)


@router.get("/stats")
async def get_showcase_report(
    session: ReadSession, caller: NetworkCaller, days: ReportPeriod = ReportPeriod.MONTH
) -> ShowcaseReport:
    return await stats.build_report(session, caller, days)


@router.get("/requests")
async def list_quote_requests(
    session: ReadSession,
    caller: NetworkCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[QuoteRequestResponse]:
    return await request_queries.list_requests(
        session, member_id=caller.id, cursor=cursor, limit=limit
    )


@router.get("/requests/{request_id}", response_model=QuoteRequestResponse)
async def get_quote_request(
    session: ReadSession, caller: NetworkCaller, request_id: UUID
) -> QuoteRequest:
    return await get_own_record(session, QuoteRequest, member_id=caller.id, record_id=request_id)


@router.post("/requests/{request_id}/read", status_code=204)
async def mark_quote_request_read(
    session: WriteSession, caller: NetworkCaller, request_id: UUID
) -> None:
    request = await quote_requests.lock_request(session, caller, request_id)
    await quote_requests.mark_request_read(session, request)


@router.post("/requests/{request_id}/quote", response_model=QuoteRequestResponse)
async def convert_quote_request(
    session: WriteSession, caller: NetworkCaller, request_id: UUID
) -> QuoteRequest:
    """Needs Quotes too. A repeat returns the same `quoteId`."""
    request = await quote_requests.lock_request(session, caller, request_id)
    await quote_requests.convert_request(session, caller, request)
    return request


@router.delete("/requests/{request_id}", status_code=204)
async def delete_quote_request(
    session: WriteSession, caller: NetworkCaller, request_id: UUID
) -> None:
    request = await quote_requests.lock_request(session, caller, request_id)
    await quote_requests.delete_request(session, request)
