"""Which sheets and columns of a file are read: the member's choice, or else the guess."""

from dataclasses import dataclass, replace
from functools import cached_property

from babel.lists import format_list

from ourela.core.errors import RuleError
from ourela.core.i18n import _, get_locale
from ourela.pricing.spreadsheets.guessing import guess_columns
from ourela.pricing.spreadsheets.schemas import ColumnLayout, ImportMapping, Meaning, SheetLayout
from ourela.pricing.spreadsheets.titles_and_totals import find_titles_and_totals
from ourela.pricing.spreadsheets.vocabulary import parse_heading
from ourela.spreadsheets.files import MAX_HEADER_ROW_COUNT, Cell, format_cell, read_sheets
from ourela.spreadsheets.tables import MAX_HEADING_LENGTH, Table, check_row_count, find_table

SHOWN_SAMPLE_COUNT = 3


@dataclass(frozen=True)
class MappedTable:
    table: Table
    indexes: dict[Meaning, int]
    is_included: bool
    # Both are of the guess, and are cleared by the member's own choice.
    is_confident: bool = True
    ambiguous_indexes: tuple[int, ...] = ()

    @cached_property
    def titles_and_totals(self) -> dict[int, str]:
        return find_titles_and_totals(self.table, self.indexes)

    def get_cell(self, row_number: int, meaning: Meaning) -> Cell:
        index = self.indexes.get(meaning)
        return "" if index is None else self.table.get_cell(row_number, index)

    def get_heading(self, meaning: Meaning) -> str:
        return self.table.get_heading(self.indexes[meaning]) if meaning in self.indexes else ""

    def list_row_numbers(self) -> list[int]:
        """The rows that have a value in a column with a meaning, other than titles and totals."""
        return [
            number
            for number in self.table.rows
            if number not in self.titles_and_totals
            and any(self.get_cell(number, meaning) != "" for meaning in self.indexes)
        ]


def _guess_tables(tables: list[Table]) -> list[MappedTable]:
    """Include the sheet that looks most like supplies, and those with the same kind of columns."""
    guesses = [guess_columns(table) for table in tables]
    best = max(guesses, key=lambda guess: (guess.is_confident, len(guess.indexes)))
    expected_meanings = best.indexes.keys() - {Meaning.CATEGORY}
    return [
        MappedTable(
            table,
            guess.indexes,
            is_included=guess is best
            or (guess.is_confident and guess.indexes.keys() >= expected_meanings),
            is_confident=guess.is_confident,
            ambiguous_indexes=tuple(guess.ambiguous_indexes),
        )
        for table, guess in zip(tables, guesses, strict=True)
    ]


def read_tables(content: bytes, mapping: ImportMapping) -> list[MappedTable]:
    """Return every sheet, included or not."""
    sheets = read_sheets(content, parse_heading, mapping.encoding)
    if not sheets:
        raise _build_header_error()
    tables = _guess_tables([find_table(sheet, parse_heading) for sheet in sheets])
    if mapping.sheets is None:
        return tables
    chosen_indexes = {
        sheet.index: {meaning: index for index, meaning in enumerate(sheet.columns) if meaning}
        for sheet in mapping.sheets
    }
    return [
        MappedTable(mapped.table, chosen_indexes[index], is_included=True)
        if index in chosen_indexes
        else replace(mapped, is_included=False)
        for index, mapped in enumerate(tables)
    ]


def _build_header_error() -> RuleError:
    message = _(
        "We couldn’t tell what the columns are. Use a spreadsheet with a “Name” column, next to "
        "“Unit”, “Quantity” and “Price”, in its first {limit} rows.",
        limit=MAX_HEADER_ROW_COUNT,
    )
    return RuleError("header_not_found", message, field="file")


def describe_doubt(tables: list[MappedTable]) -> str | None:
    """Why the guess for the included `tables` needs the member's confirmation."""
    for mapped in tables:
        if mapped.ambiguous_indexes:
            headings = [
                f"“{mapped.table.get_heading(index)}”" for index in mapped.ambiguous_indexes
            ]
            return _(
                "The columns {headings} could mean the same thing. Choose which one to use.",
                headings=format_list(headings, locale=get_locale()),
            )
        if not mapped.is_confident:
            return _("We weren’t sure what these columns are. Check each one.")
    return None


def check_guess(tables: list[MappedTable]) -> None:
    if doubt := describe_doubt(tables):
        if any(mapped.ambiguous_indexes for mapped in tables):
            raise RuleError("ambiguous_column", doubt, field="file")
        raise _build_header_error()


def check_tables(tables: list[MappedTable]) -> None:
    if not tables:
        raise RuleError("no_sheet", _("Choose at least one sheet."), field="mapping")
    if any(Meaning.NAME not in mapped.indexes for mapped in tables):
        raise RuleError("no_name_column", _("Choose the column with the names."), field="mapping")
    check_row_count([mapped.table for mapped in tables])


def filter_included(tables: list[MappedTable]) -> list[MappedTable]:
    return [mapped for mapped in tables if mapped.is_included]


def _describe_sheet(index: int, mapped: MappedTable) -> SheetLayout:
    rows = mapped.table.rows.items()
    supply_rows = {number: row for number, row in rows if number not in mapped.titles_and_totals}
    table = replace(mapped.table, rows=supply_rows)
    meanings = {column_index: meaning for meaning, column_index in mapped.indexes.items()}
    return SheetLayout(
        index=index,
        name=table.sheet_name,
        row_count=len(mapped.list_row_numbers()),
        is_included=mapped.is_included,
        columns=[
            ColumnLayout(
                heading=table.get_heading(column_index),
                samples=[
                    format_cell(cell)[:MAX_HEADING_LENGTH]
                    for cell in table.list_samples(column_index)[:SHOWN_SAMPLE_COUNT]
                ],
                meaning=meanings.get(column_index),
            )
            for column_index in range(table.column_count)
        ],
    )


def describe_sheets(tables: list[MappedTable]) -> list[SheetLayout]:
    return [_describe_sheet(index, mapped) for index, mapped in enumerate(tables)]
