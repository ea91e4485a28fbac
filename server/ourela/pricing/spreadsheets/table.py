"""Finds the table of supplies in a file: its header, its columns and its rows."""

from dataclasses import dataclass
from itertools import islice

from babel.lists import format_list

from ourela.core.errors import RuleError
from ourela.core.i18n import _, get_locale
from ourela.pricing.spreadsheets.files import (
    MAX_COLUMN_COUNT,
    Cell,
    Rows,
    read_candidate_tables,
)
from ourela.pricing.spreadsheets.vocabulary import HEADINGS, find_field
from ourela.pricing.supplies.names import MAX_NAME_LENGTH

MAX_ROW_COUNT = 10_000
MAX_ROW_NUMBER = 100_000
MAX_HEADER_ROW_NUMBER = 50


@dataclass(frozen=True)
class Table:
    header: list[str]
    column_indexes: dict[str, int]
    # The rows with a value in a known column, by their number in the file.
    rows: dict[int, list[Cell]]

    def get_cell(self, row_number: int, field: str) -> Cell:
        cells, index = self.rows[row_number], self.column_indexes[field]
        return cells[index] if index < len(cells) else ""

    def get_heading(self, field: str) -> str:
        index = self.column_indexes.get(field)
        return str(HEADINGS[field]) if index is None else self.header[index]


def _match_columns(header: list[str]) -> dict[str, list[int]]:
    matches: dict[str, list[int]] = {}
    for index, heading in enumerate(header[:MAX_COLUMN_COUNT]):
        if heading and (field := find_field(heading[:MAX_NAME_LENGTH])):
            matches.setdefault(field, []).append(index)
    return matches


def _choose_column(field: str, indexes: list[int], header: list[str], row_number: int) -> int:
    """Among several candidates, only the template's own heading is a safe choice."""
    exact = [index for index in indexes if header[index].lower() == HEADINGS[field].lower()]
    if len(exact or indexes) == 1:
        return (exact or indexes)[0]
    message = _(
        "Row {row}: the columns {headings} could each be the {meaning}. "
        "Name only the right one “{heading}”.",
        row=row_number,
        headings=format_list([f"“{header[index]}”" for index in indexes], locale=get_locale()),
        meaning=HEADINGS[field].lower(),
        heading=HEADINGS[field],
    )
    raise RuleError("ambiguous_column", message, field="file", column=field, indexes=indexes)


def _read_body(rows: Rows, first_row_number: int, indexes: list[int]) -> dict[int, list[Cell]]:
    body = {}
    for row_number, cells in enumerate(rows, first_row_number):
        if any(cells[index] != "" for index in indexes if index < len(cells)):
            body[row_number] = cells
        if len(body) > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            message = _(
                "That file has more than {limit} rows. Import it in parts.",
                limit=MAX_ROW_COUNT,
            )
            raise RuleError("too_many_rows", message, field="file", row_number=row_number)
    if not body:
        raise RuleError("no_rows", _("That file has headings but no supplies."), field="file")
    return body


def _find_header(rows: Rows) -> tuple[int, list[str]] | None:
    """Advance `rows` past the first row that names a name column and another known column."""
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), 1):
        header = [str(cell) for cell in cells]
        fields = _match_columns(header)
        if "name" in fields and len(fields) > 1:
            return row_number, header
    return None


def read_table(content: bytes) -> Table:
    for rows in read_candidate_tables(content):
        try:
            found = _find_header(rows)
        except RuleError:
            # Quoted cells are malformed under every delimiter but the file's own.
            continue
        if found:
            row_number, header = found
            column_indexes = {
                field: _choose_column(field, indexes, header, row_number)
                for field, indexes in _match_columns(header).items()
            }
            body = _read_body(rows, row_number + 1, list(column_indexes.values()))
            return Table(header, column_indexes, body)
    message = _(
        "We couldn’t find the headings. Use a CSV or XLSX file with a “Name” column, "
        "next to “Unit”, “Quantity” and “Price”, in its first {limit} rows.",
        limit=MAX_HEADER_ROW_NUMBER,
    )
    raise RuleError("header_not_found", message, field="file", size=len(content))
