"""What Home shows of quotes."""

from sqlalchemy import exists, func
from sqlmodel import col

from ourela.core.reads import CURRENCY, MEMBER_ID, select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.status import HAS_STATUS


class QuotesSummary(ApiModel):
    open_count: int
    open_total: MoneyText
    has_sent_quote: bool


_IS_OWN = col(Quote.member_id) == MEMBER_ID
SUMMARY = select_columns(
    func.count().label("open_count"),
    func.coalesce(func.sum(Quote.total).filter(col(Quote.currency) == CURRENCY), 0).label(
        "open_total"
    ),
    exists().where(_IS_OWN, ~HAS_STATUS[QuoteStatus.DRAFT]).correlate(None).label("has_sent_quote"),
).where(_IS_OWN, HAS_STATUS[QuoteStatus.DRAFT] | HAS_STATUS[QuoteStatus.SENT])
