"""The totals of a quote or order. The app's `totals.js` passes the same cases."""

from collections.abc import Iterable
from decimal import Decimal
from fractions import Fraction
from typing import Protocol

from ourela.core.money import round_money


class PricedLine(Protocol):
    qty: Decimal
    unit_price: Decimal


def calculate_line_amount(line: PricedLine, currency: str) -> Decimal:
    return round_money(Fraction(line.qty) * Fraction(line.unit_price), currency)


def calculate_subtotal(lines: Iterable[PricedLine], currency: str) -> Decimal:
    """Round each line before the sum, so that the printed lines add up."""
    return sum((calculate_line_amount(line, currency) for line in lines), Decimal("0.00"))


def calculate_percentage(amount: Decimal, percentage: Decimal, currency: str) -> Decimal:
    return round_money(Fraction(amount) * Fraction(percentage) / 100, currency)
