"""Units of measure and the conversions between them."""

from enum import StrEnum
from fractions import Fraction


class Unit(StrEnum):
    METRE = "m"
    CENTIMETRE = "cm"
    GRAM = "g"
    MILLILITRE = "ml"
    PIECE = "unit"


class BulkUnit(StrEnum):
    """Accepted as input, and stored as BULK_FACTOR times its STORED_UNITS entry."""

    KILOGRAM = "kg"
    LITRE = "l"


BULK_FACTOR = 1000
STORED_UNITS = {BulkUnit.KILOGRAM: Unit.GRAM, BulkUnit.LITRE: Unit.MILLILITRE}
_CENTIMETRES = {Unit.METRE: 100, Unit.CENTIMETRE: 1}


def is_convertible(source: Unit, target: Unit) -> bool:
    return source == target or (source in _CENTIMETRES and target in _CENTIMETRES)


def convert_quantity(quantity: Fraction, source: Unit, target: Unit) -> Fraction:
    """Express `quantity` in `target`. The two units must be convertible."""
    if source == target:
        return quantity
    return quantity * _CENTIMETRES[source] / _CENTIMETRES[target]
