"""The figures of the Quotes tabs and of Home. They read open quotes only, never the history."""

from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, func, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.core.untyped_rows import fetch_row
from ourela.quotes.models import Quote, QuoteCounter, QuoteStatus
from ourela.quotes.status import build_status_condition


class QuoteCounts(ApiModel):
    """Totals count only the quotes in the member's currency."""

    draft: int = 0
    sent: int = 0
    accepted: int = 0
    rejected: int = 0
    expired: int = 0
    open_total: MoneyText = Decimal(0)
    sent_total: MoneyText = Decimal(0)


class QuotesSummary(ApiModel):
    open_count: int
    open_total: MoneyText
    has_sent_quote: bool


def _aggregate_quotes(status: QuoteStatus) -> Any:
    total = func.sum(Quote.total).filter(col(Quote.currency) == bindparam("currency"))
    return (
        select_columns(func.count().label("quote_count"), func.coalesce(total, 0).label("total"))
        .where(col(Quote.member_id) == bindparam("member_id"), build_status_condition(status))
        .subquery()
    )


_DRAFT = _aggregate_quotes(QuoteStatus.DRAFT)
_SENT = _aggregate_quotes(QuoteStatus.SENT)
_UNANSWERED_COUNT = (
    col(QuoteCounter.sent_count) - QuoteCounter.accepted_count - QuoteCounter.rejected_count
)
_COUNTS = (
    select_columns(
        _DRAFT.c.quote_count.label("draft"),
        _SENT.c.quote_count.label("sent"),
        col(QuoteCounter.accepted_count).label("accepted"),
        col(QuoteCounter.rejected_count).label("rejected"),
        (_UNANSWERED_COUNT - _SENT.c.quote_count).label("expired"),
        (_DRAFT.c.total + _SENT.c.total).label("open_total"),
        _SENT.c.total.label("sent_total"),
    )
    .join_from(QuoteCounter, _DRAFT, true())
    .join(_SENT, true())
    .where(col(QuoteCounter.member_id) == bindparam("member_id"))
)


async def count_quotes(session: AsyncSession, caller: Caller) -> QuoteCounts:
    row = await fetch_row(
        session, _COUNTS, member_id=caller.id, currency=caller.currency, today=caller.today
    )
    return QuoteCounts(**(row or {}))


async def get_summary(session: AsyncSession, caller: Caller) -> QuotesSummary:
    counts = await count_quotes(session, caller)
    return QuotesSummary(
        open_count=counts.draft + counts.sent,
        open_total=counts.open_total,
        has_sent_quote=any((counts.sent, counts.accepted, counts.rejected, counts.expired)),
    )
