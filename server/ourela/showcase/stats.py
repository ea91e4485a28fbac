"""Daily counters, and the report over a period."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.clock import get_today
from ourela.core.reads import fetch_all, select_columns
from ourela.showcase.models import Metric, ShowcaseStat
from ourela.showcase.schemas import MetricValues, ShowcaseReport, ShowcaseStatResponse, ShowcaseView


async def increment_metric(session: AsyncSession, showcase: ShowcaseView, metric: Metric) -> None:
    stat = ShowcaseStat(member_id=showcase.member_id, day=get_today(showcase.time_zone))
    await session.exec(
        insert(ShowcaseStat)
        .values(stat.model_dump() | {metric.value: 1})
        .on_conflict_do_update(
            index_elements=["member_id", "day"],
            set_={metric.value: getattr(ShowcaseStat, metric) + 1},
        )
    )


def _sum_metrics(items: list[ShowcaseStatResponse]) -> MetricValues:
    return MetricValues(
        views=sum(item.views for item in items),
        contact_clicks=sum(item.contact_clicks for item in items),
        quote_requests=sum(item.quote_requests for item in items),
    )


async def build_report(session: AsyncSession, caller: Caller, day_count: int) -> ShowcaseReport:
    """Report the `day_count` days that end today, and total the `day_count` days before them."""
    first_day = caller.today - timedelta(days=2 * day_count - 1)
    statement = select_columns(
        ShowcaseStat.day,
        ShowcaseStat.views,
        ShowcaseStat.contact_clicks,
        ShowcaseStat.quote_requests,
    ).where(col(ShowcaseStat.member_id) == caller.id, col(ShowcaseStat.day) >= first_day)
    stats = {stat.day: stat for stat in await fetch_all(session, ShowcaseStatResponse, statement)}
    items = [
        stats.get(day) or ShowcaseStatResponse(day=day, views=0, contact_clicks=0, quote_requests=0)
        for day in (first_day + timedelta(days=offset) for offset in range(2 * day_count))
    ]
    return ShowcaseReport(
        member_id=caller.id,
        items=items[day_count:],
        totals=_sum_metrics(items[day_count:]),
        previous_totals=_sum_metrics(items[:day_count]),
    )
