"""Dates and times in the reader's locale, by CLDR's named formats."""

from datetime import date, datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

from babel import dates

from ourela.core.i18n import get_locale


def format_date(value: date, length: Literal["medium", "long"] = "medium") -> str:
    return dates.format_date(value, length, locale=get_locale())


def format_date_part(value: date, pattern: Literal["d", "MMM", "EEEE"]) -> str:
    """The day of the month, the short month or the weekday."""
    return dates.format_date(value, pattern, locale=get_locale())


def format_near_date(value: date, today: date) -> str:
    """Leave the year out if it is that of `today`."""
    if value.year != today.year:
        return format_date(value)
    return dates.format_skeleton("MMMMd", datetime.combine(value, time.min), locale=get_locale())


def format_time(value: time) -> str:
    return dates.format_time(value, "short", locale=get_locale())


def format_date_time(moment: datetime, time_zone: str) -> str:
    local_moment = moment.astimezone(ZoneInfo(time_zone))
    return f"{format_date(local_moment.date())}, {format_time(local_moment.time())}"
