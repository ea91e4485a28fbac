"""What Home shows of quotes."""

from sqlalchemy import exists, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import CURRENCY, MEMBER_ID, fetch_one, select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.status import HAS_STATUS


class QuotesSummary(ApiModel):
    open_count: int
    open_total: MoneyText
    has_sent_quote: bool


_IS_OWN = col(Quote.member_id) == MEMBER_ID
_SUMMARY = select_columns(
    func.count().label("open_count"),
    func.coalesce(func.sum(Quote.total).filter(col(Quote.currency) == CURRENCY), 0).label(
        "open_total"
    ),
    exists().where(_IS_OWN, ~HAS_STATUS[QuoteStatus.DRAFT]).correlate(None).label("has_sent_quote"),
).where(_IS_OWN, HAS_STATUS[QuoteStatus.DRAFT] | HAS_STATUS[QuoteStatus.SENT])


async def get_summary(session: AsyncSession, caller: Caller) -> QuotesSummary:
    return await fetch_one(session, QuotesSummary, _SUMMARY, **caller.query_parameters)
