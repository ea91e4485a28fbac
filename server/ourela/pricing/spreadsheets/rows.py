"""Validates the cells of one row with the same schema as the supply form."""

from decimal import Decimal

from pydantic import ValidationError

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.schemas import format_decimal
from ourela.core.validation_messages import describe_error
from ourela.pricing.spreadsheets.files import Cell
from ourela.pricing.spreadsheets.numbers import detect_decimal_mark, parse_decimal_input
from ourela.pricing.spreadsheets.table import Table
from ourela.pricing.spreadsheets.vocabulary import CURRENCY_CODE, find_unit
from ourela.pricing.supplies.names import MAX_NAME_LENGTH
from ourela.pricing.supplies.schemas import SupplyUpdate

NUMBER_FIELDS = ("purchase_qty", "purchase_price")


def read_text(cell: Cell) -> str:
    return format_decimal(cell) if isinstance(cell, Decimal) else cell


def _remove_currency_code(field: str, text: str) -> str:
    # Not for a quantity: the KGS of "2 KGS" is also a currency code.
    has_code = field == "purchase_price" and any(map(str.isalpha, text))
    return CURRENCY_CODE.sub("", text) if has_code else text


def resolve_decimal_mark(table: Table, locale_mark: str) -> str | None:
    """Return `locale_mark`, or None if a number in `table` proves that the file uses the other.

    Otherwise `1.000` among prices such as `30,00` would be read as 1 for an English locale.
    """
    marks = {
        detect_decimal_mark(_remove_currency_code(field, cell))
        for field in NUMBER_FIELDS
        if field in table.column_indexes
        for row_number in table.rows
        if isinstance(cell := table.get_cell(row_number, field), str)
    }
    return locale_mark if marks <= {locale_mark, None} else None


def _parse_cell(field: str, cell: Cell, decimal_mark: str | None) -> Cell:
    if cell == "" and field != "category":
        raise RuleError("required", _("This is empty."), field=field)
    if field in NUMBER_FIELDS:
        if isinstance(cell, Decimal):
            return cell
        try:
            return parse_decimal_input(_remove_currency_code(field, cell), decimal_mark)
        except RuleError as error:
            error.field = field
            raise
    text = read_text(cell)
    if field != "unit":
        return text
    if unit := find_unit(text):
        return unit
    message = _(
        "“{text}” isn’t a unit we know. Use m, cm, kg, g, l, ml or unit.",
        text=text[:MAX_NAME_LENGTH],
    )
    raise RuleError("unknown_unit", message, field=field)


def _reject_shifted_cells(table: Table, row_number: int) -> None:
    """An unquoted comma in a name or number adds a cell and moves the later ones to the right."""
    last_cell, *extra_cells = table.rows[row_number][len(table.header) - 1 :] or [""]
    is_last_numeric = table.column_indexes.get("category") == len(table.header) - 1 and (
        read_text(last_cell).isdigit()
    )
    if any(extra_cells) or (extra_cells and is_last_numeric):
        message = _(
            "This row has more cells than headings. Put quotes around a value with a comma."
        )
        raise RuleError("extra_cells", message, row_number=row_number)


def parse_row(table: Table, row_number: int, decimal_mark: str | None) -> SupplyUpdate:
    """Return the values of the columns that `table` has. Raises RuleError with the cell's field."""
    _reject_shifted_cells(table, row_number)
    cells = {
        field: _parse_cell(field, table.get_cell(row_number, field), decimal_mark)
        for field in table.column_indexes
    }
    try:
        return SupplyUpdate.model_validate(cells)
    except ValidationError as error:
        detail = error.errors()[0]
        raise RuleError("invalid", describe_error(detail), field=str(detail["loc"][0])) from error
