"""Exact rounding and display of amounts."""

from decimal import Decimal
from fractions import Fraction
from functools import cache, lru_cache

from babel.numbers import format_currency, get_currency_precision
from pydantic import computed_field

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.schemas import ApiModel

MAX_DECIMAL_PLACES = 2


@cache
def get_decimal_places(currency: str) -> int:
    return min(get_currency_precision(currency), MAX_DECIMAL_PLACES)


class CurrencyModel(ApiModel):
    """A response whose amounts are in `currency`."""

    currency: str

    @computed_field  # type: ignore[prop-decorator]
    @property
    def currency_decimals(self) -> int:
        return get_decimal_places(self.currency)


def round_decimal(value: Fraction, decimal_places: int) -> Decimal:
    """Round half away from zero. Python's `round` rounds half to even."""
    numerator = abs(value.numerator) * 10**decimal_places
    units = (2 * numerator + value.denominator) // (2 * value.denominator)
    return Decimal(units if value.numerator >= 0 else -units).scaleb(-decimal_places)


def round_money(amount: Fraction, currency: str) -> Decimal:
    return round_decimal(amount, get_decimal_places(currency))


def check_decimal_places(amount: Decimal | None, currency: str, *, field: str) -> None:
    """Refuse an `amount` from a request that has more decimals than `currency`."""
    if amount is not None and amount != round_money(Fraction(amount), currency):
        message = _("Amounts in {currency} have no decimals.", currency=currency)
        raise RuleError("invalid", message, field=field, amount=amount, currency=currency)


@lru_cache(maxsize=4096)
def format_money(amount: Decimal, currency: str, locale: str) -> str:
    """Format `amount` for a BCP 47 `locale` such as `pt-BR`."""
    babel_locale = locale.replace("-", "_")
    # The locale's own pattern has two decimals, which replace the three of KWD and the like.
    has_own_digits = get_currency_precision(currency) <= MAX_DECIMAL_PLACES
    return format_currency(amount, currency, locale=babel_locale, currency_digits=has_own_digits)
