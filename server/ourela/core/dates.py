"""Dates and times in the reader's locale, by CLDR's named formats."""

from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from babel import dates

from ourela.core.i18n import get_locale


def format_date(value: date, length: Literal["medium", "long"] = "medium") -> str:
    return dates.format_date(value, length, locale=get_locale())


def format_date_time(moment: datetime, time_zone: str) -> str:
    local_moment = moment.astimezone(ZoneInfo(time_zone))
    time = dates.format_time(local_moment, "short", locale=get_locale())
    return f"{format_date(local_moment.date())}, {time}"
