"""Finds the header and the body of the table in a sheet."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest

from openpyxl.utils import get_column_letter

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.search import normalize_search_text
from ourela.spreadsheets.files import (
    MAX_HEADER_ROW_COUNT,
    MAX_READ_ROW_COUNT,
    MAX_ROW_COUNT,
    Cell,
    IsHeading,
    Sheet,
    format_cell,
)

MAX_HEADING_LENGTH = 80
SAMPLE_ROW_COUNT = 50


@dataclass(frozen=True)
class Table:
    """`header` is empty if the sheet has none. `rows` are keyed by their number in the file."""

    sheet_name: str
    header: list[str]
    rows: dict[int, list[Cell]]
    column_count: int
    # True if reading stopped at MAX_READ_ROW_COUNT, so the file may have further rows.
    is_truncated: bool

    def get_cell(self, row_number: int, column_index: int) -> Cell:
        cells = self.rows[row_number]
        return cells[column_index] if column_index < len(cells) else ""

    def get_heading(self, column_index: int) -> str:
        heading = self.header[column_index] if column_index < len(self.header) else ""
        return heading or _("Column {letter}", letter=get_column_letter(column_index + 1))

    def list_samples(self, column_index: int) -> list[Cell]:
        """The values of a column in the first rows."""
        cells = (
            self.get_cell(number, column_index) for number in islice(self.rows, SAMPLE_ROW_COUNT)
        )
        return [cell for cell in cells if cell != ""]


def build_word_key(text: str) -> str:
    """The form in which a heading or a unit name is looked up."""
    return re.sub("[^a-z0-9]", "", normalize_search_text(text))


def index_synonyms(synonyms: Mapping[str, str]) -> dict[str, str]:
    """Map the key of each comma-separated word in a value of `synonyms` to its name."""
    return {
        build_word_key(word): name for name, words in synonyms.items() for word in words.split(",")
    }


def _build_header(sheet: Sheet, row_number: int) -> list[str]:
    """In a header of two rows, an empty cell has the heading above it."""
    pairs = zip_longest(sheet.rows[row_number], sheet.rows.get(row_number - 1, []), fillvalue="")
    return [format_cell(cell or above)[:MAX_HEADING_LENGTH] for cell, above in pairs]


def _find_header_row(sheet: Sheet, is_heading: IsHeading) -> int | None:
    row_numbers = list(islice(sheet.rows, MAX_HEADER_ROW_COUNT))
    heading_counts = {
        number: sum(bool(is_heading(heading)) for heading in _build_header(sheet, number))
        for number in row_numbers
        if any(is_heading(format_cell(cell)) for cell in sheet.rows[number])
    }
    if heading_counts and max(heading_counts.values()) > 1:
        return max(heading_counts, key=heading_counts.__getitem__)
    # Unknown headings: the first row with several values, unless it holds data.
    for number in row_numbers:
        texts = [format_cell(cell) for cell in sheet.rows[number] if cell != ""]
        if len(texts) > 1 or number in heading_counts:
            return None if any(re.search(r"^\W*\d|@", text) for text in texts) else number
    return None


def find_table(sheet: Sheet, is_heading: IsHeading) -> Table:
    header_row = _find_header_row(sheet, is_heading)
    header = _build_header(sheet, header_row) if header_row else []
    rows = {
        number: cells
        for number, cells in sheet.rows.items()
        # A long list may repeat its header on each printed page.
        if not header_row or (number > header_row and cells != sheet.rows[header_row])
    }
    column_count = len(header) or max(map(len, rows.values()))
    is_truncated = len(sheet.rows) >= MAX_READ_ROW_COUNT
    return Table(sheet.name, header, rows, column_count, is_truncated)


def check_row_count(tables: Sequence[Table]) -> None:
    row_count = sum(len(table.rows) for table in tables)
    if row_count > MAX_ROW_COUNT or any(table.is_truncated for table in tables):
        message = _(
            "That file has more than {limit} rows. Import it in parts.", limit=MAX_ROW_COUNT
        )
        raise RuleError("too_many_rows", message, field="file", row_count=row_count)
    if row_count == 0:
        raise RuleError("no_rows", _("That file has headings but no rows."), field="file")
