"""Units of measure and exact conversions. `cases/units.json` ties them to the app's."""

from enum import StrEnum
from fractions import Fraction


class Unit(StrEnum):
    MILLIMETRE = "mm"
    CENTIMETRE = "cm"
    METRE = "m"
    INCH = "in"
    FOOT = "ft"
    YARD = "yd"
    GRAM = "g"
    KILOGRAM = "kg"
    OUNCE = "oz"
    POUND = "lb"
    MILLILITRE = "ml"
    LITRE = "l"
    FLUID_OUNCE = "fl_oz"
    GALLON = "gal"
    SQUARE_CENTIMETRE = "cm2"
    SQUARE_METRE = "m2"
    SQUARE_INCH = "in2"
    SQUARE_FOOT = "ft2"
    PIECE = "unit"


# For each dimension, the size of its units in one of them. Ounces and gallons are the US ones.
_SIZES_BY_DIMENSION = {
    "length": {"mm": "0.1", "cm": "1", "m": "100", "in": "2.54", "ft": "30.48", "yd": "91.44"},
    "weight": {"g": "1", "kg": "1000", "oz": "28.349523125", "lb": "453.59237"},
    "volume": {"ml": "1", "l": "1000", "fl_oz": "29.5735295625", "gal": "3785.411784"},
    "area": {"cm2": "1", "m2": "10000", "in2": "6.4516", "ft2": "929.0304"},
    "count": {"unit": "1"},
}
_DIMENSIONS = {unit: name for name, sizes in _SIZES_BY_DIMENSION.items() for unit in sizes}
_SIZES = {unit: Fraction(_SIZES_BY_DIMENSION[name][unit]) for unit, name in _DIMENSIONS.items()}


def is_convertible(source: Unit, target: Unit) -> bool:
    return _DIMENSIONS[source] == _DIMENSIONS[target]


def convert_quantity(quantity: Fraction, source: Unit, target: Unit) -> Fraction:
    """Express `quantity` in `target`. The two units must be convertible."""
    if source == target:
        return quantity
    return quantity * _SIZES[source] / _SIZES[target]
