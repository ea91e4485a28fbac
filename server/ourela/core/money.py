"""Exact rounding and display of amounts."""

from decimal import Decimal
from fractions import Fraction
from functools import lru_cache
from math import floor

from babel.numbers import format_currency


def round_to_cents(amount: Fraction) -> Decimal:
    """Round half away from zero. Python's `round` rounds half to even."""
    cents = floor(abs(amount) * 100 + Fraction(1, 2))
    return Decimal(cents if amount >= 0 else -cents).scaleb(-2)


@lru_cache(maxsize=4096)
def format_money(amount: Decimal, currency: str, locale: str) -> str:
    """Format `amount` for a BCP 47 `locale` such as `pt-BR`."""
    return format_currency(amount, currency, locale=locale.replace("-", "_"))
