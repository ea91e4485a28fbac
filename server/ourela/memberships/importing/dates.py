"""Dates as people type them in a spreadsheet."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date

from ourela.core.i18n import _
from ourela.memberships.importing.schemas import DateOrder
from ourela.spreadsheets.files import Cell, format_cell

_DATE_PATTERN = re.compile(r"([0-9]{1,4})[-/.]([0-9]{1,2})[-/.]([0-9]{1,4})(?:[ T].*)?")
YEARS = range(2000, 2101)


def _list_readings(cell: Cell) -> dict[DateOrder, date]:
    match = _DATE_PATTERN.fullmatch(format_cell(cell))
    if match is None:
        return {}
    first, second, third = map(int, match.groups())
    if len(match[1]) == 4:
        candidates = dict.fromkeys(DateOrder, (first, second, third))
    else:
        year = third + 2000 if len(match[3]) == 2 else third
        candidates = {
            DateOrder.DAY_FIRST: (year, second, first),
            DateOrder.MONTH_FIRST: (year, first, second),
        }
    readings = {}
    for order, (year, month, day) in candidates.items():
        with suppress(ValueError):
            readings[order] = date(year, month, day)
    return {order: reading for order, reading in readings.items() if reading.year in YEARS}


def find_ambiguous_date(cells: Iterable[Cell]) -> str | None:
    return next((str(cell) for cell in cells if len(set(_list_readings(cell).values())) > 1), None)


def detect_date_order(cells: Iterable[Cell]) -> DateOrder | None:
    """The order that the dates with only one reading agree on."""
    orders = {order for cell in cells if len(found := _list_readings(cell)) == 1 for order in found}
    return orders.pop() if len(orders) == 1 else None


def parse_date(cell: Cell, order: DateOrder | None) -> date:
    """`order` may be None only if `cell` is not ambiguous. Raises ValueError."""
    readings = _list_readings(cell)
    if not readings:
        raise ValueError(
            _("“{text}” isn’t a whole date. Write it like 2027-03-31.", text=format_cell(cell))
        )
    return readings[order] if order in readings else next(iter(readings.values()))
