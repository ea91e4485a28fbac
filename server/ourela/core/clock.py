"""The current time. Rules read it here instead of from SQL, so tests can control it."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    """Return the calendar date in the IANA `time_zone`."""
    return datetime.now(ZoneInfo(time_zone)).date()


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()
