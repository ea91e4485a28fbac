"""Turns the bytes of a CSV or XLSX file into rows of cells."""

import csv
from collections.abc import Iterator
from decimal import Decimal
from io import BytesIO, StringIO
from zipfile import ZipFile

from bs4 import UnicodeDammit
from openpyxl import load_workbook

from ourela.core.errors import DomainError, RuleError
from ourela.core.i18n import _
from ourela.core.middleware import MEBIBYTE

DELIMITERS = ",;\t|"
MAX_COLUMN_COUNT = 100
MAX_UNPACKED_SIZE = 40 * MEBIBYTE
# openpyxl needs about 300 bytes for each element of a row, even an empty cell.
MAX_ELEMENT_COUNT = 1_000_000
ZIP_SIGNATURE = b"PK\x03\x04"

# A Decimal is a numeric XLSX cell, which is never ambiguous.
Cell = str | Decimal
Rows = Iterator[list[Cell]]


def _read_csv_rows(text: str, delimiter: str) -> Rows:
    stream = StringIO(text, newline="")
    row_count = 0
    try:
        for cells in csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield [cell.strip() for cell in cells]
    except csv.Error as error:
        message = _(
            "Row {row} can’t be read. Check its quotation marks.",
            row=row_count + 1,
        )
        raise RuleError("unreadable_file", message, field="file", cause=error) from error


def _convert_xlsx_value(value: object) -> Cell:
    if type(value) in (int, float):
        # Spreadsheets show 15 significant digits, which hides binary rounding error.
        return Decimal(f"{value:.15g}")
    return "" if value is None else str(value).strip()


def _build_damaged_file_error(cause: Exception) -> DomainError:
    message = _("We couldn’t open that spreadsheet. Save it again as XLSX or CSV.")
    return RuleError("unreadable_file", message, field="file", cause=type(cause).__name__)


def _read_xlsx_rows(values: Iterator[tuple[object, ...]]) -> Rows:
    try:
        for row in values:
            yield [_convert_xlsx_value(value) for value in row] if set(row) != {None} else []
    except Exception as error:  # openpyxl has no common base class for malformed input.
        raise _build_damaged_file_error(error) from error


def _check_xlsx_size(content: bytes) -> None:
    archive = ZipFile(BytesIO(content))
    unpacked_size = sum(entry.file_size for entry in archive.infolist())
    if unpacked_size > MAX_UNPACKED_SIZE:
        message = _(
            "That spreadsheet unpacks to more than {limit} MB.", limit=MAX_UNPACKED_SIZE // MEBIBYTE
        )
        raise RuleError("too_large", message, field="file", unpacked_size=unpacked_size)
    # Reading at most `file_size` bytes bounds an entry that understates its size.
    parts = (archive.open(entry).read(entry.file_size) for entry in archive.infolist())
    element_count = sum(part.count(b"<") - part.count(b"</") for part in parts)
    if element_count > MAX_ELEMENT_COUNT:
        message = _("That spreadsheet has too many cells, counting empty ones. Save it as CSV.")
        raise RuleError("too_large", message, field="file", element_count=element_count)


def _read_xlsx_sheets(content: bytes) -> list[Rows]:
    try:
        _check_xlsx_size(content)
        sheets = load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets
        for sheet in sheets:
            # Some programs write wrong dimensions, which would hide rows.
            sheet.reset_dimensions()
        return [
            _read_xlsx_rows(sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True))
            for sheet in sheets
            if sheet.sheet_state == "visible"
        ]
    except RuleError:
        raise
    except Exception as error:
        raise _build_damaged_file_error(error) from error


def read_candidate_tables(content: bytes) -> list[Rows]:
    """Return lazy rows for each sheet of an XLSX file, or for each delimiter of a CSV file."""
    if content.startswith(ZIP_SIGNATURE):
        return _read_xlsx_sheets(content)
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
    return [_read_csv_rows(text, delimiter) for delimiter in DELIMITERS]
