"""The community's activity by week. It reads nothing of a member's business."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any

from sqlalchemy import Date, cast
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.models import LessonProgress
from ourela.community.chat.models import Message
from ourela.core.clock import get_week_start
from ourela.core.reads import select_columns
from ourela.members.models import ActiveWeek

WEEK_COUNT = 12

# Maps the Monday of each week, oldest first, to a count.
WeeklyCounts = dict[date, int]


def _list_weeks(today: date) -> list[date]:
    return [get_week_start(today) - timedelta(weeks=age) for age in reversed(range(WEEK_COUNT))]


async def _count_by_week(
    session: AsyncSession, week_column: Any, condition: Any, weeks: list[date]
) -> WeeklyCounts:
    statement = select_columns(week_column, func.count()).where(condition).group_by(week_column)
    rows: Any = await session.exec(statement)
    counts: WeeklyCounts = dict(rows.all())
    return {week: counts.get(week, 0) for week in weeks}


async def _count_moments(session: AsyncSession, column: Any, today: date) -> WeeklyCounts:
    weeks = _list_weeks(today)
    week_column = cast(func.date_trunc("week", func.timezone("UTC", column)), Date)
    is_recent = column >= datetime.combine(weeks[0], time.min, UTC)
    return await _count_by_week(session, week_column, is_recent, weeks)


async def count_active_members(session: AsyncSession, today: date) -> WeeklyCounts:
    weeks, week_column = _list_weeks(today), col(ActiveWeek.week_start)
    return await _count_by_week(session, week_column, week_column >= weeks[0], weeks)


async def count_messages(session: AsyncSession, today: date) -> WeeklyCounts:
    return await _count_moments(session, Message.created_at, today)


async def count_finished_lessons(session: AsyncSession, today: date) -> WeeklyCounts:
    return await _count_moments(session, LessonProgress.completed_at, today)
