"""Turns the bytes of a CSV, XLSX, XLS or ODS file into sheets of cells."""

import csv
import json
import subprocess
import sys
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from io import StringIO
from itertools import islice
from statistics import median_low

from bs4 import UnicodeDammit

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.middleware import MEBIBYTE
from ourela.core.schemas import format_decimal
from ourela.spreadsheets import workbook_process
from ourela.spreadsheets.schemas import TextEncoding
from ourela.spreadsheets.workbook_process import MAX_CELL_LENGTH, MAX_COLUMN_COUNT

MAX_FILE_SIZE = 5 * MEBIBYTE
MAX_ROW_COUNT = 10_000
MAX_HEADER_ROW_COUNT = 50
# Enough rows to tell that a table exceeds MAX_ROW_COUNT.
MAX_READ_ROW_COUNT = MAX_HEADER_ROW_COUNT + MAX_ROW_COUNT + 1
WORKBOOK_TIMEOUT_SECONDS = 8
DELIMITERS = ",;\t|"
# ZIP for XLSX and ODS, and the compound file format for XLS.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")

# A Decimal or a date is a typed workbook cell, which is never ambiguous.
Cell = str | Decimal | date
IsHeading = Callable[[str], object]


@dataclass(frozen=True)
class Sheet:
    """`rows` maps the number of each row that has a value to its cells."""

    name: str
    rows: dict[int, list[Cell]]


def format_cell(cell: Cell) -> str:
    return format_decimal(cell) if isinstance(cell, Decimal) else str(cell)


def is_workbook(content: bytes) -> bool:
    return content.startswith(WORKBOOK_SIGNATURES)


def _decode_date(value: dict[str, object]) -> object:
    return date.fromisoformat(str(value["date"])) if "date" in value else value


def _read_workbook(content: bytes) -> list[Sheet]:
    command = [sys.executable, "-I", workbook_process.__file__, str(MAX_READ_ROW_COUNT)]
    try:
        output = subprocess.run(
            command,
            input=content,
            capture_output=True,
            check=True,
            timeout=WORKBOOK_TIMEOUT_SECONDS,
        ).stdout
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        if getattr(error, "returncode", None) == workbook_process.UNREADABLE_EXIT_CODE:
            message = _("We couldn’t open that spreadsheet. Save it again as XLSX or CSV.")
            raise RuleError("unreadable_file", message, field="file") from error
        message = _(
            "That spreadsheet is too large to read. Delete any stray value far from your table, "
            "or copy the table to a new file."
        )
        raise RuleError("too_large", message, field="file", cause=type(error).__name__) from error
    return [
        Sheet(sheet["name"], {int(number): cells for number, cells in sheet["rows"].items()})
        for sheet in json.loads(output, parse_float=Decimal, object_hook=_decode_date)
    ]


def _read_csv_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[Cell]]]:
    stream = StringIO(text, newline="")
    row_number = 0
    try:
        for cells in csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_number += 1
            if any(map(str.strip, cells)):
                yield (
                    row_number,
                    [cell.strip()[:MAX_CELL_LENGTH] for cell in cells[:MAX_COLUMN_COUNT]],
                )
    except csv.Error as error:
        message = _("Row {row} can’t be read. Check its quotation marks.", row=row_number + 1)
        raise RuleError("unreadable_file", message, field="file", cause=error) from error


def _score_delimiter(text: str, delimiter: str, is_heading: IsHeading) -> tuple[int, int]:
    """The most known headings in one row, then the usual number of cells."""
    rows: list[list[Cell]] = [[]]
    # Quoted cells are malformed under every delimiter but the file's own.
    with suppress(RuleError):
        for _row_number, cells in islice(_read_csv_rows(text, delimiter), MAX_HEADER_ROW_COUNT):
            rows.append(cells)
    heading_count = max(sum(bool(is_heading(str(cell))) for cell in cells) for cells in rows)
    return heading_count, median_low(map(len, rows[1:] or rows))


def read_sheets(
    content: bytes, is_heading: IsHeading, encoding: TextEncoding | None = None
) -> list[Sheet]:
    """Return the visible sheets that have a value. This blocks, so run it in a thread."""
    if is_workbook(content):
        return [sheet for sheet in _read_workbook(content) if sheet.rows]
    encodings = [encoding] if encoding else ["utf-8", "windows-1252"]
    text = UnicodeDammit(content, user_encodings=encodings).unicode_markup or ""
    delimiter = max(DELIMITERS, key=lambda name: _score_delimiter(text, name, is_heading))
    rows = dict(islice(_read_csv_rows(text, delimiter), MAX_READ_ROW_COUNT))
    return [Sheet("", rows)] if rows else []
