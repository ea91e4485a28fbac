"""Daily counters, and the report over a period."""

from datetime import timedelta

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.clock import get_today
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, fetch_rows
from ourela.showcase.models import Metric, ShowcaseStat
from ourela.showcase.queries import ShowcaseView

_ZERO_VALUES = {metric.value: 0 for metric in Metric}
_STATS_SINCE = select_columns(
    ShowcaseStat.day, *(getattr(ShowcaseStat, metric) for metric in Metric)
).where(
    col(ShowcaseStat.member_id) == bindparam("member_id"),
    col(ShowcaseStat.day) >= bindparam("first_day"),
)


async def increment_metric(session: AsyncSession, showcase: ShowcaseView, metric: Metric) -> None:
    key = {"member_id": showcase.member_id, "day": get_today(showcase.time_zone)}
    await session.exec(
        insert(ShowcaseStat)
        .values(key | _ZERO_VALUES | {metric.value: 1})
        .on_conflict_do_update(
            index_elements=list(key), set_={metric.value: getattr(ShowcaseStat, metric) + 1}
        )
    )


def _sum_metrics(items: list[Row]) -> Row:
    return {name: sum(item[name] for item in items) for name in _ZERO_VALUES}


async def build_report(session: AsyncSession, caller: Caller, day_count: int) -> Row:
    """Report the `day_count` days that end today, and total the `day_count` days before them."""
    first_day = caller.today - timedelta(days=2 * day_count - 1)
    rows = await fetch_rows(session, _STATS_SINCE, member_id=caller.id, first_day=first_day)
    rows_by_day = {row["day"]: row for row in rows}
    days = (first_day + timedelta(days=offset) for offset in range(2 * day_count))
    items = [rows_by_day.get(day) or {"day": day, **_ZERO_VALUES} for day in days]
    return {
        "member_id": caller.id,
        "items": items[day_count:],
        "totals": _sum_metrics(items[day_count:]),
        "previous_totals": _sum_metrics(items[:day_count]),
    }
