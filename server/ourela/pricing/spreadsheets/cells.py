"""The number, and the unit, in a cell."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from functools import lru_cache

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.pricing.spreadsheets.currencies import remove_currency
from ourela.pricing.spreadsheets.numbers import (
    detect_decimal_mark,
    list_readings,
    parse_decimal_input,
)
from ourela.pricing.spreadsheets.vocabulary import find_unit
from ourela.pricing.supplies.names import MAX_NAME_LENGTH
from ourela.pricing.supplies.units import Unit
from ourela.spreadsheets.files import Cell

_FRACTION_PATTERN = re.compile(r"(?:([0-9]{1,8})[ -]+)?([0-9]{1,4})[/\u2044]([1-9][0-9]{0,3})")
_VULGAR_FRACTION_PATTERN = re.compile("[\u00bc-\u00be\u2150-\u215e]")
_UNIT_SUFFIX_PATTERN = re.compile(r"(.*?[0-9\u00bc-\u00be\u2150-\u215e])\s*([a-zA-Z].*)")
_PACK_PATTERN = re.compile(
    r"(?i)(?:(?:case|pack|box|bag|set) of|(?:caixa|pacote|kit) (?:com|c/)) *([0-9]{1,6})"
)


@dataclass(frozen=True)
class NumberFormat:
    """How a file writes numbers with two readings, such as `1,200`."""

    # None if the file contradicts the member's locale.
    decimal_mark: str | None
    # True if another number of the file proves `decimal_mark`, so the other mark groups digits.
    is_proven: bool = False


def detect_number_format(texts: Iterable[str], locale_mark: str) -> NumberFormat:
    marks = {detect_decimal_mark(text) for text in texts} - {None}
    if marks <= {locale_mark}:
        return NumberFormat(locale_mark, is_proven=bool(marks))
    return NumberFormat(None)


def split_unit(cell: Cell) -> tuple[Cell, Unit | None]:
    """Separate `500 g` into its number and its unit. `Case of 12` is 12 pieces."""
    if isinstance(cell, str) and (pack := _PACK_PATTERN.fullmatch(cell)):
        return pack[1], Unit("unit")
    match = _UNIT_SUFFIX_PATTERN.fullmatch(cell) if isinstance(cell, str) else None
    unit = find_unit(match[2]) if match else None
    return (match[1], unit) if match and unit else (cell, None)


def strip_price(cell: Cell) -> Cell:
    return remove_currency(cell) if isinstance(cell, str) else cell


@lru_cache(maxsize=4096)
def parse_number(cell: Cell, number_format: NumberFormat) -> Fraction:
    """Read a typed number, a decimal or a fraction. Raises RuleError."""
    if isinstance(cell, Decimal):
        return Fraction(cell)
    text = str(cell)
    spaced_text = _VULGAR_FRACTION_PATTERN.sub(lambda glyph: f" {glyph[0]}", text)
    if match := _FRACTION_PATTERN.fullmatch(unicodedata.normalize("NFKC", spaced_text).strip()):
        return int(match[1] or 0) + Fraction(int(match[2]), int(match[3]))
    readings = list_readings(text)
    if number_format.is_proven and number_format.decimal_mark in readings:
        return Fraction(readings[number_format.decimal_mark])
    return Fraction(parse_decimal_input(text, number_format.decimal_mark))


def parse_unit(text: str) -> Unit:
    if unit := find_unit(text):
        return unit
    message = _(
        "“{text}” isn’t a unit we know. Use one like m, yd, kg, oz, ml or unit.",
        text=text[:MAX_NAME_LENGTH],
    )
    raise RuleError("unknown_unit", message)
