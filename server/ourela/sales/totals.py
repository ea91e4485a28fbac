"""The totals of a quote or order. The app's `totals.js` passes the same cases."""

from collections.abc import Iterable
from decimal import Decimal
from fractions import Fraction
from typing import Protocol

from ourela.core.money import round_to_cents


class PricedLine(Protocol):
    qty: Decimal
    unit_price: Decimal


def calculate_line_amount(line: PricedLine) -> Decimal:
    return round_to_cents(Fraction(line.qty) * Fraction(line.unit_price))


def calculate_subtotal(lines: Iterable[PricedLine]) -> Decimal:
    """Round each line before the sum, so that the printed lines add up."""
    return sum(map(calculate_line_amount, lines), Decimal("0.00"))


def calculate_percentage(amount: Decimal, percentage: Decimal) -> Decimal:
    return round_to_cents(Fraction(amount) * Fraction(percentage) / 100)
