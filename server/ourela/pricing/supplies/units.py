"""Units of measure and the conversions between them."""

from enum import StrEnum
from fractions import Fraction
from typing import Literal


class Unit(StrEnum):
    METRE = "m"
    CENTIMETRE = "cm"
    GRAM = "g"
    MILLILITRE = "ml"
    PIECE = "unit"


# A purchase in a bulk unit is stored as BULK_FACTOR times its entry in BULK_UNITS.
PurchaseUnit = Literal["m", "cm", "kg", "g", "l", "ml", "unit"]
BULK_UNITS = {"kg": Unit.GRAM, "l": Unit.MILLILITRE}
BULK_FACTOR = 1000

_CENTIMETRES = {Unit.METRE: 100, Unit.CENTIMETRE: 1}


def get_stored_unit(unit: PurchaseUnit) -> Unit:
    return BULK_UNITS.get(unit) or Unit(unit)


def is_convertible(source: Unit, target: Unit) -> bool:
    return source == target or (source in _CENTIMETRES and target in _CENTIMETRES)


def convert_quantity(quantity: Fraction, source: Unit, target: Unit) -> Fraction:
    """Express `quantity` in `target`. The two units must be convertible."""
    if source == target:
        return quantity
    return quantity * _CENTIMETRES[source] / _CENTIMETRES[target]
