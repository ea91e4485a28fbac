"""When the reminders of quotes and orders are sent."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.members.models import Member

FIRST_REMINDER_HOUR = 8


@dataclass(frozen=True)
class ReminderDay:
    time_zone: str
    today: date

    def build_condition(self, deadline: Any, started_at: Any) -> ColumnElement[bool]:
        """Match a `deadline` of tomorrow, or of today, in case yesterday's run was missed.

        A row whose `started_at` is today has missed no reminder.
        """
        midnight = datetime.combine(self.today, time.min, ZoneInfo(self.time_zone))
        is_late = and_(deadline == self.today, started_at < midnight)
        return and_(
            col(Member.time_zone) == self.time_zone,
            or_(deadline == self.today + timedelta(days=1), is_late),
        )


async def list_reminder_days(session: AsyncSession) -> list[ReminderDay]:
    """Return the current day of each time zone in use that has reached FIRST_REMINDER_HOUR."""
    time_zones = await session.exec(select(Member.time_zone).distinct())
    local_times = {name: get_now().astimezone(ZoneInfo(name)) for name in time_zones}
    return [
        ReminderDay(name, local_time.date())
        for name, local_time in local_times.items()
        if local_time.hour >= FIRST_REMINDER_HOUR
    ]
