"""The precision of stock, and the units that a counted item can change to."""

from decimal import Decimal
from fractions import Fraction

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.money import round_decimal
from ourela.pricing.supplies.units import Unit, convert_quantity, is_convertible

STOCK_DECIMAL_PLACES = 4


def round_stock(quantity: Fraction) -> Decimal:
    return round_decimal(quantity, STOCK_DECIMAL_PLACES)


def convert_stock(quantity: Decimal, source: Unit, target: Unit) -> Decimal:
    return round_stock(convert_quantity(Fraction(quantity), source, target))


def check_counted_unit(name: str, source: Unit, target: Unit, *, field: str) -> None:
    if not is_convertible(source, target):
        message = _(
            "You count {name} in {unit}, so it can’t change to {other_unit}.",
            name=name,
            unit=source,
            other_unit=target,
        )
        raise RuleError("unit_in_use", message, field=field, unit=target)
