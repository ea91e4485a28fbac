"""Reads one row into the same schema as the supply form."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction

from pydantic import ValidationError

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.money import round_decimal, round_money
from ourela.core.validation_messages import describe_error
from ourela.pricing.spreadsheets.cells import (
    NumberFormat,
    detect_number_format,
    parse_number,
    parse_unit,
    split_unit,
    strip_price,
)
from ourela.pricing.spreadsheets.currencies import check_currency
from ourela.pricing.spreadsheets.guessing import is_line_total
from ourela.pricing.spreadsheets.mapping import MappedTable
from ourela.pricing.spreadsheets.schemas import ImportedSupply, Meaning
from ourela.pricing.spreadsheets.vocabulary import parse_heading
from ourela.pricing.supplies.units import Unit, convert_quantity, is_convertible
from ourela.spreadsheets.files import format_cell

QUANTITY_DECIMAL_PLACES = 4
MEANINGS_BY_FIELD = {
    "name": Meaning.NAME,
    "unit": Meaning.UNIT,
    "purchase_qty": Meaning.QUANTITY,
    "purchase_price": Meaning.PRICE_PAID,
    "category": Meaning.CATEGORY,
    "on_hand": Meaning.ON_HAND,
}


@contextmanager
def _attribute_errors(meaning: Meaning) -> Iterator[None]:
    try:
        yield
    except RuleError as error:
        error.field = meaning
        raise


def resolve_number_format(mapped: MappedTable, locale_mark: str) -> NumberFormat:
    cells = {
        strip_price(split_unit(mapped.get_cell(row_number, meaning))[0])
        for meaning in (Meaning.QUANTITY, Meaning.PRICE_PAID, Meaning.UNIT_PRICE, Meaning.ON_HAND)
        if meaning in mapped.indexes
        for row_number in mapped.table.rows
    }
    return detect_number_format((cell for cell in cells if isinstance(cell, str)), locale_mark)


@dataclass(frozen=True)
class RowReader:
    """Its methods raise RuleError with the Meaning of the refused cell as `field`."""

    mapped: MappedTable
    number_format: NumberFormat
    currency: str
    default_unit: Unit | None

    def read_text(self, row_number: int, meaning: Meaning) -> str:
        return format_cell(self.mapped.get_cell(row_number, meaning))

    def _find_heading_unit(self, meaning: Meaning) -> Unit | None:
        heading = parse_heading(self.mapped.get_heading(meaning))
        return heading.unit if heading else None

    def _read_quantity(self, row_number: int) -> tuple[Fraction | None, Unit | None]:
        cell, quantity_unit = split_unit(self.mapped.get_cell(row_number, Meaning.QUANTITY))
        with _attribute_errors(Meaning.QUANTITY):
            quantity = None if cell == "" else parse_number(cell, self.number_format)
        unit_text = self.read_text(row_number, Meaning.UNIT)
        with _attribute_errors(Meaning.UNIT):
            unit = parse_unit(unit_text) if unit_text else None
            if unit and quantity_unit and unit != quantity_unit:
                raise RuleError("invalid", _("The quantity names another unit."))
        heading_unit = self._find_heading_unit(Meaning.QUANTITY)
        return quantity, quantity_unit or heading_unit or unit or self.default_unit

    def _read_on_hand(self, row_number: int, unit: Unit | None) -> Decimal | None:
        """The count in the row's `unit`, also where its cell names another one."""
        cell, cell_unit = split_unit(self.mapped.get_cell(row_number, Meaning.ON_HAND))
        if cell == "":
            return None
        with _attribute_errors(Meaning.ON_HAND):
            quantity = parse_number(cell, self.number_format)
            if cell_unit:
                if unit is None or not is_convertible(cell_unit, unit):
                    raise RuleError("invalid", _("The quantity names another unit."))
                quantity = convert_quantity(quantity, cell_unit, unit)
        return round_decimal(quantity, QUANTITY_DECIMAL_PLACES)

    def _read_price(self, row_number: int, meaning: Meaning) -> Fraction | None:
        cell = self.mapped.get_cell(row_number, meaning)
        if cell == "":
            return None
        with _attribute_errors(meaning):
            check_currency(format_cell(cell), self.currency)
            check_currency(self.mapped.get_heading(meaning), self.currency)
            return parse_number(strip_price(cell), self.number_format)

    def _count_price_units(self, unit: Unit | None) -> Fraction:
        """How many of the heading's unit one `unit` is: 16 for "Cost per oz" and a row in lb."""
        price_unit = self._find_heading_unit(Meaning.UNIT_PRICE)
        if price_unit is None or unit is None:
            return Fraction(1)
        if not is_convertible(unit, price_unit):
            message = _("This price is for another kind of unit than the quantity.")
            raise RuleError("invalid", message, field=Meaning.UNIT_PRICE)
        return convert_quantity(Fraction(1), unit, price_unit)

    def _find_exact_quantity(self, unit_price: Fraction) -> Fraction:
        """For a row without a quantity: a price of 0.035 becomes 10 for 0.35."""
        quantities = (Fraction(10**exponent) for exponent in range(4))
        exact = (
            n for n in quantities if round_money(n * unit_price, self.currency) == n * unit_price
        )
        return next(exact, Fraction(1000))

    def _reject_shifted_cells(self, row_number: int) -> None:
        """An unquoted comma in a name or number adds a cell, and moves the later ones right."""
        last_index = self.mapped.table.column_count - 1
        last_cell, *extra_cells = self.mapped.table.rows[row_number][last_index:] or [""]
        is_last_category = self.mapped.indexes.get(Meaning.CATEGORY) == last_index
        if any(extra_cells) or (extra_cells and is_last_category and str(last_cell).isdigit()):
            message = _(
                "This row has more cells than headings. Put quotes around a value with a comma."
            )
            raise RuleError("extra_cells", message, row_number=row_number)

    def read_row(self, row_number: int) -> ImportedSupply:
        """Return only the values that the row has, so that an empty cell changes nothing."""
        self._reject_shifted_cells(row_number)
        quantity, unit = self._read_quantity(row_number)
        price = self._read_price(row_number, Meaning.PRICE_PAID)
        unit_price = self._read_price(row_number, Meaning.UNIT_PRICE)
        factor = Fraction(1) if unit_price is None else self._count_price_units(unit)
        if unit_price is not None and price is None:
            unit = unit or self._find_heading_unit(Meaning.UNIT_PRICE)
            if quantity is None:
                quantity = self._find_exact_quantity(unit_price * factor)
            price = quantity * factor * unit_price
        elif (
            unit_price
            and price
            and quantity
            and not is_line_total(quantity * factor, unit_price, price)
        ):
            message = _("This isn’t the quantity times the price for one. Correct one of them.")
            raise RuleError("invalid", message, field=Meaning.PRICE_PAID)
        rounded_price = None if price is None else round_money(price, self.currency)
        if price and not rounded_price:
            message = _("This rounds to zero. Give the price of a larger quantity.")
            raise RuleError("invalid", message, field=Meaning.PRICE_PAID)
        values = {
            "name": self.read_text(row_number, Meaning.NAME),
            "category": self.read_text(row_number, Meaning.CATEGORY) or None,
            "unit": unit,
            "on_hand": self._read_on_hand(row_number, unit),
            "purchase_qty": None
            if quantity is None
            else round_decimal(quantity, QUANTITY_DECIMAL_PLACES),
            "purchase_price": rounded_price,
        }
        try:
            return ImportedSupply.model_validate(
                {name: value for name, value in values.items() if value is not None}
            )
        except ValidationError as error:
            detail = error.errors()[0]
            meaning = MEANINGS_BY_FIELD[str(detail["loc"][0])]
            raise RuleError("invalid", describe_error(detail), field=meaning) from error
