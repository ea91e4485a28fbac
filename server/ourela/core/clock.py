"""The current time. Rules read it here instead of from SQL, so tests can control it."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    """Return the calendar date in the IANA `time_zone`."""
    return datetime.now(ZoneInfo(time_zone)).date()


def get_day_start(time_zone: str) -> datetime:
    """Return the first moment of today in the IANA `time_zone`."""
    return datetime.combine(get_today(time_zone), time.min, ZoneInfo(time_zone))


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def get_week_start(day: date) -> date:
    """Return the Monday on or before `day`."""
    return day - timedelta(days=day.weekday())
