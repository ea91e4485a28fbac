from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from ourela.accounts.schemas import CurrencyCode
from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import ReadSession, SnapshotSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.schemas import CalendarDate
from ourela.finances import export_queries, product_queries, queries
from ourela.finances.schemas import (
    Entry,
    MoneyReport,
    ProductReport,
)
from ourela.spreadsheets.writing import XlsxResponse, build_xlsx_response

router = APIRouter(prefix="/finances", tags=["finances"])


async def _parse_period(
    caller: OrdersCaller,
    start: Annotated[CalendarDate | None, Query(alias="from")] = None,
    end: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> queries.Period:
    """By default, the current month."""
    month = queries.Period.span_months(caller.today)
    period = queries.Period(start or month.start, end or month.end)
    if period.start > period.end:
        message = _("The period must not end before it starts.")
        raise RuleError("invalid", message, field="to", start=period.start, end=period.end)
    return period


async def _parse_currency(caller: OrdersCaller, currency: CurrencyCode | None = None) -> str:
    return currency or caller.currency


Period = Annotated[queries.Period, Depends(_parse_period)]
Currency = Annotated[str, Depends(_parse_currency)]


@router.get("/summary")
async def get_money_report(
    session: ReadSession,
    caller: OrdersCaller,
    currency: Currency,
    month: Annotated[str | None, Query(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")] = None,
) -> MoneyReport:
    """`month` is `YYYY-MM`, and by default the current one."""
    day = date.fromisoformat(f"{month}-01") if month else caller.today
    return await queries.get_report(session, caller, month=day, currency=currency)


@router.get("/entries")
async def list_money_entries(
    session: ReadSession,
    caller: OrdersCaller,
    period: Period,
    currency: Currency,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[Entry]:
    return await queries.list_entries(
        session, caller.id, period, currency, cursor=cursor, limit=limit
    )


@router.get("/products")
async def get_product_earnings(
    session: ReadSession,
    caller: OrdersCaller,
    period: Period,
    currency: Currency,
    sort: product_queries.ProductSort = "profit",
) -> ProductReport:
    """The best 100, in the delivered orders that were due in the period."""
    return await product_queries.get_product_report(session, caller.id, period, currency, sort)


@router.get("/export", response_class=XlsxResponse)
async def export_money(
    caller: OrdersCaller, period: Period, session: SnapshotSession
) -> XlsxResponse:
    sheets = await export_queries.build_sheets(session, caller.id, period)
    await session.close()
    return await build_xlsx_response(*sheets)
