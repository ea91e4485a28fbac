from functools import cache

from sqlalchemy import bindparam, case
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.schemas import QuoteListItem
from ourela.quotes.status import build_status_condition

_STATUS = case(
    (build_status_condition(QuoteStatus.EXPIRED), QuoteStatus.EXPIRED.value), else_=Quote.status
)
_OWN_QUOTES = select_columns(
    _STATUS.label("status"),
    *(getattr(Quote, name) for name in QuoteListItem.model_fields if name != "status"),
).where(col(Quote.member_id) == bindparam("member_id"))


@cache
def _build_page_query(status: QuoteStatus | None, *, is_search: bool) -> RowPageQuery:
    statement = _OWN_QUOTES.where(build_status_condition(status)) if status else _OWN_QUOTES
    if is_search:
        statement = statement.where(col(Quote.search_text).like(bindparam("pattern")))
    if status in (QuoteStatus.SENT, QuoteStatus.EXPIRED):
        # The validity date nearest to today comes first.
        is_past = status == QuoteStatus.EXPIRED
        return RowPageQuery(statement, [Quote.valid_until, Quote.number], descending=is_past)
    return RowPageQuery(statement, [Quote.number], descending=True)


async def list_quotes(
    session: AsyncSession,
    caller: Caller,
    *,
    status: QuoteStatus | None,
    query: str,
    cursor: str | None,
    limit: int,
) -> Row:
    return await _build_page_query(status, is_search=bool(query)).fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        member_id=caller.id,
        today=caller.today,
        pattern=build_search_pattern(query),
    )
