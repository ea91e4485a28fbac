"""The totals of a quote or order. The app's `totals.js` passes the same cases."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import Protocol

from ourela.core.money import round_money


class PricedLine(Protocol):
    qty: Decimal
    unit_price: Decimal


class Terms(Protocol):
    currency: str
    discount: Decimal
    discount_pct: Decimal | None
    shipping: Decimal
    tax_pct: Decimal
    is_tax_included: bool
    is_shipping_taxed: bool


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    discount: Decimal
    tax: Decimal
    total: Decimal


def calculate_line_amount(line: PricedLine, currency: str) -> Decimal:
    return round_money(Fraction(line.qty) * Fraction(line.unit_price), currency)


def calculate_subtotal(lines: Iterable[PricedLine], currency: str) -> Decimal:
    """Round each line before the sum, so that the printed lines add up."""
    return sum((calculate_line_amount(line, currency) for line in lines), Decimal("0.00"))


def calculate_percentage(amount: Decimal, percentage: Decimal, currency: str) -> Decimal:
    return round_money(Fraction(amount) * Fraction(percentage) / 100, currency)


def calculate_totals(lines: Iterable[PricedLine], terms: Terms) -> Totals:
    """`lines` holds only those that count. The tax is rounded once, not for each line."""
    subtotal = calculate_subtotal(lines, terms.currency)
    discount = terms.discount
    if terms.discount_pct is not None:
        discount = calculate_percentage(subtotal, terms.discount_pct, terms.currency)
    taxed_amount = subtotal - discount + (terms.shipping if terms.is_shipping_taxed else 0)
    rate = Fraction(terms.tax_pct)
    divisor = 100 + rate if terms.is_tax_included else 100
    tax = round_money(Fraction(taxed_amount) * rate / divisor, terms.currency)
    total = subtotal - discount + terms.shipping + (0 if terms.is_tax_included else tax)
    return Totals(subtotal=subtotal, discount=discount, tax=tax, total=total)
