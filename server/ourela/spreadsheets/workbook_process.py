"""Converts the workbook on standard input to JSON on standard output.

It runs as its own process under a memory limit: calamine allocates the whole rectangle between a
sheet's first and last value, and aborts the process if it cannot. It imports nothing of the server.
"""

import json
import resource
import sys
from contextlib import suppress
from datetime import date
from io import BytesIO
from typing import Any

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    MergedCellsNotSupported,
    SheetTypeEnum,
    SheetVisibleEnum,
)

MAX_MEMORY_BYTES = 512 * 1024 * 1024
MAX_OUTPUT_BYTES = 30 * 1024 * 1024
MAX_COLUMN_COUNT = 100
MAX_CELL_LENGTH = 300
UNREADABLE_EXIT_CODE = 3


def _convert_value(value: object) -> object:
    """Return a string, a float for a number, or `{"date": ISO date}`."""
    if type(value) in (int, float):
        # Spreadsheets show 15 significant digits, which hides binary rounding error.
        return float(f"{value:.15g}")
    if isinstance(value, date):
        return {"date": value.isoformat()[:10]}
    return str(value.value if isinstance(value, CellError) else value).strip()[:MAX_CELL_LENGTH]


def _read_rows(workbook: CalamineWorkbook, name: str, max_row_count: int) -> dict[int, list[Any]]:
    """Map the number of each row that has a value to its cells."""
    try:
        sheet = workbook.get_sheet_by_name(name, load_merged_cells=True)
        merged_ranges = sheet.merged_cell_ranges or []
    except MergedCellsNotSupported:
        sheet, merged_ranges = workbook.get_sheet_by_name(name, load_merged_cells=False), []
    rows = {}
    all_rows: list[Any] = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    for row_number, values in enumerate(all_rows, 1):
        cells = values[:MAX_COLUMN_COUNT]
        if cells.count("") < len(cells):
            rows[row_number] = [_convert_value(value) for value in cells]
        if len(rows) == max_row_count:
            break
    for (top, column), (bottom, _) in merged_ranges:
        if top + 1 in rows and column < len(rows[top + 1]):
            for row_number in rows.keys() & range(top + 2, bottom + 2):
                rows[row_number][column] = rows[top + 1][column]
    return rows


def convert_workbook(content: bytes, max_row_count: int) -> str:
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    return json.dumps(
        [
            {
                "name": sheet.name,
                "rows": _read_rows(workbook, sheet.name, max_row_count),
            }
            for sheet in workbook.sheets_metadata
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
        ]
    )


if __name__ == "__main__":
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS, a development platform only, refuses this limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        output = convert_workbook(sys.stdin.buffer.read(), int(sys.argv[1]))
    except CalamineError as error:
        if "limit exceeded" in str(error):
            raise MemoryError(error) from error
        sys.exit(UNREADABLE_EXIT_CODE)
    if len(output) > MAX_OUTPUT_BYTES:
        raise MemoryError(f"output_size={len(output)} exceeds limit={MAX_OUTPUT_BYTES}")
    sys.stdout.write(output)
