"""Guesses what each column of a table means, from its heading and its values."""

from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from fractions import Fraction
from itertools import islice, product

from ourela.core.errors import RuleError
from ourela.pricing.spreadsheets.cells import NumberFormat, parse_number, split_unit, strip_price
from ourela.pricing.spreadsheets.schemas import Meaning
from ourela.pricing.spreadsheets.vocabulary import TERMS_BY_MEANING, Term, find_unit, parse_heading
from ourela.spreadsheets.files import Cell, format_cell
from ourela.spreadsheets.tables import SAMPLE_ROW_COUNT, Table


@dataclass
class Guess:
    indexes: dict[Meaning, int] = field(default_factory=dict)
    # Columns that could each have one meaning, which is then left unassigned.
    ambiguous_indexes: list[int] = field(default_factory=list)
    # False if the name column was chosen by its values alone, or nothing else is known.
    is_confident: bool = False

    def choose_column(self, meaning: Meaning, indexes: list[int]) -> None:
        if len(indexes) == 1:
            self.indexes[meaning] = indexes[0]
        elif indexes:
            self.ambiguous_indexes = indexes


def is_line_total(quantity: Fraction, unit_price: Fraction, total: Fraction) -> bool:
    """Allows for a `unit_price` and a `total` that were rounded to cents."""
    return abs(quantity * unit_price - total) <= quantity / 200 + Fraction(1, 100)


def _find_number(cell: Cell) -> Fraction | None:
    """Good enough to compare columns: either decimal mark is accepted."""
    for decimal_mark in ".,":
        with suppress(RuleError):
            return parse_number(strip_price(split_unit(cell)[0]), NumberFormat(decimal_mark))
    return None


def _is_mostly(table: Table, index: int, predicate: Callable[[Cell], object]) -> bool:
    samples = table.list_samples(index)
    return sum(bool(predicate(cell)) for cell in samples) > len(samples) / 2


def _is_text_column(table: Table, index: int) -> bool:
    return _is_mostly(table, index, lambda cell: _find_number(cell) is None)


def _is_product_column(table: Table, quantity: int, unit_price: int, total: int) -> bool:
    """Whether the column `total` is the product of the other two in most rows."""
    results = []
    for row_number in islice(table.rows, SAMPLE_ROW_COUNT):
        cells = [table.get_cell(row_number, index) for index in (quantity, unit_price, total)]
        if len(numbers := [number for cell in cells if (number := _find_number(cell))]) == 3:
            results.append(is_line_total(*numbers))
    return sum(results) > len(results) / 2


def _guess_price_columns(table: Table, terms: dict[Term, list[int]], guess: Guess) -> None:
    """A "Price" is the price for one if another column is its product with the quantity."""
    indexes, plain_prices = guess.indexes, terms[Term.PRICE] + terms[Term.COST]
    quantity = indexes.get(Meaning.QUANTITY)
    if quantity is not None and Meaning.UNIT_PRICE not in indexes:
        totals = terms[Term.TOTAL] + plain_prices + _list_unknown_columns(table)
        for price, total in product(plain_prices, totals):
            if price != total and _is_product_column(table, quantity, price, total):
                indexes |= {Meaning.UNIT_PRICE: price, Meaning.PRICE_PAID: total}
                return
    candidates = plain_prices + terms[Term.TOTAL]
    guess.choose_column(Meaning.PRICE_PAID, terms[Term.PRICE] or candidates)


def _list_unknown_columns(table: Table) -> list[int]:
    headings = [*table.header, *[""] * table.column_count][: table.column_count]
    parsed = [parse_heading(heading) for heading in headings]
    return [i for i, heading in enumerate(parsed) if not heading or heading.term == Term.SIZE]


def _reconcile_quantity(table: Table, indexes: dict[Meaning, int]) -> None:
    """With both prices known, the quantity bought is the column that links them."""
    if not {Meaning.UNIT_PRICE, Meaning.PRICE_PAID, Meaning.QUANTITY} <= indexes.keys():
        return
    prices = indexes[Meaning.UNIT_PRICE], indexes[Meaning.PRICE_PAID]
    for quantity in [indexes[Meaning.QUANTITY], *_list_unknown_columns(table)]:
        if _is_product_column(table, quantity, *prices):
            indexes[Meaning.QUANTITY] = quantity
            return
    # Probably a price per kilo or per piece of a pack. The price paid needs no such knowledge.
    del indexes[Meaning.UNIT_PRICE]


def _guess_from_values(table: Table, indexes: dict[Meaning, int]) -> None:
    for index in _list_unknown_columns(table):
        if index in indexes.values() or not _is_text_column(table, index):
            continue
        is_unit = _is_mostly(table, index, lambda cell: find_unit(format_cell(cell)))
        indexes.setdefault(Meaning.UNIT if is_unit else Meaning.NAME, index)


def guess_columns(table: Table) -> Guess:
    terms: dict[Term, list[int]] = defaultdict(list)
    for index, text in enumerate(table.header):
        if heading := parse_heading(text):
            terms[heading.term].append(index)
    # An "Item" column may only number the rows, and "Units" may count them.
    described = [index for index in terms[Term.DESCRIPTION] if _is_text_column(table, index)]
    terms[Term.DESCRIPTION] = (described or terms[Term.DESCRIPTION])[:1]
    if not terms[Term.QUANTITY]:
        terms[Term.QUANTITY] = [i for i in terms[Term.UNIT] if _is_mostly(table, i, _find_number)]
    terms[Term.UNIT] = [index for index in terms[Term.UNIT] if index not in terms[Term.QUANTITY]]
    # A "Size" is the quantity bought only if nothing else is, and its values name their units.
    if not terms[Term.QUANTITY] and not terms[Term.UNIT]:
        terms[Term.QUANTITY] = [
            index
            for index in terms[Term.SIZE]
            if _is_mostly(table, index, lambda cell: split_unit(cell)[1])
        ]

    guess = Guess()
    for meaning, meaning_terms in TERMS_BY_MEANING.items():
        guess.choose_column(
            meaning, next((terms[term] for term in meaning_terms if terms[term]), [])
        )
    _guess_price_columns(table, terms, guess)
    _reconcile_quantity(table, guess.indexes)
    has_other_column = len(guess.indexes) > 1 or bool(guess.ambiguous_indexes)
    guess.is_confident = Meaning.NAME in guess.indexes and has_other_column
    _guess_from_values(table, guess.indexes)
    return guess
