"""When the reminders of quotes and orders go out."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.members.models import Member

FIRST_REMINDER_HOUR = 8


async def get_reminder_dates(session: AsyncSession) -> dict[str, date]:
    """Map each time zone in use that has reached FIRST_REMINDER_HOUR to its next date."""
    time_zones = await session.exec(select(Member.time_zone).distinct())
    local_times = {name: get_now().astimezone(ZoneInfo(name)) for name in time_zones}
    return {
        name: local_time.date() + timedelta(days=1)
        for name, local_time in local_times.items()
        if local_time.hour >= FIRST_REMINDER_HOUR
    }
