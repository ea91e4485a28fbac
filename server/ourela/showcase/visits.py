"""Which visits count. A visitor is stored only as a keyed hash that expires within a day."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_today
from ourela.core.errors import RateLimitError
from ourela.core.rate_limits import RateLimit
from ourela.core.signing import calculate_keyed_hash
from ourela.showcase.models import Metric
from ourela.showcase.queries import ShowcaseView
from ourela.showcase.stats import increment_metric

# Crawlers that run scripts. The others never send the page's beacon.
CRAWLER_PATTERN = re.compile(r"bot/|crawler|spider|preview", re.IGNORECASE)
# Bounds what one address can add by varying its User-Agent.
ADDRESS_LIMIT = RateLimit("showcase-address", 120, timedelta(hours=1), "")
VISITOR_LIMIT = RateLimit("showcase-visitor", 1, timedelta(days=1), "")


@dataclass(frozen=True)
class Visitor:
    address: str
    user_agent: str
    is_owner: bool


def calculate_owner_key(member_id: UUID) -> str:
    """The key excludes a browser from the member's statistics, and grants no access."""
    return calculate_keyed_hash(f"showcase-owner:{member_id}")


async def count_visit(
    session: AsyncSession, showcase: ShowcaseView, visitor: Visitor, metric: Metric
) -> None:
    """Increment `metric` at most once a day for `visitor`."""
    if visitor.is_owner or CRAWLER_PATTERN.search(visitor.user_agent):
        return
    source = f"{showcase.member_id}:{get_today(showcase.time_zone)}:{visitor.address}"
    with suppress(RateLimitError):
        await ADDRESS_LIMIT.consume(session, source)
        await VISITOR_LIMIT.consume(session, f"{source}:{metric}:{visitor.user_agent}")
        await increment_metric(session, showcase, metric)
