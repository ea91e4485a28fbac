from sqlalchemy import case, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import CURRENCY, MEMBER_ID, fetch_one, select_columns
from ourela.orders.models import Order
from ourela.quotes.models import Quote, QuoteItem, QuotePhoto, QuoteStatus
from ourela.quotes.schemas import QuoteCounts, QuoteLineResponse, QuoteListItem, QuoteResponse
from ourela.quotes.status import HAS_STATUS, STATUS, get_status
from ourela.sales.links import build_client_url
from ourela.sales.queries import build_sale_search_condition
from ourela.sales.service import build_line_responses, load_lines
from ourela.uploads.photo_lists import list_photos

_NEWEST_FIRST = PageQuery(QuoteListItem, [Quote.number], descending=True)
# The validity date nearest to today comes first.
_PAGE_QUERIES: dict[QuoteStatus | None, PageQuery[QuoteListItem]] = {
    QuoteStatus.SENT: PageQuery(QuoteListItem, [Quote.valid_until, Quote.number]),
    QuoteStatus.EXPIRED: PageQuery(
        QuoteListItem, [Quote.valid_until, Quote.number], descending=True
    ),
}
_OWN_QUOTES = select_columns(
    STATUS.label("status"),
    *(getattr(Quote, name) for name in QuoteListItem.model_fields if name != "status"),
).where(col(Quote.member_id) == MEMBER_ID)
_OWN_QUOTES_BY_STATUS = {status: _OWN_QUOTES.where(HAS_STATUS[status]) for status in QuoteStatus}

_TOTAL = func.sum(case((col(Quote.currency) == CURRENCY, Quote.total)))
_IS_OPEN = HAS_STATUS[QuoteStatus.DRAFT] | HAS_STATUS[QuoteStatus.SENT]
_COUNTS = select_columns(
    *(func.count().filter(condition).label(status) for status, condition in HAS_STATUS.items()),
    func.coalesce(_TOTAL.filter(_IS_OPEN), 0).label("open_total"),
    func.coalesce(_TOTAL.filter(HAS_STATUS[QuoteStatus.SENT]), 0).label("sent_total"),
).where(col(Quote.member_id) == MEMBER_ID)


async def list_quotes(
    session: AsyncSession,
    caller: Caller,
    *,
    status: QuoteStatus | None,
    query: str,
    cursor: str | None,
    limit: int,
) -> Page[QuoteListItem]:
    statement = _OWN_QUOTES_BY_STATUS[status] if status else _OWN_QUOTES
    if query:
        statement = statement.where(build_sale_search_condition(Quote, query))
    page_query = _PAGE_QUERIES.get(status, _NEWEST_FIRST)
    return await page_query.fetch_page(
        session, statement, cursor=cursor, limit=limit, **caller.query_parameters
    )


async def count_quotes(session: AsyncSession, caller: Caller) -> QuoteCounts:
    return await fetch_one(session, QuoteCounts, _COUNTS, **caller.query_parameters)


async def build_quote_response(
    session: AsyncSession, caller: Caller, quote: Quote
) -> QuoteResponse:
    lines = await load_lines(session, QuoteItem, quote_id=quote.id)
    return QuoteResponse(
        **quote.model_dump(exclude={"status"}),
        status=get_status(quote, caller.today),
        deposit=quote.deposit,
        client_url=build_client_url(quote.link_token),
        order_id=(await session.exec(select(Order.id).filter_by(quote_id=quote.id))).first(),
        items=build_line_responses(QuoteLineResponse, lines, quote.currency),
        photos=await list_photos(session, QuotePhoto, quote_id=quote.id),
    )
