"""Counting visits. A visitor is stored only as a keyed hash that expires within a day."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta

from crawlerdetect import CrawlerDetect
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_today
from ourela.core.errors import RateLimitError
from ourela.core.rate_limits import RateLimit
from ourela.showcase.models import Metric
from ourela.showcase.schemas import ShowcaseView
from ourela.showcase.stats import increment_metric

# Bounds the time that matching the crawler list takes.
MAX_USER_AGENT_LENGTH = 300
# Bounds what one address can add by varying its User-Agent.
ADDRESS_LIMIT = RateLimit("showcase-address", 120, timedelta(hours=1), "")
VISITOR_LIMIT = RateLimit("showcase-visitor", 1, timedelta(days=1), "")

_crawler_list = CrawlerDetect()


@dataclass(frozen=True)
class Visitor:
    address: str
    user_agent: str
    is_owner: bool


async def count_visit(
    session: AsyncSession, showcase: ShowcaseView, visitor: Visitor, metric: Metric
) -> None:
    """Increment `metric` at most once a day for `visitor`."""
    if visitor.is_owner or _crawler_list.is_crawler(visitor.user_agent[:MAX_USER_AGENT_LENGTH]):
        return
    source = f"{showcase.member_id}:{get_today(showcase.time_zone)}:{visitor.address}"
    with suppress(RateLimitError):
        await ADDRESS_LIMIT.consume(session, source)
        await VISITOR_LIMIT.consume(session, f"{source}:{metric}:{visitor.user_agent}")
        await increment_metric(session, showcase, metric)
