"""What Home shows of quotes."""

from sqlalchemy import exists, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_one, select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.status import build_status_condition


class QuotesSummary(ApiModel):
    open_count: int
    open_total: MoneyText
    has_sent_quote: bool


async def get_summary(session: AsyncSession, caller: Caller) -> QuotesSummary:
    is_own = col(Quote.member_id) == caller.id
    is_draft = col(Quote.status) == QuoteStatus.DRAFT
    total = func.sum(Quote.total).filter(col(Quote.currency) == caller.currency)
    statement = select_columns(
        func.count().label("open_count"),
        func.coalesce(total, 0).label("open_total"),
        exists().where(is_own, ~is_draft).correlate(None).label("has_sent_quote"),
    ).where(is_own, is_draft | build_status_condition(QuoteStatus.SENT, caller.today))
    return await fetch_one(session, QuotesSummary, statement)
